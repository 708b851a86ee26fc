import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { SPACING } from '@/constants/theme';
import { getLengthError } from '@/domain/text';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const TITLE = 'No eligible parks match';
/** In a shorter window, the full empty state would put its action out of view. */
const MIN_FULL_HEIGHT = 700;

interface NoMatchesProps {
  query: string;
  district: string | null;
  isCompact: boolean;
  onClear: () => void;
}

export function NoMatches({ query, district, isCompact, onClear }: NoMatchesProps): ReactNode {
  const { height } = useWindowDimensions();
  useAnnouncement(TITLE);
  const advice = district
    ? `Only parks in ${district} are shown.`
    : 'Try part of the name, a street or a neighbourhood.';
  const message = getLengthError(query) ?? advice;
  const action = {
    label: district ? 'Clear search and filters' : 'Show all parks',
    onPress: onClear,
  };

  if (isCompact || height < MIN_FULL_HEIGHT) {
    return (
      <View style={styles.notice}>
        <Notice icon="search-outline" title={TITLE} message={message} action={action} />
      </View>
    );
  }
  return (
    <EmptyState icon="search-outline" title={TITLE} message={message}>
      <Chip {...action} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: SPACING.lg } });
