import { findEdgeCrossing, fitSize, PAD_SIZE, toPadPosition } from './signaturePad';

test('a touch on an upright pad is scaled to logical units', () => {
  const position = toPadPosition({ x: 150, y: 50 }, { width: 300, height: 187.5 }, 'upright');

  expect(position).toEqual({ x: 300, y: 100 });
});

test.each([
  ['top right', { x: 187.5, y: 0 }, { x: 0, y: 0 }],
  ['bottom right', { x: 187.5, y: 300 }, { x: 600, y: 0 }],
  ['top left', { x: 0, y: 0 }, { x: 0, y: 375 }],
])('the %s corner of a sideways pad maps by a quarter turn', (_, touch, expected) => {
  expect(toPadPosition(touch, { width: 187.5, height: 300 }, 'sideways')).toEqual(expected);
});

test.each([
  [
    { width: 300, height: 900 },
    { width: 300, height: 187.5 },
  ],
  [
    { width: 900, height: 75 },
    { width: 120, height: 75 },
  ],
])('the pad keeps its proportions inside %o', (container, expected) => {
  expect(fitSize(PAD_SIZE, container)).toEqual(expected);
});

test('a line that leaves near a corner ends at the first edge it crosses', () => {
  expect(findEdgeCrossing({ x: 10, y: 20 }, { x: -30, y: -20 })).toEqual({ x: 0, y: 10 });
});
