import { Refusal } from '@airtest/domain';
import { ServerError } from '@airtest/sync';
import { useEffect, useState, type ReactElement } from 'react';
import { sessionState } from '../../data/session';
import { sessionKeeping } from '../../platform/secrets';
import { ownServer } from '../../platform/server-address';
import { Button, goBack, Group, Text, TextField, useForm } from '../../ui';
import { EmailField, PasswordField } from './account-fields';
import { enter, Entrance } from './entrance';
import { parseServerAddress } from './server-address';

const SERVER_KEY = 'server';

async function submit({ server, email, password }: Record<'server' | 'email' | 'password', string>): Promise<void> {
  const serverUrl = ownServer ?? parseServerAddress(server, { allowHttp: __DEV__ });
  if (!email.trim()) throw new Refusal('Enter your e-mail address.', 'email');
  if (!password) throw new Refusal('Enter your password.', 'password');
  try {
    await enter(serverUrl, email, password);
  } catch (error) {
    if (!(error instanceof ServerError)) throw error;
    throw new Refusal(error.message, error.status === undefined && !ownServer ? 'server' : 'password');
  }
  if (!ownServer) await sessionKeeping.secrets.set(SERVER_KEY, serverUrl);
}

export function SignIn(): ReactElement | null {
  const [server, setServer] = useState(ownServer);
  useEffect(() => {
    const remembered = ownServer ? undefined : sessionKeeping.secrets.get(SERVER_KEY);
    remembered?.then((address = '') => setServer(address)).catch(() => setServer(''));
  }, []);
  return server === undefined ? null : <SignInForm server={server} />;
}

function SignInForm({ server }: { server: string }): ReactElement {
  const [state] = useState(sessionState);
  const user = state.stage === 'ready' ? state.workspace?.user : undefined;
  const form = useForm({ server, email: user?.email ?? '', password: '' }, submit);

  return (
    <Entrance
      title="Air Test"
      message={
        user
          ? `${user.name}'s work stays on this device, whoever signs in.`
          : 'Sign in with a connection. After that, the app works without one.'
      }
    >
      <Group padded>
        {!ownServer && (
          <TextField
            label="Server address"
            placeholder="airtest.example.com"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            {...form.field('server')}
          />
        )}
        <EmailField {...form.field('email')} />
        <PasswordField autoComplete="current-password" {...form.field('password')} />
        <Button label="Sign in" variant="primary" busy={form.busy} onPress={form.submit} />
      </Group>
      {user && <Button label="Back to work" variant="plain" onPress={() => goBack('/')} />}
      <Text variant="caption" color="muted" align="center">
        New here, or forgotten your password? Ask your office for a link.
      </Text>
    </Entrance>
  );
}
