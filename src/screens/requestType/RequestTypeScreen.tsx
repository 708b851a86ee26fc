import type { ReactNode } from 'react';

import { ScrollScreen } from '@/components/ui/ScrollScreen';

export function RequestTypeScreen(): ReactNode {
  return <ScrollScreen title="RequestType" />;
}
