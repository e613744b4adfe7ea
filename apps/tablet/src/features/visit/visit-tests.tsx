import { attemptBooked, carriedOver, formatDay, type TestType } from '@airtest/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useStoreQuery } from '../../data';
import { Button, Column, Group, Row, Switch } from '../../ui';
import { RunningPumps } from '../sampling/running-pumps';
import { AddTestSheet } from './add-test-sheet';
import { awaitingAttempt, NextAttempt } from './next-attempt';
import { TestRow } from './test-row';
import { useStartTest } from './use-start-test';
import { shownContent, useVisit, type Visit } from './use-visit';

/** The tests of one appointment, and the ways to start another. */
export function VisitTests({ appointmentId }: { appointmentId: string }): ReactElement | null {
  const visit = useVisit(appointmentId);
  return visit ? <Tests visit={visit} /> : null;
}

function Tests({ visit }: { visit: Visit }): ReactElement {
  const { job, tests, standing } = visit;
  const { appointment } = job;
  const [adding, setAdding] = useState(false);
  const [reusePlan, setReusePlan] = useState(false);
  const startTest = useStartTest();
  const lastPlan = useStoreQuery(
    ['lastPlan', appointment.id],
    async (store) => (await store.lastPlan(appointment)) ?? null,
    ({ type, id }) => type === 'sitePlan' || type === 'report' || id === appointment.id,
  );

  const after = carriedOver(standing.map(shownContent));
  const plan = after && (after.shapes.length > 0 || after.diagram.background) ? undefined : lastPlan;
  const start = (testType: TestType): Promise<void> =>
    startTest({
      appointmentId: appointment.id,
      testType,
      after,
      follows: attemptBooked(
        appointment,
        testType,
        tests.map(({ content }) => content.test),
      ),
      plan: reusePlan && plan ? plan : undefined,
    });
  const planOffer = plan && (
    <Switch
      label="Start from the last visit's plan"
      hint={`Drawn on ${formatDay(plan.visitedAt)}. You can change it afterwards.`}
      value={reusePlan}
      onChange={setReusePlan}
    />
  );
  const open = !appointment.cancelled && !job.deleted;
  const draft = standing.findLast(({ reports }) => reports.length === 0);
  const unpassed = standing.map((test) => awaitingAttempt(visit, test)).findLast(Boolean);

  return (
    <Column gap={12}>
      {draft && <Button label="Carry on" variant="primary" onPress={() => router.push(`/test/${draft.content.id}`)} />}
      {open && unpassed && <NextAttempt report={unpassed} />}
      <RunningPumps appointmentId={appointment.id} />
      {tests.length > 0 && (
        <Group title="Tests">
          {tests.map((test) => (
            <TestRow key={test.content.id} test={test} job={appointment} replaced={!standing.includes(test)} />
          ))}
          {open && <Row title="Add a test" icon="add" color="accent" onPress={() => setAdding(true)} />}
        </Group>
      )}
      {open && tests.length === 0 && (
        <>
          {planOffer && <Group padded>{planOffer}</Group>}
          <Button label="Start test" icon="start" variant="primary" onPress={() => start(appointment.testType)} />
          <Button label="Start a different test" variant="plain" onPress={() => setAdding(true)} />
        </>
      )}
      {adding && (
        <AddTestSheet
          subtitle={after && 'The site setup, equipment and plan carry over.'}
          onStart={start}
          onClose={() => setAdding(false)}
        >
          {planOffer}
        </AddTestSheet>
      )}
    </Column>
  );
}
