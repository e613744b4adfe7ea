import { ROLE_NAMES, setProfileText, type Profile } from '@airtest/domain';
import type { Device } from '@airtest/sync/api';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useApiQuery, useRecord, useSession, useWorkspace } from '../../data';
import { Avatar, Columns, Group, Row, SavedField, Screen } from '../../ui';
import { CalendarFeedGroup } from '../calendar-feed/calendar-feed-group';
import { DeviceGroup } from '../people/device-group';
import { NameSheet, PasswordSheet } from './account-sheets';
import { SignatureOnFile } from './signature-on-file';

export function SettingsScreen(): ReactElement {
  const { user, store, api, serverUrl } = useWorkspace();
  const { signOut } = useSession();
  const { id: _, ...profile }: Profile & { id?: string } = useRecord('profile', user.id) ?? {};
  const devices = useApiQuery<Device[]>('/api/me/devices');
  const [sheet, setSheet] = useState<'name' | 'password'>();
  const close = (): void => setSheet(undefined);

  const saveText = (field: 'jobTitle' | 'phone') => (text: string) =>
    store.update('profile', user.id, (held = {}) => setProfileText(user.id, held, field, text));

  return (
    <Screen title="Settings">
      <Group>
        <Row
          title={user.name}
          subtitle={`${ROLE_NAMES[user.role]} · ${user.email}`}
          leading={<Avatar name={user.name} />}
          onPress={() => setSheet('name')}
        />
        <Row title="Change password" icon="key" onPress={() => setSheet('password')} />
        <Row title="Sync log" icon="sync" onPress={() => router.push('/settings/sync')} />
      </Group>
      <Group title="Profile" padded>
        <Columns>
          <SavedField
            label="Job title"
            autoCapitalize="words"
            value={profile.jobTitle ?? ''}
            onSave={saveText('jobTitle')}
          />
          <SavedField label="Phone" inputMode="tel" value={profile.phone ?? ''} onSave={saveText('phone')} />
        </Columns>
      </Group>
      <SignatureOnFile profile={profile} />
      <CalendarFeedGroup userId={user.id} />
      {devices.data && devices.data.length > 1 && (
        <DeviceGroup
          devices={devices.data}
          onRevoke={(id) => api.send('DELETE', `/api/devices/${id}`).then(() => devices.refetch())}
        />
      )}
      <Group
        note={`Your work stays on this device, and anything unsent goes when you next sign in. Signing in needs a connection to ${serverUrl}.`}
      >
        <Row title="Sign out" icon="signOut" color="fail" onPress={signOut} />
      </Group>
      {sheet === 'name' && <NameSheet onClose={close} />}
      {sheet === 'password' && <PasswordSheet onClose={close} />}
    </Screen>
  );
}
