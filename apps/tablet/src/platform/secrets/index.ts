import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';
import type { SessionKeeping } from './types';

const entry = (key: string): { service: string } => ({ service: `airtest.${key}` });

export const sessionKeeping: SessionKeeping = {
  cookie: false,
  secrets: {
    async get(key) {
      const held = await getGenericPassword(entry(key));
      return held ? held.password : undefined;
    },
    async set(key, value) {
      // Never restored to another tablet, which would then have this one's device id.
      const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
      if (!(await setGenericPassword(key, value, { ...entry(key), accessible })))
        throw new Error('This device would not store the sign-in.');
    },
    async remove(key) {
      await resetGenericPassword(entry(key));
    },
  },
};
