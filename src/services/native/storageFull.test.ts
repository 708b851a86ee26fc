import { setFreeBytes } from '../../../test/support/nativeDevice';
import { StorageFullError } from '../errors';
import { detectStorageFull, MIN_FREE_BYTES } from './storageFull';

test('a successful operation returns its result even on a full disk', async () => {
  setFreeBytes(0);

  expect(await detectStorageFull(async () => 'result')).toBe('result');
});

test.each([
  ['Android reports ENOSPC', 'write failed: ENOSPC (No space left on device)', MIN_FREE_BYTES],
  ['little space is free', 'Error occurred while saving the PDF', MIN_FREE_BYTES - 1],
])('a failure becomes StorageFullError when %s', async (_condition, message, freeBytes) => {
  setFreeBytes(freeBytes);

  await expect(detectStorageFull(() => Promise.reject(new Error(message)))).rejects.toThrow(
    StorageFullError,
  );
});

test.each([MIN_FREE_BYTES, null])(
  'a failure is unchanged when %s bytes are free',
  async (bytes) => {
    const error = new Error('Permission denied');
    setFreeBytes(bytes);

    await expect(detectStorageFull(() => Promise.reject(error))).rejects.toBe(error);
  },
);
