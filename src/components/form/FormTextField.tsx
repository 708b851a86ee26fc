import type { ReactNode } from 'react';
import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { normalizeText } from '@/domain/text';

export interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  form: UseFormReturn<Values>;
  name: FieldPathByValue<Values, string>;
  /** The field that the keyboard's Next key moves to. */
  nextField?: Path<Values>;
  /** Runs on blur only: rewriting text during typing disrupts the cursor and IME composition. */
  formatText?: (text: string) => string;
}

/** Subscribes to its own value and error, so typing in it re-renders no other field. */
export function FormTextField<Values extends FieldValues>(
  props: FormTextFieldProps<Values>,
): ReactNode {
  const { form, name, nextField, formatText = normalizeText, ...fieldProps } = props;
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;

  function handleBlur(): void {
    onChange(formatText(form.getValues(name)));
    onBlur();
  }

  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={handleBlur}
      {...(nextField && {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextField),
      })}
      {...fieldProps}
    />
  );
}
