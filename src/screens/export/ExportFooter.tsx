import type { ReactNode } from 'react';

import { Button, ButtonRow } from '@/components/ui/Button';
import type { RequestStatus } from '@/domain/request';

interface ExportFooterProps {
  status: RequestStatus;
  isCreating: boolean;
  hasFailed: boolean;
  onCreate: () => void;
  onView: () => void;
}

export function ExportFooter(props: ExportFooterProps): ReactNode {
  const { status, isCreating, hasFailed, onCreate, onView } = props;
  if (isCreating) return <Button label="Creating your PDF…" isBusy onPress={onCreate} />;
  if (status === 'draft') {
    return <Button label="Create PDF" icon="document-text-outline" isDisabled onPress={onCreate} />;
  }
  if (hasFailed) return <Button label="Retry" icon="refresh" onPress={onCreate} />;
  if (status === 'ready') {
    return <Button label="Create PDF" icon="document-text-outline" onPress={onCreate} />;
  }
  return (
    <ButtonRow>
      <Button label="Create PDF" variant="secondary" onPress={onCreate} />
      <Button label="View PDF" onPress={onView} />
    </ButtonRow>
  );
}
