import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useColors';

/** Holds the screen's primary action. Without children it only reserves the bottom inset. */
export function BottomBar({ children }: { children?: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (!children) return <View style={{ height: insets.bottom }} />;
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + SPACING.md }]}>{children}</View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
