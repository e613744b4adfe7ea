import {
  canDiscard,
  discardTest,
  formatDayAndTime,
  joined,
  restored,
  shownReport,
  stepsDone,
  TEST_TYPE_NAMES,
  type Job,
} from '@airtest/domain';
import type { StoredTest } from '@airtest/sync';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWorkspace } from '../../data';
import { Chip, IconButton, Inline, OutcomeChip, Row, showToast, StatusChip } from '../../ui';

interface TestRowProps {
  test: StoredTest;
  job: Job;
  /** An amendment has taken its place. */
  replaced: boolean;
}

export function TestRow({ test: { content, reports }, job, replaced }: TestRowProps): ReactElement {
  const { store } = useWorkspace();
  const { testType, startedAt, previousAttempt, amends } = content.test;
  const report = shownReport(reports);
  const name = TEST_TYPE_NAMES[testType];
  const done = report ? undefined : stepsDone(content, job);
  const facts = [
    report ? `Certificate ${report.number}` : `Started ${formatDayAndTime(startedAt)}`,
    amends && `Revision ${amends.revision}`,
    previousAttempt && `Follows ${previousAttempt.number}`,
  ];

  async function discard(): Promise<void> {
    const writes = discardTest(content);
    await store.write(writes);
    showToast(`${name} discarded.`, { undo: () => store.write(restored(writes)) });
  }

  return (
    <Row
      title={name}
      subtitle={joined(facts)}
      onPress={() => router.push(`/test/${content.id}`)}
      actions={
        !report &&
        canDiscard(content) && <IconButton icon="delete" label={`Discard ${name}`} color="muted" onPress={discard} />
      }
    >
      <Inline wrap style={{ marginTop: 6 }}>
        <StatusChip status={!done ? 'finalised' : done.results && done.signatures ? 'readyToReport' : 'draft'} />
        {report && <OutcomeChip outcome={report.outcome} />}
        {replaced && <Chip label="Amended" icon="history" />}
        {reports.length > 1 && !replaced && <Chip label="Two certificates" tone="warn" icon="warning" />}
      </Inline>
    </Row>
  );
}
