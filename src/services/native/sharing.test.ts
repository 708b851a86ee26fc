import { shareAsync } from 'expo-sharing';

import { createSharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

afterEach(() => jest.resetAllMocks());

test('passes the URI and the MIME type', async () => {
  await createSharing().shareFile('file:///a.pdf', 'application/pdf');

  expect(shareAsync).toHaveBeenCalledWith('file:///a.pdf', { mimeType: 'application/pdf' });
});

test('ignores a call while the sheet is open', async () => {
  const { shareFile } = createSharing();

  await Promise.all([
    shareFile('file:///a.pdf', 'application/pdf'),
    shareFile('file:///b.png', 'image/png'),
  ]);

  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('shares again after a failure', async () => {
  const { shareFile } = createSharing();
  shareAsync.mockRejectedValueOnce(new Error('Failed to share the file'));

  await expect(shareFile('file:///a.pdf', 'application/pdf')).rejects.toThrow('Failed to share');
  await shareFile('file:///a.pdf', 'application/pdf');

  expect(shareAsync).toHaveBeenCalledTimes(2);
});
