import type { ReactNode } from 'react';

import { ScrollScreen } from '@/components/ui/ScrollScreen';

export function NextStepsScreen(): ReactNode {
  return <ScrollScreen title="NextSteps" />;
}
