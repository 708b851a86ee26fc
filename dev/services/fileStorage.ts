import type { FileStorage } from '@/services/types';

/** Base64 contents by URI. A `Map` satisfies it. */
export interface FileEntries {
  get(uri: string): string | undefined | Promise<string | undefined>;
  set(uri: string, base64: string): unknown;
  delete(uri: string): unknown;
  keys(): Iterable<string> | Promise<Iterable<string>>;
}

export const CACHE_URI = 'file:///cache';

export async function readEntry(entries: FileEntries, uri: string): Promise<string> {
  const base64 = await entries.get(uri);
  if (base64 === undefined) throw new Error(`No file exists at ${uri}`);
  return base64;
}

export function createFileStorage(
  entries: FileEntries,
  dataUri = 'file:///documents',
): FileStorage {
  const getUri = (path: string): string => `${dataUri}/${path}`;

  async function listDescendants(uri: string): Promise<string[]> {
    return [...(await entries.keys())].filter((key) => key.startsWith(`${uri}/`));
  }

  async function removeUri(uri: string): Promise<void> {
    for (const key of [uri, ...(await listDescendants(uri))]) await entries.delete(key);
  }

  return {
    getUri,
    exists: async (path) => (await entries.get(getUri(path))) !== undefined,
    async listNames(directoryPath) {
      const uri = getUri(directoryPath);
      const relativePaths = (await listDescendants(uri)).map((key) => key.slice(uri.length + 1));
      return [...new Set(relativePaths.flatMap((path) => path.split('/', 1)))];
    },
    readBase64: (path) => readEntry(entries, getUri(path)),
    async writeBase64(path, base64) {
      await entries.set(getUri(path), base64);
    },
    remove: (path) => removeUri(getUri(path)),
    async moveTemporaryFile(temporaryUri, path) {
      await entries.set(getUri(path), await readEntry(entries, temporaryUri));
      await entries.delete(temporaryUri);
    },
    removeTemporaryFile: removeUri,
    clearTemporaryFiles: () => removeUri(CACHE_URI),
  };
}
