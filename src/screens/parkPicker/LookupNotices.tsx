import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';

/** Without `onRetry`, the sort resumes by itself when the connection returns. */
export function OfflineNotice({ onRetry }: { onRetry?: () => void }): ReactNode {
  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      title="Distance sort unavailable offline"
      message={`Parks stay in order of name${onRetry ? ' for now' : ' until you reconnect'}.`}
      action={onRetry && { label: 'Try again', onPress: onRetry }}
    />
  );
}

interface NotFoundNoticeProps {
  prefix: string;
  onChangeCode: () => void;
}

export function NotFoundNotice({ prefix, onChangeCode }: NotFoundNoticeProps): ReactNode {
  return (
    <Notice
      tone="warning"
      title="Postal area not found"
      message={`${prefix} isn’t in our list of Toronto postal areas.`}
      action={{ label: 'Try another code', onPress: onChangeCode }}
    />
  );
}
