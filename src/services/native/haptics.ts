import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { Haptics } from '../types';

export const haptics: Haptics = {
  playConfirmation() {
    // On Android, `impactAsync` needs the blocked VIBRATE permission and `Confirm` needs API 30.
    const playback =
      Platform.OS === 'android'
        ? performAndroidHapticsAsync(AndroidHaptics.Context_Click)
        : impactAsync(ImpactFeedbackStyle.Light);
    playback.catch(() => undefined);
  },
};
