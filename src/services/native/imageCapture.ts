import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ImageCapture } from '../types';

export const imageCapture: ImageCapture = {
  async capturePng(viewRef, pixelSize) {
    // view-shot reads `width` and `height` as points on iOS and as pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    return captureRef(viewRef, {
      format: 'png',
      // The default, a temporary file, may be written to Android's external cache.
      result: 'base64',
      width: pixelSize.width / pixelsPerUnit,
      height: pixelSize.height / pixelsPerUnit,
    });
  },
};
