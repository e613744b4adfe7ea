import type { Report } from '@airtest/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Notice } from '../../ui';
import { LateEditsNotice } from '../sync/late-edits';
import type { Visit } from '../visit/use-visit';

/** What has happened to a certificate since it was issued. */
export function IssuedNotices({ report, visit }: { report: Report; visit: Visit }): ReactElement {
  const { content } = report.snapshot;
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
        <Button label="Open the amendment" onPress={() => router.replace(`/test/${amendedBy}?step=report`)} />
      </Notice>
    );
  }
  const others = summary?.reports.filter(({ reportId }) => reportId !== report.reportId) ?? [];
  return (
    <>
      {others.length > 0 && (
        <Notice
          tone="warn"
          title="This test was finalised on two devices"
          message={`The other certificate is ${others.map(({ number }) => number).join(', ')}. The worse outcome is the one shown. Both are under review until an admin amends the test.`}
        />
      )}
      <LateEditsNotice testId={content.id} />
    </>
  );
}
