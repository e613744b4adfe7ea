import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from './group';
import { Icon } from './icon';
import { Text } from './text';
import { makeStyles, RADIUS, SIZE, useLayout } from './theme';
import { Touchable } from './touchable';

export interface TableColumn<T> {
  title: string;
  cell(item: T): ReactNode;
  /** The least width that it needs, and its share of any more. */
  width?: number;
  numeric?: boolean;
}

interface TableProps<T> {
  label: string;
  /** The first column is the row's title when the table is too narrow for columns. */
  columns: TableColumn<T>[];
  items: readonly T[];
  keyOf(item: T): string;
  onPress?: (item: T) => unknown;
}

const COLUMN_PX = 110;
const GAP_PX = 12;

/** A table where its columns fit, and a list of labelled values where they do not. */
export function Table<T>({ label, columns, items, keyOf, onPress }: TableProps<T>): ReactElement {
  const styles = useStyles();
  const layout = useLayout();
  const [width, setWidth] = useState<number>();
  const needed = columns.reduce((sum, column) => sum + (column.width ?? COLUMN_PX) + GAP_PX, onPress ? 50 : 20);
  const stacked = (width ?? layout.width) < needed;
  // A row that can be pressed is a button, and a button cannot hold cells.
  const grid = !stacked && !onPress;
  const share = ({ width = COLUMN_PX, numeric }: TableColumn<T>): object => [
    { flex: width },
    styles.cell,
    numeric && styles.end,
  ];

  const cells = (item: T): ReactNode =>
    stacked ? (
      <StackedCells columns={columns} item={item} />
    ) : (
      columns.map((column, index) => (
        <View key={column.title} role={grid ? 'cell' : undefined} style={share(column)}>
          <Cell strong={index === 0} numeric={column.numeric}>
            {column.cell(item)}
          </Cell>
        </View>
      ))
    );

  return (
    <View
      role={grid ? 'table' : 'group'}
      aria-label={label}
      style={styles.table}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || undefined)}
    >
      {!stacked && (
        <View role={grid ? 'row' : undefined} style={[styles.row, styles.head]}>
          {columns.map((column) => (
            <View key={column.title} role={grid ? 'columnheader' : undefined} style={share(column)}>
              <Text variant="label" color="muted" align={column.numeric ? 'right' : undefined}>
                {column.title}
              </Text>
            </View>
          ))}
          {onPress && <View style={styles.chevron} />}
        </View>
      )}
      {items.map((item, index) => (
        <Fragment key={keyOf(item)}>
          {(index > 0 || !stacked) && <Divider />}
          {onPress ? (
            <Touchable onPress={() => onPress(item)} style={styles.row}>
              {cells(item)}
              <Icon name="forward" color="muted" size={18} />
            </Touchable>
          ) : (
            <View role={grid ? 'row' : undefined} style={styles.row}>
              {cells(item)}
            </View>
          )}
        </Fragment>
      ))}
    </View>
  );
}

function StackedCells<T>({ columns, item }: { columns: TableColumn<T>[]; item: T }): ReactElement {
  const styles = useStyles();
  const [first, ...others] = columns;
  return (
    <View style={styles.stack}>
      <Cell strong>{first?.cell(item)}</Cell>
      {others.map((column) => {
        const value = column.cell(item);
        return value || value === 0 ? (
          <View key={column.title} style={styles.pair}>
            <Text variant="caption" color="muted">
              {column.title}
            </Text>
            <View style={[styles.stack, styles.end]}>
              <Cell numeric>{value}</Cell>
            </View>
          </View>
        ) : null;
      })}
    </View>
  );
}

function Cell({ strong, numeric, children }: { strong?: boolean; numeric?: boolean; children: ReactNode }): ReactNode {
  if (typeof children !== 'string' && typeof children !== 'number') return children;
  return (
    <Text variant={strong ? 'headline' : 'body'} align={numeric ? 'right' : undefined} tabular={numeric}>
      {children}
    </Text>
  );
}

const useStyles = makeStyles((colors) => ({
  table: { backgroundColor: colors.surface, borderRadius: RADIUS.group, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP_PX,
    minHeight: SIZE.row,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  head: { minHeight: 44 },
  cell: { minWidth: 0 },
  end: { alignItems: 'flex-end' },
  chevron: { width: 18 },
  stack: { flex: 1, gap: 4 },
  pair: { flexDirection: 'row', alignItems: 'center', gap: 16 },
}));
