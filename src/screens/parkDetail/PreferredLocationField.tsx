import { useState, type ReactNode } from 'react';

import { TextField } from '@/components/ui/TextField';
import type { RequestType } from '@/domain/request';
import { getLengthError } from '@/domain/text';

interface PreferredLocationFieldProps {
  type: RequestType;
  initialValue: string;
  /** True when the user opened the screen to fill this field. */
  isRequested: boolean;
  onChange: (text: string) => void;
}

export function PreferredLocationField(props: PreferredLocationFieldProps): ReactNode {
  const { type, initialValue, isRequested, onChange } = props;
  const [text, setText] = useState(initialValue);
  const error = getLengthError(text);
  const isExistingBench = type === 'bench_plaque';
  return (
    <TextField
      label={isExistingBench ? 'Which bench? (optional)' : 'Preferred spot (optional)'}
      placeholder={isExistingBench ? 'The one by the gate' : 'Near the playground'}
      icon="flag-outline"
      autoComplete="off"
      returnKeyType="done"
      autoFocus={isRequested || error !== null}
      value={text}
      error={error}
      onChangeText={(changedText) => {
        setText(changedText);
        onChange(changedText);
      }}
    />
  );
}
