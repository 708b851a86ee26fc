import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { RadioChips } from '@/components/ui/RadioChips';
import { SPACING } from '@/constants/theme';
import type { Applicant, ContactMethod } from '@/domain/request';

const LABEL = 'Preferred contact method';
const OPTION_LABELS: Record<ContactMethod, string> = { email: 'By e-mail', phone: 'By phone' };

export function ContactMethodField({ form }: { form: UseFormReturn<Applicant> }): ReactNode {
  const contactMethod = useWatch({ control: form.control, name: 'contactMethod' });
  return (
    <Field label={LABEL}>
      <View style={styles.content}>
        <RadioChips
          accessibilityLabel={LABEL}
          labels={OPTION_LABELS}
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
