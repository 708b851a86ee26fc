import ReactNativeBlobUtil from 'react-native-blob-util';

import { setPlatform } from '../../../test/support/nativeDevice';
import { excludeDataFromBackup } from './backupExclusion';
import { getDatabaseDirectory, getDataDirectory } from './directories';

jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));

const { excludeFromBackupKey } = ReactNativeBlobUtil.ios;

test('iOS creates both data directories and excludes them by path', async () => {
  await excludeDataFromBackup();

  expect([getDatabaseDirectory().exists, getDataDirectory().exists]).toEqual([true, true]);
  expect(excludeFromBackupKey.mock.calls).toEqual([
    ['/mock/document/SQLite'],
    ['/mock/document/data'],
  ]);
});

test('a failed exclusion does not reject', async () => {
  excludeFromBackupKey.mockRejectedValueOnce(new Error('EUNSPECIFIED'));

  await expect(excludeDataFromBackup()).resolves.toBeUndefined();
});

test('Android does not call the iOS API', async () => {
  setPlatform('android');

  await excludeDataFromBackup();

  expect(excludeFromBackupKey).not.toHaveBeenCalled();
});
