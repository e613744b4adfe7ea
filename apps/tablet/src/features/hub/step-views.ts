import type { Step } from '@airtest/domain';
import { lazy, type ComponentType } from 'react';
import { ReportStep } from '../issue/report-step';
import { PhotosStep } from '../photos/photos-step';
import { QuestionsStep } from '../questions/questions-step';
import { ResultsStep } from '../results/results-step';
import { SamplingStep } from '../sampling/sampling-step';
import { SignaturesStep } from '../signatures/signatures-step';
import { SetupStep } from '../site-setup/setup-step';
import type { StepProps } from './hub-context';

export const STEP_VIEWS: Record<Step, ComponentType<StepProps>> = {
  setup: SetupStep,
  questions: QuestionsStep,
  sampling: SamplingStep,
  photos: PhotosStep,
  diagram: lazy(async () => ({ default: (await import('../diagram/diagram-step')).DiagramStep })),
  results: ResultsStep,
  signatures: SignaturesStep,
  report: ReportStep,
};
