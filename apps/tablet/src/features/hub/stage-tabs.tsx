import type { StageResult } from '@airtest/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { arrowGroup, arrowMember } from '../../platform/focus';
import {
  Icon,
  Inline,
  makeStyles,
  RADIUS,
  SIZE,
  Text,
  TONES,
  Touchable,
  useLayout,
  type IconName,
  type Tone,
} from '../../ui';
import { useHub } from './hub-context';

/** A stage's state in a word, with its colour and icon. */
export function stageLook(stage: StageResult): { label: string; tone: Tone; icon: IconName } {
  if (stage.locked) return { label: 'Locked', tone: 'neutral', icon: 'lock' };
  if (stage.verdict === 'fail') return { label: 'Failed', tone: 'fail', icon: 'fail' };
  if (stage.verdict === 'pass') return { label: stage.omitted ? 'Omitted' : 'Passed', tone: 'pass', icon: 'pass' };
  return stage.evidence === 'pass'
    ? { label: 'To sign', tone: 'accent', icon: 'signature' }
    : { label: 'Open', tone: 'accent', icon: 'current' };
}

export function StageTabs(): ReactElement {
  const styles = useStyles();
  const { short } = useLayout();
  const { results, step, stage, go } = useHub();
  return (
    <View role="tablist" aria-label="Stages" {...arrowGroup()} style={styles.track}>
      {results.stages.map((result) => {
        const { label, tone, icon } = stageLook(result);
        const selected = result.stage === stage;
        return (
          <Touchable
            key={result.stage}
            role="tab"
            aria-label={`Stage ${result.stage}, ${label.toLowerCase()}`}
            aria-selected={selected}
            {...arrowMember(selected)}
            feedback={selected ? 'dim' : 'fill'}
            onPress={() => go({ step, stage: result.stage })}
            style={[styles.tab, short && styles.besideTitle, selected && styles.selected]}
          >
            <Text variant="headline" color={result.locked ? 'muted' : 'text'}>{`Stage ${result.stage}`}</Text>
            <Inline gap={4}>
              <Icon name={icon} color={TONES[tone].ink} size={14} />
              <Text variant="caption" color={TONES[tone].ink}>
                {label}
              </Text>
            </Inline>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.control, backgroundColor: colors.fill },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZE.main,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  besideTitle: { minWidth: 88, minHeight: SIZE.target },
  selected: { backgroundColor: colors.surface, borderColor: colors.accent },
}));
