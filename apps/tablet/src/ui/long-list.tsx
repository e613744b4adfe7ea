import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Divider } from './group';
import { makeStyles, RADIUS } from './theme';

interface LongListProps<T> {
  items: readonly T[];
  keyOf(item: T): string;
  /** A `Row`. Rows are recycled, so it must keep no state of its own. */
  renderItem(item: T): ReactElement;
  header?: ReactElement;
  empty?: ReactElement;
}

/**
 * A group of any length that draws only the rows in sight, for a `Screen` with `scroll={false}`. It is left out of the
 * index so that the list library stays off the start-up path.
 */
export function LongList<T>({ items, keyOf, renderItem, header, empty }: LongListProps<T>): ReactElement {
  const styles = useStyles();
  return (
    <FlashList
      tabIndex={0}
      data={items}
      keyExtractor={keyOf}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListFooterComponent={<View style={styles.footer} />}
      ListEmptyComponent={empty}
      renderItem={({ item, index }) => (
        <View style={[styles.item, index === 0 && styles.first, index === items.length - 1 && styles.last]}>
          {index > 0 && <Divider />}
          {renderItem(item)}
        </View>
      )}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  header: { gap: 24, paddingBottom: 16 },
  footer: { paddingVertical: 16 },
  item: { backgroundColor: colors.surface, overflow: 'hidden' },
  first: { borderTopLeftRadius: RADIUS.group, borderTopRightRadius: RADIUS.group },
  last: { borderBottomLeftRadius: RADIUS.group, borderBottomRightRadius: RADIUS.group },
}));
