import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import {
  FONTS,
  LIMITED_FONT_SCALE,
  MAX_FONT_SCALE,
  TYPOGRAPHY,
  type TextVariant,
} from '@/constants/theme';
import { createStylesHook } from '@/hooks/useColors';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps): ReactNode {
  const colorStyles = useColorStyles();
  const isTitle = TYPOGRAPHY[variant].fontFamily === FONTS.serif;
  return (
    <NativeText
      maxFontSizeMultiplier={isTitle ? LIMITED_FONT_SCALE : MAX_FONT_SCALE}
      aria-level={props.role === 'heading' ? 1 : undefined}
      style={[variantStyles[variant], colorStyles[color], style]}
      {...props}
    />
  );
}

const variantStyles = StyleSheet.create(TYPOGRAPHY);

const useColorStyles = createStylesHook((colors) =>
  Object.fromEntries(Object.entries(colors).map(([token, color]) => [token, { color }])),
);
