import type { Shape } from '@airtest/domain';
import { altered, canTurn, removed, SELECT, selectedItem, takesText, turned } from '@airtest/domain/plan-editing';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Maximize from 'lucide-react-native/icons/maximize';
import Move from 'lucide-react-native/icons/move';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, IconButton, makeStyles, RADIUS, Text, useLayout, type ButtonProps, type IconName } from '../../ui';
import { hintFor } from './hints';
import type { PlanEditor } from './use-plan-editor';
import type { PlanViewport } from './use-viewport';

export const ZOOM_STEP = 1.4;

interface CanvasControlsProps {
  editor: PlanEditor;
  viewport: PlanViewport;
  readOnly?: boolean;
  onText(shape: Shape): void;
}

/** What floats over the canvas: undo and zoom along the top, and at the foot whatever can be done next. */
export function CanvasControls({ editor, viewport, readOnly, onText }: CanvasControlsProps): ReactElement {
  const styles = useStyles();
  const { tool, take, undo, redo } = editor;
  const centring = tool.name === 'centre';
  return (
    <View style={styles.over}>
      <View style={styles.top}>
        <View style={styles.pill}>
          <IconButton icon="minus" label="Zoom out" onPress={() => viewport.zoom(1 / ZOOM_STEP)} />
          <IconButton icon="add" label="Zoom in" onPress={() => viewport.zoom(ZOOM_STEP)} />
          <IconButton
            icon={LocateFixed}
            label="Pan to a point"
            selected={centring}
            onPress={() => take(centring ? SELECT : { name: 'centre' })}
          />
          <IconButton icon={Maximize} label="Show whole plan" onPress={() => viewport.fit()} />
        </View>
        {!readOnly && (
          <View style={styles.pill}>
            <IconButton icon="undo" label="Undo" disabled={!undo} onPress={() => undo?.()} />
            <IconButton icon="redo" label="Redo" disabled={!redo} onPress={() => redo?.()} />
          </View>
        )}
      </View>
      {!readOnly && <NextActions editor={editor} onText={onText} />}
    </View>
  );
}

function NextActions({ editor, onText }: Pick<CanvasControlsProps, 'editor' | 'onText'>): ReactElement {
  const styles = useStyles();
  const { tool, take, change, items, content } = editor;
  const shape = selectedItem(items, tool)?.shape;
  const hint = hintFor(tool, shape, items.length === 0 && !content.diagram.background);
  return (
    <View style={styles.foot}>
      <View role="status" aria-live="polite" style={[styles.untouchable, !!hint && styles.hint]}>
        <Text variant="label">{hint}</Text>
      </View>
      {tool.name === 'route' && tool.routeId && (
        <View style={styles.pill}>
          <Action icon="check" label="Finish route" worded onPress={() => take(SELECT)} />
        </View>
      )}
      {shape && !hint && (
        <View role="toolbar" aria-label="Selected shape" style={styles.pill}>
          <Action
            icon={Move}
            label="Move"
            onPress={() => take({ name: 'select', selectedId: shape.id, carrying: 'body' })}
          />
          {canTurn(shape) && (
            <Action icon={RotateCw} label="Turn" onPress={() => change(altered(shape, turned(shape)))} />
          )}
          {takesText(shape) && (
            <Action icon="edit" label={shape.type === 'text' ? 'Edit text' : 'Label'} onPress={() => onText(shape)} />
          )}
          <Action icon="delete" label="Delete" onPress={() => change(removed(shape))} />
        </View>
      )}
    </View>
  );
}

function Action({
  worded,
  ...button
}: Pick<ButtonProps, 'label' | 'onPress'> & { icon: IconName; worded?: boolean }): ReactElement {
  return useLayout().phone && !worded ? <IconButton {...button} /> : <Button variant="plain" {...button} />;
}

const useStyles = makeStyles((colors) => {
  const floating = { backgroundColor: colors.surface, boxShadow: '0 1px 8px rgba(0, 0, 0, 0.22)' };
  return {
    over: { position: 'absolute', inset: 10, justifyContent: 'space-between', pointerEvents: 'box-none' },
    top: {
      flexDirection: 'row-reverse',
      flexWrap: 'wrap',
      rowGap: 8,
      justifyContent: 'space-between',
      pointerEvents: 'box-none',
    },
    foot: { alignItems: 'center', gap: 8, pointerEvents: 'box-none' },
    pill: { ...floating, flexDirection: 'row', borderRadius: RADIUS.control },
    untouchable: { maxWidth: '100%', pointerEvents: 'none' },
    hint: { ...floating, paddingHorizontal: 14, paddingVertical: 8, borderRadius: RADIUS.control },
  };
});
