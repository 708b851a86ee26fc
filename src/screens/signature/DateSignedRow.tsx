import type { ReactNode } from 'react';

import { Row } from '@/components/ui/Row';
import { formatLongDate } from '@/domain/dates';
import type { CalendarDate } from '@/domain/request';

export function DateSignedRow({ date }: { date: CalendarDate }): ReactNode {
  return <Row icon="calendar-outline" title="Date signed" subtitle={formatLongDate(date)} />;
}
