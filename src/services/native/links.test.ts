import { Linking } from 'react-native';

import { links } from './links';

test('hands the URL to the system', async () => {
  await links.openUrl('https://example.com/');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/');
});

test('rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

  await expect(links.openUrl('https://example.com/')).rejects.toThrow('No Activity found');
});
