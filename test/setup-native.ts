import 'react-native-gesture-handler/jestSetup';

import { TextInput, View } from 'react-native';
import initSqlJs from 'sql.js';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
// expo-router's test library substitutes this mock, which lacks APIs that the bottom sheet calls.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
// A phone has no Buffer. Where there is one, this package takes Expo's TextDecoder for Node's.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  const encoding = jest.requireActual('@exodus/bytes/encoding-lite.js');
  globalThis.Buffer = nodeBuffer;
  return encoding;
});
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 80 }),
}));

// React Native's Jest mocks predate the DOM methods of native refs.
View.prototype.getBoundingClientRect = () => ({ top: 0, bottom: 0, left: 0, right: 0, height: 0 });
// A native input reports the focus that the app gives it. The mock reports nothing.
TextInput.prototype.focus = function () {
  this.props.onFocus?.({ nativeEvent: {} });
};

// React's development build reads this clock for each component, and captures 10,000 stacks after
// each second that passes. The app reads the clock of the fake timers instead.
performance.now = () => 0;
// Jest's default is 100 frames.
Error.stackTraceLimit = 12;
// Each read of one of these exports calls `require`, which is slow in Jest.
const reactNative = jest.requireActual('react-native');
for (const name of ['PixelRatio', 'Platform', 'Pressable', 'StyleSheet', 'Text', 'View']) {
  Object.defineProperty(reactNative, name, { value: reactNative[name] });
}

// Loading SQLite needs the real event loop.
beforeAll(() => initSqlJs());
// Every test starts at the same time, so none depends on the date or on the machine's speed.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-15T10:00') }));
