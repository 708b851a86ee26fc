import { screen } from '@testing-library/react-native';

import { TREE_CONTENT } from '../../../dev/samples/contents';
import { openSection, pressButton, typeText } from '../../../test/support/app';

async function addHonoreeFromPad() {
  await openSection('Signature', { content: { ...TREE_CONTENT, dedication: undefined } });
  await pressButton('Add them first');
  await typeText('Honoree’s name (optional)', 'Imogen');
  await pressButton('Save and continue');
}

test('a tree’s skipped honoree can be added before signing', async () => {
  await addHonoreeFromPad();

  expect(screen.getByText(/^A tree for Imogen/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add them first' })).toBeNull();
});

test('adding the honoree returns to the same pad instead of stacking another', async () => {
  await addHonoreeFromPad();

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Continue: Signature' })).toBeOnTheScreen();
});
