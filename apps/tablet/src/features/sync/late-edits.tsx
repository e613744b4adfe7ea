import { shownReport, type StoredRecord, type SyncRecord } from '@airtest/domain';
import { issuedRecords, lateEdits } from '@airtest/sync';
import type { ReactElement } from 'react';
import { useStoreQuery } from '../../data';
import { Column, Group, Text } from '../../ui';
import { TwoValues } from './two-values';
import { useWorded } from './use-worded';
import type { Wording } from './wording';

function issuedVersion({ test }: Wording, edit: SyncRecord): StoredRecord | undefined {
  const report = test && shownReport(test.reports);
  return report && issuedRecords(report).find(({ id }) => id === edit.id);
}

/** What was recorded on a finalised test and is not on its certificate. Nothing, for most tests. */
export function LateEdits({ testId, inSheet }: { testId: string; inSheet?: boolean }): ReactElement | null {
  const edits = useStoreQuery(
    ['lateEdits', testId],
    async (store) => lateEdits(await store.testRecords(testId)).map((edit) => ({ edit })),
    ({ id }) => id.startsWith(testId),
  );
  const worded = useWorded(edits ?? [], ({ edit }) => edit);
  if (worded.length === 0) return null;

  const list = worded.map(({ edit, wording }) => {
    const issued = issuedVersion(wording, edit);
    return (
      <Column key={edit.id} gap={8}>
        <Text variant="headline">{wording.subject}</Text>
        <TwoValues
          before={{ title: 'On the certificate', absent: issued ? undefined : 'Not there' }}
          after={{ title: 'Late edit', byline: wording.byline(edit), absent: edit.deleted ? 'Deleted' : undefined }}
          changes={wording.compare(issued, edit)}
        />
      </Column>
    );
  });
  if (inSheet) return <>{list}</>;
  return (
    <Group
      padded
      title="Late edits"
      note="These were made on another device. They are kept, but the certificate does not change unless an admin reopens it."
    >
      {list}
    </Group>
  );
}
