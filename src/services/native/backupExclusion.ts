import type { Directory } from 'expo-file-system';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

import { ensureDirectory, getDatabaseDirectory, getDataDirectory } from './directories';

async function excludeDirectory(directory: Directory): Promise<void> {
  ensureDirectory(directory);
  // blob-util prepends `file://` and parses the result as a URL, so the path stays percent-encoded.
  await ReactNativeBlobUtil.ios.excludeFromBackupKey(directory.uri.replace('file://', ''));
}

/**
 * Excludes the database and the stored files from iOS backups; Android's manifest does the same.
 * Never rejects, so that a failure cannot lock the user out; every launch repeats the exclusion.
 */
export async function excludeDataFromBackup(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await Promise.allSettled([getDatabaseDirectory(), getDataDirectory()].map(excludeDirectory));
}
