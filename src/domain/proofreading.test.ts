import { getProofreadingHints } from './proofreading';

function getHints(line, overrides = {}) {
  const dedication = { honoreeName: 'Margaret Reyes', occasion: 'memory', plaqueLines: [line] };
  return getProofreadingHints({ ...dedication, ...overrides }, 2027);
}

test.each(['2025 – 1938', '2025-1938', 'May 1, 2025 to June 3, 1938'])(
  '%s runs backwards',
  (line) => {
    expect(getHints(line)).toEqual(['The years 2025 to 1938 run backwards.']);
  },
);

test('two forward ranges on one line give no hint', () => {
  expect(getHints('1930–2001 and 1928–2010')).toEqual([]);
});

test('a future year in a memorial gives a hint', () => {
  expect(getHints('1938 – 2052')).toEqual(['2052 is in the future.']);
});

test('a future year in a celebration gives no hint', () => {
  expect(getHints('Class of 2030', { occasion: 'celebration' })).toEqual([]);
});

test.each(['Margret', 'Margarret', 'Margarat', 'Magraret', 'MARGRET'])(
  '%s is one letter off the name',
  (word) => {
    expect(getHints(`For ${word}`)).toEqual([
      `“${word}” is spelled “Margaret” in the honoree’s name.`,
    ]);
  },
);

test.each(['MARGARET REYES', 'Margaret’s bench', 'For Maggie'])(
  '%s gives no spelling hint',
  (line) => {
    expect(getHints(line)).toEqual([]);
  },
);

test('a common word near a short name gives no hint', () => {
  expect(getHints('Mum and friend', { honoreeName: 'Ann Sample' })).toEqual([]);
});
