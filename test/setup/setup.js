require('react-native-reanimated').setUpTests();

// The preset reports version 1000, for which React Navigation calls a deprecated API.
const [major, minor, patch] = require('react-native/package.json').version.split('.').map(Number);
require('react-native').Platform.constants.reactNativeVersion = { major, minor, patch };

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// Jest has no layout engine, so FlashList needs fixed measurements to render rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));
