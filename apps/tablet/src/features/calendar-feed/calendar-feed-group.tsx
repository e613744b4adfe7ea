import { formatDay } from '@airtest/domain';
import type { CalendarFeed, CalendarFeedLink } from '@airtest/sync/api';
import { useState, type ReactElement } from 'react';
import { useApiQuery, useWorkspace } from '../../data';
import { Button, Group, Row, showToast } from '../../ui';
import { SecretLinkSheet } from '../people/secret-link-sheet';

export function CalendarFeedGroup({ userId }: { userId: string }): ReactElement {
  const { api } = useWorkspace();
  const path = `/api/people/${userId}/calendar-feed`;
  const feed = useApiQuery<CalendarFeed>(path);
  const [link, setLink] = useState<CalendarFeedLink>();
  const createdAt = feed.data?.createdAt;

  async function create(): Promise<void> {
    setLink(await api.post<CalendarFeedLink>(path));
    await feed.refetch();
  }

  async function revoke(): Promise<void> {
    await api.send('DELETE', path);
    await feed.refetch();
    showToast('The calendar feed is revoked.');
  }

  return (
    <>
      <Group
        title="Calendar feed"
        note="A private address that shows these appointments in Outlook, Google Calendar or a phone's calendar."
      >
        {createdAt ? (
          <Row
            title={`On since ${formatDay(createdAt)}`}
            icon="calendar"
            actions={<Button label="Revoke" name="Revoke calendar feed" variant="destructive" onPress={revoke} />}
          />
        ) : feed.data ? (
          <Row title="Make a calendar feed" icon="calendar" color="accent" onPress={create} />
        ) : (
          <Row
            title={feed.error ? 'Needs a connection' : 'Checking'}
            icon={feed.error ? 'offline' : 'calendar'}
            onPress={feed.error ? feed.refetch : undefined}
          />
        )}
      </Group>
      {link && (
        <SecretLinkSheet
          title="Calendar feed"
          message="In the calendar, choose to subscribe from an address and paste this one. Anyone who has it can read the appointments until it is revoked."
          path={link.path}
          onClose={() => setLink(undefined)}
        />
      )}
    </>
  );
}
