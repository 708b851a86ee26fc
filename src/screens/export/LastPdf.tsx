import type { ReactNode } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { formatLongDate } from '@/domain/dates';
import type { Timestamp } from '@/domain/request';

interface LastPdfProps {
  exportedAt: Timestamp;
  isOutdated: boolean;
  onOpen: () => void;
}

export function LastPdf({ exportedAt, isOutdated, onOpen }: LastPdfProps): ReactNode {
  return (
    <RowGroup>
      <Row
        icon="document-text-outline"
        title={isOutdated ? 'Your last PDF is outdated' : 'Your PDF'}
        titleColor={isOutdated ? 'warning' : undefined}
        subtitle={`Created ${formatLongDate(exportedAt)}`}
        onPress={onOpen}
      />
    </RowGroup>
  );
}
