import { QueryClientProvider } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { startSession } from '../../data/session';
import { useSessionState, WorkspaceContext } from '../../data/use-workspace';
import { Stack } from '../../platform/stack';
import { updates } from '../../platform/updates';
import { Toaster, useColors } from '../../ui';
import { readDiaryAhead } from '../diary/reads';
import { LastPlace } from './last-place';
import { OPEN_ROUTES } from './open-routes';
import { Crashed, OpenElsewhere } from './stopped';

export function AppRoot(): ReactElement | null {
  const state = useSessionState();
  const { ground } = useColors();
  useEffect(() => void startSession(readDiaryAhead).then(updates.start), []);

  if (state.stage === 'starting') return null;
  if (state.stage === 'openElsewhere') return <OpenElsewhere onTakeOver={state.takeOver} />;
  if (state.stage === 'failed') return <Crashed error={state.error} />;
  return (
    <>
      <StatusBar style="auto" />
      <Stack ground={ground} screenLayout={guarded} />
      {state.workspace && <LastPlace store={state.workspace.store} />}
      <Toaster />
    </>
  );
}

function guarded({ route, children }: { route: { name: string }; children: ReactElement }): ReactElement {
  return OPEN_ROUTES.includes(route.name) ? children : <SignedIn>{children}</SignedIn>;
}

function SignedIn({ children }: { children: ReactNode }): ReactElement {
  const state = useSessionState();
  const workspace = state.stage === 'ready' ? state.workspace : undefined;
  if (!workspace) return <Redirect href="/sign-in" />;
  return (
    <WorkspaceContext value={workspace}>
      <QueryClientProvider client={workspace.queries}>{children}</QueryClientProvider>
    </WorkspaceContext>
  );
}
