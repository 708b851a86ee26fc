import type { ReactNode, RefObject } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { isDedicationRequired } from '@/domain/dedication';
import { countPlaqueLines, MAX_PLAQUE_LINE_COUNT } from '@/domain/plaque';
import { insertPlaqueLines, toPlaqueFields } from '@/domain/plaqueEditing';

import type { DedicationForm, DedicationFormProps } from './formProps';
import { PlaqueLineInput } from './PlaqueLineInput';
import { useWordingReplacement } from './useWordingReplacement';
import { WordingActions } from './WordingActions';
import { MissingWordingError, ProofreadingNotice, ReplacementNotice } from './WordingFeedback';

const LINE_INDEXES = Array.from({ length: MAX_PLAQUE_LINE_COUNT }, (_, index) => index);

function LineCount({ form }: { form: DedicationForm }): ReactNode {
  const lineCount = useWatch({
    control: form.control,
    name: 'plaqueLines',
    compute: countPlaqueLines,
  });
  return (
    <Text variant="secondary" color="textSecondary">
      {`${lineCount} of ${MAX_PLAQUE_LINE_COUNT} lines`}
    </Text>
  );
}

interface WordingEditorProps extends DedicationFormProps {
  previewRef: RefObject<View | null>;
}

export function WordingEditor({
  form,
  type,
  targetField,
  previewRef,
}: WordingEditorProps): ReactNode {
  const { lastReplacement, replaceLines, undoReplacement } = useWordingReplacement(form);

  function spreadText(lineIndex: number, text: string): void {
    const currentLines = form.getValues('plaqueLines');
    // Some keyboards type a line break for the Next key.
    if (text === `${currentLines[lineIndex]}\n`)
      return form.setFocus(`plaqueLines.${lineIndex + 1}`);

    const lines = insertPlaqueLines(currentLines, lineIndex, text);
    const message =
      lines.length > MAX_PLAQUE_LINE_COUNT
        ? `That is more than ${MAX_PLAQUE_LINE_COUNT} lines, so the rest is on the last line.`
        : 'Each line went into its own box.';
    replaceLines(toPlaqueFields(lines), message);
  }

  return (
    <View style={styles.editor}>
      <View style={styles.header}>
        <Text role="heading" variant="bodyMedium">
          {isDedicationRequired(type) ? 'Plaque wording' : 'Plaque wording (optional)'}
        </Text>
        <LineCount form={form} />
      </View>
      {LINE_INDEXES.map((lineIndex) => (
        <PlaqueLineInput
          key={lineIndex}
          form={form}
          targetField={targetField}
          lineIndex={lineIndex}
          onMultilineText={(text) => spreadText(lineIndex, text)}
        />
      ))}
      {isDedicationRequired(type) && <MissingWordingError form={form} />}
      {lastReplacement && (
        <ReplacementNotice form={form} replacement={lastReplacement} onUndo={undoReplacement} />
      )}
      <ProofreadingNotice form={form} />
      <WordingActions form={form} previewRef={previewRef} replaceLines={replaceLines} />
      <Notice message="The City may edit the wording." />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: SPACING.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
