import { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand';

import type { DraftContent } from '@/domain/drafts';
import type { Settings } from '@/domain/request';
import type { Stroke } from '@/domain/signature';
import type { Services } from '@/services/types';

import { createAutosave, type Autosave } from './autosave';
import { deleteAllData, deleteRequest, type DeletionResult } from './deletion';
import { sharePlaqueImage } from './imageSharing';
import { cleanUpStorage, loadStoreContext } from './launch';
import { createPdf, locatePdf } from './pdfExport';
import { createRequest } from './requestCreation';
import { updateSettings } from './settings';
import { loadStrokes, saveSignature } from './signing';
import type { AppState } from './state';

/** Unless its comment says otherwise, an operation that rejects has changed nothing. */
export interface AppStore extends Autosave, Pick<StoreApi<AppState>, 'getState' | 'subscribe'> {
  /** Resolves with the new request's id. */
  createRequest(content: DraftContent): Promise<string>;
  deleteRequest(requestId: string): Promise<DeletionResult>;
  deleteAllData(): Promise<DeletionResult>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
  /** `pngBase64` is null when image capture failed. */
  saveSignature(requestId: string, strokes: Stroke[], pngBase64: string | null): Promise<void>;
  loadStrokes(requestId: string): Promise<Stroke[]>;
  /** Rejects with `StorageFullError`, p-timeout's `TimeoutError`, or the underlying error. */
  createPdf(requestId: string): Promise<void>;
  /** Resolves with the PDF's URI. If its file is missing, forgets the PDF and resolves with null. */
  locatePdf(requestId: string): Promise<string | null>;
  sharePlaqueImage(pngBase64: string): Promise<void>;
  /** Removes orphan and temporary files. Call once after launch; never rejects. */
  cleanUpStorage(): Promise<void>;
}

/** Opens the database and loads every request. */
export async function openAppStore(services: Services): Promise<AppStore> {
  const context = await loadStoreContext(services);
  const autosave = createAutosave(context);
  const exportQueue = new Mutex();

  return {
    ...autosave,
    getState: context.state.getState,
    subscribe: context.state.subscribe,
    createRequest: (content) => createRequest(context, content),
    deleteRequest: (requestId) => deleteRequest(context, requestId),
    deleteAllData: () => deleteAllData(context),
    updateSettings: (changes) => updateSettings(context, changes),
    saveSignature: (requestId, strokes, png) => saveSignature(context, requestId, strokes, png),
    loadStrokes: (requestId) => loadStrokes(context, requestId),
    createPdf: (requestId) =>
      exportQueue.runExclusive(async () => {
        await autosave.flushEdits();
        await createPdf(context, requestId);
      }),
    locatePdf: (requestId) => locatePdf(context, requestId),
    sharePlaqueImage: (pngBase64) => sharePlaqueImage(context, pngBase64),
    cleanUpStorage: () => cleanUpStorage(context),
  };
}
