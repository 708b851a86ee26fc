import type { ReactNode } from 'react';

import { formatLongDate } from '@/domain/dates';
import type { CommemorativeRequest, RequestStatus } from '@/domain/request';

import { Badge, type BadgeProps } from './ui/Badge';

export const STATUS_BADGES: Record<RequestStatus, BadgeProps> = {
  draft: { label: 'Draft', icon: 'create-outline', tone: 'neutral' },
  ready: { label: 'Ready', icon: 'checkmark-circle-outline', tone: 'success' },
  exported: { label: 'Exported', icon: 'document-text-outline', tone: 'primary' },
};

/** The badges shown in addition to the status. */
export function getSecondaryBadges(request: CommemorativeRequest): BadgeProps[] {
  const badges: BadgeProps[] = [];
  if (request.signature?.staleReason) {
    badges.push({ label: 'Needs re-sign', icon: 'alert-circle-outline', tone: 'warning' });
  }
  if (request.isPdfOutdated) {
    badges.push({ label: 'PDF outdated', icon: 'time-outline', tone: 'warning' });
  }
  if (request.submittedAt) {
    const label = `Sent ${formatLongDate(request.submittedAt)}`;
    badges.push({ label, icon: 'paper-plane-outline', tone: 'success' });
  }
  return badges;
}

export function Badges({ badges }: { badges: BadgeProps[] }): ReactNode {
  return badges.map((badge) => <Badge key={badge.label} {...badge} />);
}
