import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';

import { FormTextField, type FormTextFieldProps } from './FormTextField';

/** A free-text field with common answers below it. */
export function SuggestionField<Values extends FieldValues>(
  props: FormTextFieldProps<Values> & { suggestions: string[] },
): ReactNode {
  const { suggestions, ...fieldProps } = props;
  const value = useWatch({ control: props.form.control, name: props.name });
  return (
    <View>
      <FormTextField autoComplete="off" returnKeyType="done" {...fieldProps} />
      <ChipRow>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion}
            role="radio"
            label={suggestion}
            aria-checked={suggestion === value}
            isSelected={suggestion === value}
            onPress={() =>
              props.form.setValue(props.name, suggestion as typeof value, { shouldValidate: true })
            }
          />
        ))}
      </ChipRow>
    </View>
  );
}
