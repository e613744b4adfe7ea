import { counted, FIGURES, joined, OUTCOME_NAMES, type Outcome, type Snapshot, type TestType } from '@airtest/domain';
import { fact, type Block, type Verdict } from './certificate';

const INDICATOR = `${FIGURES.clearanceIndicatorFml} f/ml`;
const NOT_SHOWN = `This test does not show that the air was below ${INDICATOR}.`;
const AIR = {
  pass: `Every valid sample was below ${INDICATOR}.`,
  fail: 'The test failed, for the reasons given.',
  inconclusive: `${NOT_SHOWN} It must not be taken as a pass.`,
};

const STATEMENTS: Record<TestType, Partial<Record<Outcome, string>>> = {
  fourStage: {
    pass: 'The clearance passed. The area described may be reoccupied.',
    fail: 'The clearance failed. The area must not be reoccupied.',
    inconclusive: 'The clearance has not been passed. The area must not be reoccupied.',
  },
  dcu: {
    pass: 'The unit passed its inspection and air test.',
    fail: 'The decontamination unit is not cleared. It must be cleaned and tested again.',
    inconclusive: 'The decontamination unit is not cleared. This must not be taken as a pass.',
  },
  background: {
    'n/a': 'These results are a baseline. No pass or fail is given for the test as a whole.',
    fail: 'This test does not give a sound baseline.',
  },
  leak: AIR,
  reassurance: AIR,
  personal: {
    pass: 'Exposure was within the limit that it was measured against.',
    fail: 'The monitoring failed, for the reasons given.',
    inconclusive: 'The samples do not show that exposure was within the limit.',
    'n/a': 'Exposure was measured for information. No limit was shown to be exceeded.',
  },
  cleanliness: {
    pass: 'The area described was inspected and found to be clean.',
    fail: 'The area described was not found to be clean.',
    inconclusive: 'The area described has not been shown to be clean.',
  },
};

/** The highest of the results that count, as it is reported. */
function highest({ results }: Snapshot): string | undefined {
  const size = (reported: string): number => Number(reported.replace('<', '')) - (reported.startsWith('<') ? 1e-6 : 0);
  const reported = results.slides.flatMap(({ state, measurement, replacedBy }) =>
    state === 'counted' && measurement && !replacedBy ? [measurement.reported] : [],
  );
  return reported.sort((a, b) => size(b) - size(a))[0];
}

export function verdictOf(snapshot: Snapshot): Verdict {
  const { outcome, samplesPrinted, samplesTaken, passedByEightyPercentRule, stages } = snapshot.results;
  const airStage = stages[2]?.verdict === 'pass' ? stages[2] : undefined;
  const { testType } = snapshot.content.test;
  const top = samplesPrinted && highest(snapshot);
  const figures =
    top && `${counted(samplesTaken, 'air sample')}; ${samplesTaken > 1 ? 'highest ' : ''}result ${top} f/ml.`;
  return {
    outcome,
    word: OUTCOME_NAMES[outcome],
    statement:
      outcome === 'n/a' && samplesTaken === 0
        ? 'There is no valid sample, so no conclusion can be drawn from this test.'
        : (STATEMENTS[testType][outcome] ?? 'No conclusion can be drawn from this test.'),
    detail: joined(
      [
        figures,
        airStage?.omitted && 'Stage 3, the air test, was omitted for outdoor work.',
        airStage && passedByEightyPercentRule && `The air test passed by the ${FIGURES.looseRulePercent}% rule.`,
        testType === 'fourStage' &&
          outcome === 'pass' &&
          snapshot.issue !== undefined &&
          'This is the certificate for reoccupation.',
        testType !== 'fourStage' && 'This is not a certificate for reoccupation.',
      ],
      '\n',
    ),
  };
}

/** Why the test did not pass, and which certificate this one replaces. */
export function leadOf({ results, amendment }: Snapshot): Block[] {
  const replaced = amendment?.replaces.map(({ number }) => number).join(' and ');
  const findings = results.findings.map(({ text, verdict }, i) => ({
    ...fact(`finding:${i}`, '', text),
    tone: verdict,
  }));
  const replaces = replaced && `This amended certificate replaces ${replaced}.`;
  const heading: Block[] =
    findings.length > 0 ? [{ kind: 'subheading', text: 'Reasons for this outcome', minor: true }] : [];
  return [
    { kind: 'list', facts: [fact('replaces', 'Replaces', replaces)] },
    ...heading,
    { kind: 'list', facts: findings },
  ];
}
