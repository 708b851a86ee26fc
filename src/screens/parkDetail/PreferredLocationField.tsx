import { useState, type ReactNode } from 'react';

import { TextField } from '@/components/ui/TextField';
import type { ChoiceRank } from '@/domain/parkChoices';
import { getLengthError } from '@/domain/text';
import { useInitialRequest } from '@/hooks/useRequest';

interface PreferredLocationFieldProps {
  requestId: string;
  rank: ChoiceRank;
  /** True when the user opened the screen to fill this field. */
  isRequested: boolean;
  onChange: (text: string) => void;
}

export function PreferredLocationField(props: PreferredLocationFieldProps): ReactNode {
  const { requestId, rank, isRequested, onChange } = props;
  const { type, parkChoices } = useInitialRequest(requestId);
  const [text, setText] = useState(parkChoices[rank]?.preferredLocation ?? '');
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
