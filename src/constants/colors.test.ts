import { darkColors, lightColors, TONES } from './colors';

// Relative luminance and contrast ratio as WCAG 2 defines them.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineTokens(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

const TEXT_PAIRS = [
  ...combineTokens(
    ['text', 'textSecondary', 'primary', 'success', 'warning', 'error'],
    ['background', 'surface'],
  ),
  ...combineTokens(['textSecondary'], ['primaryContainer', 'divider']),
  ...Object.values(TONES).flatMap(({ foreground, background }) =>
    combineTokens([foreground, 'text'], [background]),
  ),
  ...combineTokens(['onHeader', 'onHeaderSecondary'], ['headerStart', 'headerEnd']),
  ...combineTokens(['onInverseSurface', 'inversePrimary'], ['inverseSurface']),
  ...combineTokens(['plaqueLetters'], ['plaqueFaceStart', 'plaqueFaceEnd']),
  ...combineTokens(['signatureStroke', 'signatureLabel'], ['signatureBackground']),
  ['onPrimary', 'primary'],
  ['onDestructive', 'destructive'],
];

const OUTLINE_PAIRS = [
  ...combineTokens(['outline'], ['background', 'surface']),
  ['signatureGuide', 'signatureBackground'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('in the %s scheme', (_name, colors) => {
  function findPairsBelow(pairs, minRatio) {
    return pairs.filter(
      ([foreground, background]) =>
        getContrastRatio(colors[foreground], colors[background]) < minRatio,
    );
  }

  test('text has a contrast of at least 4.5:1', () => {
    expect(findPairsBelow(TEXT_PAIRS, 4.5)).toEqual([]);
  });

  test('outlines have a contrast of at least 3:1', () => {
    expect(findPairsBelow(OUTLINE_PAIRS, 3)).toEqual([]);
  });
});
