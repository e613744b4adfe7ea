import { reloadAppAsync } from 'expo';
import type { Updates } from './types';

/** An installed app is whole from the start, and is updated by whatever installed it. */
export const updates: Updates = {
  start() {},
  state: () => 'current',
  subscribe: () => () => {},
  restart: () => void reloadAppAsync(),
};
