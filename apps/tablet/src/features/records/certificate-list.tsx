import { formatDay, joined, TEST_TYPE_NAMES } from '@airtest/domain';
import type { Certificate, CertificateFilter } from '@airtest/sync/api';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Button, Empty, Group, Loaded, Table, Text, useLayout, type TableColumn } from '../../ui';
import { CertificateChips } from './certificate-chips';
import { StatusRow } from './status-row';
import { useCertificates } from './use-certificates';

const TABLE_FROM_PX = 960;

const open = ({ testId }: Certificate): void => router.push(`/records/${testId}`);

const dateLine = ({ issuedAt, revision }: Certificate): string =>
  `${formatDay(issuedAt)}${revision > 1 ? ` · revision ${revision}` : ''}`;

function twoLines(first: string, second: string, strong = false): ReactNode {
  return (
    <>
      <Text variant={strong ? 'headline' : 'body'} numberOfLines={2}>
        {first}
      </Text>
      <Text variant="caption" color="muted" numberOfLines={1}>
        {second}
      </Text>
    </>
  );
}

const COLUMNS: TableColumn<Certificate>[] = [
  { title: 'Site and client', width: 220, cell: ({ siteName, client }) => twoLines(siteName, client, true) },
  {
    title: 'Test and analyst',
    width: 190,
    cell: ({ testType, analyst }) => twoLines(TEST_TYPE_NAMES[testType], analyst),
  },
  { title: 'Certificate', width: 175, cell: (certificate) => twoLines(certificate.number, dateLine(certificate)) },
  { title: 'Outcome', width: 135, cell: (certificate) => <CertificateChips {...certificate} /> },
];

function CertificateRow({ certificate }: { certificate: Certificate }): ReactElement {
  const { phone } = useLayout();
  const { siteName, client, testType, number, analyst } = certificate;
  return (
    <StatusRow
      title={siteName}
      subtitle={`${TEST_TYPE_NAMES[testType]} · ${client}`}
      chips={<CertificateChips {...certificate} />}
      onPress={() => open(certificate)}
    >
      <Text variant="caption" color="muted">
        {joined([number, dateLine(certificate), !phone && analyst])}
      </Text>
    </StatusRow>
  );
}

export function CertificateList({ filter }: { filter: CertificateFilter }): ReactElement {
  const { width } = useLayout();
  const search = useCertificates(filter);
  return (
    <Loaded query={search}>
      {({ pages }) => {
        const certificates = pages.flatMap((page) => page.certificates);
        if (certificates.length === 0)
          return Object.values(filter).some(Boolean) ? (
            <Empty icon="search" title="No certificate matches" message="Try fewer words, or clear the filters." />
          ) : (
            <Empty
              title="No certificates yet"
              message="Each one appears here once it is finalised and its device has synced."
            />
          );
        return (
          <>
            {width >= TABLE_FROM_PX ? (
              <Table
                label="Certificates"
                columns={COLUMNS}
                items={certificates}
                keyOf={({ reportId }) => reportId}
                onPress={open}
              />
            ) : (
              <Group>
                {certificates.map((certificate) => (
                  <CertificateRow key={certificate.reportId} certificate={certificate} />
                ))}
              </Group>
            )}
            {search.hasNextPage && (
              <Button label="Show older certificates" onPress={() => search.fetchNextPage({ throwOnError: true })} />
            )}
          </>
        );
      }}
    </Loaded>
  );
}
