import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import { deviceFetch } from './device';

// Under Jest there is no second runtime for gesture-handler to bind to.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));
// Reanimated reads every export of React Native, and this one throws without its native side.
jest.mock('react-native/src/private/devsupport/devmenu/DevMenu', () => ({}));

configure({ asyncUtilTimeout: 60_000 });

Object.defineProperty(globalThis, 'fetch', { value: deviceFetch });

// Node and browsers have these and Hermes does not, so code that leans on them has to fail here.
for (const name of ['Buffer', 'crypto', 'WebAssembly']) delete globalThis[name];
delete Array.prototype.toSorted;

// On iOS, Hermes does not recognise the name of a month or weekday that is formatted on its own.
if (process.env.EXPO_OS === 'ios') {
  const { formatToParts } = Intl.DateTimeFormat.prototype;
  Intl.DateTimeFormat.prototype.formatToParts = function (date) {
    const parts = formatToParts.call(this, date);
    return parts.map((part) => (parts.length === 1 ? { ...part, type: 'literal' } : part));
  };
}
