import { STAGE_NAMES, TEST_TYPE_NAMES } from '@airtest/domain';
import type { ReactElement, ReactNode } from 'react';
import { Button, Screen, useLayout, type ButtonProps, type ScreenProps } from '../../ui';
import { RunningPumps } from '../sampling/running-pumps';
import { useHub } from './hub-context';
import { StageTabs } from './stage-tabs';
import { StepStrip } from './step-list';
import { nextPlace, placeCaption, STEP_LOOKS } from './steps';

/** Goes on to the next unticked step. */
export function NextStep({ variant = 'primary', large = true }: Pick<ButtonProps, 'variant' | 'large'>): ReactElement {
  const hub = useHub();
  const next = nextPlace(hub);
  const name = next.step === 'questions' && next.stage ? `Stage ${next.stage}` : STEP_LOOKS[next.step].name;
  return <Button label={`Next: ${name}`} variant={variant} large={large} onPress={() => hub.go(next)} />;
}

interface StepScreenProps extends Pick<ScreenProps, 'toolbar' | 'width' | 'scroll' | 'children'> {
  /** Beside the title. A phone has room for one icon. */
  actions?: ReactNode;
  /** The main action. It is `NextStep` unless the step has its own, and `null` leaves it out. */
  footer?: ReactNode;
}

/** The page of one step, under the hub's title, checklist and stage tabs. */
export function StepScreen({ toolbar, actions, footer, children, ...screen }: StepScreenProps): ReactElement {
  const { phone, short } = useLayout();
  const hub = useHub();
  const { content, appointment, step, stage, readOnly, wholeScreen } = hub;
  if (wholeScreen) return <Screen {...screen}>{children}</Screen>;

  const heading = phone
    ? {
        title: TEST_TYPE_NAMES[content.test.testType],
        subtitle: placeCaption(hub),
        back: `/appointment/${appointment.id}`,
      }
    : { title: STEP_LOOKS[step].name, subtitle: stage && `Stage ${stage}: ${STAGE_NAMES[stage]}` };
  const stagesBeside = short && !phone;
  const stagesBelow = stage && !stagesBeside;
  const bars = (phone || stagesBelow || toolbar) && (
    <>
      {phone && <StepStrip />}
      {stagesBelow && <StageTabs />}
      {toolbar}
    </>
  );
  return (
    <Screen
      {...screen}
      {...heading}
      actions={
        <>
          {phone && <RunningPumps appointmentId={appointment.id} compact />}
          {stage && stagesBeside && <StageTabs />}
          {actions}
        </>
      }
      toolbar={bars}
      footer={footer === undefined ? !readOnly && <NextStep /> : footer}
    >
      {children}
    </Screen>
  );
}
