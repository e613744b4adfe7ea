import type { FormTemplate, Placement } from '@airtest/domain';
import { isInResultsRow } from '@airtest/domain/templates';
import type { FormItem } from '@airtest/report';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, Text, View, type ViewInstance } from 'react-native';
import { canvasStyles } from '../../../platform/canvas-input';
import { PALETTES } from '../../../ui';
import { ARROWS } from '../../drawing/arrows';
import { useDrag } from './use-drag';

/** The form is white paper in any theme. */
const { accent, onAccent } = PALETTES.light;
const HANDLE_PX = 44;
const LABEL_PX = 11;

interface PlacedBoxProps {
  box: Placement;
  item: FormItem;
  /** Pixels to a point. */
  scale: number;
  rows: FormTemplate['rows'];
  selected: boolean;
  onSelect(): void;
  onDone(): void;
  onChange(change: Partial<Placement>): void;
  onRemove(): void;
}

/**
 * One box on the form. Drag it or its corner; or with the keyboard, arrows move it and Shift with them resizes it. The
 * focus alone does not choose it, since Tab passes other boxes on the way to the chosen one's settings.
 */
export function PlacedBox({
  box,
  item,
  scale,
  rows,
  selected,
  onSelect,
  onDone,
  onChange,
  onRemove,
}: PlacedBoxProps): ReactElement {
  const view = useRef<ViewInstance>(null);
  const tick = item.ticks?.find(({ value }) => value === box.tickWhen)?.label ?? box.tickWhen;
  // A new box scrolls into view, ready for the arrow keys.
  useEffect(() => void (selected && view.current?.focus()), [selected]);

  const onStart = (): Placement => (onSelect(), box);
  const move = useDrag({
    onStart,
    onMove: ({ start, dx, dy }) => onChange({ x: start.x + dx / scale, y: start.y + dy / scale }),
  });
  const resize = useDrag({
    onStart,
    onMove: ({ start, dx, dy }) => onChange({ w: start.w + dx / scale, h: start.h + dy / scale }),
  });

  function onKeyDown(event: { nativeEvent: { key: string; shiftKey?: boolean }; preventDefault(): void }): void {
    const { key, shiftKey } = event.nativeEvent;
    const { x: dx, y: dy } = ARROWS[key] ?? {};
    if (dx !== undefined && dy !== undefined)
      onChange(shiftKey ? { w: box.w + dx, h: box.h + dy } : { x: box.x + dx, y: box.y + dy });
    else if (key === 'Delete' || key === 'Backspace') onRemove();
    else if (key === 'Enter' || key === ' ') onSelect();
    else if (key === 'Escape') onDone();
    else return;
    event.preventDefault();
  }

  const frame = { left: box.x * scale, top: box.y * scale, width: box.w * scale, height: box.h * scale };
  const repeats = Array.from(
    { length: isInResultsRow(box) ? rows.count - 1 : 0 },
    (_, i) => (box.y + (i + 1) * rows.pitchPt) * scale,
  );
  const fontSize = Math.min(LABEL_PX, frame.height * 0.6);
  const corner = { left: frame.left + frame.width - 6, top: frame.top + frame.height - 6 };
  return (
    <>
      {repeats.map((top) => (
        <View key={top} style={[styles.box, styles.repeat, frame, { top }]} />
      ))}
      <View
        {...move}
        ref={view}
        role="button"
        tabIndex={0}
        aria-label={`${item.label}${tick ? `: ${tick}` : ''} box`}
        aria-pressed={selected}
        onKeyDown={onKeyDown}
        style={[styles.box, canvasStyles.surface, frame, selected && styles.selected]}
      >
        <Text aria-hidden numberOfLines={1} style={[styles.label, { fontSize }, tick !== undefined && styles.tick]}>
          {tick?.[0] ?? item.label}
        </Text>
      </View>
      {selected && (
        <View {...resize} style={[styles.handle, canvasStyles.surface, corner]}>
          <View style={styles.knob} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: accent,
    backgroundColor: `${accent}1F`,
    outlineColor: accent,
  },
  repeat: { borderStyle: 'dashed', backgroundColor: 'transparent', pointerEvents: 'none' },
  selected: { borderWidth: 2, zIndex: 1 },
  label: { paddingHorizontal: 3, fontWeight: '600', color: accent },
  tick: { paddingHorizontal: 0, textAlign: 'center' },
  handle: { position: 'absolute', zIndex: 2, width: HANDLE_PX, height: HANDLE_PX },
  knob: { width: 14, height: 14, borderRadius: 7, borderWidth: 2, borderColor: onAccent, backgroundColor: accent },
});
