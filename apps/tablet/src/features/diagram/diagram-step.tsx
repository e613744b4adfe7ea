import { drawPlan, Refusal, type Picture, type Shape, type WithId } from '@airtest/domain';
import {
  added,
  altered,
  savePlanPicture,
  SELECT,
  tapPlan,
  type PlanScene,
  type PlanTool,
  type ToolResult,
} from '@airtest/domain/plan-editing';
import { useNavigation } from 'expo-router';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { View, type ViewInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFileUri, useWorkspace } from '../../data';
import type { KeyPress } from '../../platform/canvas-input/types';
import { focusWithin, isByTouch } from '../../platform/focus';
import { Button, makeStyles, Notice, RADIUS, showToast, useLayout } from '../../ui';
import { useHub, type StepProps } from '../hub/hub-context';
import { StepSheet } from '../hub/step-list';
import { NextStep, StepScreen } from '../hub/step-screen';
import { CanvasControls } from './canvas-controls';
import { MarkerTray } from './marker-tray';
import { PlanCanvas } from './plan-canvas';
import { commandFor } from './plan-keys';
import { StampPalette } from './stamp-palette';
import { TextSheet } from './text-sheet';
import { ToolBar } from './tool-bar';
import { TraceSheet } from './trace-sheet';
import { usePlanEditor } from './use-plan-editor';
import type { CarryIn } from './use-plan-gestures';
import { usePlanPng } from './use-plan-png';
import { useViewport } from './use-viewport';

const FINGERTIP_PX = 24;

export function DiagramStep({ content: stored, readOnly, save }: StepProps): ReactElement {
  const styles = useStyles();
  const { phone } = useLayout();
  const insets = useSafeAreaInsets();
  const { actor, files } = useWorkspace();
  const { act, wholeScreen } = useHub();
  const editor = usePlanEditor(stored, save);
  const { content, items, tool, take, change } = editor;
  const { diagram } = content;
  const viewport = useViewport(content);
  const background = useFileUri(diagram.background?.file);
  const png = usePlanPng();
  const canvas = useRef<CarryIn>(null);
  const paper = useRef<ViewInstance>(null);
  const [open, setOpen] = useState<'stamps' | 'trace' | 'steps'>();
  const [writing, setWriting] = useState<Shape | WithId<Shape>>();
  const scene: PlanScene = {
    items,
    reach: FINGERTIP_PX / (viewport.shown?.view.scale ?? 1),
    newId: () => actor.newId(),
  };

  // iOS would take a wall drawn from left to right for a swipe back.
  const navigation = useNavigation();
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);

  /** Whatever is taken up is used on the canvas, so a keyboard goes there with it. */
  const takeUp = useCallback(
    (next: PlanTool): void => {
      take(next);
      if (!isByTouch()) focusWithin(paper);
    },
    [take],
  );

  function onResult(result: ToolResult): void {
    take(result.tool);
    change(result.change);
    setWriting(result.awaitingText);
    if (result.centreOn) viewport.centreOn(result.centreOn);
  }

  function onKey(press: KeyPress): boolean {
    const command = commandFor(press, {
      editor,
      viewport,
      readOnly,
      tapMiddle: () => onResult(tapPlan(scene, tool, viewport.middle)),
    });
    command?.();
    return command !== undefined;
  }

  function write(shape: Shape): void {
    if (writing && 'id' in writing) return change(altered(writing, shape));
    const id = actor.newId();
    onResult({ tool: { name: 'select', selectedId: id }, change: added(id, shape) });
  }

  function trace(picture: Picture | undefined): void {
    change({ of: 'background', before: diagram.background, after: picture });
    viewport.fit({ ...content, diagram: { background: picture } });
    setOpen(undefined);
  }

  async function saveDiagram(): Promise<void> {
    const plan = drawPlan(content);
    if (!plan) throw new Refusal('There is nothing on the plan yet.');
    if (plan.background && !background.uri) throw new Refusal('The traced photo is not on this device.');
    take(SELECT);
    const file = await files.add(content.id, await png.capture(plan, background.uri), 'png');
    await act((latest) => savePlanPicture(latest, file));
    showToast('Diagram saved.');
  }

  const unsaved = !diagram.png && (items.length > 0 || !!diagram.background);
  const saveButton = unsaved && (
    <Button label="Save diagram" variant="primary" large={!wholeScreen} onPress={saveDiagram} />
  );
  const footer = (
    <>
      {!(phone && unsaved) && <NextStep variant={unsaved ? 'secondary' : 'primary'} />}
      {saveButton}
    </>
  );
  return (
    <StepScreen width="full" scroll={false} footer={readOnly ? null : footer}>
      {background.missing && (
        <Notice tone="warn" message="The traced photo is not on this device. Sync to fetch it, or remove it." />
      )}
      <View style={[styles.frame, wholeScreen && [styles.wholeScreen, { paddingTop: insets.top }]]}>
        {!readOnly && (
          <ToolBar
            tool={tool}
            onTool={takeUp}
            onStamps={() => setOpen('stamps')}
            onTrace={() => setOpen('trace')}
            onSteps={wholeScreen ? () => setOpen('steps') : undefined}
          />
        )}
        <View style={styles.fill}>
          <View ref={paper} style={styles.fill}>
            <PlanCanvas
              ref={canvas}
              {...{ editor, scene, viewport, readOnly, onResult, onKey }}
              backgroundUri={background.uri}
            />
            <CanvasControls editor={editor} viewport={viewport} readOnly={readOnly} onText={setWriting} />
          </View>
          {!readOnly && (
            <View style={styles.foot}>
              <MarkerTray editor={editor} canvas={canvas} onTool={takeUp} />
              {wholeScreen && <View style={styles.action}>{saveButton || <NextStep large={false} />}</View>}
            </View>
          )}
        </View>
        {open === 'stamps' && (
          <StampPalette
            onPick={(stamp) => {
              takeUp({ name: 'stamp', stamp });
              setOpen(undefined);
            }}
            onClose={() => setOpen(undefined)}
          />
        )}
        {png.offScreen}
      </View>
      {open === 'trace' && (
        <TraceSheet
          testId={content.id}
          tracing={!!diagram.background}
          onTrace={trace}
          onClose={() => setOpen(undefined)}
        />
      )}
      {open === 'steps' && <StepSheet onClose={() => setOpen(undefined)} />}
      {writing && <TextSheet shape={writing} onDone={write} onClose={() => setWriting(undefined)} />}
    </StepScreen>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: {
    flex: 1,
    marginTop: -8,
    marginBottom: 12,
    overflow: 'hidden',
    borderRadius: RADIUS.group,
    backgroundColor: colors.surface,
  },
  wholeScreen: { flexDirection: 'row', marginTop: -12, marginBottom: 0, marginHorizontal: -16, borderRadius: 0 },
  fill: { flex: 1, minWidth: 0 },
  foot: { flexDirection: 'row', alignItems: 'center', borderTopWidth: 1, borderTopColor: colors.line },
  action: { padding: 8 },
}));
