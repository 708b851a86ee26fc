import { getProgress } from '@/domain/progress';

import { listFileUris } from '../../support/store';

export function selectContent({ type, label, parkChoices, applicant, dedication, manualItems }) {
  return { type, label, parkChoices, applicant, dedication, manualItems };
}

export async function expectAcknowledgedSaves(store, model) {
  const { requests, requestIds, unreadableRequestIds } = store.getState();
  expect(unreadableRequestIds).toEqual([]);
  expect([...requestIds].sort()).toEqual([...model.keys()].sort());

  for (const [requestId, { versions, strokes, pdfPath }] of model) {
    const request = requests[requestId];
    expect(versions).toContainEqual(selectContent(request));
    expect(request.pdfPath).toBe(pdfPath);
    expect(request.signature && (await store.loadStrokes(requestId))).toEqual(strokes);
  }
}

/** Covers both directions: no referenced file is missing, and no other file remains. */
export function expectOnlyReferencedFiles(store, services) {
  const referencedUris = Object.values(store.getState().requests)
    .flatMap(({ pdfPath, signature }) => [pdfPath, signature?.pngPath])
    .filter(Boolean)
    .map((path) => services.files.getUri(path));
  expect(listFileUris(services)).toEqual(referencedUris.sort());
}

export async function expectConsistentRows(store, { connection }) {
  expect(await connection.getAllAsync('PRAGMA foreign_key_check')).toEqual([]);
  for (const { id, status } of await connection.getAllAsync('SELECT id, status FROM requests')) {
    expect(status).toBe(getProgress(store.getState().requests[id]).status);
  }
}

export async function expectReadyRequestsToExport(store, model) {
  const getRequest = (requestId) => store.getState().requests[requestId];
  for (const [requestId, entry] of model) {
    if (getProgress(getRequest(requestId)).status !== 'ready') continue;
    await store.createPdf(requestId);
    expect(getProgress(getRequest(requestId)).status).toBe('exported');
    entry.pdfPath = getRequest(requestId).pdfPath;
  }
}
