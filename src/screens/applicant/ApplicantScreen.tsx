import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FormFooter } from '@/components/form/FormFooter';
import { FormTextField } from '@/components/form/FormTextField';
import { SuggestionField } from '@/components/form/SuggestionField';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SPACING } from '@/constants/theme';
import { applicantSchema, normalizeApplicant } from '@/domain/applicant';
import { useInitialRequest } from '@/hooks/useRequest';
import { useSectionForm } from '@/hooks/useSectionForm';
import type { ScreenProps } from '@/navigation/routes';

import { APPLICANT_INPUTS, RELATIONSHIP_SUGGESTIONS } from './applicantInputs';
import { ContactMethodField } from './ContactMethodField';
import { PreviousDetailsRow } from './PreviousDetailsRow';
import { ProvinceField } from './ProvinceField';

/** Below this width, an error under a half-width field would need a second line. */
const MIN_TWO_COLUMN_WIDTH = 380;

export function ApplicantScreen({ route }: ScreenProps<'Applicant'>): ReactNode {
  const { requestId, field: targetField } = route.params;
  const request = useInitialRequest(requestId);
  const { form, submitForm } = useSectionForm({
    request,
    section: 'applicant',
    schema: applicantSchema,
    targetField,
  });
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width / fontScale >= MIN_TWO_COLUMN_WIDTH;

  function renderInput(name: keyof typeof APPLICANT_INPUTS): ReactNode {
    return (
      <FormTextField
        form={form}
        name={name}
        autoFocus={name === targetField}
        autoCapitalize="words"
        autoCorrect={false}
        formatText={() => normalizeApplicant(form.getValues())[name]}
        {...APPLICANT_INPUTS[name]}
      />
    );
  }

  function renderPair(start: ReactNode, end: ReactNode, startFlex = 1): ReactNode {
    return (
      <View style={hasTwoColumns && styles.pair}>
        <View style={hasTwoColumns && { flex: startFlex }}>{start}</View>
        <View style={hasTwoColumns && styles.column}>{end}</View>
      </View>
    );
  }

  return (
    <ScrollScreen
      title="Applicant details"
      footer={<FormFooter form={form} onSubmit={submitForm} />}
    >
      <PreviousDetailsRow form={form} request={request} />
      <SectionHeading>Your name</SectionHeading>
      <View style={styles.group}>
        {renderPair(renderInput('firstName'), renderInput('lastName'))}
      </View>
      <SectionHeading>Mailing address</SectionHeading>
      <View style={styles.group}>
        {renderPair(renderInput('street'), renderInput('unit'), 2.2)}
        {renderPair(renderInput('city'), <ProvinceField form={form} />)}
        {renderInput('postalCode')}
      </View>
      <SectionHeading>How to reach you</SectionHeading>
      <View style={styles.group}>
        {renderInput('phone')}
        {renderInput('email')}
        <ContactMethodField form={form} />
      </View>
      <SectionHeading>You and the honoree</SectionHeading>
      <SuggestionField
        form={form}
        name="relationship"
        label="Relationship to honoree"
        placeholder="Type it, or choose below"
        autoFocus={targetField === 'relationship'}
        suggestions={RELATIONSHIP_SUGGESTIONS}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  // The last field's reserved error line already separates the group from the next heading.
  group: { marginBottom: -SPACING.md },
  pair: { flexDirection: 'row', gap: SPACING.md },
  column: { flex: 1 },
});
