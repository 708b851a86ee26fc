import { screen } from '@testing-library/react-native';

import { BENCH_CONTENT } from '../../dev/samples/contents';
import { advanceTime, openSection, pressButton, pressSection, typeText } from '../support/app';
import { drawSignature } from '../support/signature';

async function signRequest() {
  await drawSignature();
  await pressButton('Save');
  await advanceTime(1000);
  await pressButton('Back');
}

async function editExportedWording() {
  await openSection('Honoree and wording', { content: BENCH_CONTENT, stage: 'exported' });
  await typeText('Line 4', 'Always with us');
  await pressButton('Back');
}

test('check 8: editing the honoree after signing needs a new signature and blocks export', async () => {
  await openSection('Signature', { content: BENCH_CONTENT });
  await signRequest();
  expect(screen.getByText('Ready')).toBeOnTheScreen();

  await pressSection('Honoree and wording');
  await typeText('Honoree’s name', 'Margaret A. Reyes');
  await pressButton('Back');
  expect(screen.getByRole('button', { name: /^Signature,.*Needs re-sign/ })).toBeOnTheScreen();

  await pressSection('Export');
  expect(screen.getByRole('button', { name: 'Create PDF' })).toBeDisabled();
});

test('check 10: a wording edit after export outdates the PDF and returns to draft', async () => {
  await editExportedWording();

  expect(screen.getByText('Draft')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Export,.*PDF outdated/ })).toBeOnTheScreen();
});

test('check 10: signing again makes the request ready while the PDF stays outdated', async () => {
  await editExportedWording();

  await pressSection('Signature');
  await signRequest();

  expect(screen.getByText('Ready')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Export,.*PDF outdated/ })).toBeOnTheScreen();
});

test('check 10: a park change after export makes the request ready directly', async () => {
  await openSection('Parks', { content: BENCH_CONTENT, stage: 'exported' });

  await pressButton(/^Swap/);
  await pressButton('Back');

  expect(screen.getByText('Ready')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Export,.*PDF outdated/ })).toBeOnTheScreen();
});
