import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { AccessibilityInfo, View } from 'react-native';

import { FieldError } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import {
  LINE_BREAK,
  MAX_PLAQUE_INPUT_LENGTH,
  MAX_PLAQUE_LINE_COUNT,
  MAX_PLAQUE_LINE_LENGTH,
  validatePlaqueLine,
} from '@/domain/plaque';
import { describeLineError } from '@/domain/plaqueMessages';
import { countCharacters, formatCount, normalizeText } from '@/domain/text';

import type { DedicationFormProps } from './formProps';

const ANNOUNCED_REMAINING_COUNT = 5;

/** Speaks the counter near the limit. Past the limit, the error message is spoken instead. */
function announceRemainingCount(text: string): void {
  const remainingCount = MAX_PLAQUE_LINE_LENGTH - countCharacters(text, MAX_PLAQUE_LINE_LENGTH + 1);
  if (remainingCount >= 0 && remainingCount <= ANNOUNCED_REMAINING_COUNT) {
    AccessibilityInfo.announceForAccessibility(`${formatCount(remainingCount, 'character')} left`);
  }
}

interface PlaqueLineInputProps extends Omit<DedicationFormProps, 'type'> {
  lineIndex: number;
  onMultilineText: (text: string) => void;
}

export function PlaqueLineInput(props: PlaqueLineInputProps): ReactNode {
  const { form, targetField, lineIndex, onMultilineText } = props;
  const name = `plaqueLines.${lineIndex}` as const;
  const { ref, value, onChange } = useController({ control: form.control, name }).field;
  const errors = validatePlaqueLine(value, lineIndex);
  const count = countCharacters(value, MAX_PLAQUE_INPUT_LENGTH + 1);
  const countText = count > MAX_PLAQUE_INPUT_LENGTH ? `${MAX_PLAQUE_INPUT_LENGTH}+` : count;
  const isOverLimit = count > MAX_PLAQUE_LINE_LENGTH;
  const isLastLine = lineIndex === MAX_PLAQUE_LINE_COUNT - 1;

  return (
    <View>
      <TextInput
        ref={ref}
        value={value}
        accessibilityLabel={`Line ${lineIndex + 1}`}
        accessibilityHint={`${countText} of ${MAX_PLAQUE_LINE_LENGTH} characters`}
        placeholder={`Line ${lineIndex + 1}`}
        isInvalid={errors.length > 0}
        autoFocus={name === targetField}
        autoComplete="off"
        // A single-line input would discard the line breaks of pasted text.
        multiline
        returnKeyType={isLastLine ? 'done' : 'next'}
        submitBehavior={isLastLine ? 'blurAndSubmit' : 'submit'}
        onSubmitEditing={() => !isLastLine && form.setFocus(`plaqueLines.${lineIndex + 1}`)}
        onChangeText={(text) => {
          if (LINE_BREAK.test(text)) return onMultilineText(text);
          onChange(text.replaceAll('\t', ' '));
          announceRemainingCount(text);
        }}
        onBlur={() => onChange(normalizeText(form.getValues(name)))}
        trailing={
          <Text
            variant={isOverLimit ? 'label' : 'secondary'}
            color={isOverLimit ? 'error' : 'textSecondary'}
          >
            {`${countText}/${MAX_PLAQUE_LINE_LENGTH}`}
          </Text>
        }
      />
      {errors.map((error) => (
        <FieldError key={error.kind} message={describeLineError(error)} />
      ))}
    </View>
  );
}
