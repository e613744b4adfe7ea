import type { Step } from '@airtest/domain';
import { useRef, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { arrowGroup, arrowMember } from '../../platform/focus';
import { Icon, makeStyles, OptionSheet, RADIUS, SIZE, Text, Touchable, useLayout } from '../../ui';
import { SyncBadge } from '../sync/sync-badge';
import { useHub } from './hub-context';
import { STEP_LOOKS, STEPS } from './steps';

const STRIP_LEAD_PX = 56;

interface StepTabProps {
  step: Step;
  compact?: boolean;
  onPlaced?: (x: number) => void;
}

function StepTab({ step, compact, onPlaced }: StepTabProps): ReactElement {
  const styles = useStyles();
  const hub = useHub();
  const { name, icon } = STEP_LOOKS[step];
  const selected = hub.step === step;
  const done = hub.done[step];
  const tile = useLayout().short && !compact;
  const ink = selected ? 'accent' : 'text';
  return (
    <Touchable
      role="tab"
      aria-label={done ? `${name}, done` : name}
      aria-selected={selected}
      {...arrowMember(selected)}
      feedback={selected || compact ? 'dim' : 'fill'}
      onPress={() => hub.go({ step })}
      onLayout={onPlaced && (({ nativeEvent }) => onPlaced(nativeEvent.layout.x))}
      style={[
        styles.tab,
        compact && styles.pill,
        tile && styles.tile,
        selected && [styles.selected, compact && styles.selectedPill],
      ]}
    >
      {!compact && <Icon name={icon} color={selected ? 'accent' : 'muted'} />}
      <Text
        variant={compact || tile ? 'label' : selected ? 'headline' : 'body'}
        color={ink}
        style={!compact && !tile && styles.name}
      >
        {name}
      </Text>
      {done ? (
        <View style={[styles.tick, tile && styles.corner]}>
          <Icon name="check" size={14} color="onAccent" />
        </View>
      ) : (
        !compact && !tile && <View style={[styles.tick, styles.unticked]} />
      )}
    </Touchable>
  );
}

/** The checklist, down the side of a wide screen. On a short one it is two abreast, so that all of it shows. */
export function StepList(): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label="Steps" {...arrowGroup()} style={useLayout().short ? styles.grid : styles.list}>
      {STEPS.map((step) => (
        <StepTab key={step} step={step} />
      ))}
    </View>
  );
}

/** The checklist, for a step that has the whole screen. */
export function StepSheet({ onClose }: { onClose(): void }): ReactElement {
  const { step, done, go } = useHub();
  const options = STEPS.map((value) => ({
    value,
    label: STEP_LOOKS[value].name,
    ...(done[value] && { icon: 'check' as const }),
  }));
  return (
    <OptionSheet
      label="Steps"
      options={options}
      value={step}
      onChange={(next) => go({ step: next })}
      onClose={onClose}
    />
  );
}

/** The checklist, across the top of a phone. */
export function StepStrip(): ReactElement {
  const styles = useStyles();
  const current = useHub().step;
  const strip = useRef<ComponentRef<typeof ScrollView>>(null);
  const reveal = (x: number): void => strip.current?.scrollTo({ x: Math.max(0, x - STRIP_LEAD_PX), animated: false });
  return (
    <ScrollView ref={strip} horizontal showsHorizontalScrollIndicator={false} style={styles.bleed}>
      <View role="tablist" aria-label="Steps" {...arrowGroup()} style={styles.strip}>
        {STEPS.map((step) => (
          <StepTab key={step} step={step} compact onPlaced={step === current ? reveal : undefined} />
        ))}
      </View>
      <View style={styles.badge}>
        <SyncBadge />
      </View>
    </ScrollView>
  );
}

const useStyles = makeStyles((colors) => ({
  list: { gap: 2 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: { width: '50%', flexDirection: 'column', justifyContent: 'center', gap: 2, paddingHorizontal: 0 },
  corner: { position: 'absolute', top: 6, right: 20 },
  bleed: { flexGrow: 0, marginHorizontal: -16, marginVertical: -4 },
  strip: { flexDirection: 'row', gap: 6, paddingHorizontal: 16, paddingVertical: 4 },
  badge: { justifyContent: 'center', paddingRight: 8 },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: SIZE.main,
    paddingHorizontal: 12,
    borderRadius: RADIUS.control,
  },
  pill: {
    gap: 8,
    minHeight: SIZE.target,
    paddingHorizontal: 14,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.surface,
  },
  selectedPill: { borderColor: colors.accent },
  selected: { backgroundColor: colors.accentSoft },
  name: { flex: 1 },
  tick: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.accent,
  },
  unticked: { backgroundColor: 'transparent', borderWidth: 1.5, borderColor: `${colors.muted}80` },
}));
