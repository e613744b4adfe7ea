import { TEST_TYPE_NAMES } from '@airtest/domain';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Chip, Column, goBack, IconButton, Inline, makeStyles, StatusChip, Text, useLayout } from '../../ui';
import { RunningPumps } from '../sampling/running-pumps';
import { SyncBadge } from '../sync/sync-badge';
import { useHub } from './hub-context';
import { StepList } from './step-list';
import { placeCaption } from './steps';

const WIDTH_PX = { narrow: 244, wide: 280 };

export function Sidebar(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { desktop, short } = useLayout();
  const hub = useHub();
  const { content, appointment, readOnly } = hub;
  const frame = {
    width: WIDTH_PX[desktop ? 'wide' : 'narrow'] + insets.left,
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };
  const back = (): void => goBack(`/appointment/${appointment.id}`);
  const names = (
    <>
      <Text variant={short ? 'headline' : 'title'}>{TEST_TYPE_NAMES[content.test.testType]}</Text>
      <Text variant="caption" color="muted" numberOfLines={short ? 1 : 2}>
        {short ? placeCaption(hub) : appointment.siteName}
      </Text>
    </>
  );
  return (
    <View role="navigation" aria-label="Test" style={[styles.sidebar, frame]}>
      <ScrollView contentContainerStyle={[styles.content, short && styles.low]}>
        {short ? (
          <Inline gap={0}>
            <IconButton icon="back" label="Back" onPress={back} />
            <Column gap={0} grow>
              {names}
            </Column>
          </Inline>
        ) : (
          <>
            <Button label="Back" icon="back" variant="plain" style={styles.back} onPress={back} />
            <Column gap={4} style={styles.heading}>
              {names}
              {readOnly && <StatusChip status="finalised" />}
              {!readOnly && content.test.amends && <Chip label="Amendment" tone="accent" icon="edit" />}
            </Column>
          </>
        )}
        <StepList />
        <Column gap={8} style={styles.foot}>
          <RunningPumps appointmentId={appointment.id} />
          <SyncBadge />
        </Column>
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  sidebar: { backgroundColor: colors.surface, borderRightWidth: 1, borderRightColor: colors.line },
  content: { flexGrow: 1, gap: 8, padding: 12 },
  low: { gap: 4, padding: 4 },
  back: { alignSelf: 'flex-start', paddingLeft: 6 },
  heading: { paddingHorizontal: 12, paddingBottom: 8 },
  foot: { marginTop: 'auto', paddingTop: 8 },
}));
