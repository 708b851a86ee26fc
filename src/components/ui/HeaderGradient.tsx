import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStylesHook, useColors } from '@/hooks/useColors';

const OVERSCROLL_HEIGHT = 1000;

/** The gradient at the top of scrolling content. Its colour continues into an iOS overscroll. */
export function HeaderGradient({ style, children }: ViewProps): ReactNode {
  const { headerStart, headerEnd } = useColors();
  const styles = useStyles();
  return (
    <View>
      <View style={styles.overscroll} />
      <LinearGradient colors={[headerStart, headerEnd]} style={style}>
        {children}
      </LinearGradient>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    height: OVERSCROLL_HEIGHT,
    width: '100%',
    backgroundColor: colors.headerStart,
  },
}));
