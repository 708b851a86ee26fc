import { PixelRatio } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { setPlatform } from '../../../test/support/nativeDevice';
import { imageCapture } from './imageCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const viewRef = { current: {} };
const PIXEL_SIZE = { width: 1200, height: 600 };

test.each([
  ['ios', { width: 400, height: 200 }],
  ['android', PIXEL_SIZE],
])('%s captures a base64 PNG at the requested pixel size', async (platform, expectedSize) => {
  setPlatform(platform);
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  captureRef.mockResolvedValue('base64');

  expect(await imageCapture.capturePng(viewRef, PIXEL_SIZE)).toBe('base64');
  expect(captureRef).toHaveBeenCalledWith(viewRef, {
    format: 'png',
    result: 'base64',
    ...expectedSize,
  });
});

test('the synchronous error of a missing native module becomes a rejection', async () => {
  captureRef.mockImplementation(() => {
    throw new Error('RNViewShot is undefined');
  });

  await expect(imageCapture.capturePng(viewRef, PIXEL_SIZE)).rejects.toThrow('RNViewShot');
});
