import { Children, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface FlowProps extends ViewProps {
  gap?: number;
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
}

export function Column({ gap = 16, grow, style, ...rest }: FlowProps): ReactElement {
  return <View {...rest} style={[{ gap }, grow && styles.grow, style]} />;
}

export function Inline({ gap = 8, grow, wrap, style, ...rest }: FlowProps & { wrap?: boolean }): ReactElement {
  return <View {...rest} style={[styles.inline, { gap }, wrap && styles.wrap, grow && styles.grow, style]} />;
}

/** Equal columns that stack when there is not `min` for each. */
export function Columns({
  min = 220,
  gap = 16,
  children,
}: Pick<FlowProps, 'gap' | 'children'> & { min?: number }): ReactElement {
  return (
    <View style={[styles.columns, { gap }]}>
      {Children.map(children, (child) => child && <View style={[styles.cell, { flexBasis: min }]}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  columns: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
