import { TEST_TYPE_NAMES, visitTimes } from '@airtest/domain';
import type { Job } from '@airtest/sync';
import Move from 'lucide-react-native/icons/move';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, IconButton, Inline, makeStyles, RADIUS, Text, Touchable } from '../../ui';
import { DeliveryMark, type Delivery } from '../diary/delivery';
import { JobChips } from '../diary/job-chips';

interface JobCardProps {
  job: Job;
  clash: boolean;
  delivery?: Delivery;
  lifted: boolean;
  /** The Move button was pressed. */
  onLift(job: Job): void;
  /** A mouse button went down on it, which may become a drag. */
  onGrab(job: Job): void;
}

export const JobCard = memo(function JobCard({
  job,
  clash,
  delivery,
  lifted,
  onLift,
  onGrab,
}: JobCardProps): ReactElement {
  const styles = useStyles();
  const { id, siteName, testType } = job.appointment;
  const cancelled = job.status === 'cancelled';
  const movable = job.status !== 'completed';
  return (
    <View
      style={[styles.card, lifted && styles.lifted]}
      onPointerDown={({ nativeEvent }) =>
        movable && nativeEvent.pointerType === 'mouse' && nativeEvent.button === 0 && onGrab(job)
      }
    >
      <Touchable onPress={() => router.push(`/appointment/${id}`)} style={styles.words}>
        <Text variant="label" color="muted" tabular>
          {visitTimes(job.appointment)}
        </Text>
        <Text
          variant="label"
          color={cancelled ? 'muted' : 'text'}
          numberOfLines={2}
          style={[styles.site, cancelled && styles.struck]}
        >
          {siteName}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {TEST_TYPE_NAMES[testType]}
        </Text>
        <DeliveryMark delivery={delivery} />
        {(clash || job.status !== 'scheduled') && (
          <Inline gap={4} wrap style={styles.chips}>
            {job.status !== 'scheduled' && <JobChips job={job} />}
            {clash && <Chip label="Clash" tone="warn" icon="warning" />}
          </Inline>
        )}
      </Touchable>
      {movable && (
        <IconButton
          icon={Move}
          label={`Move ${siteName}`}
          color={lifted ? 'accent' : 'muted'}
          onPress={() => onLift(job)}
          style={styles.handle}
        />
      )}
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  card: { borderRadius: RADIUS.control, backgroundColor: colors.surface, userSelect: 'none' },
  lifted: { backgroundColor: colors.accentSoft },
  words: { paddingHorizontal: 12, paddingVertical: 8, borderRadius: RADIUS.control },
  site: { paddingRight: 28 },
  struck: { textDecorationLine: 'line-through' },
  chips: { paddingTop: 6 },
  handle: { position: 'absolute', top: 0, right: 0 },
}));
