import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip, ChipRow } from './Chip';

interface RadioChipsProps<Value extends string> {
  accessibilityLabel: string;
  /** The label of each value, in display order. */
  labels: Record<Value, string>;
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
}

export function RadioChips<Value extends string>(props: RadioChipsProps<Value>): ReactNode {
  const { accessibilityLabel, labels, selectedValue, onSelect } = props;
  return (
    <View role="radiogroup" aria-label={accessibilityLabel}>
      <ChipRow>
        {(Object.keys(labels) as Value[]).map((value) => (
          <Chip
            key={value}
            role="radio"
            label={labels[value]}
            aria-checked={value === selectedValue}
            isSelected={value === selectedValue}
            icon={value === selectedValue ? 'checkmark' : undefined}
            onPress={() => onSelect(value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
