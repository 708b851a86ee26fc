import { shareAsync } from 'expo-sharing';

import type { Sharing } from '../types';

export function createSharing(): Sharing {
  // Android rejects an overlapping call, and iOS does not guard against one.
  let isSheetOpen = false;
  return {
    async shareFile(uri, mimeType) {
      if (isSheetOpen) return;
      isSheetOpen = true;
      try {
        await shareAsync(uri, { mimeType });
      } finally {
        isSheetOpen = false;
      }
    },
  };
}
