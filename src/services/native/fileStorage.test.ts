import { Directory, File, Paths } from 'expo-file-system';

import { setFreeBytes, writeCacheFile } from '../../../test/support/nativeDevice';
import { StorageFullError } from '../errors';
import { fileStorage } from './fileStorage';

const BASE64 = btoa('signature');
const PATH = 'requests/1/2/signature.png';

test('writes decoded bytes and creates the parent directories', async () => {
  await fileStorage.writeBase64(PATH, BASE64);

  expect(await new File(Paths.document, 'data', PATH).text()).toBe('signature');
});

test('reads a file as base64', async () => {
  await fileStorage.writeBase64(PATH, BASE64);

  expect(await fileStorage.readBase64(PATH)).toBe(BASE64);
});

test('resolves a path against the current document directory', () => {
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(new Directory('file:///moved/'));

  expect(fileStorage.getUri(PATH)).toBe(`file:///moved/data/${PATH}`);
});

test('lists the direct children of a directory', async () => {
  await fileStorage.writeBase64(PATH, BASE64);

  expect(await fileStorage.listNames('requests')).toEqual(['1']);
});

test('lists nothing for a missing directory', async () => {
  expect(await fileStorage.listNames('requests')).toEqual([]);
});

test.each([PATH, 'requests/1'])('removing %s removes the file', async (removedPath) => {
  await fileStorage.writeBase64(PATH, BASE64);

  await fileStorage.remove(removedPath);

  expect(await fileStorage.exists(PATH)).toBe(false);
});

test('removing a missing path succeeds', async () => {
  await expect(fileStorage.remove('requests')).resolves.toBeUndefined();
});

test('moves a temporary file into a new directory', async () => {
  const temporaryFile = writeCacheFile('Print/a.pdf', '%PDF');

  await fileStorage.moveTemporaryFile(temporaryFile.uri, 'requests/1/2/Bench.pdf');

  expect(await fileStorage.exists('requests/1/2/Bench.pdf')).toBe(true);
  expect(temporaryFile.exists).toBe(false);
});

test('removes one temporary file', async () => {
  const temporaryFile = writeCacheFile('Print/a.pdf', '%PDF');

  await fileStorage.removeTemporaryFile(temporaryFile.uri);

  expect(temporaryFile.exists).toBe(false);
});

test('clears printed files and viewer copies, and keeps the cache of other libraries', async () => {
  const files = ['Print/a.pdf', 'Viewer/b.pdf', 'font.ttf'].map((path) => writeCacheFile(path, ''));

  await fileStorage.clearTemporaryFiles();

  expect(files.map((file) => file.exists)).toEqual([false, false, true]);
});

test('a failed write on a full disk rejects with StorageFullError', async () => {
  setFreeBytes(0);
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('Le volume est plein');
  });

  await expect(fileStorage.writeBase64(PATH, BASE64)).rejects.toThrow(StorageFullError);
});

test('a failed move on a full disk rejects with StorageFullError', async () => {
  setFreeBytes(0);
  jest.spyOn(File.prototype, 'move').mockRejectedValue(new Error('Le volume est plein'));

  await expect(fileStorage.moveTemporaryFile('file:///a.pdf', PATH)).rejects.toThrow(
    StorageFullError,
  );
});
