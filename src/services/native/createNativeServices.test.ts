import { openDatabaseAsync } from 'expo-sqlite';
import ReactNativeBlobUtil from 'react-native-blob-util';

import { createNativeServices } from './createNativeServices';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'random UUID' }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));

test('the data is excluded from backup before the database is opened', async () => {
  const calls = [];
  ReactNativeBlobUtil.ios.excludeFromBackupKey.mockImplementation(() => calls.push('exclude'));
  openDatabaseAsync.mockImplementation(() => calls.push('open'));

  await createNativeServices().openDatabase();

  expect(calls).toEqual(['exclude', 'exclude', 'open']);
});

test('ids come from expo-crypto, because Hermes has no global crypto', () => {
  expect(createNativeServices().createId()).toBe('random UUID');
});
