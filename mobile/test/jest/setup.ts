// Turns each test file's sandbox into a phone with the app freshly installed.
import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import { Dimensions, NativeModules, Platform } from 'react-native';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-webview', () => require('../native/webView'));
jest.mock('react-native-maps', () => require('../native/baseMap'));

// Work arrives from SQLite and the network at any moment, as on a phone, so React is not asked to expect act().
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';
// The clock runs by itself, so waiting needs no help. It is fake only so that a test can move it.
process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = 'true';
jest.useFakeTimers({ advanceTimers: 5, doNotFake: ['nextTick', 'setImmediate', 'clearImmediate', 'queueMicrotask'] });
Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false, navigator: { product: 'ReactNative' } });

// Hermes has none of these.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale']) {
  Reflect.deleteProperty(Intl, name);
}

const constants = NativeModules.PlatformConstants.getConstants();
NativeModules.PlatformConstants.getConstants = () => ({
  ...constants,
  isTesting: true,
  ...(Platform.OS === 'ios' ? { osVersion: '18.0' } : { Version: 34, Release: '14' }),
});
const size = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: size, screen: size });

const { cleanup, configure } = require('@testing-library/react-native');
const { strayRequests } = require('../native/networking');
const { phone } = require('../phone');

configure({ asyncUtilTimeout: 10_000 });
afterEach(() => cleanup());
afterEach(() => expect(strayRequests.splice(0)).toEqual([]));
afterAll(() => phone.destroy());
