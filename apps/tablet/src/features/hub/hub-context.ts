import type { Appointment, Place, Report, Stage, Step, TestContent, TestResults, WithId, Write } from '@airtest/domain';
import { createContext, use } from 'react';
import type { Act } from './use-act';

/** The open test, and where in it the analyst is. */
export interface Hub {
  /** A finalised test's comes from its snapshot. */
  content: TestContent;
  results: TestResults;
  appointment: WithId<Appointment>;
  /** The certificate that is shown, once the test is finalised. */
  report?: Report;
  readOnly: boolean;
  step: Step;
  /** The step needs all of a low screen, so it has no title or checklist, and offers the other steps itself. */
  wholeScreen: boolean;
  /** In a four-stage clearance, on the steps that are divided by stage. */
  stage?: Stage;
  done: Record<Step, boolean>;
  /** What the analyst came to put right. It is a new object on each arrival. */
  wanted?: Place;
  go(place: Place): void;
  save(writes: Write[]): Promise<void>;
  act: Act;
}

export type StepProps = Pick<Hub, 'content' | 'stage' | 'readOnly' | 'save'>;

export const HubContext = createContext<Hub | undefined>(undefined);

export function useHub(): Hub {
  const hub = use(HubContext);
  if (!hub) throw new Error('A step is shown only inside the test hub.');
  return hub;
}
