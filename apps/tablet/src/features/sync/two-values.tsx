import { capitalised } from '@airtest/domain';
import type { ValueChange } from '@airtest/domain/audit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Columns, makeStyles, RADIUS, Text } from '../../ui';

interface Side {
  title: string;
  byline?: string;
  /** Said in place of the values. */
  absent?: string;
}

export const labelled = (field: string, value: string): string =>
  `${field && `${capitalised(field)}: `}${value || 'none'}`;

/** Two versions of a record side by side, showing only the values in which they differ. */
export function TwoValues(props: { before: Side; after: Side; changes: ValueChange[] }): ReactElement {
  const styles = useStyles();
  return (
    <Columns min={240} gap={12}>
      {(['before', 'after'] as const).map((side) => (
        <View key={side} role="group" aria-label={props[side].title} style={styles.side}>
          <Text variant="label" color="muted">
            {props[side].title}
          </Text>
          {props[side].absent || props.changes.length === 0 ? (
            <Text>{props[side].absent ?? 'Differs only in detail'}</Text>
          ) : (
            props.changes.map((change) => (
              <Text key={change.field} tabular>
                {labelled(change.field, change[side])}
              </Text>
            ))
          )}
          {props[side].byline ? (
            <Text variant="caption" color="muted">
              {props[side].byline}
            </Text>
          ) : null}
        </View>
      ))}
    </Columns>
  );
}

const useStyles = makeStyles((colors) => ({
  side: { flexGrow: 1, gap: 4, padding: 12, borderRadius: RADIUS.control, backgroundColor: colors.ground },
}));
