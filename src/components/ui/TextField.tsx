import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Field } from './Field';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends Omit<TextInputProps, 'accessibilityLabel' | 'isInvalid'> {
  label: string;
  error?: string | null;
  fieldStyle?: StyleProp<ViewStyle>;
}

export function TextField({ label, error, fieldStyle, ...inputProps }: TextFieldProps): ReactNode {
  return (
    <Field label={label} error={error} style={fieldStyle}>
      <TextInput
        accessibilityLabel={label}
        accessibilityHint={error ?? undefined}
        isInvalid={!!error}
        {...inputProps}
      />
    </Field>
  );
}
