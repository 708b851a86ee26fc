import { StorageFullError } from '@/services/errors';
import type { Services, SqlConnection } from '@/services/types';

type Fault = (services: Services) => Partial<Services>;

function rejectWith(error: Error): () => Promise<never> {
  return () => Promise.reject(error);
}

function overrideConnection(
  services: Services,
  overrides: Partial<SqlConnection>,
): Partial<Services> {
  return {
    async openDatabase() {
      const connection = await services.openDatabase();
      return {
        execAsync: (sql) => connection.execAsync(sql),
        runAsync: (sql, parameters) => connection.runAsync(sql, parameters),
        getAllAsync: (sql, parameters) => connection.getAllAsync(sql, parameters),
        ...overrides,
      };
    },
  };
}

/** Selected by `?fault=<name>`, and applied after the sample is seeded. */
export const FAULTS: Record<string, Fault> = {
  offline: () => ({
    connectivity: {
      subscribe(listener) {
        listener(true);
        return () => undefined;
      },
    },
  }),
  'storage-full': (services) => ({
    ...overrideConnection(services, {
      runAsync: rejectWith(new Error('database or disk is full')),
    }),
    pdfPrinter: { ...services.pdfPrinter, printToFile: rejectWith(new StorageFullError()) },
  }),
  'print-failure': ({ pdfPrinter }) => ({
    pdfPrinter: { ...pdfPrinter, printToFile: rejectWith(new Error('Injected print failure')) },
  }),
  'print-hang': ({ pdfPrinter }) => ({
    pdfPrinter: { ...pdfPrinter, printToFile: () => new Promise(() => undefined) },
  }),
  'viewer-failure': () => ({
    PdfViewer() {
      throw new Error('Injected viewer failure');
    },
  }),
  'viewer-hang': () => ({ PdfViewer: () => null }),
  'missing-file': ({ files }) => ({ files: { ...files, exists: async () => false } }),
  'capture-failure': () => ({
    imageCapture: { capturePng: rejectWith(new Error('Injected capture failure')) },
  }),
  'database-failure': () => ({ openDatabase: rejectWith(new Error('Injected open failure')) }),
  'storage-full-at-launch': () => ({ openDatabase: rejectWith(new StorageFullError()) }),
  // The park picker subscribes on mount, so opening it reaches the error boundary.
  'render-error': () => ({
    connectivity: {
      subscribe() {
        throw new Error('Injected render error');
      },
    },
  }),
  'newer-database': (services) =>
    overrideConnection(services, { getAllAsync: async <Row>() => [{ user_version: 99 } as Row] }),
};
