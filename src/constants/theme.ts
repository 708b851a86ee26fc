import type { TextStyle } from 'react-native';

// Android ignores fontWeight for fonts loaded at run time, so each weight is its own family.
export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  serif: 'SourceSerif4_600SemiBold',
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.serif, fontSize: 34, lineHeight: 42 },
  headline: { fontFamily: FONTS.serif, fontSize: 28, lineHeight: 35 },
  title: { fontFamily: FONTS.serif, fontSize: 26, lineHeight: 32 },
  name: { fontFamily: FONTS.serif, fontSize: 20, lineHeight: 26 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
  bodyMedium: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  secondaryMedium: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  badge: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  footnote: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONTS.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const MAX_FONT_SCALE = 2;
/** For titles, which are already large, and for bars that never scroll out of the way. */
export const LIMITED_FONT_SCALE = 1.4;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { input: 8, card: 12, sheet: 20, pill: 26 } as const;
export const MIN_TOUCH_SIZE = 48;
export const CONTROL_HEIGHT = 52;
export const MOTION_DURATION_MS = 200;
