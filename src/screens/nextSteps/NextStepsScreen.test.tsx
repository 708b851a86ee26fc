import { fireEvent, screen } from '@testing-library/react-native';

import { CITY_PROGRAM_EMAIL, CITY_PROGRAM_URL } from '@/constants/cityProgram';

import {
  openSection,
  pressButton,
  pressControl,
  readSavedRequest,
  waitForAutosave,
} from '../../../test/support/app';
import { EXPORTED_SEED, OUTDATED_SEED } from '../../../test/support/export';

const SENT_SEED = { ...EXPORTED_SEED, laterChanges: { submittedAt: '2027-01-08' } };
const NOW = new Date(2027, 0, 10, 23, 30);

async function readSentDate(services) {
  await waitForAutosave();
  return (await readSavedRequest(services)).submittedAt;
}

async function openDatePicker() {
  const services = await openSection('Next steps', SENT_SEED);
  await pressButton(/^You sent it/);
  await pressButton('Another day');
  return services;
}

beforeEach(() => jest.setSystemTime(NOW));

test('the first row opens the City’s page', async () => {
  const { links } = await openSection('Next steps', EXPORTED_SEED);

  await pressControl('link', /^Check the City’s page/);

  expect(links.openUrl).toHaveBeenCalledWith(CITY_PROGRAM_URL);
});

test('I sent it today saves the local date and keeps the PDF current', async () => {
  const services = await openSection('Next steps', EXPORTED_SEED);

  await pressButton('I sent it today');

  expect(await readSentDate(services)).toBe('2027-01-10');
  expect((await readSavedRequest(services)).isPdfOutdated).toBe(false);
});

test('the sent date gives the 2-week and 12-week dates', async () => {
  await openSection('Next steps', SENT_SEED);

  expect(screen.getByText('Expected by January 22, 2027')).toBeOnTheScreen();
  expect(screen.getByText('Expected by about April 2, 2027')).toBeOnTheScreen();
});

test('the date picker changes the sent date', async () => {
  const services = await openDatePicker();

  fireEvent(screen.getByTestId('date-picker'), 'select', new Date(2026, 11, 31, 23, 59));

  expect(await readSentDate(services)).toBe('2026-12-31');
});

test('the date picker offers no future date', async () => {
  await openDatePicker();

  const { maximumDate } = screen.getByTestId('date-picker').props;

  expect(maximumDate.toDateString()).toBe(NOW.toDateString());
});

test('cancelling the date picker keeps the date', async () => {
  const services = await openDatePicker();

  fireEvent(screen.getByTestId('date-picker'), 'cancel');

  expect(await readSentDate(services)).toBe('2027-01-08');
  expect(screen.queryByTestId('date-picker')).not.toBeOnTheScreen();
});

test('the sent date can be removed', async () => {
  const services = await openSection('Next steps', SENT_SEED);

  await pressButton(/^You sent it/);
  await pressButton('Remove the date');

  expect(await readSentDate(services)).toBeNull();
});

test('Undo restores a removed date', async () => {
  const services = await openSection('Next steps', SENT_SEED);
  await pressButton(/^You sent it/);
  await pressButton('Remove the date');

  await pressButton('Undo');

  expect(await readSentDate(services)).toBe('2027-01-08');
});

test('the follow-up draft names the sent date and has no attachment', async () => {
  const { mail } = await openSection('Next steps', SENT_SEED);

  await pressButton('Write a follow-up e-mail');
  await pressButton('Open draft');

  expect(mail.composeMessage).toHaveBeenCalledWith({
    recipient: CITY_PROGRAM_EMAIL,
    subject: 'Following up: Commemorative bench request for Margaret Reyes',
    body: expect.stringContaining('On January 8, 2027, I sent a request'),
  });
});

test('the notice about an outdated PDF leads to Export', async () => {
  await openSection('Next steps', OUTDATED_SEED);

  await pressButton('Create a new PDF');

  expect(screen.getByRole('button', { name: 'Create PDF' })).toBeEnabled();
});
