import { endOfVisit, formatShortDay, formatTime, joined, TEST_TYPE_NAMES } from '@airtest/domain';
import type { Job } from '@airtest/sync';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Icon, Inline, Text, Touchable, useLayout } from '../../ui';
import { DeliveryMark, type Delivery } from './delivery';
import { JobChips } from './job-chips';

interface JobRowProps {
  job: Job;
  /** Given where the list holds more than one person's jobs. */
  analyst?: string;
  /** Given where the list holds more than one day's jobs. */
  dated?: boolean;
  delivery?: Delivery;
}

export const JobRow = memo(function JobRow({ job, analyst, dated, delivery }: JobRowProps): ReactElement {
  const { phone } = useLayout();
  const { id, startsAt, durationMin, siteName, testType, client } = job.appointment;
  const off = job.hidden || job.status === 'cancelled';
  const chips = (
    <Inline gap={6} wrap style={phone ? styles.chipsUnder : styles.chipsBeside}>
      <JobChips job={job} />
    </Inline>
  );
  return (
    <Touchable onPress={() => router.push(`/appointment/${id}`)} style={styles.row}>
      <View style={[styles.time, phone && styles.top]}>
        <Text variant="headline" color={off ? 'muted' : 'text'} tabular>
          {formatTime(startsAt)}
        </Text>
        {(dated || durationMin) && (
          <Text variant="caption" color="muted" tabular>
            {dated ? formatShortDay(startsAt) : formatTime(endOfVisit(job.appointment))}
          </Text>
        )}
      </View>
      <Column gap={0} grow>
        <Text variant="headline" color={off ? 'muted' : 'text'} numberOfLines={2} style={off && styles.struck}>
          {siteName}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {joined([TEST_TYPE_NAMES[testType], client, analyst])}
        </Text>
        <DeliveryMark delivery={delivery} />
        {phone && chips}
      </Column>
      {!phone && chips}
      <Icon name="forward" color="muted" size={18} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 72,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  time: { minWidth: 56 },
  top: { alignSelf: 'flex-start' },
  struck: { textDecorationLine: 'line-through' },
  chipsUnder: { paddingTop: 8 },
  chipsBeside: { maxWidth: '40%', justifyContent: 'flex-end' },
});
