import type { ReactNode } from 'react';

import { ScrollScreen } from '@/components/ui/ScrollScreen';

export function AboutScreen(): ReactNode {
  return <ScrollScreen title="About" />;
}
