import type { Actor, SyncRecord, User } from '@airtest/domain';
import { keepInSync, openReplica, type Api, type Replica, type SessionUser } from '@airtest/sync';
import { QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { newId, sha256 } from '../platform/crypto';
import { databases } from '../platform/database';
import { openFolder } from '../platform/files';
import type { Folder } from '../platform/files/types';
import { onReconnect } from '../platform/network';
import { followStore, queryOf, recordsRead } from './store-queries';

/** One user's work on this device, and their line to the server. */
export interface Workspace extends Replica {
  user: SessionUser;
  serverUrl: string;
  api: Api;
  actor: Actor;
  folder: Folder;
  queries: QueryClient;
  close(): Promise<void>;
}

const NAME_LENGTH = 24;
/** The first screen's reads would otherwise queue behind the sync's. */
const FIRST_SYNC_AFTER_MS = 1000;
const now = (): Date => new Date();

function onWake(listener: () => void): () => void {
  const stopNetwork = onReconnect(listener);
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => {
    stopNetwork();
    foreground.remove();
  };
}

const updated = (user: SessionUser, { name, email, role }: User | SessionUser): SessionUser => ({
  ...user,
  name,
  email,
  role,
});

/** Needs no network. `onUser` is told when the office changes this user's name or role. */
export async function openWorkspace(api: Api, onUser: (user: SessionUser) => void): Promise<Workspace> {
  const { serverUrl, user } = api.session;
  const name = `work-${(await sha256(new TextEncoder().encode(`${serverUrl} ${user.id}`))).slice(0, NAME_LENGTH)}`;
  const folder = openFolder(name);
  const replica = await openReplica(api, { driver: await databases.open(name), folder, sha256, now });
  const { store, sync } = replica;

  // The store answers with no network, and a call to the server should fail and say so, not wait for one.
  const queries = new QueryClient({ defaultOptions: { queries: { networkMode: 'always', retry: false } } });
  const users = await queries.fetchQuery(queryOf(store, recordsRead('user')));
  const latest = users.find(({ id }) => id === user.id);
  const isOwn = (record: SyncRecord): boolean => record.type === 'user' && record.id === user.id;
  const stops = [
    followStore(queries, store),
    store.subscribe((records) => records.filter(isOwn).forEach(({ data }) => onUser(updated(user, data as User)))),
    () => clearTimeout(firstSync),
  ];
  const firstSync = setTimeout(() => stops.push(keepInSync(sync, onWake)), FIRST_SYNC_AFTER_MS);

  return {
    ...replica,
    user: updated(user, latest ?? user),
    serverUrl,
    api,
    actor: { userId: user.id, now, newId },
    folder,
    queries,
    async close() {
      for (const stop of stops) stop();
      queries.clear();
      await store.close();
    },
  };
}
