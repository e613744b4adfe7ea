import type { TestServer } from '@airtest/server/testing';
import type BetterSqlite from 'better-sqlite3';
import type { NetworkState } from 'expo-network';
import path from 'node:path';

export const outside: { server: TestServer; password: string; folder: string; Database: typeof BetterSqlite } =
  globalThis.outside;

export const SERVER_URL = 'https://airtest.example.com';

/** What the fakes share, and what a test can change or look at. */
export const device = {
  /** The app's own folder, which iOS renames at each update. */
  home: path.join(outside.folder, 'first-install'),
  online: true,
  storageFull: false,
  networkListeners: new Set<(state: NetworkState) => void>(),
  keychain: new Map<string, { username: string; password: string; accessible?: string }>(),
  shared: [] as { uri: string; mimeType?: string; bytes: Uint8Array }[],
  printed: [] as Uint8Array[],
  played: [] as Uint8Array[],
  cancelPrinting: false,
  /** The URI of the file that the user picks next. Without one, they cancel. */
  picks: undefined as string | undefined,
};

export function setOnline(online: boolean) {
  device.online = online;
  const state = { type: online ? 'WIFI' : 'NONE', isConnected: online, isInternetReachable: online } as NetworkState;
  for (const listener of device.networkListeners) listener(state);
}

/** The device's network, on which there is only the server. */
export async function deviceFetch(url: string, { signal, ...init }: RequestInit) {
  if (!device.online || !url.startsWith(`${SERVER_URL}/`)) throw new TypeError('Network request failed');
  return outside.server.fetch(url, init);
}
