import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import { deviceFetch } from './device';

configure({ asyncUtilTimeout: 60_000 });

Object.defineProperty(globalThis, 'fetch', { value: deviceFetch });

// Node and browsers have these and Hermes does not, so code that leans on them has to fail here.
for (const name of ['Buffer', 'crypto', 'WebAssembly']) delete globalThis[name];
