import { useEffect, useMemo, useState } from 'react';

import type { Coordinates } from '@/domain/park';
import { useAppStore } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { PostalLookupError } from '@/services/errors';

export type LookupFailure = PostalLookupError['code'];

export interface DistanceSort {
  /** The postal prefix that the user asked for, whether or not its lookup succeeded. */
  prefix: string | null;
  /** Null while the list is alphabetical. */
  origin: Coordinates | null;
  failure: LookupFailure | null;
  isOffline: boolean;
  /** Looks `prefix` up again even if it is unchanged. Null restores the alphabetical order. */
  setPrefix(prefix: string | null): void;
}

/** A new object for each attempt, so that a result can be matched to the attempt that made it. */
type Lookup = { prefix: string };
type LookupResult = { lookup: Lookup; origin?: Coordinates; failure?: LookupFailure };

export function useDistanceSort(): DistanceSort {
  const { connectivity, postalAreaLookup } = useServices();
  const { updateSettings } = useAppStore();
  const [isOffline, setIsOffline] = useState(false);
  const [lookup, setLookup] = useState<Lookup | null>(null);
  const [result, setResult] = useState<LookupResult | null>(null);

  useEffect(() => connectivity.subscribe(setIsOffline), [connectivity]);

  useEffect(() => {
    if (!lookup || isOffline) return;
    let isSuperseded = false;
    postalAreaLookup.getCentre(lookup.prefix).then(
      (origin) => {
        if (isSuperseded) return;
        setResult({ lookup, origin });
        // The stored prefix is only a suggestion, so a failed write is not reported.
        updateSettings({ lastPostalCode: lookup.prefix }).catch(() => undefined);
      },
      (error: unknown) => {
        const failure = error instanceof PostalLookupError ? error.code : 'UNAVAILABLE';
        if (!isSuperseded) setResult({ lookup, failure });
      },
    );
    return () => {
      isSuperseded = true;
    };
  }, [lookup, isOffline, postalAreaLookup, updateSettings]);

  return useMemo(() => {
    const currentResult = result?.lookup === lookup && !isOffline ? result : null;
    return {
      prefix: lookup?.prefix ?? null,
      origin: currentResult?.origin ?? null,
      failure: lookup && isOffline ? 'UNAVAILABLE' : (currentResult?.failure ?? null),
      isOffline,
      setPrefix: (prefix) => setLookup(prefix ? { prefix } : null),
    };
  }, [lookup, result, isOffline]);
}
