import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Landscape } from '@/components/illustrations/Landscape';
import { HeaderGradient } from '@/components/ui/HeaderGradient';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { RootNavigation } from '@/navigation/routes';

const TALL_SCREEN_HEIGHT = 760;

/** When `isCompact`, the first card of the list overlaps the foot of the landscape. */
export function RequestsHeader({ isCompact }: { isCompact?: boolean }): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const isNarrow = useIsNarrow();
  const hasSpareHeight = useWindowDimensions().height >= TALL_SCREEN_HEIGHT && !isCompact;
  return (
    <View style={isCompact && styles.overlapped}>
      <HeaderGradient>
        <View
          style={[
            styles.titleRow,
            hasSpareHeight && styles.spaciousTitleRow,
            isNarrow && styles.loneTitleRow,
          ]}
        >
          <View style={styles.titles}>
            <Text variant="overline" color="onHeaderSecondary">
              Heartwood
            </Text>
            <Text role="heading" variant="display" color="onHeader">
              Requests
            </Text>
          </View>
          <IconButton
            icon="information-circle-outline"
            size={28}
            color="onHeader"
            accessibilityLabel="About Heartwood"
            onPress={() => navigation.navigate('About')}
          />
        </View>
        {!isNarrow && <Landscape />}
      </HeaderGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  overlapped: { marginBottom: -18 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.md,
    paddingStart: 20,
    paddingEnd: SPACING.sm,
    marginBottom: -20,
  },
  spaciousTitleRow: { marginBottom: 88 },
  loneTitleRow: { marginBottom: 32 },
  titles: { flex: 1 },
});
