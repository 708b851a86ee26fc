import { createLine, createLoops } from '../../test/support/strokes';
import { validateSignature } from './signatureValidation';

const DOT = createLine({ length: 0 });
const SLIDING_TAP = createLine({ length: 8 });

test.each([
  ['no stroke', [], 'empty'],
  ['one dot', [DOT], 'onlyDots'],
  ['two dots', [DOT, DOT], 'onlyDots'],
  ['two taps that slid', [SLIDING_TAP, SLIDING_TAP], 'onlyDots'],
  ['one long stroke', [createLine()], 'oneStroke'],
])('%s is refused', (_, strokes, expectedError) => {
  expect(validateSignature(strokes)).toBe(expectedError);
});

test.each([
  ['a stroke and a dot', [createLine(), DOT]],
  ['a closed loop and a dot', [createLoops(127), DOT]],
])('%s are accepted', (_, strokes) => {
  expect(validateSignature(strokes)).toBeNull();
});
