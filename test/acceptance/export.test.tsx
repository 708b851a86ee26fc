import { screen } from '@testing-library/react-native';

import { BENCH_CONTENT } from '../../dev/samples/contents';
import { openSection, pressButton, readSavedRequest } from '../support/app';
import { waitForTransition } from '../support/export';

test('check 9: Create PDF previews every field and the signature, and the status becomes exported', async () => {
  const services = await openSection('Export', { content: BENCH_CONTENT, stage: 'signed' });

  await pressButton('Create PDF');
  await waitForTransition();

  const viewer = screen.getByTestId('pdf-viewer');
  const { contactMethod, ...applicantTexts } = BENCH_CONTENT.applicant;
  const expectedTexts = [
    'Commemorative bench request',
    'Riverdale Park East, 550 Broadview Ave',
    'Top of the hill, facing the skyline',
    'Withrow Park, 725 Logan Ave',
    ...Object.values(applicantTexts).filter(Boolean),
    'Margaret Reyes',
    'In memory',
    ...BENCH_CONTENT.dedication.plaqueLines,
    '<div class="signature"><svg',
  ];
  for (const text of expectedTexts) expect(viewer).toHaveTextContent(text, { exact: false });
  expect(await readSavedRequest(services)).toMatchObject({
    pdfPath: expect.stringMatching(/\/Bench-request-Margaret-Reyes\.pdf$/),
    isPdfOutdated: false,
  });

  await pressButton('Back');
  await pressButton('Back');
  expect(screen.getByText('Exported')).toBeOnTheScreen();
});
