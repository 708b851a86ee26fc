import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { getLengthError } from '@/domain/text';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const TITLE = 'No eligible parks match';

interface NoMatchesProps {
  query: string;
  district: string | null;
  onClear: () => void;
}

export function NoMatches({ query, district, onClear }: NoMatchesProps): ReactNode {
  useAnnouncement(TITLE);
  const advice = district
    ? `Only parks in ${district} are shown.`
    : 'Try part of the name, a street or a neighbourhood.';
  return (
    <EmptyState icon="search-outline" title={TITLE} message={getLengthError(query) ?? advice}>
      <Chip label={district ? 'Clear search and filters' : 'Show all parks'} onPress={onClear} />
    </EmptyState>
  );
}
