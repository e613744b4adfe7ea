import {
  evaluateTest,
  shownReport,
  STAGES,
  stepsDone,
  type Appointment,
  type Place,
  type Step,
  type WithId,
  type Write,
} from '@airtest/domain';
import type { StoredTest } from '@airtest/sync';
import { router, useLocalSearchParams } from 'expo-router';
import { Suspense, useCallback, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '../../data';
import { Loading, useLayout } from '../../ui';
import { useJob } from '../diary/use-jobs';
import { HubContext, type Hub } from './hub-context';
import { useLiveTest } from './live-tests';
import { LockedStage, lockOf } from './locked-stage';
import { NotHeld } from './not-held';
import { Sidebar } from './sidebar';
import { STEP_VIEWS } from './step-views';
import { currentStage, isStaged, STEPS } from './steps';
import { useAct } from './use-act';

const ALL_DONE = Object.fromEntries(STEPS.map((step) => [step, true])) as Record<Step, boolean>;

export function TestHub(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const test = useLiveTest(id);
  return test ? <WithAppointment key={test.content.id} test={test} /> : <NotHeld loading={test === undefined} />;
}

function WithAppointment({ test }: { test: StoredTest }): ReactElement {
  const job = useJob(test.content.test.appointmentId);
  const held = job?.tests.some(({ id }) => id === test.content.id);
  return job && held ? <OpenTest test={test} appointment={job.appointment} /> : <NotHeld loading={job === undefined} />;
}

function OpenTest({ test, appointment }: { test: StoredTest; appointment: WithId<Appointment> }): ReactElement {
  const { store } = useWorkspace();
  const { phone, short } = useLayout();
  const params = useLocalSearchParams<{ step?: string; stage?: string }>();
  const [wanted, setWanted] = useState<Place>();
  const { act, correctionSheet } = useAct(test.content.id);
  const save = useCallback((writes: Write[]) => store.write(writes), [store]);
  const go = useCallback((place: Place): void => {
    setWanted(place.id ? { ...place } : undefined);
    router.setParams({ step: place.step, stage: place.stage?.toString() });
  }, []);

  const report = shownReport(test.reports);
  const content = report?.snapshot.content ?? test.content;
  const results = report?.snapshot.results ?? evaluateTest(content);
  const done = report
    ? { ...ALL_DONE, photos: content.photos.length > 0, diagram: content.shapes.length > 0 }
    : stepsDone(content, appointment);
  const step = STEPS.find((each) => each === params.step) ?? STEPS.find((each) => !done[each] && !report) ?? 'report';
  const asked = results.stages.length > 0 ? STAGES.find((each) => String(each) === params.stage) : undefined;
  const stage = isStaged(step) ? (asked ?? currentStage(results)) : undefined;

  // Once chosen, the place is pinned in the address: finishing a step or a stage must not carry the analyst off it.
  useEffect(() => {
    if (params.step !== step || (stage && !asked)) router.setParams({ step, stage: stage?.toString() });
  }, [params.step, step, stage, asked]);

  const readOnly = report !== undefined;
  const wholeScreen = short && step === 'diagram' && !readOnly;
  const hub: Hub = {
    content,
    results,
    appointment,
    report,
    readOnly,
    step,
    wholeScreen,
    stage,
    done,
    wanted,
    go,
    save,
    act,
  };
  const lock = lockOf(hub);
  const StepView = STEP_VIEWS[step];
  return (
    <HubContext value={hub}>
      <View style={styles.hub}>
        {!phone && !wholeScreen && <Sidebar />}
        <View role="main" style={styles.page}>
          <Suspense fallback={<Loading />}>
            {lock ? <LockedStage lock={lock} /> : <StepView key={stage} {...{ content, stage, readOnly, save }} />}
          </Suspense>
        </View>
      </View>
      {correctionSheet}
    </HubContext>
  );
}

const styles = StyleSheet.create({
  hub: { flex: 1, flexDirection: 'row' },
  page: { flex: 1, minWidth: 0 },
});
