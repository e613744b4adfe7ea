import { PLAN_COLOURS, tracedPicture } from '@airtest/domain';
import { selectedItem, visibleBox, zoomedAbout, type PlanScene, type ToolResult } from '@airtest/domain/plan-editing';
import { useImperativeHandle, useMemo, useRef, type ReactElement, type Ref } from 'react';
import { View, type ViewInstance } from 'react-native';
import { canvasStyles, useOwnDrags, useWheelAndKeys } from '../../platform/canvas-input';
import type { KeyPress } from '../../platform/canvas-input/types';
import { makeStyles } from '../../ui';
import { Grid, Handle, Items, Layer, Selection, ShapeMarks, Tracing } from './plan-layers';
import type { PlanEditor } from './use-plan-editor';
import { usePlanGestures, type CarryIn } from './use-plan-gestures';
import type { PlanViewport } from './use-viewport';

interface PlanCanvasProps {
  ref: Ref<CarryIn>;
  editor: PlanEditor;
  scene: PlanScene;
  viewport: PlanViewport;
  backgroundUri?: string;
  readOnly?: boolean;
  onResult(result: ToolResult): void;
  onKey(press: KeyPress): boolean;
}

/** Holds the drag in progress itself, so that nothing outside it is rendered again until the drop. */
export function PlanCanvas(props: PlanCanvasProps): ReactElement {
  const { ref, editor, scene, viewport, backgroundUri, readOnly, onResult, onKey } = props;
  const { items, sources, tool } = editor;
  const { diagram } = editor.content;
  const styles = useStyles();
  const canvas = useRef<ViewInstance>(null);
  const { fingers, carryIn, ghost } = usePlanGestures({
    canvas,
    scene,
    tool: readOnly ? undefined : tool,
    viewport,
    onResult,
  });
  useImperativeHandle(ref, () => carryIn);
  useOwnDrags(canvas, 'all');
  useWheelAndKeys(canvas, { onKey, onWheel: ({ at, zoom }) => viewport.update((view) => zoomedAbout(view, at, zoom)) });

  const { shown } = viewport;
  const liftedId = ghost?.liftedId;
  const selected = useMemo(() => selectedItem(items, tool)?.shape, [items, tool]);
  const stored = useMemo(() => {
    if (!shown) return null;
    const box = visibleBox(shown.view, shown.size);
    const [markers, drawn] = [true, false].map((wanted) =>
      items.filter(({ shape }) => (shape.type === 'marker') === wanted),
    );
    const markerLifted = markers!.some(({ shape }) => shape.id === liftedId);
    return (
      <>
        <Layer box={box}>
          <Grid box={box} scale={shown.view.scale} />
          {diagram.background && backgroundUri && (
            <Tracing traced={tracedPicture(diagram.background)} uri={backgroundUri} />
          )}
          <Items items={drawn!} hiddenId={markerLifted ? undefined : liftedId} />
        </Layer>
        <Layer box={box}>
          <Items items={markers!} hiddenId={liftedId} />
        </Layer>
      </>
    );
  }, [shown, items, liftedId, diagram.background, backgroundUri]);

  return (
    <View
      {...fingers}
      ref={canvas}
      role="application"
      aria-label="Diagram canvas"
      tabIndex={0}
      onLayout={({ nativeEvent: { layout } }) => viewport.resize({ w: layout.width, h: layout.height })}
      style={[styles.canvas, canvasStyles.surface]}
    >
      {stored}
      {shown && (
        <Layer box={visibleBox(shown.view, shown.size)}>
          {ghost && <ShapeMarks shape={ghost.shape} label={sources.get(ghost.shape.refId ?? '')?.label} />}
          {!ghost && selected && tool.name === 'select' && (
            <Selection shape={selected} scale={shown.view.scale} held={tool.carrying} />
          )}
          {!ghost && 'from' in tool && tool.from && <Handle at={tool.from} scale={shown.view.scale} held />}
        </Layer>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  canvas: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: PLAN_COLOURS.paper,
    outlineColor: colors.accent,
    outlineOffset: -2,
  },
}));
