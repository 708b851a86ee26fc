import { parsePostalPrefix } from './postalPrefix';

test.each(['M4K', 'm4k', ' m4k ', 'M4K 1A1', 'm4k1a1', 'M4K-1A1', 'M4K\u00a01A1', 'Ｍ４Ｋ'])(
  '"%s" has the prefix M4K',
  (text) => {
    expect(parsePostalPrefix(text)).toBe('M4K');
  },
);

test.each(['', 'M4', '12345', 'MK4', 'M4K 1A', 'M4K 1A1 Toronto'])('"%s" has no prefix', (text) => {
  expect(parsePostalPrefix(text)).toBeNull();
});
