import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Size } from '@/domain/signaturePad';

interface SidewaysViewProps {
  /** The size of the parent, which this view covers. */
  parentSize: Size;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Turns labels a quarter turn clockwise. It takes no touches: its untransformed parent does. */
export function SidewaysView({ parentSize, style, children }: SidewaysViewProps): ReactNode {
  const { width, height } = parentSize;
  const offset = (height - width) / 2;
  return (
    <View
      style={[styles.view, { width: height, height: width, top: offset, left: -offset }, style]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { position: 'absolute', pointerEvents: 'none', transform: [{ rotate: '90deg' }] },
});
