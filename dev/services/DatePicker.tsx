import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';

import { FONTS } from '@/constants/theme';
import { toCalendarDate } from '@/domain/dates';
import { useColors } from '@/hooks/useColors';
import type { DatePickerProps } from '@/services/types';

export function DatePicker(props: DatePickerProps): ReactNode {
  const { value, minimumDate, maximumDate, onSelect } = props;
  const colors = useColors();
  return (
    <input
      type="date"
      aria-label="Date"
      required
      defaultValue={toCalendarDate(value)}
      min={toCalendarDate(minimumDate)}
      max={toCalendarDate(maximumDate)}
      onChange={({ target }) => target.validity.valid && onSelect(parseISO(target.value))}
      style={{
        padding: 14,
        font: `16px ${FONTS.regular}`,
        color: colors.text,
        background: colors.surface,
        border: `1px solid ${colors.outline}`,
        borderRadius: 8,
      }}
    />
  );
}
