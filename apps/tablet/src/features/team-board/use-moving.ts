import {
  clashesWith,
  dayOf,
  formatDay,
  formatTime,
  moveAppointment,
  type Appointment,
  type Day,
  type TypedSlot,
  type WithId,
} from '@airtest/domain';
import type { Job } from '@airtest/sync';
import { useCallback, useRef, useState } from 'react';
import { useWorkspace } from '../../data';
import { showFailure } from '../../ui';
import { useDiaryChanges } from '../appointments/use-diary-changes';

export interface Place {
  day: Day;
  analystId: string;
}

const isAt = ({ day, analystId }: Place, appointment: Appointment): boolean =>
  appointment.analystId === analystId && dayOf(appointment.startsAt) === day;

export interface Moving {
  /** What is in the hand. `over` is set while a mouse drags it. */
  held?: { appointment: WithId<Appointment>; over?: Place };
  /** A move that needs the sheet: it clashes, or its time is to change. */
  asking?: { appointment: WithId<Appointment>; to?: TypedSlot };
  lift(job: Job): void;
  grab(job: Job): void;
  dragOver(place: Place, buttons: number): void;
  release(place?: Place): void;
  put(place: Place): Promise<void>;
  ask(): void;
  stop(): void;
}

/** Moving a job on the board: lift it and choose a place, or drag it there with a mouse. */
export function useMoving(others: WithId<Appointment>[]): Moving {
  const { actor } = useWorkspace();
  const { move } = useDiaryChanges();
  const [held, setHeld] = useState<Moving['held']>();
  const [asking, setAsking] = useState<Moving['asking']>();
  const grabbed = useRef<WithId<Appointment>>(undefined);

  async function drop(appointment: WithId<Appointment>, place: Place): Promise<void> {
    setHeld(undefined);
    if (isAt(place, appointment)) return;
    const to = { date: formatDay(place.day), time: formatTime(appointment.startsAt), analystId: place.analystId };
    const write = moveAppointment(appointment, to, actor);
    if (clashesWith({ ...write.data, id: write.id }, others).length > 0) setAsking({ appointment, to });
    else await move(appointment, write);
  }

  function release(place?: Place): void {
    const appointment = grabbed.current;
    grabbed.current = undefined;
    if (!appointment || !held?.over) return;
    if (place) drop(appointment, place).catch(showFailure);
    else setHeld(undefined);
  }

  return {
    held,
    asking,
    release,
    lift: useCallback(
      ({ appointment }) => setHeld((now) => (now?.appointment.id === appointment.id ? undefined : { appointment })),
      [],
    ),
    grab: useCallback(({ appointment }) => void (grabbed.current = appointment), []),
    dragOver(over, buttons) {
      if (buttons === 0) release();
      else if (grabbed.current) setHeld({ appointment: grabbed.current, over });
    },
    put: async (place) => held && drop(held.appointment, place),
    ask() {
      setAsking(held);
      setHeld(undefined);
    },
    stop() {
      setHeld(undefined);
      setAsking(undefined);
    },
  };
}
