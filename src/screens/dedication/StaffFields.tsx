import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormTextField } from '@/components/form/FormTextField';
import { RowGroup } from '@/components/ui/Card';
import { CheckboxRow } from '@/components/ui/ChoiceRows';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SPACING } from '@/constants/theme';

import type { DedicationForm, DedicationFormProps } from './formProps';

interface OptionRowProps {
  form: DedicationForm;
  name: 'isCertificateRequested' | 'isTaxReceiptRequested';
  title: string;
}

function OptionRow({ form, name, title }: OptionRowProps): ReactNode {
  const isChecked = useWatch({ control: form.control, name });
  return (
    <CheckboxRow
      title={title}
      isChecked={isChecked}
      onPress={() => form.setValue(name, !isChecked)}
    />
  );
}

export function StaffFields({ form, targetField }: DedicationFormProps): ReactNode {
  return (
    <View style={styles.section}>
      <SectionHeading>Anything else?</SectionHeading>
      <RowGroup>
        <OptionRow form={form} name="isCertificateRequested" title="Mail me a certificate" />
        <OptionRow form={form} name="isTaxReceiptRequested" title="I would like a tax receipt" />
      </RowGroup>
      <FormTextField
        form={form}
        name="notes"
        label="Notes for City staff (optional)"
        multiline
        autoComplete="off"
        autoFocus={targetField === 'notes'}
        textAlignVertical="top"
        style={styles.notes}
      />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.md }, notes: { minHeight: 92 } });
