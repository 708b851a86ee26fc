import { dequal } from 'dequal';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { FieldError } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { isDedicationRequired } from '@/domain/dedication';
import { countPlaqueLines } from '@/domain/plaque';
import { getProofreadingHints } from '@/domain/proofreading';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import type { DedicationFormProps } from './formProps';
import type { WordingReplacement } from './useWordingReplacement';

interface WordingFeedbackProps extends DedicationFormProps {
  replacement: WordingReplacement;
}

export function WordingFeedback({ form, type, replacement }: WordingFeedbackProps): ReactNode {
  const { control } = form;
  const [honoreeName, occasion, plaqueLines] = useWatch({
    control,
    name: ['honoreeName', 'occasion', 'plaqueLines'],
  });
  const { isSubmitted } = useFormState({ control });
  const isMissing = isDedicationRequired(type) && countPlaqueLines(plaqueLines) === 0;
  const hints = getProofreadingHints(
    { honoreeName, occasion, plaqueLines },
    new Date().getFullYear(),
  );

  // Undo is withdrawn after a further edit, which it would otherwise discard.
  const { lastReplacement, undoReplacement } = replacement;
  const undoMessage = dequal(lastReplacement?.newLines, plaqueLines)
    ? lastReplacement?.message
    : null;
  useAnnouncement(undoMessage);

  return (
    <>
      {isMissing && isSubmitted && <FieldError message="Write at least one line" />}
      {!!undoMessage && (
        <Notice
          icon="swap-vertical"
          message={undoMessage}
          action={{ label: 'Undo', onPress: undoReplacement }}
        />
      )}
      {hints.length > 0 && (
        <Notice
          tone="warning"
          icon="glasses-outline"
          title="Worth a second look"
          message={hints.join(' ')}
        />
      )}
    </>
  );
}
