import type { ReactNode } from 'react';

import type { Size } from '@/domain/signaturePad';

/** What the editor gives to each of its two layouts. */
export interface PadLayoutProps {
  renderPad: (size: Size) => ReactNode;
  /** The message about the last Save or a full pad, if there is one. */
  notice: ReactNode;
  canUndo: boolean;
  canClear: boolean;
  isSaving: boolean;
  onUndo: () => void;
  onClear: () => void;
  onSave: () => void;
  /** Switches to the other layout. */
  onResize: () => void;
}
