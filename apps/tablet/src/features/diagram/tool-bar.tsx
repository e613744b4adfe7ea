import type { PlanTool } from '@airtest/domain/plan-editing';
import MousePointer from 'lucide-react-native/icons/mouse-pointer-2';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import Route from 'lucide-react-native/icons/route';
import Slash from 'lucide-react-native/icons/slash';
import Square from 'lucide-react-native/icons/square';
import Stamp from 'lucide-react-native/icons/stamp';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Icon, makeStyles, RADIUS, SIZE, Text, Touchable, type IconName } from '../../ui';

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
}

export function ToolBar({ tool, onTool, onStamps, onTrace }: ToolBarProps): ReactElement {
  const styles = useStyles();
  const [select, ...drawing] = TOOLS.map(({ name, label, icon }) => (
    <Tool key={name} label={label} icon={icon} selected={tool.name === name} onPress={() => onTool({ name })} />
  ));
  return (
    <ScrollView
      horizontal
      role="toolbar"
      aria-label="Drawing tools"
      style={styles.bar}
      contentContainerStyle={styles.tools}
    >
      {select}
      <Tool label="Stamps" icon={Stamp} selected={tool.name === 'stamp'} onPress={onStamps} />
      {drawing}
      <Tool label="Trace a plan" icon="photo" onPress={onTrace} />
    </ScrollView>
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
  const color = selected ? 'onAccent' : 'accent';
  return (
    <Touchable
      aria-label={label}
      {...{ 'aria-pressed': selected }}
      feedback={selected ? 'dim' : 'fill'}
      onPress={onPress}
      style={[styles.tool, selected && styles.selected]}
    >
      <Icon name={icon} color={color} />
      <Text variant="caption" color={color} numberOfLines={1}>
        {CAPTIONS[label] ?? label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderBottomColor: colors.line },
  tools: { flexGrow: 1, padding: 4 },
  tool: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SIZE.main,
    minHeight: SIZE.main,
    paddingHorizontal: 4,
    borderRadius: RADIUS.control,
  },
  selected: { backgroundColor: colors.accent },
}));
