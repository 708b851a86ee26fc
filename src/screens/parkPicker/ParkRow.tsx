import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Divider } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { LIMITED_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { formatDistance, getDistanceKm } from '@/domain/distance';
import type { Coordinates, Park } from '@/domain/park';
import type { ChoiceRank } from '@/domain/parkChoices';
import { formatEligibleTypes, RANK_ORDINALS } from '@/domain/parkMessages';
import { joinPresent } from '@/domain/text';
import { createStylesHook } from '@/hooks/useColors';

interface ParkRowProps {
  park: Park;
  rank: ChoiceRank | undefined;
  origin: Coordinates | null;
  isLocationShown: boolean;
  isFirst: boolean;
  isLast: boolean;
  onPress: (parkId: string) => void;
}

/** One row of a card that the list draws row by row. */
export const ParkRow = memo(function ParkRow(props: ParkRowProps): ReactNode {
  const { park, rank, origin, isLocationShown, isFirst, isLast, onPress } = props;
  const styles = useStyles();
  const distance = origin && formatDistance(getDistanceKm(origin, park));
  const location = isLocationShown ? joinPresent([park.address, park.neighbourhood], ' · ') : null;
  const details = [location, park.district, formatEligibleTypes(park)];
  const choiceLabel = rank && `your ${RANK_ORDINALS[rank]} choice`;

  return (
    <View style={[styles.card, isFirst && styles.first, isLast && styles.last]}>
      <Touchable
        accessibilityLabel={joinPresent([park.name, choiceLabel, distance, ...details], ', ')}
        onPress={() => onPress(park.id)}
        style={styles.row}
      >
        <View style={styles.texts}>
          <Text variant="bodyMedium">{park.name}</Text>
          <Text variant="secondary" color="textSecondary">
            {joinPresent(details, '\n')}
          </Text>
        </View>
        {(rank ?? distance) && (
          <View style={styles.status}>
            {rank && <Badge tone="primary" icon="checkmark" label={RANK_ORDINALS[rank]} />}
            {distance !== null && (
              <Text
                variant="label"
                color="textSecondary"
                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              >
                {distance}
              </Text>
            )}
          </View>
        )}
        <Icon name="chevron-forward" size={18} color="outline" />
      </Touchable>
      {!isLast && <Divider />}
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  card: { marginHorizontal: SPACING.lg, backgroundColor: colors.surface },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.sm,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  status: { alignItems: 'flex-end', gap: 2 },
}));
