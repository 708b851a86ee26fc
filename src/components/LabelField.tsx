import type { ReactNode } from 'react';

import { getLengthError } from '@/domain/text';

import { TextField, type TextFieldProps } from './ui/TextField';

/** The request's label, which tells the user's drafts apart and is never printed. */
export function LabelField(props: Omit<TextFieldProps, 'label'> & { value: string }): ReactNode {
  return (
    <TextField
      label="Label (optional)"
      icon="pricetag-outline"
      placeholder="Only you see this"
      autoComplete="off"
      returnKeyType="done"
      error={getLengthError(props.value)}
      {...props}
    />
  );
}
