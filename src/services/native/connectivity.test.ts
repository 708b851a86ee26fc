import { addEventListener, configure } from '@react-native-community/netinfo';

import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

afterEach(() => jest.resetAllMocks());

test('disables the reachability probe before any subscription', () => {
  createConnectivity();

  expect(configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  expect(addEventListener).not.toHaveBeenCalled();
});

test.each([
  [false, true],
  [true, false],
  [null, false],
])('isConnected %s gives isOffline %s', (isConnected, isOffline) => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);

  addEventListener.mock.calls[0][0]({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(isOffline);
});

test('returns the function that unsubscribes', () => {
  const unsubscribe = jest.fn();
  addEventListener.mockReturnValue(unsubscribe);

  expect(createConnectivity().subscribe(jest.fn())).toBe(unsubscribe);
});
