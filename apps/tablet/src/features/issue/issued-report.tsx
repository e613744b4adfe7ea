import { formatInstant, type Report } from '@airtest/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useWorkspace } from '../../data';
import { printPdf } from '../../platform/print';
import { shareFile } from '../../platform/share';
import { Button, Column, Inline, OutcomeChip, Text, useLayout } from '../../ui';
import { usePdf } from '../certificate';
import { ButtonPair } from '../hub/button-pair';
import { useHub } from '../hub/hub-context';
import { StepScreen } from '../hub/step-screen';
import { awaitingAttempt, NextAttempt } from '../visit/next-attempt';
import { useVisit } from '../visit/use-visit';
import { IssuedNotices } from './issued-notices';
import { StoredPdf } from './stored-pdf';

/** The Report step of a finalised test: the certificate, and the ways to hand it over. */
export function IssuedReport({ report }: { report: Report }): ReactElement {
  const { user } = useWorkspace();
  const { desktop } = useLayout();
  const { content, appointment } = useHub();
  const visit = useVisit(appointment.id);
  const test = visit?.tests.find((each) => each.content.id === content.id);
  const { data: bytes } = usePdf(report.pdf);
  const { number, outcome, snapshot } = report;
  const name = `${number} ${snapshot.job.siteName}.pdf`;

  const footer = (
    <>
      {visit && test && awaitingAttempt(visit, test) && <NextAttempt report={report} open="replace" />}
      <ButtonPair>
        <Button label="Print" icon="print" large disabled={!bytes} onPress={() => bytes && printPdf({ name, bytes })} />
        <Button
          label="Share"
          icon="share"
          variant="primary"
          disabled={!bytes}
          onPress={() => bytes && shareFile({ name, bytes, mimeType: 'application/pdf' })}
        />
      </ButtonPair>
    </>
  );
  return (
    <StepScreen width="wide" scroll={false} footer={footer}>
      <Column gap={12} grow>
        <Inline wrap gap={12}>
          <Column gap={0} style={{ flexGrow: 1 }}>
            <Text variant={desktop ? 'title' : 'headline'} heading={2} selectable>{`Certificate ${number}`}</Text>
            {snapshot.issue && (
              <Text variant="caption" color="muted">{`Issued ${formatInstant(snapshot.issue.issuedAt)}`}</Text>
            )}
          </Column>
          <OutcomeChip outcome={outcome} />
          {user.role === 'admin' && (
            <Button
              label="History and reopening"
              icon="history"
              variant="plain"
              onPress={() => router.push(`/records/${content.id}`)}
            />
          )}
        </Inline>
        {visit && (
          <ScrollView style={styles.notices} contentContainerStyle={styles.noticeList}>
            <IssuedNotices report={report} visit={visit} />
          </ScrollView>
        )}
        <StoredPdf file={report.pdf} label={`Certificate ${number}`} />
      </Column>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  notices: { flexGrow: 0, maxHeight: '60%' },
  noticeList: { gap: 12 },
});
