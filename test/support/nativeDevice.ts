import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

// expo-file-system ships an in-memory mock of its native module, which jest-expo installs.

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
});

export function setPlatform(name) {
  jest.replaceProperty(Platform, 'OS', name);
}

export function setFreeBytes(freeBytes) {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(freeBytes);
}

/** Writes a file under the cache directory and returns it. */
export function writeCacheFile(path, text) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true });
  file.write(text);
  return file;
}

export function listCacheDirectory(name) {
  return new Directory(Paths.cache, name).list();
}
