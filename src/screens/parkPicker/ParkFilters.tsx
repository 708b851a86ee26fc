import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { SPACING } from '@/constants/theme';

import { ALL_DISTRICTS_LABEL } from './DistrictSheet';
import { NotFoundNotice, OfflineNotice } from './LookupNotices';
import type { DistanceSort } from './useDistanceSort';

export type FilterSheet = 'distance' | 'district';

interface ParkFiltersProps {
  distanceSort: DistanceSort;
  district: string | null;
  onOpenSheet: (sheet: FilterSheet) => void;
}

export const ParkFilters = memo(function ParkFilters({
  distanceSort,
  district,
  onOpenSheet,
}: ParkFiltersProps): ReactNode {
  const { prefix, origin, failure, isOffline, setPrefix } = distanceSort;
  const districtLabel = district ?? ALL_DISTRICTS_LABEL;
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        <Chip
          icon={origin ? 'navigate' : 'navigate-outline'}
          label={origin ? `Nearest to ${prefix}` : 'Sort by distance'}
          isSelected={origin !== null}
          onPress={() => onOpenSheet('distance')}
        />
        <Chip
          label={districtLabel}
          accessibilityLabel={`District: ${districtLabel}`}
          trailingIcon="chevron-down"
          isSelected={district !== null}
          onPress={() => onOpenSheet('district')}
        />
      </ScrollView>
      {failure === 'UNAVAILABLE' && (
        <OfflineNotice onRetry={isOffline ? undefined : () => setPrefix(prefix)} />
      )}
      {failure === 'NOT_FOUND' && prefix !== null && (
        <NotFoundNotice prefix={prefix} onChangeCode={() => onOpenSheet('distance')} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  // The chips stay on one line and scroll to the edges of the screen.
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
