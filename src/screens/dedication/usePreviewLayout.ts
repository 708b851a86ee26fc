import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PLAQUE_ASPECT_RATIO } from '@/constants/cityProgram';
import { SPACING } from '@/constants/theme';

const KEYBOARD_HEIGHT_FRACTION = 0.4;
/** The top bar, the bottom bar, and one input with its error line, at the default text size. */
const EDITING_HEIGHT = 230;
const MIN_STICKY_WIDTH = 230;
const MAX_WIDTH = 440;

/** The preview stays in view only if it fits above the keyboard together with one input. */
export function usePreviewLayout(): { width: number; isSticky: boolean } {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const fullWidth = Math.min(width - 2 * SPACING.lg, MAX_WIDTH);
  const spareHeight =
    height * (1 - KEYBOARD_HEIGHT_FRACTION) - insets.top - EDITING_HEIGHT * fontScale;
  const stickyWidth = Math.min(fullWidth, spareHeight * PLAQUE_ASPECT_RATIO);
  const isSticky = stickyWidth >= MIN_STICKY_WIDTH;
  return { width: isSticky ? stickyWidth : fullWidth, isSticky };
}
