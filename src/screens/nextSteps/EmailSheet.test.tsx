import { screen } from '@testing-library/react-native';

import { CITY_PROGRAM_EMAIL, CITY_PROGRAM_URL } from '@/constants/cityProgram';

import {
  openSection,
  pressButton,
  pressControl,
  readSavedRequest,
  waitForAutosave,
} from '../../../test/support/app';
import {
  deletePdfFiles,
  EXPORTED_SEED,
  listPdfUris,
  OUTDATED_SEED,
} from '../../../test/support/export';

async function pressEmailRow(seed = EXPORTED_SEED) {
  const services = await openSection('Next steps', seed);
  await pressButton(/^E-mail your request/);
  return services;
}

async function openDraftWithoutMailApp() {
  const services = await pressEmailRow();
  services.mail.composeMessage.mockResolvedValueOnce('unavailable');
  await pressButton('Open draft');
  return services;
}

test('the user can confirm the address on the City’s page before the draft opens', async () => {
  const { links, mail } = await pressEmailRow();

  await pressControl('link', 'Confirm it on the City’s page');

  expect(links.openUrl).toHaveBeenCalledWith(CITY_PROGRAM_URL);
  expect(mail.composeMessage).not.toHaveBeenCalled();
});

test('the draft has the address, a cover message and the PDF', async () => {
  const services = await pressEmailRow();

  await pressButton('Open draft');

  expect(services.mail.composeMessage).toHaveBeenCalledWith({
    recipient: CITY_PROGRAM_EMAIL,
    subject: 'Commemorative bench request for Margaret Reyes',
    body: expect.stringContaining('My signed request is attached'),
    attachmentUri: listPdfUris(services)[0],
  });
});

test('opening the draft does not mark the request as sent', async () => {
  const services = await pressEmailRow();

  await pressButton('Open draft');
  await waitForAutosave();

  expect((await readSavedRequest(services)).submittedAt).toBeNull();
});

test('without a mail app, the PDF can be shared', async () => {
  const services = await openDraftWithoutMailApp();

  await pressButton('Share the PDF');

  const [expectedUri] = listPdfUris(services);
  expect(services.sharing.shareFile).toHaveBeenCalledWith(expectedUri, 'application/pdf');
});

test('without a mail app, the address can be copied', async () => {
  const { clipboard } = await openDraftWithoutMailApp();

  await pressButton(/^Copy Address/);

  expect(clipboard.copyText).toHaveBeenCalledWith(CITY_PROGRAM_EMAIL);
});

test('a mail app that fails to open leads to the same fallback', async () => {
  const { mail } = await pressEmailRow();
  mail.composeMessage.mockRejectedValueOnce(new Error('Injected'));

  await pressButton('Open draft');

  expect(screen.getByRole('button', { name: 'Share the PDF' })).toBeOnTheScreen();
});

test('a share sheet that fails to open is reported in the sheet', async () => {
  const { sharing } = await openDraftWithoutMailApp();
  sharing.shareFile.mockRejectedValueOnce(new Error('Injected'));

  await pressButton('Share the PDF');

  expect(screen.getByText('That didn’t open. Try again.')).toBeOnTheScreen();
});

test.each([
  ['Cancel', 0],
  ['E-mail anyway', 1],
])('an outdated PDF asks first, and %s offers %i drafts', async (answer, expectedCount) => {
  await pressEmailRow(OUTDATED_SEED);

  await pressButton(answer);

  expect(screen.queryAllByRole('button', { name: 'Open draft' })).toHaveLength(expectedCount);
});

test('a missing PDF leads to Export with the reason', async () => {
  deletePdfFiles(await openSection('Next steps', EXPORTED_SEED));

  await pressButton(/^E-mail your request/);

  expect(screen.getByText('Your PDF is no longer on this phone')).toBeOnTheScreen();
});
