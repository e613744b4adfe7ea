import type { IssueContext } from '@airtest/domain';
import { useMemo } from 'react';
import { useConsultancy, useEquipment, useStoreQuery, useTemplates, useUsers } from '../../data';
import { useHub } from '../hub/hub-context';
import { shownContent, useVisit } from '../visit/use-visit';

/** Everything that the open test's certificate draws on. It keeps its identity until some of it changes. */
export function useIssueContext(): IssueContext | undefined {
  const { content, appointment } = useHub();
  const [consultancy, templates, equipment, users] = [useConsultancy(), useTemplates(), useEquipment(), useUsers()];
  const visit = useVisit(appointment.id);
  const lostEdits = useStoreQuery(['lostEdits', content.id], (store) => store.lostEdits(content.id), [
    'conflict',
    'resolution',
  ]);
  return useMemo(() => {
    if (!consultancy || !templates || !equipment || !users || !visit || !lostEdits) return undefined;
    const otherTests = visit.standing.filter((test) => test.content.id !== content.id).map(shownContent);
    const reports = visit.tests.flatMap((test) => test.reports);
    return { content, appointment, consultancy, templates, equipment, users, otherTests, reports, lostEdits };
  }, [content, appointment, consultancy, templates, equipment, users, visit, lostEdits]);
}
