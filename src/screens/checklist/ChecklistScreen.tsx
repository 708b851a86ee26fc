import type { ReactNode } from 'react';

import { ScrollScreen } from '@/components/ui/ScrollScreen';

export function ChecklistScreen(): ReactNode {
  return <ScrollScreen title="Checklist" />;
}
