import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { Button, ButtonRow } from '@/components/ui/Button';
import { TextButton } from '@/components/ui/TextButton';

interface FormFooterProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  onSubmit: () => void;
}

export function FormFooter<Values extends FieldValues>({
  form,
  onSubmit,
}: FormFooterProps<Values>): ReactNode {
  const navigation = useNavigation();
  const { isSubmitted } = useFormState({ control: form.control });
  // A successful submit has already left the screen.
  const hasFailedSubmit = isSubmitted && navigation.isFocused();
  return (
    <ButtonRow>
      {hasFailedSubmit && <TextButton label="Finish later" onPress={() => navigation.goBack()} />}
      <Button label="Save and continue" onPress={onSubmit} />
    </ButtonRow>
  );
}
