import { PASSWORD_LENGTH } from '@airtest/sync';
import type { LinkHolder } from '@airtest/sync/api';
import type { ReactElement } from 'react';
import { Button, Group, Switch, TextField, useForm } from '../../ui';
import { EmailField, PasswordField } from './account-fields';
import { enter, Entrance } from './entrance';
import { postWithLink, UnusableLink, useOneTimeLink, type OneTimeLink } from './one-time-link';

export function SetUp(): ReactElement {
  const link = useOneTimeLink();
  return link ? <SetUpForm link={link} /> : <UnusableLink />;
}

function SetUpForm({ link }: { link: OneTimeLink }): ReactElement {
  const form = useForm(
    { consultancyName: '', name: '', email: '', password: '', sampleData: false },
    async (values) => {
      const { email } = await postWithLink<LinkHolder>(link, '/api/setup', values);
      await enter(link.serverUrl, email, values.password);
    },
  );

  return (
    <Entrance title="Set up Air Test" message="This creates your consultancy, with you as its first admin.">
      <Group padded>
        <TextField label="Consultancy name" autoCapitalize="words" {...form.field('consultancyName')} />
        <TextField label="Your name" autoComplete="name" autoCapitalize="words" {...form.field('name')} />
        <EmailField {...form.field('email')} />
        <PasswordField
          autoComplete="new-password"
          hint={`At least ${PASSWORD_LENGTH.min} characters.`}
          {...form.field('password')}
        />
        <Switch
          label="Add sample data"
          hint="For a trial: a finalised test of each type, and some open jobs."
          {...form.choice('sampleData')}
        />
        <Button label="Continue to the diary" variant="primary" busy={form.busy} onPress={form.submit} />
      </Group>
    </Entrance>
  );
}
