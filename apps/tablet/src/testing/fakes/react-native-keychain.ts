import { device } from '../device';

export const ACCESSIBLE = { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' };

type Options = { service: string; accessible?: string };

export async function setGenericPassword(username: string, password: string, { service, accessible }: Options) {
  if (!username || !password) throw new Error('you passed empty or null username/password');
  device.keychain.set(service, { username, password, accessible });
  return { service };
}

export const getGenericPassword = async ({ service }: Options) => device.keychain.get(service) ?? false;

export const resetGenericPassword = async ({ service }: Options) => device.keychain.delete(service) || true;
