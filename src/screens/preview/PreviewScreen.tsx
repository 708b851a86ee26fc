import type { ReactNode } from 'react';

import { ScrollScreen } from '@/components/ui/ScrollScreen';

export function PreviewScreen(): ReactNode {
  return <ScrollScreen title="Preview" />;
}
