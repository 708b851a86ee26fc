import { screen } from '@testing-library/react-native';

import { MAX_POINT_COUNT } from '@/domain/signatureDrawing';

import { BENCH_CONTENT } from '../../../dev/samples/contents';
import { openSection } from '../../../test/support/app';
import { pressPad } from '../../../test/support/signature';
import { createLoops } from '../../../test/support/strokes';

test('a pad that reaches the point limit says so', async () => {
  await openSection('Signature', { content: BENCH_CONTENT });
  const [firstPoint, ...laterPoints] = createLoops(MAX_POINT_COUNT);

  pressPad(firstPoint).moveThrough(laterPoints);

  expect(screen.getByText('The pad is full')).toBeOnTheScreen();
});
