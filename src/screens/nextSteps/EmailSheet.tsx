import { useState, type ReactNode } from 'react';

import { CopyRow } from '@/components/CopyRow';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Sheet, SheetBody } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { CITY_PROGRAM_EMAIL, CITY_PROGRAM_URL } from '@/constants/cityProgram';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import type { MailMessage } from '@/services/types';

export type EmailDraft = Omit<MailMessage, 'recipient'>;

interface EmailSheetProps {
  draft: EmailDraft;
  onClose: () => void;
}

const NO_MAIL_APP_TITLE = 'No mail app is set up';

/** Asks the user to confirm the address, then opens `draft`. Without a mail app, offers its parts. */
export function EmailSheet({ draft, onClose }: EmailSheetProps): ReactNode {
  const { links, mail, sharing } = useServices();
  const { subject, body, attachmentUri } = draft;
  const [hasMailApp, setHasMailApp] = useState(true);
  const [hasFailed, setHasFailed] = useState(false);
  useAnnouncement(hasMailApp ? null : NO_MAIL_APP_TITLE);

  const { runAction: openDraft } = useAsyncAction(
    async () => {
      const result = await mail.composeMessage({ ...draft, recipient: CITY_PROGRAM_EMAIL });
      if (result === 'opened') onClose();
      else setHasMailApp(false);
    },
    () => setHasMailApp(false),
  );

  // A failure shows in the sheet, which covers the snackbar.
  const { runAction: openOtherApp } = useAsyncAction(
    (openApp: () => Promise<void>) => {
      setHasFailed(false);
      return openApp();
    },
    () => setHasFailed(true),
  );

  return (
    <Sheet title={hasMailApp ? 'Check the address first' : NO_MAIL_APP_TITLE} onClose={onClose}>
      <SheetBody>
        <Text color="textSecondary">
          {hasMailApp
            ? 'This address may have changed. Please confirm it on the City’s page before you send.'
            : 'Copy the address, then use the app or website where you usually write e-mail.'}
        </Text>
        {hasFailed && <Notice tone="error" message="That didn’t open. Try again." />}
      </SheetBody>
      <CopyRow label="Address" value={CITY_PROGRAM_EMAIL} />
      <Row
        role="link"
        icon="open-outline"
        title="Confirm it on the City’s page"
        titleColor="primary"
        trailing={null}
        onPress={() => openOtherApp(() => links.openUrl(CITY_PROGRAM_URL))}
      />
      <SheetBody>
        {hasMailApp && <Button icon="mail-outline" label="Open draft" onPress={openDraft} />}
        {!hasMailApp && attachmentUri && (
          <Button
            icon="share-outline"
            label="Share the PDF"
            onPress={() => openOtherApp(() => sharing.shareFile(attachmentUri, 'application/pdf'))}
          />
        )}
      </SheetBody>
      {!hasMailApp && <CopyRow label="Subject" value={subject} />}
      {!hasMailApp && <CopyRow label="Message" value={body} />}
    </Sheet>
  );
}
