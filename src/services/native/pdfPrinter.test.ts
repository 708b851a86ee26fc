import { printAsync, printToFileAsync } from 'expo-print';

import { setFreeBytes, writeCacheFile } from '../../../test/support/nativeDevice';
import { StorageFullError } from '../errors';
import { pdfPrinter } from './pdfPrinter';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

function mockPrintedFile(content) {
  const { uri } = writeCacheFile('Print/a.pdf', content);
  printToFileAsync.mockResolvedValue({ uri, numberOfPages: 1 });
  return uri;
}

test('prints with a fixed text zoom and no margins, and returns the file', async () => {
  const uri = mockPrintedFile('%PDF-1.4');

  expect(await pdfPrinter.printToFile('<p>')).toBe(uri);
  expect(printToFileAsync).toHaveBeenCalledWith({ html: '<p>', textZoom: 100 });
});

test('rejects a result without a uri', async () => {
  printToFileAsync.mockResolvedValue({});

  await expect(pdfPrinter.printToFile('<p>')).rejects.toThrow('without a uri');
});

test('rejects a file without the PDF header', async () => {
  mockPrintedFile('');

  await expect(pdfPrinter.printToFile('<p>')).rejects.toThrow('does not start with %PDF');
});

test('an empty file on a full disk rejects with StorageFullError', async () => {
  mockPrintedFile('');
  setFreeBytes(0);

  await expect(pdfPrinter.printToFile('<p>')).rejects.toThrow(StorageFullError);
});

test('the system preview opens the stored file', async () => {
  printAsync.mockResolvedValue(undefined);

  await pdfPrinter.openSystemPreview('file:///a.pdf');

  expect(printAsync).toHaveBeenCalledWith({ uri: 'file:///a.pdf' });
});

test('cancelling the system preview on iOS resolves', async () => {
  printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(pdfPrinter.openSystemPreview('file:///a.pdf')).resolves.toBeUndefined();
});

test('any other failure of the system preview rejects', async () => {
  printAsync.mockRejectedValue({ code: 'ERR_INVALID_URL' });

  await expect(pdfPrinter.openSystemPreview('file:///a.pdf')).rejects.toEqual({
    code: 'ERR_INVALID_URL',
  });
});
