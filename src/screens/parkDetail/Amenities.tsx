import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useColors';

const COLLAPSED_COUNT = 5;
/** What matters most to someone who comes to sit, so these are never collapsed. */
const VISITOR_AMENITIES = ['Beach', 'Outdoor parking lot', 'Picnic site', 'Playground', 'Washroom'];

export function Amenities({ amenities }: { amenities: string[] }): ReactNode {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(amenities.length <= COLLAPSED_COUNT + 1);
  if (amenities.length === 0) return null;

  const orderedAmenities = [
    ...amenities.filter((amenity) => VISITOR_AMENITIES.includes(amenity)),
    ...amenities.filter((amenity) => !VISITOR_AMENITIES.includes(amenity)),
  ];
  const shownAmenities = orderedAmenities.slice(0, isExpanded ? undefined : COLLAPSED_COUNT);
  const hiddenCount = amenities.length - shownAmenities.length;
  return (
    <>
      <SectionHeading variant="bodyMedium">In this park</SectionHeading>
      <View style={styles.list}>
        {shownAmenities.map((amenity) => (
          <View key={amenity} style={styles.pill}>
            <Text variant="secondaryMedium">{amenity}</Text>
          </View>
        ))}
        {hiddenCount > 0 && (
          <TextButton
            label={`+${hiddenCount} more`}
            accessibilityLabel={`Show ${hiddenCount} more amenities`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
