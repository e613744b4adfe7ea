import type { ReactElement } from 'react';
import { useHub } from '../hub/hub-context';
import { DraftReport, ReportLoading } from './draft-report';
import { IssuedReport } from './issued-report';
import { useIssueContext } from './use-issue-context';

export function ReportStep(): ReactElement {
  const { report } = useHub();
  const context = useIssueContext();
  if (report) return <IssuedReport report={report} />;
  return context ? <DraftReport context={context} /> : <ReportLoading />;
}
