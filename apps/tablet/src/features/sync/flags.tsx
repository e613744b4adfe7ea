import { formatInstant } from '@airtest/domain';
import type { FlagKind, RaisedFlag } from '@airtest/sync/api';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWorkspace } from '../../data';
import { Button, Columns, Group, Notice, Row, Sheet, Text } from '../../ui';
import { LateEdits } from './late-edits';
import { useReview } from './use-review';

const FLAGS: Record<FlagKind, { title: string; advice: string }> = {
  lateEdits: {
    title: 'Edited after it was finalised',
    advice:
      'These were made on another device, and are not on the certificate. If one changes what the certificate should say, open the test and reopen it. While one shows a failure, the certificate verifies as “under review”.',
  },
  twoCertificates: {
    title: 'Two certificates for one test',
    advice: 'Both verify as “under review” until you reopen the test and issue one amendment that replaces them.',
  },
  resultsDiffer: {
    title: 'Results do not follow from the counts',
    advice:
      'The server worked this certificate out again and got other figures. It verifies as “under review” until you reopen the test and issue an amendment.',
  },
};

/** Why a certificate of one of these tests is under review. */
export function UnderReview({ testIds }: { testIds: string[] }): ReactElement {
  const flags = useReview().data?.flags.filter(({ testId }) => testIds.includes(testId)) ?? [];
  const kinds = new Set(flags.map(({ kind }) => kind));
  const reasons = [...kinds].map((kind) => `${FLAGS[kind].title}. `).join('');
  const onlyLate = kinds.size === 1 && kinds.has('lateEdits');
  const until = onlyLate ? 'the edits have been reviewed' : 'you reopen it and issue an amendment';
  return (
    <Notice tone="warn" title="Under review" message={`${reasons}It should not be relied on until ${until}.`}>
      {kinds.has('lateEdits') && <Button label="Review the edits" onPress={() => router.push('/settings/sync')} />}
    </Notice>
  );
}

/** Certificates that sync has raised with admins. */
export function Flags({ flags, onChange }: { flags: RaisedFlag[]; onChange(): unknown }): ReactElement | null {
  const { api, sync } = useWorkspace();
  const [open, setOpen] = useState<RaisedFlag>();
  if (flags.length === 0) return null;
  const close = (): void => setOpen(undefined);

  async function markReviewed({ testId, kind, digest }: RaisedFlag): Promise<void> {
    await api.post('/api/sync/reviewed', { testId, kind, digest });
    close();
    await onChange();
  }

  function openTest({ testId }: RaisedFlag): void {
    close();
    router.push(`/records/${testId}`);
  }

  return (
    <>
      <Group title="Certificates to review">
        {flags.map((flag) => (
          <Row
            key={`${flag.testId} ${flag.kind}`}
            title={FLAGS[flag.kind].title}
            subtitle={`${flag.siteName} · ${flag.numbers.join(' and ')} · ${formatInstant(flag.raisedAt)}`}
            icon="warning"
            iconColor="warn"
            onPress={() => sync.fetchJob(flag.appointmentId).then(() => setOpen(flag))}
          />
        ))}
      </Group>
      {open && (
        <Sheet
          title={FLAGS[open.kind].title}
          subtitle={`${open.siteName} · ${open.numbers.join(' and ')}`}
          width={open.kind === 'lateEdits' ? 'wide' : 'regular'}
          onClose={close}
          footer={
            <Columns min={200} gap={8}>
              {open.kind === 'lateEdits' && (
                <Button label="Mark as reviewed" large onPress={() => markReviewed(open)} />
              )}
              <Button label="Open the test" variant="primary" onPress={() => openTest(open)} />
            </Columns>
          }
        >
          <Text>{FLAGS[open.kind].advice}</Text>
          {open.kind === 'lateEdits' && <LateEdits testId={open.testId} />}
        </Sheet>
      )}
    </>
  );
}
