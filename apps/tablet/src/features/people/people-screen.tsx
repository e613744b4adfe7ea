import type { NewPerson, OneTimeLink, Person } from '@airtest/sync/api';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Avatar, Button, Chip, Group, Loaded, Row, Screen } from '../../ui';
import { PasswordLinkSheet } from './password-link-sheet';
import { PersonSheet } from './person-sheet';
import { usePeople } from './use-people';

const GROUPS: Record<string, (person: Person) => boolean> = {
  Analysts: ({ active, role }) => active && role === 'analyst',
  Admins: ({ active, role }) => active && role === 'admin',
  Deactivated: ({ active }) => !active,
};

export function PeopleScreen(): ReactElement {
  const { query, send } = usePeople();
  const [adding, setAdding] = useState(false);
  const [invited, setInvited] = useState<{ name: string; link: OneTimeLink }>();

  async function add(person: NewPerson): Promise<void> {
    const link = await send<OneTimeLink>('POST', '/api/people', person);
    setAdding(false);
    setInvited({ name: person.name.trim(), link });
  }

  return (
    <Screen
      title="People"
      back="/office"
      onRefresh={query.refetch}
      actions={<Button label="Add person" icon="add" variant="primary" large={false} onPress={() => setAdding(true)} />}
    >
      <Loaded query={query}>
        {(people) =>
          Object.entries(GROUPS).map(
            ([title, belongs]) =>
              people.some(belongs) && (
                <Group key={title} title={title}>
                  {people.filter(belongs).map(({ id, name, email, active, joined }) => (
                    <Row
                      key={id}
                      title={name}
                      subtitle={email}
                      leading={<Avatar name={name} />}
                      trailing={active && !joined && <Chip label="Invited" icon="link" />}
                      onPress={() => router.push(`/office/person/${id}`)}
                    />
                  ))}
                </Group>
              ),
          )
        }
      </Loaded>
      {adding && <PersonSheet onSave={add} onClose={() => setAdding(false)} />}
      {invited && <PasswordLinkSheet {...invited} onClose={() => setInvited(undefined)} />}
    </Screen>
  );
}
