import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { MAX_FONT_SCALE, TYPOGRAPHY, type TextVariant } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      aria-level={props.role === 'heading' ? 1 : undefined}
      style={[styles[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create(TYPOGRAPHY);
