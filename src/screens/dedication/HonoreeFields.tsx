import { useImperativeHandle, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormTextField } from '@/components/form/FormTextField';
import { SuggestionField } from '@/components/form/SuggestionField';
import { Field } from '@/components/ui/Field';
import { RadioChips } from '@/components/ui/RadioChips';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { TREE_SPECIES_SUGGESTIONS } from '@/constants/cityProgram';
import { SPACING } from '@/constants/theme';
import { isDedicationRequired } from '@/domain/dedication';
import { OCCASION_LABELS } from '@/domain/labels';

import type { DedicationFormProps } from './formProps';

interface HonoreeFieldsProps extends DedicationFormProps {
  /** Scrolls these fields into view. */
  onReveal: () => void;
}

function OccasionField({ form, type, onReveal }: HonoreeFieldsProps): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: 'occasion' });
  const { ref, value, onChange } = field;
  // The chips take no keyboard focus, so the form's `setFocus` scrolls to them instead.
  useImperativeHandle(ref, () => ({ focus: onReveal }));
  const isRequired = isDedicationRequired(type);

  return (
    <Field
      label={isRequired ? 'Occasion' : 'Occasion (optional)'}
      error={fieldState.error?.message}
    >
      <RadioChips
        accessibilityLabel="Occasion"
        labels={OCCASION_LABELS}
        selectedValue={value}
        onSelect={(occasion) => onChange(occasion === value && !isRequired ? null : occasion)}
      />
    </Field>
  );
}

export function HonoreeFields(props: HonoreeFieldsProps): ReactNode {
  const { form, type, targetField } = props;
  return (
    <View style={styles.section}>
      <SectionHeading>Who is it for?</SectionHeading>
      <View>
        <FormTextField
          form={form}
          name="honoreeName"
          label={isDedicationRequired(type) ? 'Honoree’s name' : 'Honoree’s name (optional)'}
          autoFocus={targetField === 'honoreeName'}
          autoCapitalize="words"
          autoCorrect={false}
          // Autofill would offer the applicant's own name.
          autoComplete="off"
          importantForAutofill="no"
          returnKeyType="done"
        />
        <OccasionField {...props} />
        {type === 'tree' && (
          <View style={styles.species}>
            <SuggestionField
              form={form}
              name="treeSpecies"
              label="Preferred species (optional)"
              icon="leaf-outline"
              placeholder="Type one, or choose below"
              autoFocus={targetField === 'treeSpecies'}
              suggestions={TREE_SPECIES_SUGGESTIONS}
            />
            <Text variant="secondary" color="textSecondary">
              These are suggestions. The City has its own list, and staff review your choice.
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, marginBottom: -SPACING.md },
  species: { gap: SPACING.xs, marginBottom: SPACING.xl },
});
