import { TEST_TYPE_NAMES } from '@airtest/domain';
import type { TestRecord } from '@airtest/sync/api';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useApiQuery } from '../../data';
import { Column, Empty, Loaded, optionsOf, Screen, Segmented, useLayout } from '../../ui';
import { useRefetchAfterSync } from '../sync/use-sync-status';
import { HistoryList } from './history-list';
import { IssuedPdf } from './issued-pdf';
import { RecordDetails } from './record-details';
import { ReopenSheet } from './reopen-sheet';

const PANES = { details: 'Details', certificate: 'Certificate', history: 'History' };
type Pane = keyof typeof PANES;

function Panes({ testId, record }: { testId: string; record: TestRecord }): ReactElement {
  // A wide screen keeps the details beside the other panes.
  const beside = useLayout().desktop;
  const [chosenPane, setPane] = useState<Pane>('details');
  const [reportId, setReportId] = useState<string>();
  // Not in the details, which start afresh when the tablet is turned.
  const [reopening, setReopening] = useState(false);
  const pane = beside && chosenPane === 'details' ? 'certificate' : chosenPane;
  const { revisions } = record;
  const shown =
    revisions.find((each) => (reportId ? each.reportId === reportId : each.testId === testId)) ?? revisions[0];

  const details = (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={beside && styles.side}
      contentContainerStyle={styles.details}
    >
      <RecordDetails
        {...{ testId, record, shown }}
        onShow={(revision) => {
          setReportId(revision.reportId);
          setPane('certificate');
        }}
        onReopen={() => setReopening(true)}
      />
    </ScrollView>
  );
  const certificate = shown ? (
    <IssuedPdf revision={shown} />
  ) : (
    <Empty icon="document" message="There is no certificate until the test is finalised." />
  );

  return (
    <View style={styles.panes}>
      {beside && details}
      <Column grow gap={12}>
        <Segmented<Pane>
          label="Show"
          hideLabel
          options={optionsOf(PANES).slice(beside ? 1 : 0)}
          value={pane}
          onChange={setPane}
        />
        {{ details, certificate, history: <HistoryList testId={testId} /> }[pane]}
      </Column>
      {reopening && <ReopenSheet record={record} onClose={() => setReopening(false)} />}
    </View>
  );
}

/** One test with all its revisions, however old. */
export function RecordScreen({ testId }: { testId: string }): ReactElement {
  const query = useApiQuery<TestRecord>(`/api/tests/${encodeURIComponent(testId)}`);
  useRefetchAfterSync(query);
  const { data } = query;
  return (
    <Screen
      title={data?.siteName ?? 'Record'}
      subtitle={data && TEST_TYPE_NAMES[data.testType]}
      back="/records"
      width="wide"
      scroll={false}
    >
      <Loaded query={query}>{(record) => <Panes testId={testId} record={record} />}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, minHeight: 0, flexDirection: 'row', gap: 24 },
  side: { flexGrow: 0, flexShrink: 0, width: 340 },
  details: { paddingBottom: 32 },
});
