import type { Placement } from '@airtest/domain';
import type { FormItem } from '@airtest/report';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { canvasStyles } from '../../../platform/canvas-input';
import { Empty, Group, Icon, Row, SearchField, SIZE } from '../../../ui';
import { useDrag } from './use-drag';

export interface Carrying {
  /** With no place, the item was tapped. */
  onPlace(item: FormItem, at?: { x: number; y: number }): void;
  onCarry(carried?: { item: FormItem; x: number; y: number }): void;
}

function Entry({ item, placed, onPlace, onCarry }: Carrying & { item: FormItem; placed: boolean }): ReactElement {
  const drag = useDrag({
    onStart: () => undefined,
    onMove: ({ x, y }) => onCarry({ item, x, y }),
    onCancel: () => onCarry(),
    onEnd({ x, y }, dragged) {
      onCarry();
      onPlace(item, dragged ? { x, y } : undefined);
    },
  });
  return (
    <Row
      title={item.label}
      name={`Place ${item.label}`}
      icon={placed ? 'check' : 'add'}
      iconColor={placed ? 'muted' : 'accent'}
      onPress={() => onPlace(item)}
      actions={
        <View {...drag} testID={`Drag ${item.label}`} style={[styles.grip, canvasStyles.surface]}>
          <Icon name={GripVertical} color="muted" />
        </View>
      }
    />
  );
}

interface ListProps extends Carrying {
  items: FormItem[];
  /** The ids of those on the form, one to a line. */
  placed: string;
}

const List = memo(function List({ items, placed, ...carrying }: ListProps): ReactElement {
  const [search, setSearch] = useState('');
  const onForm = new Set(placed.split('\n'));
  const words = search.toLowerCase().split(/\s+/);
  const found = items.filter(({ label, group }) =>
    words.every((word) => `${label} ${group}`.toLowerCase().includes(word)),
  );
  return (
    <>
      <SearchField label="Find an item" hideLabel placeholder="Find an item" value={search} onChangeText={setSearch} />
      {[...new Set(found.map(({ group }) => group))].map((group) => (
        <Group key={group} title={group}>
          {found
            .filter((item) => item.group === group)
            .map((item) => (
              <Entry key={item.id} item={item} placed={onForm.has(item.id)} {...carrying} />
            ))}
        </Group>
      ))}
      {found.length === 0 && <Empty icon="search" message="Nothing matches. Try fewer words." />}
    </>
  );
});

/** Everything that can go on the form. Tap one to add it, or drag it across by its grip. */
export function Palette({
  items,
  placements,
  ...carrying
}: Carrying & { items: FormItem[]; placements: Placement[] }): ReactElement {
  // The list is long, and would otherwise be drawn again at every step of a drag.
  const latest = useRef(carrying);
  useEffect(() => void (latest.current = carrying));
  const [steady] = useState<Carrying>({
    onPlace: (item, at) => latest.current.onPlace(item, at),
    onCarry: (carried) => latest.current.onCarry(carried),
  });
  return <List items={items} placed={placements.map(({ item }) => item).join('\n')} {...steady} />;
}

const styles = StyleSheet.create({
  grip: { width: SIZE.target, height: SIZE.target, alignItems: 'center', justifyContent: 'center' },
});
