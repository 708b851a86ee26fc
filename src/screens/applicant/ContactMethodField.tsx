import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { RadioChips } from '@/components/ui/RadioChips';
import { SPACING } from '@/constants/theme';
import { CONTACT_METHOD_LABELS } from '@/domain/labels';
import type { Applicant } from '@/domain/request';

const LABEL = 'Preferred contact method';

export function ContactMethodField({ form }: { form: UseFormReturn<Applicant> }): ReactNode {
  const contactMethod = useWatch({ control: form.control, name: 'contactMethod' });
  return (
    <Field label={LABEL}>
      <View style={styles.content}>
        <RadioChips
          accessibilityLabel={LABEL}
          labels={CONTACT_METHOD_LABELS}
          selectedValue={contactMethod}
          onSelect={(value) => form.setValue('contactMethod', value)}
        />
        {contactMethod === 'phone' && (
          <Notice message="The City answers by e-mail, so watch your inbox too." />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.sm } });
