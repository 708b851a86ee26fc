import { composeAsync, isAvailableAsync } from 'expo-mail-composer';

import { writeCacheFile } from '../../../test/support/nativeDevice';
import { mail } from './mail';

jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn(), isAvailableAsync: jest.fn() }));

const MESSAGE = { recipient: 'city@example.com', subject: 'Bench request', body: 'Ada <3 Leo' };

beforeEach(() => isAvailableAsync.mockResolvedValue(true));

test('opens a plain-text draft with the attachment', async () => {
  const attachmentUri = writeCacheFile('a.pdf', '%PDF').uri;

  await mail.composeMessage({ ...MESSAGE, attachmentUri });

  expect(composeAsync).toHaveBeenCalledWith({
    recipients: ['city@example.com'],
    subject: 'Bench request',
    body: 'Ada <3 Leo',
    isHtml: false,
    attachments: [attachmentUri],
  });
});

test.each(['sent', 'cancelled'])('the status %s is reported as opened', async (status) => {
  composeAsync.mockResolvedValue({ status });

  expect(await mail.composeMessage(MESSAGE)).toBe('opened');
});

test('reports a phone without a mail account as unavailable', async () => {
  isAvailableAsync.mockResolvedValue(false);

  expect(await mail.composeMessage(MESSAGE)).toBe('unavailable');
  expect(composeAsync).not.toHaveBeenCalled();
});

test('opens no draft when the attachment is missing', async () => {
  const message = { ...MESSAGE, attachmentUri: 'file:///mock/document/missing.pdf' };

  await expect(mail.composeMessage(message)).rejects.toThrow('attachmentUri');
  expect(composeAsync).not.toHaveBeenCalled();
});
