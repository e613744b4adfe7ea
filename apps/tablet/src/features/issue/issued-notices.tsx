import { testIdOf, type Report } from '@airtest/domain';
import { describeRecord } from '@airtest/domain/audit';
import { lateEdits } from '@airtest/sync';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStoreQuery } from '../../data';
import { Button, Notice } from '../../ui';
import { useNames } from '../people/use-team';
import type { Visit } from '../visit/use-visit';

const MOST_NAMED = 5;

/** What has happened to a certificate since it was issued. */
export function IssuedNotices({ report, visit }: { report: Report; visit: Visit }): ReactElement {
  const nameOf = useNames();
  const { content } = report.snapshot;
  const late = useStoreQuery(
    ['lateEdits', content.id],
    async (store) => lateEdits(await store.testRecords(content.id)),
    ({ id }) => testIdOf(id) === content.id,
  );
  const summary = visit.job.tests.find(({ id }) => id === content.id);
  const amendedBy = summary?.amendedBy;
  if (amendedBy) {
    return (
      <Notice
        tone="warn"
        icon="history"
        title="An admin has reopened this test"
        message="Its amendment replaces this certificate once it is finalised."
      >
        <Button label="Open the amendment" onPress={() => router.replace(`/test/${amendedBy}`)} />
      </Notice>
    );
  }
  const others = summary?.reports.filter(({ reportId }) => reportId !== report.reportId) ?? [];
  const subjects = (late ?? []).map((record) => describeRecord(record, { content, nameOf })?.subject ?? record.type);
  const more = subjects.length > MOST_NAMED ? ` and ${subjects.length - MOST_NAMED} more` : '';
  return (
    <>
      {others.length > 0 && (
        <Notice
          tone="warn"
          title="This test was finalised on two devices"
          message={`The other certificate is ${others.map(({ number }) => number).join(', ')}. The worse outcome is the one shown. Both are under review until an admin amends the test.`}
        />
      )}
      {subjects.length > 0 && (
        <Notice
          tone="warn"
          title="Some edits are not on this certificate"
          message={`They were made on another device, and are kept for an admin to review: ${subjects.slice(0, MOST_NAMED).join('; ')}${more}.`}
        />
      )}
    </>
  );
}
