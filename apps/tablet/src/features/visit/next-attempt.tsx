import { shownReport, type Report } from '@airtest/domain';
import type { StoredTest } from '@airtest/sync';
import type { ReactElement } from 'react';
import { Button } from '../../ui';
import { useStartTest } from './use-start-test';
import type { Visit } from './use-visit';

/** The test's certificate, when it did not pass and no further attempt has been started. */
export function awaitingAttempt({ tests, standing }: Visit, test: StoredTest): Report | undefined {
  const report = shownReport(test.reports);
  if (!standing.includes(test) || (report?.outcome !== 'fail' && report?.outcome !== 'inconclusive')) return undefined;
  // An amendment keeps the start of the test that it replaces, and so stands for the same attempt.
  const revisions = tests.filter(({ content }) => content.test.startedAt === test.content.test.startedAt);
  const followed = tests.some(({ content }) =>
    revisions.some((revision) => revision.content.id === content.test.previousAttempt?.testId),
  );
  return followed ? undefined : report;
}

export function NextAttempt({ report, open }: { report: Report; open?: 'replace' }): ReactElement {
  const start = useStartTest(open);
  const { appointmentId, testType } = report.snapshot.content.test;
  return (
    <Button
      label="Start next attempt"
      icon="start"
      large
      onPress={() => start({ appointmentId, testType, previousAttempt: report })}
    />
  );
}
