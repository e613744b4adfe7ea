import { PLAN_COLOURS, type PlanDrawing } from '@airtest/domain';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewInstance } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { capturePng } from '../../platform/view-capture';
import { Marks, viewBoxOf } from '../drawing/marks';
import { Tracing } from './plan-layers';

const LONG_SIDE_PX = 1400;
/** Laid out at half size, since a device draws two or three pixels to each of a layout's. */
const DENSITY = 2;

interface Sitting {
  plan: PlanDrawing;
  backgroundUri?: string;
  onDrawn(): void;
}

function pixelsOf({ bounds: { w, h } }: PlanDrawing): { width: number; height: number } {
  const scale = LONG_SIDE_PX / Math.max(w, h);
  return { width: Math.ceil(w * scale), height: Math.ceil(h * scale) };
}

/** Captures the whole plan from a copy drawn off screen, never from the part that happens to be showing. */
export function usePlanPng(): {
  offScreen?: ReactElement;
  capture(plan: PlanDrawing, backgroundUri?: string): Promise<Uint8Array>;
} {
  const view = useRef<ViewInstance>(null);
  const [sitting, setSitting] = useState<Sitting>();

  async function capture(plan: PlanDrawing, backgroundUri?: string): Promise<Uint8Array> {
    await new Promise<void>((onDrawn) => setSitting({ plan, backgroundUri, onDrawn }));
    return capturePng(view.current!, pixelsOf(plan)).finally(() => setSitting(undefined));
  }

  if (!sitting) return { capture };
  const { plan, backgroundUri, onDrawn } = sitting;
  const { bounds, marks, background } = plan;
  const { width, height } = pixelsOf(plan);
  const traced =
    background && backgroundUri ? <Tracing traced={background} uri={backgroundUri} onLoad={onDrawn} /> : undefined;
  const offScreen = (
    <View ref={view} aria-hidden collapsable={false} style={styles.offScreen} onLayout={traced ? undefined : onDrawn}>
      <Svg width={width / DENSITY} height={height / DENSITY} viewBox={viewBoxOf(bounds)} preserveAspectRatio="none">
        <Rect x={bounds.x} y={bounds.y} width={bounds.w} height={bounds.h} fill={PLAN_COLOURS.paper} />
        {traced}
        <Marks marks={marks} />
      </Svg>
    </View>
  );
  return { offScreen, capture };
}

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', top: 0, left: -2 * LONG_SIDE_PX },
});
