import { memo, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { IconButton } from '@/components/ui/IconButton';
import { MIN_TOUCH_SIZE, MOTION_DURATION_MS, SPACING } from '@/constants/theme';
import type { ChoiceRank } from '@/domain/parkChoices';
import type { CommemorativeRequest } from '@/domain/request';
import { useParkChoiceActions } from '@/hooks/useParkChoiceActions';

import { ChoiceSlot } from './ChoiceSlot';

interface ChoiceBarProps {
  request: CommemorativeRequest;
  isCompact: boolean;
  onOpenPark: (parkId: string) => void;
  onPressEmptySlot: () => void;
}

export const ChoiceBar = memo(function ChoiceBar(props: ChoiceBarProps): ReactNode {
  const { request, isCompact, onOpenPark, onPressEmptySlot } = props;
  const { parkChoices, type } = request;
  const { swapParks } = useParkChoiceActions(request.id);
  const slotDistance = (useWindowDimensions().width - 2 * SPACING.lg + MIN_TOUCH_SIZE) / 2;
  const offset = useSharedValue(0);
  const firstStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const secondStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -offset.get() }] }));

  function handleSwap(): void {
    swapParks();
    // Each slot starts where its park was and slides to its own position.
    offset.set(
      withSequence(
        withTiming(slotDistance, { duration: 0 }),
        withTiming(0, { duration: MOTION_DURATION_MS }),
      ),
    );
    AccessibilityInfo.announceForAccessibility(
      `${parkChoices.second?.parkName} is now your 1st choice`,
    );
  }

  function renderSlot(rank: ChoiceRank): ReactNode {
    const choice = parkChoices[rank];
    return (
      <ChoiceSlot
        rank={rank}
        choice={choice}
        type={type}
        isCompact={isCompact}
        onPress={() => (choice ? onOpenPark(choice.parkId) : onPressEmptySlot())}
      />
    );
  }

  return (
    <View style={styles.bar}>
      <Animated.View style={[styles.slot, firstStyle]}>{renderSlot('first')}</Animated.View>
      <IconButton
        icon="swap-horizontal"
        accessibilityLabel="Swap your choices"
        color="primary"
        isDisabled={!parkChoices.second}
        onPress={handleSwap}
      />
      <Animated.View style={[styles.slot, secondStyle]}>{renderSlot('second')}</Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({ bar: { flexDirection: 'row' }, slot: { flex: 1 } });
