import { FIGURES, joined, METHOD_NAMES, type Method, type Snapshot, type Test, type TestType } from '@airtest/domain';
import { fact, type Block } from './certificate';

const INDICATOR = `${FIGURES.clearanceIndicatorFml} f/ml`;

const TECHNIQUE =
  'An air sample is drawn through a membrane filter, and the fibres on it are counted by phase contrast microscopy, following ' +
  'HSE guidance HSG248. Concentration in f/ml = 1000 × N × D² ÷ (V × n × d²), for N fibres in n fields, V litres of ' +
  'air, a filter of D mm and a graticule of d µm, rounded to three decimal places. Field blanks are not subtracted. ' +
  'Temperature and pressure are recorded, and no correction is made to the flow for them.';

const NO_AIR = 'No air test forms part of this certificate.';

const INSPECTED: TestType[] = ['fourStage', 'dcu', 'cleanliness'];
const INSPECTION =
  'The area is inspected by eye for dust, debris and waste, against the questions answered on this certificate.';

function limitRule({ method }: Test): string {
  const { standardLitreFields, maxFieldsCredited, clearanceIndicatorFml } = FIGURES;
  const formula = `${clearanceIndicatorFml} × ${standardLitreFields} ÷ (V × n)`;
  return method === 'hsg248'
    ? `${METHOD_NAMES.hsg248}, ${formula}, with n at most ${maxFieldsCredited}, rounded up and never below ${INDICATOR}.`
    : `${METHOD_NAMES.fixedLimit} for every sample, whatever the volume of air and the number of fields.`;
}

function sampleRule({ method }: Test): string {
  const drift = `${Number(FIGURES.driftFraction) * 100}%`;
  return method === 'hsg248'
    ? `A sample fails when its calculated value is ${INDICATOR} or more. It passes when it is lower, its limit is ` +
        `${INDICATOR} and its flow drifted by no more than ${drift}; otherwise it is inconclusive.`
    : `A sample fails when its calculated value is ${INDICATOR} or more, and otherwise passes.`;
}

const EVERY_SAMPLE = 'The test passes when every sample and every answer passes, and nothing needed is missing.';

const TEST_RULES: Record<TestType, string> = {
  fourStage:
    'The clearance passes only when each stage passes in turn and is signed. Outdoor work may omit the air test, ' +
    'with a reason.',
  dcu: 'The unit passes when its three compartments pass inspection and its samples pass.',
  background: 'A background test is a baseline, and is not itself passed.',
  leak: EVERY_SAMPLE,
  reassurance: EVERY_SAMPLE,
  personal:
    `Exposure is averaged over the wearer's worst continuous 4 hours and 10 minutes, and compared with limits of ` +
    `${FIGURES.fourHourLimitFml} and ${FIGURES.tenMinuteLimitFml} f/ml. The lower figure of an average counts a ` +
    'result with < as zero, and the upper counts it at its limit. No credit is taken for the respirator. A lower ' +
    'figure over either limit fails. A pass needs the upper figure within the limit for the purpose.',
  cleanliness: 'The area passes on its inspection. Air samples are optional, and count when they are taken.',
};

const SIZED: TestType[] = ['fourStage', 'dcu'];
const SAMPLE_COUNT_RULES: Record<Method, string> = {
  hsg248: 'The air test needs enough samples for the size of the space.',
  fixedLimit: 'The air test needs at least one sample, whatever the size of the space.',
};

const POOLING = 'Pooled filters share one result, worked out from the sum of their N and the sum of their V × n.';

function eightyPercentRule(): string {
  const { looseRuleMinSamples, looseRulePercent, looseRuleCeilingFml } = FIGURES;
  return (
    `With ${looseRuleMinSamples} or more samples, the air test also passes when at least ${looseRulePercent}% are ` +
    `below ${INDICATOR} and all are below ${looseRuleCeilingFml} f/ml, provided that each has a limit of ` +
    `${INDICATOR} and none drifted.`
  );
}

export function methodBlocks({ content: { test, pumps }, results }: Snapshot): Block[] {
  const pooled = results.samplesPrinted && results.slides.some(({ pool }) => pool);
  const sampled = results.samplesPrinted && pumps.length > 0;
  const rule = [
    sampled && test.testType !== 'personal' && sampleRule(test),
    TEST_RULES[test.testType],
    SIZED.includes(test.testType) && SAMPLE_COUNT_RULES[test.method],
    test.testType === 'personal' &&
      test.method === 'hsg248' &&
      `It also needs no drift and, for 4 hours, at least ${FIGURES.fourHourMinVolumeL} l of air.`,
    test.testType === 'personal' &&
      'Sampling of a specific activity or for respirator suitability is for information unless it fails.',
    sampled && test.testType === 'fourStage' && test.eightyPercentRule && eightyPercentRule(),
    sampled &&
      'A filter too dirty to count fails the test until it is replaced. A sample that was replaced is listed, and does not count.',
  ];
  const limitations = [
    'The results apply only to the places and times sampled or inspected.',
    'The count does not tell asbestos from other fibres.',
    'This certificate may be copied only in full.',
  ];
  return [
    {
      kind: 'notes',
      facts: [
        fact(
          'method',
          'Method',
          joined(
            [INSPECTED.includes(test.testType) && INSPECTION, sampled ? TECHNIQUE : NO_AIR, pooled && POOLING],
            ' ',
          ),
        ),
        fact(
          'limitRule',
          'Reporting limit',
          sampled ? limitRule(test) : `${METHOD_NAMES[test.method]}. It is not used here.`,
        ),
        fact('verdictRule', 'Rule for the verdict', joined(rule, ' ')),
        fact('limitations', 'Limitations', limitations.join(' ')),
      ],
    },
  ];
}
