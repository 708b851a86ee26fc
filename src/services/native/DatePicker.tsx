import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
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

/** Needs a button: the calendar reports each turn of its month wheel, and no tap on its own value. */
function IosCalendar({ value, minimumDate, maximumDate, onSelect }: DatePickerProps): ReactNode {
  const { primary } = useColors();
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <>
      <DateTimePicker
        mode="date"
        display="inline"
        value={selectedDate}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        accentColor={primary}
        style={{ alignSelf: 'center' }}
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
      <Button label="Use this date" onPress={() => onSelect(selectedDate)} />
    </>
  );
}

export function DatePicker(props: DatePickerProps): ReactNode {
  return Platform.OS === 'android' ? <AndroidDateDialog {...props} /> : <IosCalendar {...props} />;
}
