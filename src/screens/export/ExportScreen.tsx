import type { ReactNode } from 'react';

import { ScrollScreen } from '@/components/ui/ScrollScreen';

export function ExportScreen(): ReactNode {
  return <ScrollScreen title="Export" />;
}
