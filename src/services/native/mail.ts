import { File } from 'expo-file-system';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';

import type { Mail } from '../types';

export const mail: Mail = {
  async composeMessage({ recipient, subject, body, attachmentUri }) {
    if (!(await isAvailableAsync())) return 'unavailable';
    // Android opens the draft without checking its attachments.
    if (attachmentUri && !new File(attachmentUri).exists) {
      throw new Error('attachmentUri does not refer to an existing file');
    }
    // The result is ignored because Android reports `sent` even after cancellation.
    await composeAsync({
      recipients: [recipient],
      subject,
      body,
      isHtml: false,
      attachments: attachmentUri ? [attachmentUri] : [],
    });
    return 'opened';
  },
};
