import { useState, type ReactNode } from 'react';

import { LabelField } from '@/components/LabelField';
import { Button } from '@/components/ui/Button';
import { SheetBody } from '@/components/ui/Sheet';
import type { CommemorativeRequest } from '@/domain/request';
import { getLengthError, normalizeText } from '@/domain/text';
import { useAppStore } from '@/hooks/useAppStore';

interface RenameFormProps {
  request: CommemorativeRequest;
  onDone: () => void;
}

/** Saves a valid label as it is typed, so closing the sheet loses nothing. */
export function RenameForm({ request, onDone }: RenameFormProps): ReactNode {
  const store = useAppStore();
  const [label, setLabel] = useState(request.label);
  const isValid = !getLengthError(label);

  function handleChange(text: string): void {
    setLabel(text);
    if (!getLengthError(text)) store.editRequest(request.id, { label: normalizeText(text) });
  }

  return (
    <SheetBody>
      <LabelField
        autoFocus
        value={label}
        onChangeText={handleChange}
        onSubmitEditing={() => isValid && onDone()}
      />
      <Button label="Done" isDisabled={!isValid} onPress={onDone} />
    </SheetBody>
  );
}
