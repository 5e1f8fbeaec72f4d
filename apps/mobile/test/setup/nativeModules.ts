import { configure } from '@testing-library/react-native';
import { NativeModules, Platform, ReactNativeVersion } from 'react-native';
import { setUpTests } from 'react-native-reanimated';
import { openSqliteConnection as mockOpenConnection } from './sqliteConnection';

process.env.EXPO_PUBLIC_API_URL = 'https://api.kilowage.invalid';

configure({ asyncUtilTimeout: 15_000 });
setUpTests();

// The preset reports version 1000.0, for which React Navigation selects a deprecated API.
const { major, minor } = ReactNativeVersion;
Object.assign(Platform.constants.reactNativeVersion, { major, minor });

// The date picker requires its Android modules on import. Its own `jest` helpers drive the dialog.
for (const pickerName of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  NativeModules[`RNC${pickerName}Picker`] = { open: jest.fn(), dismiss: jest.fn() };
}

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => mockOpenConnection(),
}));

// FlashList's own jestSetup replaces the component with an export that does not exist.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ ...measureViewport(), height: 72 }),
  };
});
