import { FIGURES, METHOD_NAMES, STAGE_NAMES, type TestContent, type TestResults } from '@airtest/domain';
import type { ReactElement } from 'react';
import { Chip, Group, Row } from '../../ui';
import { useHub } from '../hub/hub-context';
import { stageLook } from '../hub/stage-tabs';
import { StepScreen } from '../hub/step-screen';
import { EightyPercentNotice } from './eighty-percent-notice';
import { Findings, withQuestionsFolded } from './findings';
import { OutcomeBanner } from './outcome-banner';
import { SampleTable } from './sample-table';
import { WearerResults } from './wearer-results';

function basisOf({ test, slides }: TestContent, { passedByEightyPercentRule }: TestResults): string {
  if (slides.length === 0) return 'Worked out from the answers so far.';
  const judged =
    test.testType === 'personal'
      ? 'Each wearer is judged against the exposure limits.'
      : `A sample must be below ${FIGURES.clearanceIndicatorFml} f/ml.`;
  return `${passedByEightyPercentRule ? 'The samples pass by the 80% rule.' : judged} ${METHOD_NAMES[test.method]}.`;
}

export function ResultsStep(): ReactElement {
  const { content, results, go } = useHub();
  return (
    <StepScreen width="wide">
      <OutcomeBanner outcome={results.outcome} note={basisOf(content, results)} />
      <Findings title="Why it does not pass" findings={withQuestionsFolded(results.findings)} />
      {results.stages.length > 0 && (
        <Group title="Stages">
          {results.stages.map((result) => (
            <Row
              key={result.stage}
              title={`Stage ${result.stage}`}
              subtitle={STAGE_NAMES[result.stage]}
              trailing={<Chip {...stageLook(result)} />}
              onPress={() => go({ step: 'questions', stage: result.stage })}
            />
          ))}
        </Group>
      )}
      {content.wearers.map((wearer, index) => {
        const result = results.wearers[index];
        return result && <WearerResults key={wearer.id} wearer={wearer} result={result} />;
      })}
      <EightyPercentNotice />
      {content.slides.length > 0 && <SampleTable />}
    </StepScreen>
  );
}
