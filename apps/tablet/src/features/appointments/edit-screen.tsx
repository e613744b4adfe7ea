import {
  addDays,
  blankAppointment,
  dayOf,
  formatDuration,
  nextAttemptAt,
  saveAppointment,
  shownReport,
  TEST_TYPE_NAMES,
  typedAppointment,
  type Appointment,
  type TypedAppointment,
  type WithId,
} from '@airtest/domain';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useStoreQuery, useUsers, useWorkspace } from '../../data';
import {
  Button,
  Columns,
  dayTyped,
  Group,
  optionsOf,
  Screen,
  Select,
  TextField,
  useForm,
  useLeaveGuard,
} from '../../ui';
import { useJob } from '../diary/use-jobs';
import { ClashNotice, useClashes } from './clashes';
import { NoAppointment } from './no-appointment';
import { SiteFields } from './site-fields';
import { SlotFields } from './slot-fields';

const DURATIONS_MIN = [30, 60, 90, 120, 180, 240, 300, 360, 480, 600, 720];

export function AppointmentEditScreen(): ReactElement {
  const { after } = useLocalSearchParams<{ after?: string }>();
  return after ? <NextAttempt testId={after} /> : <NewOrExisting />;
}

function NextAttempt({ testId }: { testId: string }): ReactElement {
  const initial = useStoreQuery(
    ['nextAttempt', testId],
    async (store) => {
      const report = shownReport((await store.test(testId))?.reports ?? []);
      const visit = report && (await store.record('appointment', report.snapshot.content.test.appointmentId));
      return report && visit ? nextAttemptAt(visit.data, report, addDays(dayOf(new Date()), 1)) : null;
    },
    ['appointment', 'report'],
  );
  if (initial === null) return <Redirect href={`/records/${testId}`} />;
  return initial ? <AppointmentForm initial={initial} /> : <NoAppointment />;
}

function NewOrExisting(): ReactElement {
  const { id, day = '', analystId } = useLocalSearchParams<{ id?: string; day?: string; analystId?: string }>();
  const job = useJob(id ?? '');
  const existing = job && job.appointment;
  const active = useUsers()?.filter((user) => user.active);
  if (existing) return <AppointmentForm key={id} existing={existing} initial={typedAppointment(existing)} />;
  if (id || !active) return <NoAppointment id={job === null ? id : undefined} />;
  const onlyPerson = active.length === 1 ? active[0]?.id : undefined;
  return <AppointmentForm initial={blankAppointment(dayTyped(day) ?? dayOf(new Date()), analystId ?? onlyPerson)} />;
}

function AppointmentForm({
  initial,
  existing,
}: {
  initial: TypedAppointment;
  existing?: WithId<Appointment>;
}): ReactElement {
  const { store, actor } = useWorkspace();
  const form = useForm(initial, async (typed, edits) => {
    const write = saveAppointment(existing ? { ...typedAppointment(existing), ...edits } : typed, actor, existing);
    await store.write([write]);
    const day = dayOf(write.data.startsAt);
    guard.leave(() => router.dismissTo({ pathname: '/', params: day === dayOf(actor.now()) ? {} : { day } }));
  });
  const guard = useLeaveGuard(form.dirty);
  const clashes = useClashes(form.values, { ...existing, durationMin: form.values.durationMin });
  const durations = [...new Set([undefined, ...DURATIONS_MIN, initial.durationMin])].map((value) => ({
    value,
    label: value ? formatDuration(value) : 'Not set',
  }));

  return (
    <Screen
      title={existing ? 'Edit appointment' : 'New appointment'}
      subtitle={initial.previousAttempt && `Next attempt after certificate ${initial.previousAttempt.number}`}
      back="/"
      footer={
        <Button
          label={clashes.length > 0 ? 'Save with a clash' : 'Save appointment'}
          variant="primary"
          busy={form.busy}
          onPress={form.submit}
        />
      }
    >
      <Group title="Site and client" padded>
        <SiteFields form={form} autoFocus={!initial.siteName} />
      </Group>
      <Group title="Visit" padded>
        <Columns>
          <Select
            label="Test type"
            options={optionsOf(TEST_TYPE_NAMES)}
            disabled={!!initial.previousAttempt}
            {...form.choice('testType')}
          />
          <Select label="Duration" options={durations} {...form.choice('durationMin')} />
        </Columns>
        <SlotFields form={form} />
        <ClashNotice clashes={clashes} />
      </Group>
      <Group title="Optional" padded>
        <TextField label="Job number" autoComplete="off" autoCapitalize="characters" {...form.field('jobNumber')} />
        <TextField label="Notes" multiline placeholder="Access, parking, what to bring" {...form.field('notes')} />
      </Group>
      {guard.question}
    </Screen>
  );
}
