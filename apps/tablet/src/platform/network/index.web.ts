import type { OnReconnect } from './types';

export const onReconnect: OnReconnect = (listener) => {
  addEventListener('online', listener);
  return () => removeEventListener('online', listener);
};
