import { STAGES, type Stage } from '@airtest/domain';
import type { ReactElement } from 'react';
import { Segmented, useLayout, type ChoiceProps } from '../../ui';

export function StagePicker(props: Omit<ChoiceProps<Stage>, 'label' | 'options'>): ReactElement {
  const { phone } = useLayout();
  const options = STAGES.map((value) => ({ value, label: `Stage ${value}` }));
  return <Segmented label="Stage" options={options} perRow={phone ? options.length : undefined} {...props} />;
}
