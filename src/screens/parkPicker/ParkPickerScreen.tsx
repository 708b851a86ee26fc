import type { ReactNode } from 'react';

import { ScrollScreen } from '@/components/ui/ScrollScreen';

export function ParkPickerScreen(): ReactNode {
  return <ScrollScreen title="ParkPicker" />;
}
