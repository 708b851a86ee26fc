import { useState, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { fillApplicant, getApplicantName } from '@/domain/applicant';
import type { Applicant, CommemorativeRequest } from '@/domain/request';
import { useAppStore } from '@/hooks/useAppStore';
import { useFeedback } from '@/hooks/useFeedback';
import type { AppState } from '@/store/state';

interface PreviousDetailsRowProps {
  form: UseFormReturn<Applicant>;
  /** The request as it was when the screen opened. */
  request: CommemorativeRequest;
}

function findLastApplicant({ requestIds, requests }: AppState): Applicant | undefined {
  return requestIds
    .map((id) => requests[id]?.applicant)
    .find((applicant) => applicant && getApplicantName(applicant));
}

/** Offered when the form opens empty. It stays during typing, so that the fields do not move. */
export function PreviousDetailsRow({ form, request }: PreviousDetailsRowProps): ReactNode {
  const store = useAppStore();
  const { showSnackbar } = useFeedback();
  const [lastApplicant, setLastApplicant] = useState(() =>
    getApplicantName(request.applicant) ? undefined : findLastApplicant(store.getState()),
  );
  if (!lastApplicant) return null;

  function copyDetails(source: Applicant): void {
    const applicant = fillApplicant(form.getValues(), source);
    for (const field of Object.keys(applicant) as (keyof Applicant)[]) {
      form.setValue(field, applicant[field], { shouldValidate: applicant[field] !== '' });
    }
    setLastApplicant(undefined);
    showSnackbar({ message: 'Filled in. Check your relationship to this honoree below.' });
  }

  return (
    <Card>
      <Row
        icon="copy-outline"
        title="Use details from your last request"
        subtitle={getApplicantName(lastApplicant)}
        onPress={() => copyDetails(lastApplicant)}
      />
    </Card>
  );
}
