import { Sessions, type Api, type Fetch } from '@airtest/sync';
import { newId } from '../platform/crypto';
import { databases } from '../platform/database';
import { sessionKeeping } from '../platform/secrets';
import { openWorkspace, type Workspace } from './workspace';

export type SessionState =
  | { stage: 'starting' }
  | { stage: 'openElsewhere'; takeOver(): void }
  | { stage: 'failed'; error: unknown }
  /** `expired`: the server wants a new sign-in. The workspace stays open, so that site work goes on. */
  | { stage: 'ready'; workspace?: Workspace; expired?: boolean };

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

/** Opens the app on the cached session, if there is one. Resolves once that is under way, or has to wait. */
export function startSession(): Promise<void> {
  return (starting ??= new Promise((underWay) => {
    const restore = async (): Promise<SessionState> => {
      await databases.claim((takeOver) => {
        publish({ stage: 'openElsewhere', takeOver });
        underWay();
      });
      const api = await sessions.restore();
      underWay();
      return { stage: 'ready', workspace: api && (await open(api)) };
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
  const api = await sessions.signIn(serverUrl, email, password);
  await closeWorkspace();
  const workspace = await open(api);
  const { lastSyncAt } = await workspace.sync.refreshStatus();
  // Otherwise a new device would say "No appointments" until its first pull had come in.
  if (!lastSyncAt) await workspace.sync.syncRecords();
  publish({ stage: 'ready', workspace });
}

/** Drops the tokens. The user's work stays on the device, and is sent when they next sign in. */
export async function signOut(): Promise<void> {
  await sessions.signOut();
  await closeWorkspace();
}
