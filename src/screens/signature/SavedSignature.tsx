import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Mark } from '@/components/ui/Mark';
import { Notice } from '@/components/ui/Notice';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { getApplicantName } from '@/domain/applicant';
import type { CalendarDate, CommemorativeRequest } from '@/domain/request';
import { useSectionNavigation } from '@/hooks/useSectionNavigation';

import { DateSignedRow } from './DateSignedRow';
import { LATER_EDITS_NOTE } from './messages';
import { SignatureThumbnail } from '@/components/SignatureThumbnail';

interface SavedSignatureProps {
  request: CommemorativeRequest;
  signedAt: CalendarDate;
  onSignAgain: () => void;
}

export function SavedSignature({ request, signedAt, onSignAgain }: SavedSignatureProps): ReactNode {
  const { continueFromSection } = useSectionNavigation(request.id);
  return (
    <ScrollScreen
      title="Signature"
      footer={
        <ButtonRow>
          <Button variant="secondary" label="Sign again" onPress={onSignAgain} />
          <Button label="Continue" onPress={() => continueFromSection('signature')} />
        </ButtonRow>
      }
    >
      <View style={styles.heading}>
        <Mark state="complete" />
        <Text role="heading" variant="headline">
          Signature saved
        </Text>
      </View>
      <SignatureThumbnail
        requestId={request.id}
        applicantName={getApplicantName(request.applicant)}
      />
      <Card>
        <DateSignedRow date={signedAt} />
      </Card>
      <Notice message={LATER_EDITS_NOTE} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
