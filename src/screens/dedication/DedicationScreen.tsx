import type { ReactNode } from 'react';

import { ScrollScreen } from '@/components/ui/ScrollScreen';

export function DedicationScreen(): ReactNode {
  return <ScrollScreen title="Dedication" />;
}
