import { TEMPLATE_LIMITS, type Titled } from '@airtest/domain';
import type { ReactElement } from 'react';
import { Column, IconButton, Inline, TextField } from '../../ui';

interface OrderedListProps<Id extends string> {
  names: Record<Id, string>;
  /** What one of them is called: "section". */
  noun: string;
  items: Titled<Id>[];
  onChange(items: Titled<Id>[]): void;
  removable?: (id: Id) => boolean;
}

/** Sections or columns, each of which can be renamed and moved. */
export function OrderedList<Id extends string>({
  names,
  noun,
  items,
  onChange,
  removable,
}: OrderedListProps<Id>): ReactElement {
  const swap = (a: number, b: number): void =>
    onChange(items.map((item, i) => items[i === a ? b : i === b ? a : i] ?? item));
  return (
    <Column gap={8}>
      {items.map(({ id, title }, i) => (
        <Inline key={id} gap={0}>
          <TextField
            label={`Title of the ${names[id]} ${noun}`}
            hideLabel
            style={{ flex: 1 }}
            placeholder={names[id]}
            maxLength={TEMPLATE_LIMITS.titleLength}
            value={title ?? names[id]}
            onChangeText={(text) => onChange(items.map((item) => (item.id === id ? { id, title: text } : item)))}
          />
          <IconButton icon="moveUp" label={`Move ${names[id]} up`} disabled={i === 0} onPress={() => swap(i, i - 1)} />
          <IconButton
            icon="moveDown"
            label={`Move ${names[id]} down`}
            disabled={i === items.length - 1}
            onPress={() => swap(i, i + 1)}
          />
          {removable && (
            <IconButton
              icon="close"
              label={`Remove the ${names[id]} ${noun}`}
              disabled={!removable(id)}
              onPress={() => onChange(items.filter((item) => item.id !== id))}
            />
          )}
        </Inline>
      ))}
    </Column>
  );
}
