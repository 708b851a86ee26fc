import { parseISO } from 'date-fns/parseISO';
import { subYears } from 'date-fns/subYears';
import { useState, type ReactNode } from 'react';

import { Row } from '@/components/ui/Row';
import { Sheet, SheetBody } from '@/components/ui/Sheet';
import { formatLongDate, toCalendarDate } from '@/domain/dates';
import type { CalendarDate } from '@/domain/request';
import { useServices } from '@/hooks/useServices';

const SELECTABLE_YEAR_COUNT = 2;

interface SentDateSheetProps {
  submittedAt: CalendarDate | null;
  /** Receives null to remove the date. */
  onSelect: (date: CalendarDate | null) => void;
  onClose: () => void;
}

export function SentDateSheet({ submittedAt, onSelect, onClose }: SentDateSheetProps): ReactNode {
  const { DatePicker } = useServices();
  const [now] = useState(() => new Date());
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const today = toCalendarDate(now);

  return (
    <Sheet title="When did you send it?" onClose={onClose}>
      <Row
        icon="today-outline"
        title="Today"
        subtitle={formatLongDate(today)}
        trailing={null}
        onPress={() => onSelect(today)}
      />
      <Row
        icon="calendar-outline"
        title="Another day"
        trailing={null}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <SheetBody>
          <DatePicker
            value={submittedAt ? parseISO(submittedAt) : now}
            minimumDate={subYears(now, SELECTABLE_YEAR_COUNT)}
            maximumDate={now}
            onSelect={(date) => onSelect(toCalendarDate(date))}
            onCancel={() => setIsPickerOpen(false)}
          />
        </SheetBody>
      )}
      {submittedAt && (
        <Row
          icon="close-circle-outline"
          title="Remove the date"
          titleColor="error"
          trailing={null}
          onPress={() => onSelect(null)}
        />
      )}
    </Sheet>
  );
}
