import { AUTOSAVE_DELAY_MS } from '@/store/autosave';

import { SAMPLE_STROKES } from '../../../dev/samples/strokes';
import { FAKE_PNG_BASE64 } from '../../fakes/services';

// The model maps each request id to what the user has been told:
// - `versions`: the last content shown as saved, followed by every later edit;
// - `strokes` and `pdfPath`: the results of the last signing and export that resolved.

function createModelEntry(content) {
  return { versions: [{ ...content, manualItems: {} }], strokes: null, pdfPath: null };
}

/** Discards the older versions of a request as soon as the store shows it as saved. */
export function trackAcknowledgements(store, model) {
  store.subscribe(({ saveStates }) => {
    for (const [requestId, entry] of model) {
      if (saveStates[requestId]?.status === 'saved') entry.versions = entry.versions.slice(-1);
    }
  });
}

const GLOBAL_OPERATIONS = {
  async create({ store, model }, { content }) {
    model.set(await store.createRequest(content), createModelEntry(content));
  },
  flush: ({ store }) => store.flushEdits(),
  advanceTime: async () => jest.advanceTimersByTime(AUTOSAVE_DELAY_MS),
  async deleteAll({ store, model }) {
    await store.deleteAllData();
    model.clear();
  },
};

const REQUEST_OPERATIONS = {
  async edit({ store, requestId, entry }, { changes }) {
    entry.versions.push({ ...entry.versions.at(-1), ...changes });
    store.editRequest(requestId, changes);
  },
  async sign({ store, requestId, entry }, { strokeX, hasPng }) {
    const strokes = SAMPLE_STROKES.slice(0, 2).map((stroke) => [
      { ...stroke[0], x: strokeX },
      stroke.at(-1),
    ]);
    await store.saveSignature(requestId, strokes, hasPng ? FAKE_PNG_BASE64 : null);
    entry.strokes = strokes;
  },
  async export({ store, requestId, entry }) {
    await store.createPdf(requestId);
    entry.pdfPath = store.getState().requests[requestId]?.pdfPath;
  },
  async delete({ store, model, requestId }) {
    await store.deleteRequest(requestId);
    model.delete(requestId);
  },
};

/** Rejects when the store does. The model is then unchanged, as the store must be. */
export async function runOperation(store, model, operation) {
  for (let tick = 0; tick < operation.delayTicks; tick += 1) await Promise.resolve();
  if (operation.name in GLOBAL_OPERATIONS) {
    return GLOBAL_OPERATIONS[operation.name]({ store, model }, operation);
  }
  if (model.size === 0) return;
  const [requestId, entry] = [...model][operation.requestIndex % model.size];
  return REQUEST_OPERATIONS[operation.name]({ store, model, requestId, entry }, operation);
}
