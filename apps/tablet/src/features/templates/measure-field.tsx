import { rangeMessage, requireQuantity, unlessRefused, type Quantity } from '@airtest/domain';
import { useState, type ReactElement } from 'react';
import { NumberField } from '../../ui';

interface MeasureFieldProps {
  quantity: Quantity;
  value: number;
  onChange(value: number): void;
  /** What is typed is not a number in range. */
  onInvalid?: () => void;
}

const read = (quantity: Quantity, text: string): number | undefined =>
  unlessRefused(() => Number(requireQuantity(quantity, text)));

/** A number that takes effect as it is typed, and follows `value` when something else, such as a drag, changes it. */
export function MeasureField({ quantity, value, onChange, onInvalid }: MeasureFieldProps): ReactElement {
  const [typed, setTyped] = useState<string>();
  const text = typed ?? (Number.isNaN(value) ? '' : String(Math.round(value * 10) / 10));
  const valid = read(quantity, text) !== undefined;
  function type(next: string): void {
    setTyped(next);
    const number = read(quantity, next);
    if (number === undefined) onInvalid?.();
    else onChange(number);
  }
  return (
    <NumberField
      label={quantity.name}
      quantity={quantity}
      value={text}
      error={valid ? undefined : rangeMessage(quantity)}
      onChangeText={type}
      onBlur={() => valid && setTyped(undefined)}
    />
  );
}
