import { screen } from '@testing-library/react-native';

import { BENCH_CONTENT, TREE_CONTENT } from '../../../dev/samples/contents';
import {
  openSection,
  pressButton,
  pressControl,
  readSavedRequest,
  typeText,
  waitForAutosave,
} from '../../../test/support/app';
import { getLastFocusedLabel } from '../../../test/support/focus';

function openForm(content) {
  return openSection('Honoree and wording', { content });
}

async function readSavedDedication(services) {
  await waitForAutosave();
  return (await readSavedRequest(services)).dedication;
}

test('saving an empty bench form shows each error and moves to the name', async () => {
  await openForm({ type: 'bench' });

  await pressButton('Save and continue');

  expect(screen.getByText('Enter the honoree’s name')).toBeOnTheScreen();
  expect(screen.getByText('Choose an occasion')).toBeOnTheScreen();
  expect(screen.getByText('Write at least one line')).toBeOnTheScreen();
  expect(getLastFocusedLabel()).toBe('Honoree’s name');
});

test('saving with an overlong line moves to that line', async () => {
  await openForm(BENCH_CONTENT);

  await typeText('Line 3', 'x'.repeat(31));
  await pressButton('Save and continue');

  expect(getLastFocusedLabel()).toBe('Line 3');
});

test('an empty tree form can be saved', async () => {
  await openForm({ ...TREE_CONTENT, dedication: undefined });

  await pressButton('Save and continue');

  expect(screen.getByRole('heading', { name: 'Signature' })).toBeOnTheScreen();
});

test('a tree takes a suggested species', async () => {
  const services = await openForm({ type: 'tree' });

  await pressControl('radio', 'Red Oak');

  expect((await readSavedDedication(services)).treeSpecies).toBe('Red Oak');
});

test('a bench has no species field', async () => {
  await openForm(BENCH_CONTENT);

  expect(screen.queryByLabelText(/Preferred species/)).toBeNull();
});

test('the optional occasion of a tree can be cleared', async () => {
  const services = await openForm(TREE_CONTENT);

  await pressControl('radio', 'Celebration');

  expect((await readSavedDedication(services)).occasion).toBeNull();
});

test('the certificate, the tax receipt and the notes are saved', async () => {
  const services = await openForm({ type: 'bench' });

  await pressControl('checkbox', /certificate/);
  await pressControl('checkbox', /tax receipt/);
  await typeText(/^Notes for City staff/, 'Near the pond');

  expect(await readSavedDedication(services)).toMatchObject({
    isCertificateRequested: true,
    isTaxReceiptRequested: true,
    notes: 'Near the pond',
  });
});
