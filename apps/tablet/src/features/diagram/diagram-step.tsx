import { drawPlan, Refusal, type Picture, type Shape, type WithId } from '@airtest/domain';
import {
  added,
  altered,
  savePlanPicture,
  SELECT,
  tapPlan,
  type PlanScene,
  type ToolResult,
} from '@airtest/domain/plan-editing';
import { useNavigation } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useFileUri, useWorkspace } from '../../data';
import type { KeyPress } from '../../platform/canvas-input/types';
import { Button, makeStyles, Notice, RADIUS, showToast, useLayout } from '../../ui';
import { useHub, type StepProps } from '../hub/hub-context';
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
  const { phone, short } = useLayout();
  const { actor, files } = useWorkspace();
  const { act } = useHub();
  const editor = usePlanEditor(stored, save);
  const { content, items, tool, take, change } = editor;
  const { diagram } = content;
  const viewport = useViewport(content);
  const background = useFileUri(diagram.background?.file);
  const png = usePlanPng();
  const canvas = useRef<CarryIn>(null);
  const [open, setOpen] = useState<'stamps' | 'trace'>();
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
  const saveButton = unsaved && <Button label="Save diagram" variant="primary" large={!short} onPress={saveDiagram} />;
  const footer = (
    <>
      {!(phone && unsaved) && <NextStep variant={unsaved ? 'secondary' : 'primary'} />}
      {saveButton}
    </>
  );
  return (
    <StepScreen
      width="full"
      scroll={false}
      actions={!readOnly && short && saveButton}
      footer={readOnly || short ? null : footer}
    >
      {background.missing && (
        <Notice tone="warn" message="The traced photo is not on this device. Sync to fetch it, or remove it." />
      )}
      <View style={styles.frame}>
        {!readOnly && (
          <ToolBar tool={tool} onTool={take} onStamps={() => setOpen('stamps')} onTrace={() => setOpen('trace')} />
        )}
        <View style={styles.paper}>
          <PlanCanvas
            ref={canvas}
            {...{ editor, scene, viewport, readOnly, onResult, onKey }}
            backgroundUri={background.uri}
          />
          <CanvasControls editor={editor} viewport={viewport} readOnly={readOnly} onText={setWriting} />
        </View>
        {!readOnly && <MarkerTray editor={editor} canvas={canvas} />}
        {open === 'stamps' && (
          <StampPalette
            onPick={(stamp) => {
              take({ name: 'stamp', stamp });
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
  paper: { flex: 1 },
}));
