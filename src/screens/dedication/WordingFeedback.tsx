import { dequal } from 'dequal';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { FieldError } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { countPlaqueLines } from '@/domain/plaque';
import { getProofreadingHints } from '@/domain/proofreading';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import type { DedicationForm } from './formProps';
import type { Replacement } from './useWordingReplacement';

export function MissingWordingError({ form: { control } }: { form: DedicationForm }): ReactNode {
  const lineCount = useWatch({ control, name: 'plaqueLines', compute: countPlaqueLines });
  const { isSubmitted } = useFormState({ control });
  return lineCount === 0 && isSubmitted && <FieldError message="Write at least one line" />;
}

interface ReplacementNoticeProps {
  form: DedicationForm;
  replacement: Replacement;
  onUndo: () => void;
}

/** Withdrawn after a further edit, which Undo would otherwise discard. */
export function ReplacementNotice({
  form,
  replacement,
  onUndo,
}: ReplacementNoticeProps): ReactNode {
  const lines = useWatch({ control: form.control, name: 'plaqueLines' });
  const message = dequal(replacement.newLines, lines) ? replacement.message : null;
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Notice icon="swap-vertical" message={message} action={{ label: 'Undo', onPress: onUndo }} />
  );
}

export function ProofreadingNotice({ form }: { form: DedicationForm }): ReactNode {
  const message = useWatch({
    control: form.control,
    compute: (dedication) => getProofreadingHints(dedication, new Date().getFullYear()).join(' '),
  });
  if (!message) return null;
  return (
    <Notice tone="warning" icon="glasses-outline" title="Worth a second look" message={message} />
  );
}
