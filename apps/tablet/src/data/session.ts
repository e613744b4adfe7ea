import { request, Sessions, type Api, type Fetch } from '@airtest/sync';
import { newId } from '../platform/crypto';
import { databases } from '../platform/database';
import { onReconnect } from '../platform/network';
import { sessionKeeping } from '../platform/secrets';
import { ownServer } from '../platform/server-address';
import { openWorkspace, type Workspace } from './workspace';

export type SessionState =
  | { stage: 'starting' }
  | { stage: 'openElsewhere'; takeOver(): void }
  | { stage: 'failed'; error: unknown }
  /** `expired`: the server wants a new sign-in. The workspace stays open, so that site work goes on. */
  | { stage: 'ready'; workspace?: Workspace; expired?: boolean };

const FIRST_PULL_WAIT_MS = 5000;

let state: SessionState = { stage: 'starting' };
let starting: Promise<void> | undefined;
const listeners = new Set<() => void>();

export const sessionState = (): SessionState => state;

export function subscribeToSession(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function publish(next: SessionState): void {
  state = next;
  listeners.forEach((listener) => listener());
}

const current = (): Workspace | undefined => (state.stage === 'ready' ? state.workspace : undefined);

/** A browser's `fetch` throws when it is called as a method of some other object. */
export const callServer: Fetch = (url, init) => fetch(url, init);

const sessions = new Sessions({
  ...sessionKeeping,
  fetch: callServer,
  newId,
  onExpired: () => state.stage === 'ready' && publish({ ...state, expired: true }),
});

const open = (api: Api): Promise<Workspace> =>
  openWorkspace(api, (user) => {
    if (state.stage === 'ready' && state.workspace?.api === api)
      publish({ ...state, workspace: { ...state.workspace, user } });
  });

/** Signing in and ending a leftover cookie take turns, so that neither undoes the other. */
let turn: Promise<unknown> = Promise.resolve();

/** Scripts cannot remove the cookie, so a sign-out with no network leaves it live until the server can be told. */
function endLeftoverCookie(): void {
  const call = { method: 'POST', path: '/auth/sign-out', json: {} };
  turn = turn
    .then(() => (ownServer && !sessions.signedIn ? request(callServer, ownServer, call) : undefined))
    .catch(() => undefined);
}

/**
 * Opens the app on the cached session, if there is one, once `readAhead` has read what the first screen shows.
 * Resolves as soon as that is under way, or has to wait.
 */
export function startSession(readAhead: (workspace: Workspace) => Promise<unknown>): Promise<void> {
  return (starting ??= new Promise((underWay) => {
    const restore = async (): Promise<SessionState> => {
      await databases.claim((takeOver) => {
        publish({ stage: 'openElsewhere', takeOver });
        underWay();
      });
      const api = await sessions.restore();
      underWay();
      endLeftoverCookie();
      onReconnect(endLeftoverCookie);
      const workspace = api && (await open(api));
      if (workspace) await readAhead(workspace);
      return { stage: 'ready', workspace };
    };
    void restore()
      .then(publish, (error: unknown) => publish({ stage: 'failed', error }))
      .then(underWay);
  }));
}

async function closeWorkspace(): Promise<void> {
  const workspace = current();
  publish({ stage: 'ready' });
  await workspace?.close();
}

export async function signIn(serverUrl: string, email: string, password: string): Promise<void> {
  const signingIn = turn.then(() => sessions.signIn(serverUrl, email, password));
  turn = signingIn.catch(() => undefined);
  const api = await signingIn;
  await closeWorkspace();
  const workspace = await open(api);
  const { lastSyncAt } = await workspace.sync.refreshStatus();
  // Otherwise a new device would say "No appointments" until its first pull had come in. A long pull carries on behind.
  if (!lastSyncAt)
    await Promise.race([
      workspace.sync.syncRecords(),
      new Promise((resolve) => setTimeout(resolve, FIRST_PULL_WAIT_MS)),
    ]);
  publish({ stage: 'ready', workspace });
}

/** Drops the tokens. The user's work stays on the device, and is sent when they next sign in. */
export async function signOut(): Promise<void> {
  await sessions.signOut();
  await closeWorkspace();
}
