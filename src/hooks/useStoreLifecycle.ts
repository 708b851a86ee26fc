import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { AppStore } from '@/store/appStore';

/** Cleans up storage after the first render, and saves whenever the app leaves the foreground. */
export function useStoreLifecycle(store: AppStore): void {
  useEffect(() => {
    void store.cleanUpStorage();
    // iOS reports `inactive` first; Android reports only `background` and then pauses timers.
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active') void store.flushEdits();
    });
    return () => {
      subscription.remove();
      store.cancelTimers();
    };
  }, [store]);
}
