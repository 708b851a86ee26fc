import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useColors';

import { Text } from './Text';

interface ProgressBarProps {
  doneCount: number;
  itemCount: number;
}

export function ProgressBar({ doneCount, itemCount }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${(100 * doneCount) / itemCount}%`, { duration: MOTION_DURATION_MS }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Checklist, ${doneCount} of ${itemCount} done`}
      aria-valuemin={0}
      aria-valuemax={itemCount}
      aria-valuenow={doneCount}
      style={styles.row}
    >
      <View style={styles.track}>
        <Animated.View style={[styles.fill, fillStyle]} />
      </View>
      <Text variant="label" color="textSecondary">{`${doneCount}/${itemCount}`}</Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  track: { flex: 1, height: 6, borderRadius: 3, backgroundColor: colors.divider },
  fill: { height: 6, borderRadius: 3, backgroundColor: colors.primary },
}));
