import { useNavigation } from '@react-navigation/native';
import { createContext, useCallback, useSyncExternalStore } from 'react';

import type { AppStore } from '@/store/appStore';
import type { AppState } from '@/store/state';

import { useRequiredContext } from './useRequiredContext';

export const AppStoreContext = createContext<AppStore | null>(null);
AppStoreContext.displayName = 'AppStoreContext';

/** Returns the store's operations without subscribing to its state. */
export function useAppStore(): AppStore {
  return useRequiredContext(AppStoreContext);
}

/**
 * Subscribes to a value of the store. A covered screen is notified only when it regains focus, so
 * typing never re-renders the screens below. `selectValue` must return a stable reference.
 */
export function useAppState<Value>(selectValue: (state: AppState) => Value): Value {
  const store = useAppStore();
  const navigation = useNavigation();

  const subscribe = useCallback(
    (notifyReact: () => void) => {
      const unsubscribeFromFocus = navigation.addListener('focus', notifyReact);
      const unsubscribeFromStore = store.subscribe(() => {
        if (navigation.isFocused()) notifyReact();
      });
      return () => {
        unsubscribeFromFocus();
        unsubscribeFromStore();
      };
    },
    [navigation, store],
  );

  return useSyncExternalStore(subscribe, () => selectValue(store.getState()));
}
