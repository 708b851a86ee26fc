import { fireEvent, screen } from '@testing-library/react-native';

import { StorageFullError } from '@/services/errors';
import { PRINT_TIMEOUT_MS } from '@/store/pdfExport';

import { advanceTime, openSection, pressButton } from '../../../test/support/app';
import { pauseNextPrint, SIGNED_SEED } from '../../../test/support/export';

function queryPreviewHeading() {
  return screen.queryByRole('heading', { name: 'Preview' });
}

test('progress shows while the PDF renders', async () => {
  const services = await openSection('Export', SIGNED_SEED);
  pauseNextPrint(services);

  await pressButton('Create PDF');

  expect(screen.getByRole('button', { name: 'Creating your PDF…' })).toBeBusy();
});

test('a double tap prints once', async () => {
  const { pdfPrinter } = await openSection('Export', SIGNED_SEED);
  const button = screen.getByRole('button', { name: 'Create PDF' });

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();

  expect(pdfPrinter.printToFile).toHaveBeenCalledTimes(1);
});

test('a created PDF plays the confirmation haptic', async () => {
  const { haptics } = await openSection('Export', SIGNED_SEED);

  await pressButton('Create PDF');

  expect(haptics.playConfirmation).toHaveBeenCalledTimes(1);
});

test.each([
  ['full storage', new StorageFullError(), /storage is full/],
  ['a printer error', new Error('Injected print failure'), /Something went wrong/],
])('%s shows its own message on Export', async (_cause, error, expectedMessage) => {
  const { pdfPrinter } = await openSection('Export', SIGNED_SEED);
  pdfPrinter.printToFile.mockRejectedValueOnce(error);

  await pressButton('Create PDF');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(queryPreviewHeading()).not.toBeOnTheScreen();
});

test('a timeout offers Retry, which creates the PDF', async () => {
  const services = await openSection('Export', SIGNED_SEED);
  pauseNextPrint(services);
  await pressButton('Create PDF');

  await advanceTime(PRINT_TIMEOUT_MS);
  expect(screen.getByText(/It took too long/)).toBeOnTheScreen();
  await pressButton('Retry');

  expect(queryPreviewHeading()).toBeOnTheScreen();
});

test('a PDF that finishes after the user left Export does not open the Preview', async () => {
  const services = await openSection('Export', SIGNED_SEED);
  const resumePrint = pauseNextPrint(services);
  await pressButton('Create PDF');
  await pressButton('Back');

  await resumePrint();

  expect(screen.getByText('Your PDF was created')).toBeOnTheScreen();
  expect(queryPreviewHeading()).not.toBeOnTheScreen();
});

test('a failure after the user left Export is reported on the current screen', async () => {
  const services = await openSection('Export', SIGNED_SEED);
  pauseNextPrint(services);
  await pressButton('Create PDF');
  await pressButton('Back');

  await advanceTime(PRINT_TIMEOUT_MS);

  expect(screen.getByText(/^The PDF wasn’t created\. It took too long/)).toBeOnTheScreen();
});
