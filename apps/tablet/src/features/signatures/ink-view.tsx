import { drawInk, PAD, PLAN_COLOURS, type Ink } from '@airtest/domain';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../ui';
import { DrawingView } from '../drawing/marks';

interface InkViewProps {
  ink: Ink;
  /** The accessible name, such as "Analyst’s signature". */
  label: string;
  height?: number;
}

/** A signature on white, as it will print. */
export function InkView({ ink, label, height = 72 }: InkViewProps): ReactElement {
  const drawing = useMemo(() => drawInk(ink), [ink]);
  return (
    <View accessible role="img" aria-label={label} style={[styles.paper, { height, width: (height * PAD.w) / PAD.h }]}>
      <DrawingView drawing={drawing} />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { maxWidth: '100%', padding: 6, borderRadius: RADIUS.control, backgroundColor: PLAN_COLOURS.paper },
});
