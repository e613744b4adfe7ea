import { clashesWith, type Appointment, type WithId } from '@airtest/domain';
import type { Job } from '@airtest/sync';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, makeStyles, RADIUS, SIZE, Text, Touchable } from '../../ui';
import type { DeliveryOf } from '../diary/delivery';
import { JobCard } from './job-card';
import type { Aiming } from './use-aiming';
import type { Moving, Place } from './use-moving';

interface BoardCellProps {
  place: Place;
  /** The analyst and the day, in words. */
  name: string;
  width: number;
  jobs: Job[];
  /** All of this analyst's appointments in and round the week. */
  theirs: WithId<Appointment>[];
  /** False for a leaver, who can be given nothing more. */
  open: boolean;
  moving: Moving;
  aiming: Aiming;
  deliveryOf: DeliveryOf;
}

export function BoardCell({
  place,
  name,
  width,
  jobs,
  theirs,
  open,
  moving,
  aiming,
  deliveryOf,
}: BoardCellProps): ReactElement {
  const styles = useStyles();
  const [pointed, setPointed] = useState(false);
  const { held } = moving;
  const home = jobs.some(({ appointment }) => appointment.id === held?.appointment.id);
  const underMouse = held?.over?.day === place.day && held.over.analystId === place.analystId;
  const target = held && !home && (!held.over || underMouse);

  return (
    <View
      role="group"
      aria-label={name}
      style={[styles.cell, { width }]}
      onPointerEnter={({ nativeEvent }) => moving.dragOver(place, nativeEvent.buttons)}
      onPointerUp={() => moving.release(open ? place : undefined)}
    >
      {jobs.map((job) => (
        <JobCard
          key={job.appointment.id}
          job={job}
          delivery={deliveryOf(job)}
          clash={job.unfinished && clashesWith(job.appointment, theirs).length > 0}
          lifted={job.appointment.id === held?.appointment.id}
          onLift={moving.lift}
          onGrab={moving.grab}
        />
      ))}
      {open && (
        <Touchable
          {...aiming.target(place)}
          aria-label={`${target ? 'Move here:' : held && home ? 'Leave it with' : 'Book'} ${name}`}
          // With nothing lifted, Tab goes from job to job and not through every empty place.
          tabIndex={target ? 0 : -1}
          onPointerEnter={() => setPointed(true)}
          onPointerLeave={() => setPointed(false)}
          onPress={() =>
            held ? moving.put(place) : router.push({ pathname: '/appointment/edit', params: { ...place } })
          }
          style={[styles.space, target && styles.target, underMouse && target && styles.underMouse]}
        >
          {target ? (
            <Text variant="label" color="accent" selectable={false}>
              Move here
            </Text>
          ) : (
            pointed && !held && <Icon name="add" color="accent" />
          )}
        </Touchable>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  cell: { gap: 6, padding: 6, borderRightWidth: 1, borderRightColor: colors.line },
  space: {
    flexGrow: 1,
    minHeight: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  target: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.accent },
  underMouse: { backgroundColor: colors.accentSoft },
}));
