import type { ReactNode } from 'react';

import { ScrollScreen } from '@/components/ui/ScrollScreen';

export function ApplicantScreen(): ReactNode {
  return <ScrollScreen title="Applicant" />;
}
