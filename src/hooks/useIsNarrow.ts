import { useWindowDimensions } from 'react-native';

const MIN_WIDTH_FOR_ILLUSTRATIONS = 280;

/** True when the text is so large for the screen that illustrations must give up their space. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH_FOR_ILLUSTRATIONS;
}
