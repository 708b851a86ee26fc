import type { ReactNode } from 'react';

import { ScrollScreen } from '@/components/ui/ScrollScreen';

export function SignatureScreen(): ReactNode {
  return <ScrollScreen title="Signature" />;
}
