import { counted, shownReport, type StoredRecord, type SyncRecord } from '@airtest/domain';
import { issuedRecords, lateEdits } from '@airtest/sync';
import { useState, type ReactElement } from 'react';
import { useStoreQuery } from '../../data';
import { Button, Column, Notice, Sheet, Text } from '../../ui';
import { TwoValues } from './two-values';
import { useWorded } from './use-worded';
import type { Wording } from './wording';

function issuedVersion({ test }: Wording, edit: SyncRecord): StoredRecord | undefined {
  const report = test && shownReport(test.reports);
  return report && issuedRecords(report).find(({ id }) => id === edit.id);
}

/** What was recorded on a finalised test and is not on its certificate. Nothing, for most tests. */
const useLateEdits = (testId: string): { edit: SyncRecord }[] =>
  useStoreQuery(
    ['lateEdits', testId],
    async (store) => lateEdits(await store.testRecords(testId)).map((edit) => ({ edit })),
    ({ id }) => id.startsWith(testId),
  ) ?? [];

export function LateEdits({ testId }: { testId: string }): ReactElement {
  const list = useWorded(useLateEdits(testId), ({ edit }) => edit).map(({ edit, wording }) => {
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
  return <>{list}</>;
}

export function LateEditsNotice({ testId }: { testId: string }): ReactElement | null {
  const { length } = useLateEdits(testId);
  const [open, setOpen] = useState(false);
  if (length === 0) return null;
  return (
    <>
      <Notice
        tone="warn"
        title={`${counted(length, 'late edit')} from another device`}
        message="The certificate does not change unless an admin reopens it."
      >
        <Button label="See what differs" onPress={() => setOpen(true)} />
      </Notice>
      {open && (
        <Sheet title="Late edits" onClose={() => setOpen(false)}>
          <LateEdits testId={testId} />
        </Sheet>
      )}
    </>
  );
}
