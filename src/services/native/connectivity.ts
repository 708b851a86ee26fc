import { addEventListener, configure } from '@react-native-community/netinfo';

import type { Connectivity } from '../types';

/** Call once: every `configure` call drops NetInfo's listeners. */
export function createConnectivity(): Connectivity {
  // By default, NetInfo requests clients3.google.com every 60 seconds on iOS.
  configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null until the first reading, which does not mean offline.
    subscribe: (listener) => addEventListener(({ isConnected }) => listener(isConnected === false)),
  };
}
