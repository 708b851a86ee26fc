import type { ReactNode } from 'react';

import { ScrollScreen } from '@/components/ui/ScrollScreen';

export function CopyAnswersScreen(): ReactNode {
  return <ScrollScreen title="CopyAnswers" />;
}
