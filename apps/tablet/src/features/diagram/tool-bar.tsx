import type { PlanTool } from '@airtest/domain/plan-editing';
import MousePointer from 'lucide-react-native/icons/mouse-pointer-2';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import Route from 'lucide-react-native/icons/route';
import Slash from 'lucide-react-native/icons/slash';
import Square from 'lucide-react-native/icons/square';
import Stamp from 'lucide-react-native/icons/stamp';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, makeStyles, RADIUS, SIZE, Text, Touchable, useLayout, type IconName } from '../../ui';

export const TOOLS = [
  { name: 'select', label: 'Select', key: 'v', icon: MousePointer },
  { name: 'route', label: 'Transit route', key: 'p', icon: Route },
  { name: 'rectangle', label: 'Rectangle', key: 'r', icon: Square },
  { name: 'ellipse', label: 'Ellipse', key: 'e', icon: 'circle' },
  { name: 'line', label: 'Line', key: 'l', icon: Slash },
  { name: 'arrow', label: 'Arrow', key: 'a', icon: MoveUpRight },
  { name: 'text', label: 'Text', key: 't', icon: Type },
] as const;

/** Short enough for every tool to show on an upright tablet. */
const CAPTIONS: Record<string, string> = { 'Transit route': 'Route', 'Trace a plan': 'Trace' };

interface ToolBarProps {
  tool: PlanTool;
  onTool(tool: PlanTool): void;
  onStamps(): void;
  onTrace(): void;
  /** Given when the plan has the whole screen. The tools then stand two abreast beside it, after a way to the steps. */
  onSteps?: () => void;
}

export function ToolBar({ tool, onTool, onStamps, onTrace, onSteps }: ToolBarProps): ReactElement {
  const styles = useStyles();
  const [select, ...drawing] = TOOLS.map(({ name, label, icon }) => (
    <Tool key={name} label={label} icon={icon} selected={tool.name === name} onPress={() => onTool({ name })} />
  ));
  return (
    <View role="toolbar" aria-label="Drawing tools" style={[styles.bar, onSteps ? styles.beside : styles.above]}>
      {onSteps && <Tool label="Steps" icon="back" onPress={onSteps} />}
      {select}
      <Tool label="Stamps" icon={Stamp} selected={tool.name === 'stamp'} onPress={onStamps} />
      {drawing}
      <Tool label="Trace a plan" icon="photo" onPress={onTrace} />
    </View>
  );
}

function Tool({
  label,
  icon,
  selected,
  onPress,
}: {
  label: string;
  icon: IconName;
  selected?: boolean;
  onPress(): void;
}): ReactElement {
  const styles = useStyles();
  const { phone, short } = useLayout();
  const color = selected ? 'onAccent' : 'accent';
  return (
    <Touchable
      aria-label={label}
      aria-pressed={selected}
      feedback={selected ? 'dim' : 'fill'}
      onPress={onPress}
      style={[styles.tool, short ? styles.tenth : phone && styles.fifth, selected && styles.selected]}
    >
      <Icon name={icon} color={color} />
      <Text variant="caption" color={color} numberOfLines={1}>
        {CAPTIONS[label] ?? label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', padding: 4, borderColor: colors.line },
  above: { borderBottomWidth: 1 },
  beside: { width: 148, borderRightWidth: 1 },
  tool: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SIZE.main,
    minHeight: SIZE.target,
    paddingHorizontal: 4,
    borderRadius: RADIUS.control,
  },
  fifth: { flexGrow: 0, width: '20%', paddingHorizontal: 0 },
  tenth: { flexGrow: 0, width: '50%', height: '20%', paddingHorizontal: 0 },
  selected: { backgroundColor: colors.accent },
}));
