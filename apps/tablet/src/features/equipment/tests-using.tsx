import { formatDay, joined, TEST_TYPE_NAMES } from '@airtest/domain';
import type { EquipmentTests } from '@airtest/sync/api';
import { router } from 'expo-router';
import { Fragment, useState, type ReactElement } from 'react';
import { useApiQuery } from '../../data';
import { Divider, Loaded, Row, StatusChip } from '../../ui';
import { CertificateChips } from '../records/certificate-chips';
import { StatusRow } from '../records/status-row';

/** One page of rows, and the next on request. They come from the server, since a device holds only recent work. */
export function TestsUsing({ equipmentId, after }: { equipmentId: string; after?: string }): ReactElement {
  const page = after ? `?after=${encodeURIComponent(after)}` : '';
  const query = useApiQuery<EquipmentTests>(`/api/equipment/${equipmentId}/tests${page}`);
  const [more, setMore] = useState(false);
  return (
    <Loaded query={query}>
      {({ tests, next }) => (
        <>
          {tests.length === 0 && <Row title="None yet" subtitle="A test appears here once its tablet has synced." />}
          {tests.map(({ testId, siteName, testType, startedAt, number, outcome, standing }, index) => (
            <Fragment key={testId}>
              {(index > 0 || !!after) && <Divider />}
              <StatusRow
                title={siteName}
                subtitle={joined([formatDay(startedAt), TEST_TYPE_NAMES[testType], number])}
                chips={
                  outcome && standing ? <CertificateChips {...{ outcome, standing }} /> : <StatusChip status="draft" />
                }
                onPress={() => router.push(`/records/${testId}`)}
              />
            </Fragment>
          ))}
          {next &&
            (more ? (
              <TestsUsing equipmentId={equipmentId} after={next} />
            ) : (
              <Row title="Show earlier tests" color="accent" onPress={() => setMore(true)} />
            ))}
        </>
      )}
    </Loaded>
  );
}
