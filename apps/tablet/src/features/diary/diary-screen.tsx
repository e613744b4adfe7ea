import { formatDayAs, mondayOf, startOfDay, type Day } from '@airtest/domain';
import { horizonAt, WORKING_SET_DAYS, type Job } from '@airtest/sync';
import { router, useLocalSearchParams } from 'expo-router';
import { lazy, Suspense, useMemo, useState, type ReactElement } from 'react';
import { useStoreRead, useWorkspace } from '../../data';
import { Button, dayTyped, Empty, IconButton, Loading, Notice, Screen, useLayout } from '../../ui';
import { DetailsNotice } from '../consultancy/details-notice';
import { AppNotices } from '../session/app-notices';
import { SyncBadge } from '../sync/sync-badge';
import { SyncNotices } from '../sync/sync-notices';
import { dayHeading, weekHeading, weekOf } from './days';
import { useDeliveries } from './delivery';
import { DiaryToolbar } from './diary-toolbar';
import { JobGroup } from './job-group';
import { lastViewRead, VIEW_KEY, weekRead, type DiaryView } from './reads';
import { useUnfinishedBefore } from './use-jobs';
import { useToday } from './use-today';
import { WeekStrip } from './week-strip';

const TeamBoard = lazy(async () => ({ default: (await import('../team-board/team-board')).TeamBoard }));

const UNFINISHED_SHOWN = 3;

export function DiaryScreen(): ReactElement {
  const { user, store, sync } = useWorkspace();
  const { phone } = useLayout();
  const admin = user.role === 'admin';
  const today = useToday();
  const asked = useLocalSearchParams<{ day?: string }>().day;
  const day = (asked && dayTyped(asked)) || today;
  const [analystId, setAnalystId] = useState<string>();
  const [chosenView, setView] = useState<DiaryView>();
  const lastView = useStoreRead(lastViewRead);
  const wanted = chosenView ?? lastView ?? 'day';
  const view = wanted === 'team' && !admin ? 'week' : wanted;

  const deliveryOf = useDeliveries();
  const monday = mondayOf(day);
  const jobs = useStoreRead(weekRead(monday));
  const unfinished = useUnfinishedBefore(today) ?? [];
  const whose = view === 'team' ? undefined : analystId;
  const week = useMemo(() => {
    // An analyst keeps sight of a job that has gone to a colleague only once there is work on it.
    const inSight = (job: Job): boolean => (admin ? isFor(whose, job) : isFor(user.id, job) || job.tests.length > 0);
    return weekOf(monday, jobs?.filter(inSight) ?? []);
  }, [monday, jobs, admin, whose, user.id]);
  const shown = week.filter((other) => view !== 'day' || other.day === day);
  const listed = new Set(shown.flatMap((other) => other.jobs.map(({ appointment }) => appointment.id)));
  const overdue = unfinished.filter((job) => isFor(admin ? whose : user.id, job) && !listed.has(job.appointment.id));
  const deleted = shown.flatMap((other) => other.deleted).filter((job) => admin || job.tests.length > 0);

  const goTo = (next: Day): void => router.setParams({ day: next === today ? undefined : next });
  const add = (): void => router.push({ pathname: '/appointment/edit', params: { day, analystId: whose } });
  function show(next: DiaryView): Promise<void> {
    setView(next);
    return store.device.set(VIEW_KEY, next);
  }

  return (
    <Screen
      title="Diary"
      subtitle={view === 'day' ? formatDayAs(day, 'cccc d LLLL yyyy') : weekHeading(day)}
      width={view === 'team' ? 'full' : 'wide'}
      scroll={view !== 'team'}
      onRefresh={() => sync.syncNow()}
      actions={
        <>
          <SyncBadge />
          <IconButton icon="sync" label="Sync now" onPress={() => sync.syncNow()} />
          {admin &&
            (phone ? (
              <IconButton icon="add" label="Add appointment" variant="primary" onPress={add} />
            ) : (
              <Button icon="add" label="Add appointment" variant="primary" large={false} onPress={add} />
            ))}
        </>
      }
      toolbar={
        <DiaryToolbar {...{ admin, view, day, today, analystId }} onView={show} onDay={goTo} onAnalyst={setAnalystId} />
      }
    >
      <AppNotices />
      <SyncNotices />
      {admin && view !== 'team' && <DetailsNotice />}
      {view === 'day' && <WeekStrip week={week} selected={day} today={today} onPick={goTo} />}
      {Date.parse(startOfDay(shown[0]!.day)) < horizonAt(new Date()) && (
        <Notice
          tone="neutral"
          message={`Finished work is kept on this device for ${WORKING_SET_DAYS} days. ${admin ? 'Find older certificates under Records.' : 'Your office has the rest.'}`}
        />
      )}
      {!jobs || !lastView ? (
        <Loading />
      ) : view === 'team' ? (
        <Suspense fallback={<Loading />}>
          <TeamBoard deliveryOf={deliveryOf} week={week} today={today} />
        </Suspense>
      ) : (
        <>
          {shown.some((other) => other.day === today) && (
            <JobGroup
              deliveryOf={deliveryOf}
              title="Unfinished from earlier days"
              jobs={overdue}
              dated
              first={UNFINISHED_SHOWN}
            />
          )}
          {shown.map((other) => (
            <JobGroup deliveryOf={deliveryOf} key={other.day} title={dayHeading(other.day, today)} jobs={other.jobs} />
          ))}
          {listed.size === 0 && <Empty message="No appointments. Ask your office or add one." />}
          <JobGroup deliveryOf={deliveryOf} key={`deleted ${day}`} title="Deleted" jobs={deleted} dated first={0} />
        </>
      )}
    </Screen>
  );
}

const isFor = (analystId: string | undefined, job: Job): boolean =>
  !analystId || job.appointment.analystId === analystId;
