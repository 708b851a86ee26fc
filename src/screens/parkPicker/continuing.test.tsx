import { screen } from '@testing-library/react-native';

import { BENCH_CONTENT } from '../../../dev/samples/contents';
import { openSection, pressButton } from '../../../test/support/app';

test('Save and continue without a park asks for one', async () => {
  await openSection('Parks', { content: { type: 'bench' } });

  await pressButton('Save and continue');

  expect(screen.getByText(/^Pick a park first/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Search parks')).toBeOnTheScreen();
});

test('Save and continue with a park opens the next section that blocks export', async () => {
  await openSection('Parks', { content: { ...BENCH_CONTENT, applicant: undefined } });

  await pressButton('Save and continue');

  expect(screen.getByRole('heading', { name: 'Applicant details' })).toBeOnTheScreen();
});
