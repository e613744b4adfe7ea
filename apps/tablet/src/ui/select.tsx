import { useId, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Choice, type ChoiceProps } from './choice';
import { FieldFrame } from './field-frame';
import { Icon } from './icon';
import { Sheet } from './sheet';
import { Text } from './text';
import { SearchField } from './text-field';
import { makeStyles, RADIUS, SIZE } from './theme';
import { Touchable } from './touchable';
import { useAction } from './use-action';

const SEARCH_FROM = 10;
const MOST_SHOWN = 50;

interface SelectProps<T> extends ChoiceProps<T> {
  placeholder?: string;
  /** What to do when there are no options. */
  empty?: string;
}

/** One of many, chosen in a sheet. */
export function Select<T>(props: SelectProps<T>): ReactElement {
  const { options, value, onChange, disabled, placeholder = 'Choose', empty, ...frame } = props;
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const listId = useId();
  const chosen = options.find((option) => option.value === value);
  return (
    <FieldFrame {...frame}>
      <Touchable
        role="combobox"
        aria-label={frame.label}
        aria-expanded={open}
        {...{ 'aria-haspopup': 'dialog', 'aria-controls': open ? listId : undefined }}
        accessibilityHint={chosen?.label}
        disabled={disabled}
        feedback="dim"
        onPress={() => setOpen(true)}
        style={[styles.box, !!frame.error && styles.invalid]}
      >
        <Text color={chosen ? 'text' : 'muted'} numberOfLines={2} style={styles.value}>
          {chosen?.label ?? placeholder}
        </Text>
        <Icon name="down" color="accent" />
      </Touchable>
      {open && (
        <OptionSheet
          {...{ label: frame.label, options, value, onChange, empty, listId }}
          onClose={() => setOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

export function OptionSheet<T>({
  label,
  options,
  value,
  onChange,
  empty,
  listId,
  onClose,
}: SelectProps<T> & { listId?: string; onClose(): void }): ReactElement {
  const [search, setSearch] = useState('');
  const wanted = search.trim().toLowerCase();
  const found = options.filter((option) => `${option.label} ${option.detail ?? ''}`.toLowerCase().includes(wanted));
  const choose = (picked: T): unknown => {
    onClose();
    return onChange(picked);
  };
  const takeOnlyMatch = useAction(() => found.length === 1 && choose(found[0]!.value));
  return (
    <Sheet title={label} onClose={onClose}>
      {options.length >= SEARCH_FROM && (
        <SearchField label="Search" value={search} onChangeText={setSearch} onSubmit={takeOnlyMatch.run} />
      )}
      <View id={listId}>
        {found.length > 0 ? (
          <Choice label={label} hideLabel options={found.slice(0, MOST_SHOWN)} value={value} onChange={choose} />
        ) : (
          <Text color="muted">
            {wanted ? `Nothing matches "${search.trim()}".` : (empty ?? 'There is nothing to choose from.')}
          </Text>
        )}
      </View>
      {found.length > MOST_SHOWN && (
        <Text variant="caption" color="muted">{`Search to see the other ${found.length - MOST_SHOWN}.`}</Text>
      )}
    </Sheet>
  );
}

const useStyles = makeStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: SIZE.target + 4,
    paddingHorizontal: 12,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.fill,
    outlineOffset: -2,
  },
  invalid: { borderColor: colors.fail },
  value: { flex: 1 },
}));
