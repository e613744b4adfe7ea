import { capitalised, formatInstant, joined } from '@airtest/domain';
import type { HistoryEntry } from '@airtest/sync/api';
import { useState, type ReactElement } from 'react';
import { useApiQuery } from '../../data';
import { Chip, Column, Empty, Inline, Loaded, Row, SearchField, Text } from '../../ui';
import { LongList } from '../../ui/long-list';
import { useRefetchAfterSync } from '../sync/use-sync-status';

function sentence(action: HistoryEntry['action'], { field, before, after }: HistoryEntry['changes'][number]): string {
  const values = action === 'Changed' ? `${before || 'blank'} → ${after || 'blank'}` : before || after;
  return field ? `${capitalised(field)}: ${values}` : values;
}

const linesOf = ({ action, changes }: HistoryEntry): string =>
  changes.map((change) => sentence(action, change)).join(action === 'Changed' ? '\n' : ' · ');

function EntryRow({ entry }: { entry: HistoryEntry }): ReactElement {
  const { subject, action, who, editedAt, revision = 1, note } = entry;
  return (
    <Row title={subject} trailing={action !== 'Recorded' && <Chip label={action} tone="accent" />}>
      <Text variant={action === 'Changed' ? 'label' : 'caption'} selectable>
        {linesOf(entry)}
      </Text>
      <Text variant="caption" color="muted">
        {joined([who, formatInstant(editedAt), revision > 1 && `revision ${revision}`])}
      </Text>
      {note && (
        <Text variant="caption" color="warn">
          {note}
        </Text>
      )}
    </Row>
  );
}

/** Newest first. */
export function HistoryList({ testId }: { testId: string }): ReactElement {
  const history = useApiQuery<HistoryEntry[]>(`/api/tests/${testId}/history`);
  useRefetchAfterSync(history);
  const [search, setSearch] = useState('');
  const [changesOnly, setChangesOnly] = useState(false);
  const wanted = search.trim().toLowerCase();
  const matches = (entry: HistoryEntry): boolean =>
    (!changesOnly || entry.action !== 'Recorded' || !!entry.note) &&
    `${entry.subject} ${entry.who} ${linesOf(entry)}`.toLowerCase().includes(wanted);

  return (
    <Column grow gap={12}>
      <Inline>
        <Column grow>
          <SearchField label="Search the history" placeholder="Search" value={search} onChangeText={setSearch} />
        </Column>
        <Chip label="Changes only" selected={changesOnly} onPress={() => setChangesOnly(!changesOnly)} />
      </Inline>
      <Loaded query={history}>
        {(entries) => (
          <LongList
            items={entries
              .map((entry, index) => ({ entry, index }))
              .filter(({ entry }) => matches(entry))
              .reverse()}
            keyOf={({ index }) => String(index)}
            renderItem={({ entry }) => <EntryRow entry={entry} />}
            empty={
              <Empty
                icon="history"
                message={wanted ? 'Nothing here matches.' : 'No value was changed after it was recorded.'}
              />
            }
          />
        )}
      </Loaded>
    </Column>
  );
}
