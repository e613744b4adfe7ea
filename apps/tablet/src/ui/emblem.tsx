import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors, type ColorName } from './theme';

const CROSS = 'M4 50H96M50 4V96';
const TICKS = [20, 30, 40, 60, 70, 80]
  .map((at) => {
    const half = at % 20 === 0 ? 3 : 5;
    return `M${at} ${50 - half}v${2 * half}M${50 - half} ${at}h${2 * half}`;
  })
  .join('');

/** The Walton-Beckett graticule: a ring with a ticked cross. */
export function Emblem({ size = 72, color = 'accent' }: { size?: number; color?: ColorName }): ReactElement {
  const stroke = useColors()[color];
  const weight = size < 48 ? 1.8 : 1;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100" fill="none">
        <Circle cx={50} cy={50} r={42} stroke={stroke} strokeWidth={4 * weight} />
        <Path d={CROSS + TICKS} stroke={stroke} strokeWidth={2 * weight} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
