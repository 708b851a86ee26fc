import { useEffect, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/constants/theme';

export function FadeIn({ style, ...props }: ViewProps): ReactNode {
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withTiming(1, { duration: MOTION_DURATION_MS })), [opacity]);
  return <Animated.View style={[style, fadeStyle]} {...props} />;
}
