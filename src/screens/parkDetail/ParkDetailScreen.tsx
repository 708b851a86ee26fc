import type { ReactNode } from 'react';

import { ScrollScreen } from '@/components/ui/ScrollScreen';

export function ParkDetailScreen(): ReactNode {
  return <ScrollScreen title="ParkDetail" />;
}
