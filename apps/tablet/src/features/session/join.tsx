import { PASSWORD_LENGTH } from '@airtest/sync';
import type { LinkHolder } from '@airtest/sync/api';
import { useEffect, useState, type ReactElement } from 'react';
import { Button, Group, Loading, messageOf, Screen, useForm } from '../../ui';
import { EmailField, PasswordField } from './account-fields';
import { enter, Entrance } from './entrance';
import { postWithLink, UnusableLink, useOneTimeLink, type OneTimeLink } from './one-time-link';

/** An invitation, or a password reset. */
export function Join(): ReactElement {
  const link = useOneTimeLink();
  return link ? <CheckedLink key={link.token} {...link} /> : <UnusableLink />;
}

function CheckedLink({ serverUrl, token }: OneTimeLink): ReactElement {
  const [holder, setHolder] = useState<LinkHolder>();
  const [problem, setProblem] = useState<string>();
  useEffect(() => {
    postWithLink<LinkHolder>({ serverUrl, token }, '/api/join/check').then(setHolder, (error) =>
      setProblem(messageOf(error)),
    );
  }, [serverUrl, token]);

  if (problem) return <UnusableLink message={problem} />;
  if (holder) return <JoinForm link={{ serverUrl, token }} holder={holder} />;
  return (
    <Screen scroll={false}>
      <Loading />
    </Screen>
  );
}

function JoinForm({ link, holder }: { link: OneTimeLink; holder: LinkHolder }): ReactElement {
  const form = useForm({ password: '' }, async ({ password }) => {
    await postWithLink(link, '/api/join', { password });
    await enter(link.serverUrl, holder.email, password);
  });

  return (
    <Entrance title={`Welcome, ${holder.name}`} message="Choose the password that you will sign in with.">
      <Group padded>
        <EmailField readOnly value={holder.email} onChangeText={() => {}} />
        <PasswordField
          autoFocus
          autoComplete="new-password"
          hint={`At least ${PASSWORD_LENGTH.min} characters.`}
          {...form.field('password')}
        />
        <Button label="Continue to the diary" variant="primary" busy={form.busy} onPress={form.submit} />
      </Group>
    </Entrance>
  );
}
