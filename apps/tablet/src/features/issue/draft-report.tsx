import type { IssueContext } from '@airtest/domain';
import { useState, type ReactElement } from 'react';
import { Button, Column, Loading, Notice, Progress, Segmented, useLayout } from '../../ui';
import { useHub } from '../hub/hub-context';
import { StepScreen } from '../hub/step-screen';
import { withQuestionsFolded } from '../results/findings';
import { OutcomeBanner } from '../results/outcome-banner';
import { CheckList } from './check-list';
import { finaliseLabel, FinaliseSheet } from './finalise-sheet';
import { StoredPdf } from './stored-pdf';
import { useDraft } from './use-draft';

const MOST_REASONS = 3;

export function ReportLoading(): ReactElement {
  return (
    <StepScreen footer={null}>
      <Loading />
    </StepScreen>
  );
}

/** The Report step of a test that is not finalised: check it, generate the PDF, read it, finalise. */
export function DraftReport({ context }: { context: IssueContext }): ReactElement {
  const { phone } = useLayout();
  const { results } = useHub();
  const draft = useDraft(context);
  const [view, setView] = useState<'check' | 'pdf'>('check');
  const [finalising, setFinalising] = useState(false);
  if (!draft) return <ReportLoading />;

  const { check, file, progress } = draft;
  const { outcome } = results;
  const { amends } = context.content.test;
  const reading = view === 'pdf' && file;
  const ready = check.blockers.length === 0;
  const toFix = withQuestionsFolded(check.blockers).filter(({ place }) => place.step !== 'report').length;
  const open = toFix + check.warnings.filter(({ accepted }) => !accepted).length;
  const reasons = results.findings.filter(({ text }) => !check.blockers.some((blocker) => blocker.text === text));

  const footer = file ? (
    <Button
      label={ready ? finaliseLabel(outcome) : `${toFix} to put right before finalising`}
      icon={ready ? 'lock' : undefined}
      variant="primary"
      disabled={!ready && !reading}
      onPress={() => (ready ? setFinalising(true) : setView('check'))}
    />
  ) : (
    <>
      {progress !== undefined && (
        <Column grow={!phone}>
          <Progress label="Generating the PDF" value={progress} />
        </Column>
      )}
      <Button
        label="Generate PDF"
        icon="document"
        variant="primary"
        onPress={() => draft.generate().then(() => setView('pdf'))}
      />
    </>
  );
  const views = [
    { value: 'check', label: open > 0 ? `Check (${open})` : 'Check' },
    { value: 'pdf', label: 'Draft PDF' },
  ] as const;

  return (
    <StepScreen
      width="wide"
      scroll={!reading}
      footer={footer}
      toolbar={file && <Segmented label="Show" hideLabel options={views} value={view} onChange={setView} />}
    >
      {reading ? (
        <StoredPdf file={reading} label="Draft certificate" />
      ) : (
        <>
          {amends && (
            <Notice
              icon="history"
              title={`Revision ${amends.revision}, which replaces ${amends.replaces.map(({ number }) => number).join(' and ')}`}
              message={`Reason for the amendment: ${amends.reason}`}
            />
          )}
          <OutcomeBanner outcome={outcome} note="The outcome is worked out from the record. It cannot be chosen." />
          {reasons.length > 0 && (outcome === 'fail' || toFix === 0) && (
            <Notice
              tone="neutral"
              title="This test cannot be finalised as a pass"
              message={reasons
                .slice(0, MOST_REASONS)
                .map(({ text }) => text)
                .join('\n')}
            />
          )}
          <CheckList check={check} unprintable={draft.unprintable} />
        </>
      )}
      {finalising && <FinaliseSheet draft={draft} onClose={() => setFinalising(false)} />}
    </StepScreen>
  );
}
