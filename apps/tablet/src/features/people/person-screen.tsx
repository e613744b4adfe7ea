import { ROLE_NAMES } from '@airtest/domain';
import type { OneTimeLink, Person } from '@airtest/sync/api';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWorkspace } from '../../data';
import { Button, Detail, Empty, Group, Loaded, Notice, Row, Screen, Sheet, showToast, Text } from '../../ui';
import { CalendarFeedGroup } from '../calendar-feed/calendar-feed-group';
import { DeviceGroup } from './device-group';
import { OpenJobs } from './open-jobs';
import { PasswordLinkSheet } from './password-link-sheet';
import { PersonSheet } from './person-sheet';
import { usePeople, type People } from './use-people';

export function PersonScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { query, send } = usePeople();
  const [editing, setEditing] = useState(false);
  const person = query.data?.find((other) => other.id === id);
  return (
    <Screen
      title={person?.name ?? 'Person'}
      back="/office/people"
      actions={person && <Button label="Edit" icon="edit" onPress={() => setEditing(true)} />}
    >
      <Loaded query={query}>
        {() =>
          person ? (
            <Access person={person} send={send} />
          ) : (
            <Empty message="There is no such person. Go back to the list." />
          )
        }
      </Loaded>
      {editing && (
        <PersonSheet
          person={person}
          onSave={(change) => send('PATCH', `/api/people/${id}`, change)}
          onClose={() => setEditing(false)}
        />
      )}
    </Screen>
  );
}

function Access({ person, send }: { person: Person; send: People['send'] }): ReactElement {
  const own = useWorkspace().user.id === person.id;
  const [asking, setAsking] = useState(false);
  const [link, setLink] = useState<OneTimeLink>();
  const path = `/api/people/${person.id}`;
  const setActive = (active: boolean): Promise<void> => send('PATCH', path, { active });

  async function reset(): Promise<void> {
    const made = await send<OneTimeLink>('POST', `${path}/reset`);
    setAsking(false);
    setLink(made);
  }

  async function deactivate(): Promise<void> {
    await setActive(false);
    showToast(`${person.name} is deactivated.`, { undo: own ? undefined : () => setActive(true) });
  }

  if (!person.active)
    return (
      <>
        <Notice
          tone="neutral"
          icon="lock"
          title="Deactivated"
          message="They cannot sign in. Their tests and signatures stay in the records."
        >
          <Button label="Reactivate" onPress={() => setActive(true)} />
        </Notice>
        <OpenJobs userId={person.id} />
      </>
    );
  return (
    <>
      <Group>
        <Detail label="E-mail">{person.email}</Detail>
        <Detail label="Role">{ROLE_NAMES[person.role]}</Detail>
      </Group>
      {!person.joined && (
        <Notice title="No password yet" message="They cannot sign in until they open their link and choose one." />
      )}
      <DeviceGroup devices={person.devices} onRevoke={(id) => send('DELETE', `/api/devices/${id}`)} />
      <CalendarFeedGroup userId={person.id} />
      <Group title="Access" note="Deactivating a leaver signs out all their devices. Let their tablet sync first.">
        {!own && (
          <Row
            title={person.joined ? 'Reset password' : 'Make a new link'}
            icon="key"
            color="accent"
            onPress={person.joined ? () => setAsking(true) : reset}
          />
        )}
        <Row title="Deactivate" icon="lock" color="fail" onPress={deactivate} />
      </Group>
      {asking && (
        <Sheet
          title="Reset password"
          width="narrow"
          onClose={() => setAsking(false)}
          footer={<Button label="Reset and get link" variant="primary" onPress={reset} />}
        >
          <Text>{`This cannot be undone. It ends the password that ${person.name} has now, and signs out their devices until they use the new link.`}</Text>
        </Sheet>
      )}
      {link && <PasswordLinkSheet name={person.name} link={link} onClose={() => setLink(undefined)} />}
    </>
  );
}
