import { appointmentWrite, clashesWith, dayOf, formatDayAs, TEST_TYPE_NAMES, visitTimes } from '@airtest/domain';
import type { Job } from '@airtest/sync';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useWorkspace } from '../../data';
import { Button, Column, Columns, Detail, Group, Inline, Notice, Row, Screen, Text } from '../../ui';
import { DELIVERIES, useDeliveries } from '../diary/delivery';
import { JobChips } from '../diary/job-chips';
import { useJob } from '../diary/use-jobs';
import { useNames } from '../people/use-team';
import { VisitTests } from '../visit/visit-tests';
import { ClashNotice, useAppointmentsRound } from './clashes';
import { NoAppointment } from './no-appointment';
import { OfficeActions } from './office-actions';

/** A phone's title bar cuts off a site name of more characters than this. */
const TITLE_FITS = 32;

export function AppointmentScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const job = useJob(id);
  return job ? <AppointmentDetail job={job} /> : <NoAppointment id={job === null ? id : undefined} />;
}

function AppointmentDetail({ job }: { job: Job }): ReactElement {
  const admin = useWorkspace().user.role === 'admin';
  const nameOf = useNames();
  const { appointment } = job;
  const { id, startsAt, siteName, siteAddress, client, siteContact, jobNumber, notes, previousAttempt } = appointment;
  const near = useAppointmentsRound([dayOf(startsAt)]);
  const delivery = useDeliveries()(job);
  const editable = admin && !job.hidden;

  return (
    <Screen
      title={siteName}
      back="/"
      width="wide"
      actions={
        editable && (
          <Button
            label="Edit"
            icon="edit"
            onPress={() => router.push({ pathname: '/appointment/edit', params: { id } })}
          />
        )
      }
    >
      <Standing job={job} />
      {admin && job.unfinished && <ClashNotice clashes={clashesWith(appointment, near)} />}
      <Columns min={340} gap={24}>
        <Column gap={24}>
          <Group title="Visit" padded>
            <Column gap={2}>
              <Text variant="figure">{visitTimes(appointment)}</Text>
              <Text color="muted">{formatDayAs(startsAt, 'cccc d LLLL yyyy')}</Text>
            </Column>
            <Inline wrap>
              <Text variant="headline" style={{ flexGrow: 1 }}>
                {TEST_TYPE_NAMES[appointment.testType]}
              </Text>
              <JobChips job={job} />
            </Inline>
            {previousAttempt && <Text color="muted">Next attempt after certificate {previousAttempt.number}</Text>}
          </Group>
          <VisitTests appointmentId={id} />
          {notes && (
            <Group title="Notes" padded>
              <Text selectable>{notes}</Text>
            </Group>
          )}
        </Column>
        <Column gap={24}>
          <Group title="Site and client">
            {siteName.length > TITLE_FITS && <Detail label="Site name">{siteName}</Detail>}
            <Detail label="Site address">{siteAddress}</Detail>
            {siteContact && <Detail label="Site contact">{siteContact}</Detail>}
            <Detail label="Client">{client}</Detail>
            {jobNumber && <Detail label="Job number">{jobNumber}</Detail>}
            <Detail label="Analyst">{nameOf(appointment.analystId)}</Detail>
            {delivery && (
              <Row
                title={DELIVERIES[delivery].full}
                icon={DELIVERIES[delivery].icon}
                iconColor={delivery === 'received' ? 'muted' : 'warn'}
              />
            )}
          </Group>
          {editable && <OfficeActions job={job} />}
        </Column>
      </Columns>
    </Screen>
  );
}

/** Says so when the office has withdrawn the job, or given it to someone else. */
function Standing({ job: { appointment, hidden, status } }: { job: Job }): ReactElement | null {
  const { user, store } = useWorkspace();
  const nameOf = useNames();
  const admin = user.role === 'admin';
  if (hidden)
    return (
      <Notice tone="warn" title="The office has deleted this appointment">
        {admin && <Button label="Restore" icon="undo" onPress={() => store.write([appointmentWrite(appointment)])} />}
      </Notice>
    );
  if (admin) return null;
  if (appointment.analystId !== user.id)
    return (
      <Notice
        tone="warn"
        title={`This job is now with ${nameOf(appointment.analystId)}`}
        message="Anything you recorded is kept, and reaches them when you sync."
      />
    );
  return status === 'cancelled' ? <Notice tone="warn" title="The office has cancelled this appointment" /> : null;
}
