import { Refusal, reopenTest, type Report } from '@airtest/domain';
import type { TestRecord } from '@airtest/sync/api';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWorkspace } from '../../data';
import { FormSheet, Text, TextField, useForm } from '../../ui';

/** Starts one amendment that will replace every certificate of the test that is still in force. */
export function ReopenSheet({ record, onClose }: { record: TestRecord; onClose(): void }): ReactElement {
  const { store, sync } = useWorkspace();
  const inForce = record.revisions.filter(({ standing }) => standing !== 'replaced');

  const form = useForm({ reason: '' }, async ({ reason }) => {
    // The job may be too old to be on this device.
    await sync.fetchJob(record.appointmentId);
    const reports: Report[] = [];
    for (const { testId, reportId, number } of inForce) {
      const report = (await store.test(testId))?.reports.find((each) => each.reportId === reportId);
      if (!report) throw new Refusal(`Certificate ${number} has not reached this device. Sync, and try again.`);
      reports.push(report);
    }
    const { testId, writes } = reopenTest(reports, reason);
    await store.write(writes);
    onClose();
    // Left to itself, the hub would open at the first unticked step, which is seldom the one to correct.
    router.push(`/test/${testId}?step=results`);
  });

  return (
    <FormSheet title="Reopen this test" form={form} action="Reopen test" onClose={onClose}>
      <Text>
        This makes a copy to correct, sign and finalise. The new revision then replaces{' '}
        {inForce.map(({ number }) => number).join(' and ')}. Every issued PDF is kept.
      </Text>
      <TextField
        label="Reason"
        hint="Printed on the amended certificate."
        multiline
        autoFocus
        {...form.field('reason')}
      />
    </FormSheet>
  );
}
