import { formatDayAs, type Day } from '@airtest/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Inline, makeStyles, RADIUS, Text, Touchable } from '../../ui';
import type { DiaryDay } from './days';

interface WeekStripProps {
  week: DiaryDay[];
  selected: Day;
  today: Day;
  onPick(day: Day): void;
}

export function WeekStrip({ week, selected, today, onPick }: WeekStripProps): ReactElement {
  const styles = useStyles();
  return (
    <Inline gap={2} role="group" aria-label="Days of the week" style={styles.strip}>
      {week.map(({ day, jobs }) => {
        const chosen = day === selected;
        const ink = chosen || day === today ? 'accent' : undefined;
        return (
          <Touchable
            key={day}
            aria-label={`${formatDayAs(day, 'ccc d LLLL')}, ${jobs.length} booked`}
            aria-pressed={chosen}
            feedback={chosen ? 'dim' : 'fill'}
            onPress={() => onPick(day)}
            style={[styles.day, chosen && styles.chosen]}
          >
            <Text variant="caption" color={ink ?? 'muted'} numberOfLines={1}>
              {formatDayAs(day, 'ccc')}
            </Text>
            <Text variant="headline" color={ink} tabular>
              {formatDayAs(day, 'd')}
            </Text>
            <View style={[styles.dot, jobs.length > 0 && styles.booked]} />
          </Touchable>
        );
      })}
    </Inline>
  );
}

const useStyles = makeStyles((colors) => ({
  strip: { padding: 4, borderRadius: RADIUS.group, backgroundColor: colors.surface },
  day: { flex: 1, alignItems: 'center', paddingVertical: 6, borderRadius: RADIUS.control },
  chosen: { backgroundColor: colors.accentSoft },
  dot: { width: 6, height: 6, marginTop: 2, borderRadius: RADIUS.round },
  booked: { backgroundColor: colors.accent },
}));
