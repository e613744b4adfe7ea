import {
  PT_PER_MM,
  TEMPLATE_LIMITS,
  TEXT_SIZE_RANGE,
  USUAL_TEXT_PT,
  type FormTemplate,
  type Placement,
  type Quantity,
} from '@airtest/domain';
import { isInResultsRow, TICK_PT } from '@airtest/domain/templates';
import type { FormItem } from '@airtest/report';
import type { ReactElement } from 'react';
import { Button, Columns, Group, Inline, optionsOf, Segmented, Select } from '../../../ui';
import { MeasureField } from '../measure-field';

const ALIGNMENTS = optionsOf({ left: 'Left', centre: 'Centre', right: 'Right' });
const ROW_COUNT: Quantity = {
  name: 'Rows on the form',
  unit: '',
  min: '1',
  max: String(TEMPLATE_LIMITS.formRows),
  step: '1',
};
const mm = (name: string, min: string): Quantity => ({ name, unit: 'mm', min, max: '425' });
const ROW_HEIGHT = mm('Row height', '2');
const SIDES = { x: mm('From the left', '0'), y: mm('From the top', '0'), w: mm('Width', '2'), h: mm('Height', '2') };

interface InspectorProps {
  box: Placement;
  item: FormItem;
  rows: FormTemplate['rows'];
  onChange(change: Partial<Placement>): void;
  onChangeRows(rows: FormTemplate['rows']): void;
  onCopy(): void;
  onRemove(): void;
  onDone(): void;
}

/** The settings of the chosen box. */
export function Inspector({
  box,
  item,
  rows,
  onChange,
  onChangeRows,
  onCopy,
  onRemove,
  onDone,
}: InspectorProps): ReactElement {
  const isTick = box.tickWhen !== undefined;
  const ticks = item.ticks?.map(({ value, label }) => ({ value, label: `A tick when: ${label}` }));
  const showAs = (value: string): void =>
    onChange(
      value
        ? { tickWhen: value, ...(!isTick && { w: TICK_PT, h: TICK_PT }) }
        : { tickWhen: undefined, w: Math.max(box.w, 60) },
    );
  const side = (key: keyof typeof SIDES): ReactElement => (
    <MeasureField
      quantity={SIDES[key]}
      value={box[key] / PT_PER_MM}
      onChange={(value) => onChange({ [key]: value * PT_PER_MM })}
    />
  );
  return (
    <Group
      title={item.label}
      action={<Button label="Done" variant="plain" onPress={onDone} />}
      note="Drag the box or its corner, or tap where it should go. Arrow keys move it, and with Shift resize it."
      padded
    >
      {ticks && (
        <Select
          label="Show as"
          options={[{ value: '', label: 'Text' }, ...ticks]}
          value={box.tickWhen ?? ''}
          onChange={showAs}
        />
      )}
      <Columns min={120}>
        {side('x')}
        {side('y')}
      </Columns>
      <Columns min={120}>
        {side('w')}
        {side('h')}
      </Columns>
      {isInResultsRow(box) && (
        <Columns min={120}>
          <MeasureField
            quantity={ROW_COUNT}
            value={rows.count}
            onChange={(count) => onChangeRows({ ...rows, count })}
          />
          <MeasureField
            quantity={ROW_HEIGHT}
            value={rows.pitchPt / PT_PER_MM}
            onChange={(height) => onChangeRows({ ...rows, pitchPt: height * PT_PER_MM })}
          />
        </Columns>
      )}
      {!isTick && !item.drawn && (
        <>
          <MeasureField
            quantity={TEXT_SIZE_RANGE}
            value={box.sizePt ?? USUAL_TEXT_PT}
            onChange={(sizePt) => onChange({ sizePt })}
          />
          <Segmented
            label="Alignment"
            options={ALIGNMENTS}
            value={box.align ?? 'left'}
            onChange={(align) => onChange({ align })}
          />
        </>
      )}
      <Inline wrap>
        <Button label={isTick ? 'Add the next tick' : 'Copy'} icon="copy" onPress={onCopy} />
        <Button label="Remove" name="Remove this box" icon="delete" variant="destructive" onPress={onRemove} />
      </Inline>
    </Group>
  );
}
