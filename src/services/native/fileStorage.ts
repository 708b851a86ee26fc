import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from '../types';
import {
  deleteIfPresent,
  ensureDirectory,
  getDataDirectory,
  getPrintDirectory,
  getViewerDirectory,
} from './directories';
import { detectStorageFull } from './storageFull';

function getUri(path: string): string {
  return Paths.join(getDataDirectory(), path);
}

function prepareDestination(path: string): File {
  const file = new File(getUri(path));
  ensureDirectory(file.parentDirectory);
  return file;
}

export const fileStorage: FileStorage = {
  getUri,
  exists: async (path) => new File(getUri(path)).exists,
  async listNames(directoryPath) {
    const directory = new Directory(getUri(directoryPath));
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  readBase64: async (path) => new File(getUri(path)).base64(),
  writeBase64: (path, base64) =>
    detectStorageFull(async () => prepareDestination(path).write(base64, { encoding: 'base64' })),
  async remove(path) {
    const uri = getUri(path);
    deleteIfPresent(Paths.info(uri).isDirectory ? new Directory(uri) : new File(uri));
  },
  moveTemporaryFile: (temporaryUri, path) =>
    detectStorageFull(() => new File(temporaryUri).move(prepareDestination(path))),
  removeTemporaryFile: async (temporaryUri) => deleteIfPresent(new File(temporaryUri)),
  async clearTemporaryFiles() {
    deleteIfPresent(getPrintDirectory());
    deleteIfPresent(getViewerDirectory());
  },
};
