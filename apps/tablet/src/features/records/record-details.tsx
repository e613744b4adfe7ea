import { counted, formatInstant } from '@airtest/domain';
import type { Revision, TestRecord } from '@airtest/sync/api';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWorkspace } from '../../data';
import { shareFile } from '../../platform/share';
import { Button, Column, Detail, Group, Notice, Row, Text } from '../../ui';
import { UnderReview } from '../sync/flags';
import { CertificateChips } from './certificate-chips';
import { NextAttemptNotice } from './next-attempt-notice';

interface RecordDetailsProps {
  testId: string;
  record: TestRecord;
  shown?: Revision;
  onShow(revision: Revision): void;
  onReopen(): void;
}

export function RecordDetails({ testId, record, shown, onShow, onReopen }: RecordDetailsProps): ReactElement {
  const { api, sync } = useWorkspace();
  const { revisions, draft, appointmentId } = record;
  const [latest] = revisions;

  /** The job may be too old to be on this device. */
  const fetchAndOpen = (path: string) => () => sync.fetchJob(appointmentId).then(() => router.push(path));

  async function savePack(): Promise<void> {
    const bytes = await api.bytes(`/api/tests/${testId}/pack`);
    await shareFile({ name: `Assessor's pack ${latest?.number ?? 'draft'}.zip`, mimeType: 'application/zip', bytes });
  }

  return (
    <Column gap={24}>
      {draft && (
        <Notice icon="edit" title={latest ? 'An amendment is under way' : 'Not finalised yet'} message={draft.reason}>
          <Button
            label={latest ? 'Open the amendment' : 'Open the test'}
            variant="primary"
            large={false}
            onPress={fetchAndOpen(`/test/${draft.testId}`)}
          />
        </Notice>
      )}
      {shown?.standing === 'underReview' && <UnderReview testIds={revisions.map((each) => each.testId)} />}
      {(latest?.outcome === 'fail' || latest?.outcome === 'inconclusive') && <NextAttemptNotice unpassed={latest} />}
      {!!shown?.unsentFiles && (
        <Notice
          tone="warn"
          icon="offline"
          title={`${counted(shown.unsentFiles, 'file')} not on the server`}
          message={`Ask ${shown.analyst} to sync their device.`}
        />
      )}
      {latest && (
        <Group title={revisions.length > 1 ? 'Certificates' : 'Certificate'}>
          {revisions.map((revision) => (
            <Row
              key={revision.reportId}
              title={revision.number}
              subtitle={`Revision ${revision.revision} · ${formatInstant(revision.issuedAt)}`}
              selected={revisions.length > 1 && revision === shown}
              onPress={() => onShow(revision)}
            >
              <Text variant="caption" color="muted" style={{ marginBottom: 6 }}>
                {revision.analyst}
              </Text>
              <CertificateChips {...revision} />
            </Row>
          ))}
        </Group>
      )}
      {shown?.reason && (
        <Group title={`Revision ${shown.revision}`}>
          <Detail label="Reason">{shown.reason}</Detail>
          {shown.changes.length > 0 && <Detail label="What changed">{shown.changes.join('\n')}</Detail>}
        </Group>
      )}
      <Group>
        <Row
          title="Assessor's pack"
          subtitle="PDFs, counts, working, calibration and history"
          icon="download"
          color="accent"
          onPress={savePack}
        />
        {latest && !draft && (
          <Row title="Reopen" subtitle="Issue an amended certificate" icon="edit" color="accent" onPress={onReopen} />
        )}
      </Group>
      <Group>
        <Detail label="Client">{record.client}</Detail>
        <Detail label="Site address">{record.siteAddress}</Detail>
        {shown && (
          <Row title="Answers, results and photos" onPress={fetchAndOpen(`/test/${shown.testId}?step=results`)} />
        )}
        <Row title="Appointment" onPress={fetchAndOpen(`/appointment/${appointmentId}`)} />
      </Group>
    </Column>
  );
}
