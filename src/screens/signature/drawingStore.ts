import { createStore, type StoreApi } from 'zustand';

import { EMPTY_DRAWING, type Drawing } from '@/domain/signatureDrawing';

/** Kept outside React state, so that a touch move re-renders only the live segment. */
export type DrawingStore = StoreApi<Drawing>;

export function createDrawingStore(): DrawingStore {
  return createStore<Drawing>(() => EMPTY_DRAWING);
}
