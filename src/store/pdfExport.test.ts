import { TimeoutError } from 'p-timeout';

import { getProgress } from '@/domain/progress';
import { StorageFullError } from '@/services/errors';

import { seedRequests } from '../../dev/samples/seedRequests';
import { SAMPLE_STROKES } from '../../dev/samples/strokes';
import { createFakeServices, FAKE_PNG_BASE64 } from '../../test/fakes/services';
import { advanceTime, readSavedRequest } from '../../test/support/app';
import {
  deletePdfFiles,
  EXPORTED_SEED,
  listPdfUris,
  OUTDATED_SEED,
  pauseNextPrint,
  SIGNED_SEED,
} from '../../test/support/export';
import { openAppStore } from './appStore';
import { PRINT_TIMEOUT_MS } from './pdfExport';

async function openStore(seed) {
  const services = createFakeServices();
  const [requestId] = await seedRequests(services, [seed]);
  const store = await openAppStore(services);
  return { services, store, requestId, getRequest: () => store.getState().requests[requestId] };
}

function getPrintedHtml({ pdfPrinter }) {
  return pdfPrinter.printToFile.mock.lastCall[0];
}

const FAULTS = {
  'a failed print': ({ pdfPrinter }) =>
    pdfPrinter.printToFile.mockRejectedValueOnce(new Error('Injected')),
  'a print that leaves a partial file': ({ pdfPrinter, fileEntries }) =>
    pdfPrinter.printToFile.mockImplementationOnce(async () => {
      fileEntries.set('file:///cache/partial.pdf', '');
      throw new StorageFullError();
    }),
  'a move that leaves a partial file': ({ files }) =>
    jest.spyOn(files, 'moveTemporaryFile').mockImplementationOnce(async (_uri, path) => {
      await files.writeBase64(path, '');
      throw new StorageFullError();
    }),
  'a failed commit': ({ connection }) =>
    jest.spyOn(connection, 'runAsync').mockRejectedValueOnce(new Error('database or disk is full')),
};

test.each(Object.keys(FAULTS))('%s changes neither the request nor its files', async (name) => {
  const { services, store, requestId, getRequest } = await openStore(OUTDATED_SEED);
  const expectedRequest = getRequest();
  const expectedEntries = new Map(services.fileEntries);
  FAULTS[name](services);

  await expect(store.createPdf(requestId)).rejects.toThrow();

  expect(getRequest()).toEqual(expectedRequest);
  expect(await readSavedRequest(services)).toEqual(expectedRequest);
  expect(services.fileEntries).toEqual(expectedEntries);
});

test('a new PDF replaces the previous file', async () => {
  const { services, store, requestId, getRequest } = await openStore(OUTDATED_SEED);

  await store.createPdf(requestId);

  expect(listPdfUris(services)).toEqual([services.files.getUri(getRequest().pdfPath)]);
  expect(getProgress(getRequest()).status).toBe('exported');
});

test('a request with a blocker is not printed', async () => {
  const { services, store, requestId } = await openStore({ content: SIGNED_SEED.content });

  await expect(store.createPdf(requestId)).rejects.toThrow('1 export blockers');

  expect(services.pdfPrinter.printToFile).not.toHaveBeenCalled();
});

test('pending edits are saved before printing starts', async () => {
  const { services, store, requestId } = await openStore(SIGNED_SEED);
  const resumePrint = pauseNextPrint(services);
  store.editRequest(requestId, { label: 'Mum' });

  store.createPdf(requestId);
  await advanceTime();

  expect((await readSavedRequest(services)).label).toBe('Mum');
  await resumePrint();
});

test('an edit made while the PDF renders leaves it outdated', async () => {
  const { services, store, requestId, getRequest } = await openStore(SIGNED_SEED);
  const resumePrint = pauseNextPrint(services);
  store.createPdf(requestId);
  await advanceTime();

  store.editRequest(requestId, OUTDATED_SEED.laterChanges);
  await resumePrint();

  expect(getRequest()).toMatchObject({ pdfPath: expect.any(String), isPdfOutdated: true });
});

test('a file that arrives after the timeout is discarded', async () => {
  const { services, store, requestId, getRequest } = await openStore(SIGNED_SEED);
  const resumePrint = pauseNextPrint(services);
  const failure = store.createPdf(requestId).catch((error) => error);

  await advanceTime(PRINT_TIMEOUT_MS);
  await resumePrint();

  expect(await failure).toBeInstanceOf(TimeoutError);
  expect(listPdfUris(services)).toEqual([]);
  expect(getRequest().pdfPath).toBeNull();
});

test('a request deleted while its PDF renders leaves no file', async () => {
  const { services, store, requestId } = await openStore(SIGNED_SEED);
  const resumePrint = pauseNextPrint(services);
  store.createPdf(requestId).catch(() => undefined);
  await advanceTime();

  await store.deleteRequest(requestId);
  await resumePrint();

  expect(listPdfUris(services)).toEqual([]);
});

test('the PDF embeds the signature PNG', async () => {
  const { services, store, requestId } = await openStore(SIGNED_SEED);
  await store.saveSignature(requestId, SAMPLE_STROKES, FAKE_PNG_BASE64);

  await store.createPdf(requestId);

  expect(getPrintedHtml(services)).toContain(`src="data:image/png;base64,${FAKE_PNG_BASE64}"`);
});

test('the PDF draws the strokes when the signature PNG is missing', async () => {
  const { services, store, requestId } = await openStore(SIGNED_SEED);
  await store.saveSignature(requestId, SAMPLE_STROKES, FAKE_PNG_BASE64);
  services.fileEntries.clear();

  await store.createPdf(requestId);

  expect(getPrintedHtml(services).match(/<path /g)).toHaveLength(SAMPLE_STROKES.length);
});

test('a PDF whose file is missing is forgotten', async () => {
  const { services, store, requestId } = await openStore(EXPORTED_SEED);
  deletePdfFiles(services);

  expect(await store.locatePdf(requestId)).toBeNull();

  expect(getProgress(await readSavedRequest(services)).status).toBe('ready');
});
