import { counted, formatDay, formatInstant, joined } from '@airtest/domain';
import type { LogEntry } from '@airtest/sync';
import { useState, type ReactElement } from 'react';
import { Group, Row, type IconName } from '../../ui';

const FIRST_SHOWN = 8;

function lineOf(entry: LogEntry): { title: string; icon: IconName } {
  switch (entry.kind) {
    case 'synced': {
      const sent = entry.sent > 0 && `sent ${counted(entry.sent, 'change')}`;
      const received = entry.received > 0 && `received ${counted(entry.received, 'change')}`;
      return { title: `Synced: ${joined([sent, received], ', ')}`, icon: 'synced' };
    }
    case 'failed':
      return { title: entry.message, icon: 'offline' };
    case 'serverRestored':
      return { title: 'The server was restored from a backup, so this device sent everything again.', icon: 'history' };
    case 'lostJob':
      return { title: `${entry.siteName}, ${formatDay(entry.startsAt)}, was given to a colleague.`, icon: 'people' };
  }
}

export function Activity({ log }: { log: LogEntry[] }): ReactElement | null {
  const [all, setAll] = useState(false);
  if (log.length === 0) return null;
  return (
    <Group title="Recent activity">
      {log.slice(0, all ? undefined : FIRST_SHOWN).map((entry, index) => (
        <Row key={index} {...lineOf(entry)} iconColor="muted" subtitle={formatInstant(entry.at)} />
      ))}
      {!all && log.length > FIRST_SHOWN && <Row title="Show earlier" color="accent" onPress={() => setAll(true)} />}
    </Group>
  );
}
