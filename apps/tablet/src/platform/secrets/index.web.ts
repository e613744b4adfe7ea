import { openFolder } from '../files';
import type { SessionKeeping } from './types';

/** Not `localStorage`, which reaches the disk only some seconds later. It holds who is signed in, and no token. */
const folder = openFolder('session');

export const sessionKeeping: SessionKeeping = {
  cookie: true,
  secrets: {
    async get(key) {
      const bytes = await folder.read(key);
      return bytes && new TextDecoder().decode(bytes);
    },
    set: (key, value) => folder.write(key, new TextEncoder().encode(value)),
    remove: (key) => folder.remove(key),
  },
};
