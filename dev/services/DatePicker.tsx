import { parseISO } from 'date-fns/parseISO';
import { useRef, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { FONTS } from '@/constants/theme';
import { toCalendarDate } from '@/domain/dates';
import { useColors } from '@/hooks/useColors';
import type { DatePickerProps } from '@/services/types';

/** Stands in for the system picker. It needs a button, because a half-typed date can be valid. */
export function DatePicker(props: DatePickerProps): ReactNode {
  const { value, minimumDate, maximumDate, onSelect } = props;
  const colors = useColors();
  const inputRef = useRef<HTMLInputElement>(null);

  function selectDate(): void {
    const input = inputRef.current;
    if (input?.reportValidity()) onSelect(parseISO(input.value));
  }

  return (
    <>
      <input
        ref={inputRef}
        type="date"
        aria-label="Date"
        required
        defaultValue={toCalendarDate(value)}
        min={toCalendarDate(minimumDate)}
        max={toCalendarDate(maximumDate)}
        style={{
          padding: 14,
          font: `16px ${FONTS.regular}`,
          color: colors.text,
          background: colors.surface,
          border: `1px solid ${colors.outline}`,
          borderRadius: 8,
        }}
      />
      <Button label="Set date" onPress={selectDate} />
    </>
  );
}
