import { fireEvent, screen } from '@testing-library/react-native';

import { BENCH_CONTENT, SAMPLE_APPLICANT } from '../../../dev/samples/contents';
import {
  blurInput,
  launchApp,
  openSection,
  pressButton,
  pressControl,
  pressSection,
  readSavedRequest,
  typeText,
  waitForAutosave,
  advanceTime,
} from '../../../test/support/app';
import { getLastFocusedLabel } from '../../../test/support/focus';

const BLANK_SEED = { content: { type: 'bench' } };

function createSeed(applicantChanges) {
  return { content: { ...BENCH_CONTENT, applicant: { ...SAMPLE_APPLICANT, ...applicantChanges } } };
}

async function openSecondRequest() {
  const services = await launchApp({ seeds: [createSeed({ province: 'QC' }), BLANK_SEED] });
  await pressButton(/^Bench request/);
  await pressSection('Applicant');
  return services;
}

test('a phone number is left as typed until the field is left', async () => {
  await openSection('Applicant', BLANK_SEED);

  await typeText('Phone', '+1 (416) 555-0142');
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('+1 (416) 555-0142');

  await blurInput('Phone');
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('416-555-0142');
});

test('no error appears while a field is first being typed', async () => {
  await openSection('Applicant', BLANK_SEED);

  await typeText('E-mail', 'ana@');

  expect(screen.queryByText(/Enter an e-mail/)).toBeNull();
});

test('an error clears as soon as the value is corrected', async () => {
  await openSection('Applicant', createSeed({ email: 'ana@' }));
  expect(screen.getByText(/Enter an e-mail/)).toBeOnTheScreen();

  await typeText('E-mail', 'ana@example.com');

  expect(screen.queryByText(/Enter an e-mail/)).toBeNull();
});

test('invalid input is autosaved as typed', async () => {
  const services = await openSection('Applicant', BLANK_SEED);

  await typeText('Phone', '416 55');
  await waitForAutosave();

  expect((await readSavedRequest(services)).applicant.phone).toBe('416 55');
});

test('a paste of a million characters is refused and the earlier text stays', async () => {
  await openSection('Applicant', createSeed());

  await typeText('Street', 'x'.repeat(1e6));

  expect(screen.getByText(/too long to add/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Street')).toHaveDisplayValue(SAMPLE_APPLICANT.street);
});

test('an overlong paste is kept and its limit is named', async () => {
  await openSection('Applicant', BLANK_SEED);

  await typeText('Street', 'x'.repeat(5000));
  await blurInput('Street');

  expect(screen.getByText('Use 100 characters or fewer')).toBeOnTheScreen();
  expect(screen.getByLabelText('Street').props.value).toHaveLength(5000);
});

test('the Next key moves to the following field', async () => {
  await openSection('Applicant', BLANK_SEED);

  fireEvent(screen.getByLabelText('Postal code'), 'submitEditing');
  await advanceTime();

  expect(getLastFocusedLabel()).toBe('Phone');
});

test('a failed save moves to the first error', async () => {
  await openSection('Applicant', createSeed({ city: '', phone: '' }));

  await pressButton('Save and continue');

  expect(screen.getByText('Enter your city')).toBeOnTheScreen();
  expect(getLastFocusedLabel()).toBe('City');
});

test('after a failed save, Finish later returns to the Overview', async () => {
  await openSection('Applicant', BLANK_SEED);

  await pressButton('Save and continue');
  await pressButton('Finish later');

  expect(screen.getByRole('button', { name: /^Applicant, incomplete/ })).toBeOnTheScreen();
});

test('a valid form continues to the next section that blocks export', async () => {
  await openSection('Applicant', { content: { ...BENCH_CONTENT, dedication: undefined } });

  await pressButton('Save and continue');

  expect(screen.getByRole('heading', { name: 'Honoree and wording' })).toBeOnTheScreen();
});

test('the province is chosen from a list', async () => {
  const services = await openSection('Applicant', BLANK_SEED);

  await pressButton('Province, Ontario');
  await pressControl('radio', 'Nova Scotia');
  await waitForAutosave();

  expect((await readSavedRequest(services)).applicant.province).toBe('NS');
});

test('a suggestion fills the relationship', async () => {
  await openSection('Applicant', BLANK_SEED);

  await pressControl('radio', 'Friend');

  expect(screen.getByLabelText('Relationship to honoree')).toHaveDisplayValue('Friend');
});

test('preferring the phone mentions that the City answers by e-mail', async () => {
  await openSection('Applicant', BLANK_SEED);

  await pressControl('radio', 'By phone');

  expect(screen.getByText(/The City answers by e-mail/)).toBeOnTheScreen();
});

test('details from the last request fill everything but the relationship', async () => {
  const services = await openSecondRequest();

  await pressButton(/^Use details from your last request/);
  await waitForAutosave();

  const { applicant } = await readSavedRequest(services);
  expect(applicant).toEqual({ ...SAMPLE_APPLICANT, province: 'QC', relationship: '' });
});

test('details from the last request do not overwrite typed text', async () => {
  await openSecondRequest();

  await typeText('First name', 'Luis');
  await pressButton(/^Use details from your last request/);

  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Luis');
});

test('the first request offers no earlier details', async () => {
  await openSection('Applicant', BLANK_SEED);

  expect(screen.queryByText('Use details from your last request')).toBeNull();
});
