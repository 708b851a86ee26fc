import { useState, type ReactNode, type RefObject } from 'react';
import { useWatch } from 'react-hook-form';
import { PixelRatio, type View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { PLAQUE_ASPECT_RATIO } from '@/constants/cityProgram';
import { countPlaqueLines, validatePlaqueLines } from '@/domain/plaque';
import { fitPlaqueLines, toPlaqueFields } from '@/domain/plaqueEditing';
import type { Occasion } from '@/domain/request';
import { isBlank } from '@/domain/text';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFeedback } from '@/hooks/useFeedback';
import { useServices } from '@/hooks/useServices';

import type { DedicationForm } from './formProps';
import { usePreviewLayout } from './usePreviewLayout';
import type { WordingReplacement } from './useWordingReplacement';
import { WordingIdeasSheet } from './WordingIdeasSheet';

interface WordingActionsProps extends Pick<WordingReplacement, 'replaceLines'> {
  form: DedicationForm;
  previewRef: RefObject<View | null>;
}

function hasOverlongLine(lines: string[]): boolean {
  return validatePlaqueLines(lines).some(({ kind }) => kind === 'tooLong' || kind === 'oversized');
}

export function WordingActions({ form, previewRef, replaceLines }: WordingActionsProps): ReactNode {
  const store = useAppStore();
  const { imageCapture } = useServices();
  const { showSnackbar, requestConfirmation } = useFeedback();
  const watchOptions = { control: form.control, name: 'plaqueLines' } as const;
  const hasWording = useWatch({ ...watchOptions, compute: (lines) => countPlaqueLines(lines) > 0 });
  const isOverlong = useWatch({ ...watchOptions, compute: hasOverlongLine });
  const [areIdeasOpen, setAreIdeasOpen] = useState(false);

  // The preview's own pixel size, because capture would stretch it to any other.
  const width = PixelRatio.getPixelSizeForLayoutSize(usePreviewLayout().width);
  const imageSize = { width, height: Math.round(width / PLAQUE_ASPECT_RATIO) };
  const { runAction: shareImage } = useAsyncAction(
    async () => store.sharePlaqueImage(await imageCapture.capturePng(previewRef, imageSize)),
    () => showSnackbar({ message: 'Couldn’t share the picture. Try again, or take a screenshot.' }),
  );

  function fitLines(): void {
    const fittedLines = fitPlaqueLines(form.getValues('plaqueLines'));
    const message = hasOverlongLine(fittedLines)
      ? 'Every word is kept, but they don’t all fit. Shorten the line marked in red.'
      : 'Rearranged to fit. Every word is kept.';
    replaceLines(fittedLines, message);
  }

  function openIdeas(): void {
    if (!isBlank(form.getValues('honoreeName'))) return setAreIdeasOpen(true);
    showSnackbar({ message: 'Enter the honoree’s name first. The ideas use it.' });
    form.setFocus('honoreeName');
  }

  async function applyIdea(ideaLines: string[], occasion: Occasion): Promise<void> {
    setAreIdeasOpen(false);
    const isConfirmed =
      !hasWording ||
      (await requestConfirmation({
        title: 'Replace your wording?',
        message: 'This idea will take the place of what you have written.',
        confirmLabel: 'Replace',
        cancelLabel: 'Keep mine',
      }));
    if (!isConfirmed) return;
    if (!form.getValues('occasion')) form.setValue('occasion', occasion, { shouldValidate: true });
    replaceLines(toPlaqueFields(ideaLines), 'Idea added. Change any word you like.');
  }

  return (
    <ChipRow>
      {isOverlong && (
        <Chip label="Fit to plaque" icon="contract-outline" isSelected onPress={fitLines} />
      )}
      <Chip label="Wording ideas" icon="bulb-outline" onPress={openIdeas} />
      <Chip
        label="Show family"
        icon="share-outline"
        isDisabled={!hasWording}
        onPress={shareImage}
      />
      {areIdeasOpen && (
        <WordingIdeasSheet
          dedication={form.getValues()}
          onSelect={applyIdea}
          onClose={() => setAreIdeasOpen(false)}
        />
      )}
    </ChipRow>
  );
}
