import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';

import { setPlatform } from '../../../test/support/nativeDevice';
import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));

test('iOS plays a light impact', () => {
  impactAsync.mockResolvedValue(undefined);

  haptics.playConfirmation();

  expect(impactAsync).toHaveBeenCalledWith('light');
});

test('Android plays view feedback, which needs no permission', () => {
  setPlatform('android');
  performAndroidHapticsAsync.mockResolvedValue(undefined);

  haptics.playConfirmation();

  expect(performAndroidHapticsAsync).toHaveBeenCalledWith('context-click');
  expect(impactAsync).not.toHaveBeenCalled();
});

test('a failed playback is handled', () => {
  const playback = Promise.reject(new Error('Haptics are not supported'));
  jest.spyOn(playback, 'catch');
  impactAsync.mockReturnValue(playback);

  haptics.playConfirmation();

  expect(playback.catch).toHaveBeenCalled();
});
