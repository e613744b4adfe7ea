import type { Box, Drawing, Mark } from '@airtest/domain';
import type { ReactElement } from 'react';
import Svg, { Path, Text } from 'react-native-svg';

export const viewBoxOf = ({ x, y, w, h }: Box): string => `${x} ${y} ${w} ${h}`;

/** Marks as the children of an `Svg`. */
export function Marks({ marks }: { marks: readonly Mark[] }): ReactElement[] {
  return marks.map((mark, i) =>
    mark.kind === 'path' ? (
      <Path
        key={i}
        d={mark.d}
        fill={mark.fill ?? 'none'}
        stroke={mark.stroke}
        strokeWidth={mark.width}
        strokeDasharray={mark.dash}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    ) : (
      <Text
        key={i}
        x={mark.x}
        y={mark.y}
        fill={mark.colour}
        fontFamily="sans-serif"
        fontSize={mark.size}
        fontWeight={mark.bold ? '600' : '400'}
        textAnchor={mark.anchor}
      >
        {mark.text}
      </Text>
    ),
  );
}

/** A drawing scaled to fit its parent. */
export function DrawingView({ drawing }: { drawing: Drawing }): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox={viewBoxOf(drawing.bounds)}>
      <Marks marks={drawing.marks} />
    </Svg>
  );
}
