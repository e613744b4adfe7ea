import {
  drawShape,
  padded,
  PLAN_COLOURS,
  type Box,
  type PlanItem,
  type Point,
  type Shape,
  type TracedPicture,
} from '@airtest/domain';
import { GRID, handlesOf } from '@airtest/domain/plan-editing';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Image, Path, Rect } from 'react-native-svg';
import { canvasStyles } from '../../platform/canvas-input';
import { PALETTES } from '../../ui';
import { Marks, viewBoxOf } from '../drawing/marks';

const { accent, line, fill } = PALETTES.light;

/** One sheet of the stack. What moves in a drag has a sheet of its own, so that nothing else is drawn again. */
export function Layer({ box, children }: { box: Box; children: ReactNode }): ReactElement {
  return (
    <View style={[styles.layer, canvasStyles.layer]}>
      <Svg width="100%" height="100%" viewBox={viewBoxOf(box)}>
        {children}
      </Svg>
    </View>
  );
}

const SQUARES_TO_BOLD_LINE = 5;
const LEAST_SQUARE_PX = 6;

function gridPath({ x, y, w, h }: Box, step: number): string {
  const along = (from: number, length: number): number[] =>
    Array.from({ length: Math.ceil(length / step) }, (_, i) => (Math.ceil(from / step) + i) * step);
  return [...along(x, w).map((at) => `M${at} ${y}v${h}`), ...along(y, h).map((at) => `M${x} ${at}h${w}`)].join('');
}

export function Grid({ box, scale }: { box: Box; scale: number }): ReactElement {
  return (
    <>
      {GRID * scale >= LEAST_SQUARE_PX && <Path d={gridPath(box, GRID)} stroke={fill} strokeWidth={1 / scale} />}
      <Path d={gridPath(box, GRID * SQUARES_TO_BOLD_LINE)} stroke={line} strokeWidth={1 / scale} />
    </>
  );
}

interface TracingProps {
  traced: TracedPicture;
  uri: string;
  onLoad?: () => void;
}

export function Tracing({ traced: { box, opacity }, uri, onLoad }: TracingProps): ReactElement {
  return <Image href={{ uri }} x={box.x} y={box.y} width={box.w} height={box.h} opacity={opacity} onLoad={onLoad} />;
}

export const ShapeMarks = memo(function ShapeMarks({ shape, label, side }: Omit<PlanItem, 'shape'> & { shape: Shape }) {
  return <Marks marks={drawShape(shape, label, side)} />;
});

interface ItemsProps {
  items: readonly PlanItem[];
  hiddenId?: string;
}

export const Items = memo(
  function Items({ items, hiddenId }: ItemsProps) {
    return items.map((item) => item.shape.id !== hiddenId && <ShapeMarks key={item.shape.id} {...item} />);
  },
  (before, after) =>
    before.hiddenId === after.hiddenId &&
    before.items.length === after.items.length &&
    before.items.every((item, i) =>
      (['shape', 'label', 'side'] as const).every((key) => item[key] === after.items[i]![key]),
    ),
);

/** A point that can be taken hold of, the same size at any zoom. */
export function Handle({ at, scale, held }: { at: Point; scale: number; held?: boolean }): ReactElement {
  return (
    <Circle
      cx={at.x}
      cy={at.y}
      r={(held ? 12 : 9) / scale}
      fill={held ? accent : PLAN_COLOURS.paper}
      stroke={accent}
      strokeWidth={2.5 / scale}
    />
  );
}

export function Selection({
  shape,
  scale,
  held,
}: {
  shape: Shape;
  scale: number;
  held?: 'body' | number;
}): ReactElement {
  const { x, y, w, h } = padded(shape, 5 / scale);
  return (
    <>
      <Rect
        x={x}
        y={y}
        width={w}
        height={h}
        fill={accent}
        fillOpacity={held === 'body' ? 0.25 : 0.07}
        stroke={accent}
        strokeWidth={1.5 / scale}
        strokeDasharray={[5 / scale, 4 / scale]}
      />
      {handlesOf(shape).map((at, i) => (
        <Handle key={i} at={at} scale={scale} held={held === i} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
