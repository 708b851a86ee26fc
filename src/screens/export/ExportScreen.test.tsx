import { screen } from '@testing-library/react-native';

import { BENCH_CONTENT, TREE_CONTENT } from '../../../dev/samples/contents';
import { openSection, pressButton, typeText } from '../../../test/support/app';
import {
  EXPORTED_SEED,
  OUTDATED_SEED,
  SIGNED_SEED,
  waitForTransition,
} from '../../../test/support/export';

const INVALID_PHONE_SEED = {
  content: { ...BENCH_CONTENT, applicant: { ...BENCH_CONTENT.applicant, phone: '555' } },
  stage: 'signed',
};

test('a new request shows four tasks and cannot be exported', async () => {
  await openSection('Export', { content: { type: 'bench' } });

  expect(screen.getByRole('heading', { name: 'Four things to finish' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create PDF' })).toBeDisabled();
});

test('a blocker opens the field that fixes it', async () => {
  await openSection('Export', INVALID_PHONE_SEED);

  await pressButton(/^Enter 10 digits/);

  expect(screen.getByDisplayValue('555')).toHaveProp('autoFocus', true);
});

test('Check your answers shows the printed values', async () => {
  await openSection('Export', SIGNED_SEED);

  for (const text of ['Withrow Park, 725 Logan Ave', '416-555-0142', '1938 – 2025']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('Check your answers shows the signature', async () => {
  await openSection('Export', SIGNED_SEED);

  expect(screen.getByRole('img', { name: 'Your saved signature' })).toBeOnTheScreen();
});

test('Check your answers omits a species that a bench does not print', async () => {
  await openSection('Export', {
    content: { ...BENCH_CONTENT, dedication: TREE_CONTENT.dedication },
  });

  expect(screen.getByText('Baby Imogen')).toBeOnTheScreen();
  expect(screen.queryByText('Sugar Maple')).not.toBeOnTheScreen();
});

test('a Change link returns to Export with the new answer', async () => {
  await openSection('Export', SIGNED_SEED);

  await pressButton('Change applicant');
  await typeText('First name', 'Inês');
  await pressButton('Save and continue');

  expect(screen.getByRole('heading', { name: 'Check your answers' })).toBeOnTheScreen();
  expect(screen.getByText('Inês')).toBeOnTheScreen();
});

test('a current PDF opens without being printed again', async () => {
  const { pdfPrinter } = await openSection('Export', EXPORTED_SEED);
  pdfPrinter.printToFile.mockClear();

  await pressButton('View PDF');
  await waitForTransition();

  expect(screen.getByText('Page 1 of 1')).toBeOnTheScreen();
  expect(pdfPrinter.printToFile).not.toHaveBeenCalled();
});

test('an outdated PDF stays viewable with its earlier content', async () => {
  await openSection('Export', OUTDATED_SEED);

  await pressButton(/^Your last PDF is outdated/);
  await waitForTransition();

  expect(screen.getByTestId('pdf-viewer')).toHaveTextContent(/Riverdale Park East/);
});
