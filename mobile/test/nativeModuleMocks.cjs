/* global jest */
require('react-native-gesture-handler/jestSetup');

// Each library's own published mock.
jest.doMock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.doMock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.doMock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.doMock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.doMock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.doMock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// FlashList's own jestSetup replaces the list with an export that version 2.0 does not have.
jest.doMock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureWindow = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureWindow,
    measureFirstChildLayout: measureWindow,
    measureItemLayout: () => ({ x: 0, y: 0, width: 195, height: 100 }),
  };
});

// On Android, datetimepicker looks these modules up when it is imported.
for (const name of ['RNCDatePicker', 'RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker'])
  require('react-native').NativeModules[name] = { open: jest.fn(), dismiss: jest.fn(async () => true) };

// There is no app manifest to read the URL scheme from.
jest.doMock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `muselet://${path}`,
}));
