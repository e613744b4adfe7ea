import { device } from '../device';

export function addNetworkStateListener(listener: (state: { isConnected: boolean }) => void) {
  device.networkListeners.add(listener);
  return { remove: () => device.networkListeners.delete(listener) };
}
