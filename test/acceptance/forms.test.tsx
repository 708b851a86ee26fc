import { screen } from '@testing-library/react-native';

import { lightColors } from '@/constants/colors';

import { BENCH_CONTENT } from '../../dev/samples/contents';
import {
  advanceTime,
  blurInput,
  openSection,
  pressButton,
  pressSection,
  readSavedRequest,
  restartApp,
  typeText,
  waitForAutosave,
} from '../support/app';

const BLANK_SEED = { content: { type: 'bench' } };

test('check 5: "m5v2t6" is saved as "M5V 2T6" when the field is left', async () => {
  const services = await openSection('Applicant', BLANK_SEED);

  await typeText('Postal code', 'm5v2t6');
  await blurInput('Postal code');
  await waitForAutosave();

  expect((await readSavedRequest(services)).applicant.postalCode).toBe('M5V 2T6');
});

test('check 5: "12345" shows an error when the field is left', async () => {
  await openSection('Applicant', BLANK_SEED);

  await typeText('Postal code', '12345');
  await blurInput('Postal code');

  expect(screen.getByText('Enter a postal code like M5V 2T6')).toBeOnTheScreen();
});

test('check 6: a 31-character line turns the counter red and blocks export', async () => {
  await openSection('Honoree and wording', { content: BENCH_CONTENT });

  await typeText('Line 4', 'x'.repeat(31));
  expect(screen.getByText('31/30')).toHaveStyle({ color: lightColors.error });

  await pressButton('Back');
  expect(
    screen.getByRole('button', { name: /^Honoree and wording, incomplete/ }),
  ).toBeOnTheScreen();

  await pressSection('Export');
  expect(screen.getByText(/Shorten line 4/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create PDF' })).toBeDisabled();
});

test('check 7: a last name survives the app being killed one second after typing', async () => {
  const services = await openSection('Applicant', BLANK_SEED);

  await typeText('Last name', 'Reyes');
  await advanceTime(1000);
  await restartApp(services);
  await pressButton(/of 8 done/);
  await pressSection('Applicant');

  expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Reyes');
});
