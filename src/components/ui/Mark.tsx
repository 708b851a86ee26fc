import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { MOTION_DURATION_MS } from '@/constants/theme';

import { Icon, type IconName } from './Icon';

const MARK_SIZE = 24;

const MARKS = {
  complete: { icon: 'checkmark-circle', color: 'success' },
  warning: { icon: 'alert-circle', color: 'warning' },
  selected: { icon: 'checkmark-circle', color: 'primary' },
  current: { icon: 'radio-button-on', color: 'primary' },
  empty: { icon: 'ellipse-outline', color: 'outline' },
  checked: { icon: 'checkbox', color: 'primary' },
  unchecked: { icon: 'square-outline', color: 'outline' },
} satisfies Record<string, { icon: IconName; color: ColorToken }>;

export type MarkState = keyof typeof MARKS;

/** The state symbol of a task, a radio button or a checkbox. A filled mark scales in. */
export function Mark({ state }: { state: MarkState }): ReactNode {
  const { icon, color } = MARKS[state];
  const isFilled = color !== 'outline';
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(isFilled ? 1 : 0.4, { duration: MOTION_DURATION_MS }) }],
  }));
  const symbol = <Icon name={icon} size={MARK_SIZE} color={color} />;
  return (
    <View style={styles.frame}>
      {!isFilled && symbol}
      <Animated.View style={scaleStyle}>{isFilled && symbol}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: MARK_SIZE, alignItems: 'center', justifyContent: 'center' },
});
