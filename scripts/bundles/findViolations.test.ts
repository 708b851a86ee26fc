import { findViolations, MAX_BYTECODE_BYTES } from './findViolations';

function checkSources(...sourcePaths) {
  return findViolations({ bytecodeBytes: MAX_BYTECODE_BYTES, sourcePaths });
}

test('accepts a bundle at the size limit with app code and an allowed font', () => {
  expect(checkSources('/src/App.tsx', '/node_modules/fonts/Ionicons.ttf')).toEqual([]);
});

test('accepts a library directory named dev', () => {
  expect(checkSources('/node_modules/library/dev/index.js')).toEqual([]);
});

test.each(['/dev/faults.ts', '/test/fakes/sqlite.ts'])('rejects %s', (sourcePath) => {
  expect(checkSources(sourcePath)).toEqual([`contains development code: ${sourcePath}`]);
});

test('rejects a font that the app does not use', () => {
  expect(checkSources('/node_modules/fonts/MaterialCommunityIcons.ttf')).toEqual([
    'contains an unexpected font: /node_modules/fonts/MaterialCommunityIcons.ttf',
  ]);
});

test('rejects bytecode over the size limit', () => {
  expect(findViolations({ bytecodeBytes: 5_000_001, sourcePaths: [] })).toEqual([
    'has 5000001 bytes of bytecode; the limit is 5000000',
  ]);
});
