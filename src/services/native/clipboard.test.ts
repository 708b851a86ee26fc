import { setStringAsync } from 'expo-clipboard';

import { clipboard } from './clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

test('copies the text in the default plain-text format', async () => {
  await clipboard.copyText('<b>Nan</b>');

  expect(setStringAsync).toHaveBeenCalledWith('<b>Nan</b>');
});

test('rejects when the copy fails', async () => {
  setStringAsync.mockRejectedValue(new Error('Clipboard unavailable'));

  await expect(clipboard.copyText('Nan')).rejects.toThrow('Clipboard unavailable');
});
