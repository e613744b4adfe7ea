import type { MarkerSource } from '@airtest/domain';
import { memo, useRef, type ReactElement, type RefObject } from 'react';
import { ScrollView, View, type GestureResponderEvent, type ViewInstance } from 'react-native';
import type { PlanTool } from '@airtest/domain/plan-editing';
import { canvasStyles, useOwnDrags } from '../../platform/canvas-input';
import { Icon, makeStyles, RADIUS, SIZE, Text, Touchable } from '../../ui';
import type { PlanEditor } from './use-plan-editor';
import { TAP_SLOP_PX, type CarryIn } from './use-plan-gestures';

interface Carrier {
  canvas: RefObject<CarryIn | null>;
  onTool(tool: PlanTool): void;
}

export function MarkerTray({ editor, canvas, onTool }: Carrier & { editor: PlanEditor }): ReactElement {
  const styles = useStyles();
  const { items, sources, tool } = editor;
  const placed = new Set(items.map(({ shape }) => sources.get(shape.refId ?? '')));
  if (sources.size === 0)
    return (
      <Text variant="caption" color="muted" style={[styles.tray, styles.empty]}>
        Pumps and slides appear here once you add them, ready to drag onto the plan.
      </Text>
    );
  return (
    <ScrollView
      horizontal
      role="toolbar"
      aria-label="Sample markers"
      style={styles.tray}
      contentContainerStyle={styles.chips}
    >
      {[...new Set(sources.values())].map((source) => (
        <MarkerChip
          key={source.id}
          source={source}
          placed={placed.has(source)}
          selected={tool.name === 'marker' && tool.refId === source.id}
          canvas={canvas}
          onTool={onTool}
        />
      ))}
    </ScrollView>
  );
}

const MarkerChip = memo(function MarkerChip(
  props: Carrier & { source: MarkerSource; placed: boolean; selected: boolean },
) {
  const { source, placed, selected, canvas, onTool } = props;
  const styles = useStyles();
  const chip = useRef<ViewInstance>(null);
  useOwnDrags(chip, 'upAndDown');
  const pressedAtY = useRef(0);
  const tool: PlanTool = { name: 'marker', refId: source.id };
  const carry = ({ nativeEvent }: GestureResponderEvent): void =>
    canvas.current?.move(tool, { x: nativeEvent.pageX, y: nativeEvent.pageY });
  return (
    <View
      ref={chip}
      style={canvasStyles.inStrip}
      onStartShouldSetResponderCapture={({ nativeEvent }) => {
        pressedAtY.current = nativeEvent.pageY;
        return false;
      }}
      // Sideways, the tray scrolls; upwards, the marker comes with the finger.
      onMoveShouldSetResponderCapture={({ nativeEvent }) => pressedAtY.current - nativeEvent.pageY > TAP_SLOP_PX}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        carry(event);
        // Stops Android's scroll view from taking the touch back.
        return true;
      }}
      onResponderMove={carry}
      onResponderRelease={() => canvas.current?.end(false)}
      onResponderTerminate={() => canvas.current?.end(true)}
    >
      <Touchable
        aria-label={`Marker ${source.label}, ${source.location}${placed ? ', on the plan' : ''}`}
        aria-pressed={selected}
        feedback="dim"
        onPress={() => onTool(selected ? { name: 'select' } : tool)}
        style={[styles.chip, placed && styles.placed, selected && styles.selected, canvasStyles.inStrip]}
      >
        <Icon name={placed ? 'check' : 'place'} color={selected ? 'onAccent' : placed ? 'muted' : 'accent'} size={20} />
        <View style={styles.words}>
          <Text variant="label" color={selected ? 'onAccent' : placed ? 'text' : 'accent'} numberOfLines={1}>
            {source.label}
          </Text>
          <Text variant="caption" color={selected ? 'onAccent' : 'muted'} numberOfLines={1}>
            {source.location}
          </Text>
        </View>
      </Touchable>
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  tray: { flex: 1 },
  empty: { paddingHorizontal: 16, paddingVertical: 12 },
  chips: { gap: 8, padding: 8 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: SIZE.target,
    maxWidth: 200,
    paddingHorizontal: 12,
    borderRadius: RADIUS.control,
    backgroundColor: colors.accentSoft,
  },
  placed: { backgroundColor: colors.fill },
  selected: { backgroundColor: colors.accent },
  words: { flexShrink: 1 },
}));
