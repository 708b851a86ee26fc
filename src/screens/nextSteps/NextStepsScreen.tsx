import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { FINAL_SAY_STATEMENT } from '@/constants/cityProgram';
import { formatLongDate, toCalendarDate } from '@/domain/dates';
import { createCoverEmail, createFollowUpEmail } from '@/domain/emailTexts';
import type { CalendarDate } from '@/domain/request';
import { useAppStore } from '@/hooks/useAppStore';
import { useFeedback } from '@/hooks/useFeedback';
import { useRequest } from '@/hooks/useRequest';
import { useStoredPdf } from '@/hooks/useStoredPdf';
import type { ScreenProps } from '@/navigation/routes';

import { EmailSheet, type EmailDraft } from './EmailSheet';
import { SendingOptions } from './SendingOptions';
import { SentDateSheet } from './SentDateSheet';
import { Timeline } from './Timeline';

export function NextStepsScreen({ navigation, route }: ScreenProps<'NextSteps'>): ReactNode {
  const { requestId } = route.params;
  const request = useRequest(requestId);
  const { submittedAt } = request;
  const store = useAppStore();
  const { showSnackbar } = useFeedback();
  const { locatePdfToSend } = useStoredPdf(requestId);
  const [emailDraft, setEmailDraft] = useState<EmailDraft | null>(null);
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);

  async function prepareCoverEmail(): Promise<void> {
    const attachmentUri = await locatePdfToSend('E-mail anyway');
    if (attachmentUri) setEmailDraft({ ...createCoverEmail(request), attachmentUri });
  }

  function setSentDate(date: CalendarDate | null): void {
    setIsDateSheetOpen(false);
    store.editRequest(requestId, { submittedAt: date });
    showSnackbar({
      message: date ? `Marked as sent on ${formatLongDate(date)}` : 'Date removed',
      action: { label: 'Undo', onPress: () => store.editRequest(requestId, { submittedAt }) },
    });
  }

  return (
    <ScrollScreen
      title="Next steps"
      footer={
        submittedAt ? (
          <Button
            variant="secondary"
            label="Write a follow-up e-mail"
            onPress={() => setEmailDraft(createFollowUpEmail(request, submittedAt))}
          />
        ) : (
          <Button
            variant="secondary"
            icon="checkmark"
            label="I sent it today"
            onPress={() => setSentDate(toCalendarDate(new Date()))}
          />
        )
      }
    >
      {request.isPdfOutdated && (
        <Notice
          tone="warning"
          title="Your PDF is outdated"
          message="It doesn’t have your latest changes."
          action={{
            label: 'Create a new PDF',
            onPress: () => navigation.popTo('Export', { requestId }),
          }}
        />
      )}
      <SendingOptions requestId={requestId} onEmail={prepareCoverEmail} />
      <SectionHeading>What happens next</SectionHeading>
      <Timeline submittedAt={submittedAt} onEditDate={() => setIsDateSheetOpen(true)} />
      <Text variant="secondary" color="textSecondary">
        {`The City sometimes stops taking requests for a season. ${FINAL_SAY_STATEMENT}`}
      </Text>
      {emailDraft && <EmailSheet draft={emailDraft} onClose={() => setEmailDraft(null)} />}
      {isDateSheetOpen && (
        <SentDateSheet
          submittedAt={submittedAt}
          onSelect={setSentDate}
          onClose={() => setIsDateSheetOpen(false)}
        />
      )}
    </ScrollScreen>
  );
}
