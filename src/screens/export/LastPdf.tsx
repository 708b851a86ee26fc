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
        title={`PDF created ${formatLongDate(exportedAt)}`}
        subtitle={isOutdated ? 'Outdated: it doesn’t have your changes' : 'Up to date'}
        subtitleColor={isOutdated ? 'warning' : 'success'}
        onPress={onOpen}
      />
    </RowGroup>
  );
}
