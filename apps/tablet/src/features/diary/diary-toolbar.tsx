import { addDays, type Day } from '@airtest/domain';
import { useState, type ReactElement } from 'react';
import { Button, Column, DaySheet, IconButton, Inline, OptionSheet, optionsOf, Segmented, useLayout } from '../../ui';
import { useTeamOptions } from '../people/use-team';
import type { DiaryView } from './reads';

const VIEW_NAMES: Record<DiaryView, string> = { day: 'Day', week: 'Week', team: 'Team' };

interface DiaryToolbarProps {
  admin: boolean;
  view: DiaryView;
  day: Day;
  today: Day;
  analystId?: string;
  onView(view: DiaryView): unknown;
  onDay(day: Day): void;
  onAnalyst(id: string | undefined): void;
}

export function DiaryToolbar({
  admin,
  view,
  day,
  today,
  analystId,
  onView,
  onDay,
  onAnalyst,
}: DiaryToolbarProps): ReactElement {
  const { phone } = useLayout();
  const [picking, setPicking] = useState(false);
  const [unit, days] = view === 'day' ? ['day', 1] : ['week', 7];

  return (
    <Inline wrap>
      <Segmented
        label="View"
        hideLabel
        options={optionsOf(VIEW_NAMES).filter(({ value }) => admin || value !== 'team')}
        value={view}
        onChange={onView}
        style={phone && { width: '100%' }}
      />
      <Inline gap={0} grow>
        {admin && view !== 'team' && <WhoseButton analystId={analystId} onAnalyst={onAnalyst} />}
        <Column grow />
        <IconButton icon="back" label={`Previous ${unit}`} onPress={() => onDay(addDays(day, -days))} />
        <Button label="Today" variant="plain" onPress={() => onDay(today)} />
        <IconButton icon="forward" label={`Next ${unit}`} onPress={() => onDay(addDays(day, days))} />
        <IconButton icon="calendar" label="Go to a date" onPress={() => setPicking(true)} />
      </Inline>
      {picking && <DaySheet title="Go to a date" day={day} onPick={onDay} onClose={() => setPicking(false)} />}
    </Inline>
  );
}

function WhoseButton({ analystId, onAnalyst }: Pick<DiaryToolbarProps, 'analystId' | 'onAnalyst'>): ReactElement {
  const { phone } = useLayout();
  const [choosing, setChoosing] = useState(false);
  const people = [{ value: undefined, label: 'Everyone' }, ...useTeamOptions()];
  const whose = people.find(({ value }) => value === analystId)?.label ?? 'Everyone';
  return (
    <>
      <Button
        label={phone ? whose.split(' ')[0]! : whose}
        name={`Whose appointments: ${whose}`}
        icon="people"
        variant="plain"
        onPress={() => setChoosing(true)}
        style={{ flexShrink: 1 }}
      />
      {choosing && (
        <OptionSheet
          label="Whose appointments"
          options={people}
          value={analystId}
          onChange={onAnalyst}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
