import { request } from '@airtest/sync';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { callServer } from '../../data/session';
import { ownServer } from '../../platform/server-address';
import { Button } from '../../ui';
import { Entrance } from './entrance';

export interface OneTimeLink {
  serverUrl: string;
  token: string;
}

/** The token follows `#`, so that it reaches no log. These links open in a browser, never in the installed app. */
export function useOneTimeLink(): OneTimeLink | undefined {
  const token = useLocalSearchParams<{ '#'?: string }>()['#'];
  return ownServer && token ? { serverUrl: ownServer, token } : undefined;
}

export async function postWithLink<T>({ serverUrl, token }: OneTimeLink, path: string, fields = {}): Promise<T> {
  return (await request(callServer, serverUrl, { method: 'POST', path, json: { ...fields, token } })).body as T;
}

const CUT_SHORT = 'Part of the link is missing. Open the whole of it in a browser.';

export function UnusableLink({ message = CUT_SHORT }: { message?: string }): ReactElement {
  return (
    <Entrance title="This link cannot be used" message={message}>
      <Button label="Go to sign in" variant="primary" onPress={() => router.replace('/sign-in')} />
    </Entrance>
  );
}
