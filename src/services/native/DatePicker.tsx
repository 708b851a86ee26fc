import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { useColors } from '@/hooks/useColors';

import type { DatePickerProps } from '../types';

/** Uses the imperative API because the component resets the open dialog when a callback changes. */
function AndroidDateDialog({ onSelect, onCancel, ...dates }: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...dates,
      mode: 'date',
      onValueChange: (_event, date) => onSelect(date),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

function IosCalendar({ value, minimumDate, maximumDate, onSelect }: DatePickerProps): ReactNode {
  const { primary } = useColors();
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      accentColor={primary}
      onValueChange={(_event, date) => onSelect(date)}
    />
  );
}

export function DatePicker(props: DatePickerProps): ReactNode {
  return Platform.OS === 'android' ? <AndroidDateDialog {...props} /> : <IosCalendar {...props} />;
}
