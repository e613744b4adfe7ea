import { addDays, dayOf, formatDayAs, mondayOf, type Day } from '@airtest/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { arrowGroup, arrowMember } from '../platform/focus';
import { IconButton } from './button';
import { Inline } from './layout';
import { Text } from './text';
import { makeStyles, RADIUS, SIZE } from './theme';
import { Touchable } from './touchable';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
/** Always six, so that the arrows stay under the finger from month to month. */
const WEEKS = [0, 1, 2, 3, 4, 5];

const firstOfMonth = (day: Day): Day => `${day.slice(0, 8)}01`;

interface CalendarProps {
  selected: Day[];
  /** The month shown first, when nothing is selected. */
  around?: Day;
  onPick(day: Day): void;
}

export function Calendar({ selected, around, onPick }: CalendarProps): ReactElement {
  const styles = useStyles();
  const today = dayOf(new Date());
  const [month, setMonth] = useState(firstOfMonth(selected[0] ?? around ?? today));
  const monday = mondayOf(month);
  const tabStop = [...selected, today].find((day) => firstOfMonth(day) === month) ?? month;

  const cell = (day: Day): ReactElement => {
    if (firstOfMonth(day) !== month) return <View key={day} style={styles.day} />;
    const chosen = selected.includes(day);
    return (
      <Touchable
        key={day}
        aria-label={formatDayAs(day, 'cccc d LLLL yyyy')}
        aria-pressed={chosen}
        {...arrowMember(day === tabStop)}
        feedback={chosen ? 'dim' : 'fill'}
        onPress={() => onPick(day)}
        style={[styles.day, day === today && styles.today, chosen && styles.chosen]}
      >
        <Text
          variant={chosen || day === today ? 'headline' : 'body'}
          color={chosen ? 'onAccent' : day === today ? 'accent' : 'text'}
          tabular
        >
          {Number(day.slice(8))}
        </Text>
      </Touchable>
    );
  };

  return (
    <View style={styles.calendar}>
      <Inline>
        <IconButton icon="back" label="Previous month" onPress={() => setMonth(firstOfMonth(addDays(month, -1)))} />
        <Text variant="headline" align="center" aria-live="polite" style={styles.grow}>
          {formatDayAs(month, 'LLLL yyyy')}
        </Text>
        <IconButton icon="forward" label="Next month" onPress={() => setMonth(firstOfMonth(addDays(month, 31)))} />
      </Inline>
      <Inline gap={2} aria-hidden>
        {WEEKDAYS.map((name) => (
          <Text key={name} variant="caption" color="muted" align="center" style={styles.grow}>
            {name}
          </Text>
        ))}
      </Inline>
      <View {...arrowGroup(WEEKDAYS.length)} style={styles.calendar}>
        {WEEKS.map((week) => (
          <Inline key={week} gap={2}>
            {WEEKDAYS.map((_, weekday) => cell(addDays(monday, week * 7 + weekday)))}
          </Inline>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  calendar: { gap: 2 },
  grow: { flex: 1 },
  day: {
    flex: 1,
    minHeight: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  today: { backgroundColor: colors.accentSoft },
  chosen: { backgroundColor: colors.accent },
}));
