import { createContext, use, useSyncExternalStore } from 'react';
import { sessionState, signOut, subscribeToSession, type SessionState } from './session';
import type { Workspace } from './workspace';

export const WorkspaceContext = createContext<Workspace | undefined>(undefined);

export function useWorkspace(): Workspace {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error('This screen needs someone to be signed in.');
  return workspace;
}

export const useSessionState = (): SessionState => useSyncExternalStore(subscribeToSession, sessionState);

export function useSession(): { expired: boolean; signOut(): Promise<void> } {
  const state = useSessionState();
  return { expired: state.stage === 'ready' && state.expired === true, signOut };
}
