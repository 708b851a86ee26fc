import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/constants/theme';

const TIMING = { duration: MOTION_DURATION_MS };

interface CollapsibleProps {
  isCollapsed: boolean;
  children: ReactNode;
}

/** Collapses with an animation and expands at once, so a recycled row appears whole. */
export function Collapsible({ isCollapsed, children }: CollapsibleProps): ReactNode {
  const [height, setHeight] = useState(0);
  const collapseStyle = useAnimatedStyle(() => ({
    opacity: isCollapsed ? withTiming(0, TIMING) : 1,
    marginBottom: isCollapsed ? withTiming(-height, TIMING) : 0,
  }));
  return (
    <Animated.View style={collapseStyle}>
      <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>{children}</View>
    </Animated.View>
  );
}
