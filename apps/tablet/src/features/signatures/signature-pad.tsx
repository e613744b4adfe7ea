import { distance, drawStroke, PAD, PLAN_COLOURS, toFlat, type Ink, type Point } from '@airtest/domain';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { View, type ViewInstance } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { canvasStyles, useOwnDrags } from '../../platform/canvas-input';
import { FieldFrame, makeStyles, PALETTES, RADIUS, Text } from '../../ui';
import { Marks, viewBoxOf } from '../drawing/marks';
import { useFingers } from '../drawing/use-fingers';
import { useKeyPen } from './use-key-pen';

/** Closer points add nothing that can be seen, and a slow hand would make thousands. */
const LEAST_STEP = 2;
const SIGNING_LINE = 'M32 192 H568 M34 164 l14 14 m0 -14 l-14 14';

interface SignaturePadProps {
  value: Ink;
  onChange(ink: Ink): void;
  error?: string;
}

/** Ink is kept in the pad's own units and never in pixels, so that turning the tablet only rescales it. */
export function SignaturePad({ value, onChange, error }: SignaturePadProps): ReactElement {
  const styles = useStyles();
  const pad = useRef<ViewInstance>(null);
  useOwnDrags(pad, 'all');
  const widthPx = useRef<number>(PAD.w);
  const trail = useRef<Point[]>([]);
  const [stroke, setStroke] = useState<number[]>();
  const { pen, keys } = useKeyPen(value, onChange);
  const dry = useMemo(() => <Marks marks={value.map((done) => drawStroke(done))} />, [value]);

  function reach(finger: Point): void {
    const onPad = (px: number, most: number): number => Math.min(most, Math.max(0, (px * PAD.w) / widthPx.current));
    const point = { x: onPad(finger.x, PAD.w), y: onPad(finger.y, PAD.h) };
    const last = trail.current.at(-1);
    if (last && distance(last, point) < LEAST_STEP) return;
    trail.current.push(point);
    setStroke(toFlat(trail.current));
  }

  const fingers = useFingers({
    onDown: reach,
    onMove: ([pen]) => reach(pen!),
    onUp() {
      onChange([...value, toFlat(trail.current.splice(0))]);
      setStroke(undefined);
    },
  });

  return (
    <FieldFrame label="Signature" error={error}>
      <View style={[styles.edge, !!error && styles.invalid]}>
        <View
          {...fingers}
          {...keys}
          ref={pad}
          accessible
          role="img"
          aria-label="Signature pad"
          onLayout={({ nativeEvent }) => (widthPx.current = nativeEvent.layout.width)}
          style={[styles.pad, canvasStyles.surface]}
        >
          <View style={styles.ink}>
            <Svg width="100%" height="100%" viewBox={viewBoxOf(PAD)}>
              <Path d={SIGNING_LINE} stroke={PALETTES.light.line} strokeWidth={2} />
              {dry}
              {stroke && <Marks marks={[drawStroke(stroke)]} />}
              {pen && <Circle cx={pen.x} cy={pen.y} r={6} fill={PALETTES.light.accent} />}
            </Svg>
            {pen && (
              <Text variant="caption" style={styles.keys}>
                Arrow keys draw. With Shift they move the pen.
              </Text>
            )}
          </View>
        </View>
      </View>
    </FieldFrame>
  );
}

const useStyles = makeStyles((colors) => ({
  edge: { borderWidth: 2, borderColor: colors.line, borderRadius: RADIUS.control, overflow: 'hidden' },
  invalid: { borderColor: colors.fail },
  pad: {
    width: '100%',
    aspectRatio: PAD.w / PAD.h,
    backgroundColor: PLAN_COLOURS.paper,
    outlineColor: PALETTES.light.accent,
    outlineOffset: -4,
  },
  keys: { position: 'absolute', top: 8, left: 12, right: 12, color: PALETTES.light.muted },
  ink: { position: 'absolute', inset: 0, pointerEvents: 'none' },
}));
