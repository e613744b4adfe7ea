import { formatDayAs, type Day } from '@airtest/domain';
import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { Animated, ScrollView, View } from 'react-native';
import { Avatar, Button, Column, FLOATING_SHADOW, Inline, makeStyles, RADIUS, Text } from '../../ui';
import { useAppointmentsRound } from '../appointments/clashes';
import { MoveSheet } from '../appointments/move-sheet';
import { dayHeading, type DiaryDay } from '../diary/days';
import type { DeliveryOf } from '../diary/delivery';
import { useTeam } from '../people/use-team';
import { BoardCell } from './board-cell';
import { useAiming } from './use-aiming';
import { useMoving } from './use-moving';

const LEAST_COLUMN_PX = 200;

interface TeamBoardProps {
  week: DiaryDay[];
  today: Day;
  deliveryOf: DeliveryOf;
}

/** The week, with a column for each analyst and a band for each day. */
export function TeamBoard({ week, today, deliveryOf }: TeamBoardProps): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [scrolledPx] = useState(() => new Animated.Value(0));
  const near = useAppointmentsRound([week[0]!.day, week.at(-1)!.day]);
  const moving = useMoving(near);
  const columns = useTeam()
    .map((person) => ({
      person,
      theirs: near.filter(({ analystId }) => analystId === person.id),
      booked: week
        .flatMap(({ jobs }) => jobs)
        .filter(({ appointment }) => appointment.analystId === person.id && !appointment.cancelled).length,
    }))
    .filter(({ person, theirs }) => person.active || theirs.length > 0);
  const aiming = useAiming(
    moving.held?.appointment,
    week.map(({ day }) => day),
    columns.flatMap(({ person }) => (person.active ? person.id : [])),
  );
  const days = useRef<ComponentRef<typeof ScrollView>>(null);
  const openedAt = useRef<Day>(undefined);
  const firstShown = (week.find(({ day }) => day === today) ?? week[0]!).day;
  function openAt(day: Day, y: number): void {
    if (day !== firstShown || openedAt.current === day || columns.length === 0) return;
    openedAt.current = day;
    days.current?.scrollTo({ y, animated: false });
  }

  const columnPx = Math.max(LEAST_COLUMN_PX, Math.floor(width / Math.max(1, columns.length)));

  return (
    <View
      style={styles.board}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onKeyDown={(event) => {
        if (event.nativeEvent.key === 'Escape' && moving.held) moving.stop();
        else if (aiming.step(event.nativeEvent.key)) event.preventDefault();
      }}
      onPointerLeave={() => moving.release()}
    >
      <ScrollView
        horizontal
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => scrolledPx.setValue(nativeEvent.contentOffset.x)}
      >
        <View>
          <Inline gap={0}>
            {columns.map(({ person, booked }) => (
              <Inline key={person.id} style={[styles.person, { width: columnPx }]}>
                <Avatar name={person.name} />
                <Column gap={0} grow>
                  <Text variant="label" heading={2} numberOfLines={1}>
                    {person.name}
                  </Text>
                  <Text variant="caption" color="muted" numberOfLines={1}>
                    {person.active ? `${booked} booked` : 'Deactivated'}
                  </Text>
                </Column>
              </Inline>
            ))}
          </Inline>
          <ScrollView
            ref={days}
            style={styles.days}
            showsVerticalScrollIndicator={false}
            contentContainerStyle={styles.lastDay}
          >
            {week.map(({ day, jobs }) => {
              const dayName = formatDayAs(day, 'cccc d LLLL');
              return (
                <View key={day} onLayout={({ nativeEvent }) => openAt(day, nativeEvent.layout.y)}>
                  <View style={[styles.band, day === today && styles.today]}>
                    <Animated.View style={[styles.dayName, { transform: [{ translateX: scrolledPx }] }]}>
                      <Text variant="label" color={day === today ? 'accent' : 'muted'}>
                        {dayHeading(day, today)}
                      </Text>
                    </Animated.View>
                  </View>
                  <View style={styles.cells}>
                    {columns.map(({ person, theirs }) => (
                      <BoardCell
                        key={person.id}
                        place={{ day, analystId: person.id }}
                        name={`${person.name}, ${dayName}`}
                        width={columnPx}
                        jobs={jobs.filter(({ appointment }) => appointment.analystId === person.id)}
                        theirs={theirs}
                        open={person.active}
                        moving={moving}
                        aiming={aiming}
                        deliveryOf={deliveryOf}
                      />
                    ))}
                  </View>
                </View>
              );
            })}
          </ScrollView>
        </View>
      </ScrollView>
      {moving.held && !moving.held.over && (
        <Inline wrap role="status" style={styles.banner}>
          <Text
            numberOfLines={1}
            style={styles.prompt}
          >{`Choose where to move ${moving.held.appointment.siteName}`}</Text>
          <Button label="Change the time" onPress={moving.ask} />
          <Button label="Leave it" variant="plain" onPress={moving.stop} />
        </Inline>
      )}
      {moving.asking && <MoveSheet {...moving.asking} onClose={moving.stop} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  board: { flex: 1, minHeight: 0 },
  person: { paddingHorizontal: 8, paddingBottom: 12 },
  days: { flex: 1 },
  lastDay: { paddingBottom: 96 },
  band: { backgroundColor: colors.fill },
  today: { backgroundColor: colors.accentSoft },
  dayName: { alignSelf: 'flex-start', paddingHorizontal: 12, paddingVertical: 5, userSelect: 'none' },
  cells: { flexDirection: 'row', borderLeftWidth: 1, borderLeftColor: colors.line, marginRight: -1 },
  banner: {
    position: 'absolute',
    bottom: 16,
    alignSelf: 'center',
    maxWidth: '100%',
    padding: 8,
    borderRadius: RADIUS.group,
    backgroundColor: colors.raised,
    boxShadow: FLOATING_SHADOW,
  },
  prompt: { flexShrink: 1, padding: 8 },
}));
