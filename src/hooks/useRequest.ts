import { useState } from 'react';

import type { CommemorativeRequest } from '@/domain/request';

import { useAppState, useAppStore } from './useAppStore';

/** Subscribes to a request. After its deletion, returns the last value while the screen closes. */
export function useRequest(requestId: string): CommemorativeRequest {
  const request = useAppState((state) => state.requests[requestId]);
  const [lastRequest, setLastRequest] = useState(request);
  if (request && request !== lastRequest) setLastRequest(request);
  return requireRequest(request ?? lastRequest, requestId);
}

/** Returns the request as it was on mount, for a form that must not re-render on each edit. */
export function useInitialRequest(requestId: string): CommemorativeRequest {
  const store = useAppStore();
  const [request] = useState(() => store.getState().requests[requestId]);
  return requireRequest(request, requestId);
}

function requireRequest(
  request: CommemorativeRequest | undefined,
  requestId: string,
): CommemorativeRequest {
  if (!request) throw new Error(`No request has id ${requestId}`);
  return request;
}
