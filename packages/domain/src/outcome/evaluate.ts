import { cached } from '../cached';
import { dcuSamplesNeeded, enclosureSamplesNeeded } from '../method/samples-needed';
import { answerFails, answerTo, askedQuestions, ruleAnswer } from '../questions/answers';
import type { TestContent } from '../records/content';
import type { Outcome } from '../records/kinds';
import type { Question } from '../records/types';
import { answerGaps } from './answer-gaps';
import { worstOutcome, type Gap } from './gap';
import type { Place, SlideResult, TestResults, WearerResult } from './results';
import { pumpName, sampleGaps } from './sample-gaps';
import { evaluateSlides } from './slides';
import { clearanceGaps, evaluateStages } from './stages';
import { evaluateWearers } from './wearers';

interface Assessment {
  results: TestResults;
  gaps: Gap[];
  /** The test has an air test, or should have one. */
  airTested: boolean;
}

function samplesExpected(content: TestContent): boolean {
  switch (content.test.testType) {
    case 'cleanliness':
      return false;
    case 'fourStage':
      return ruleAnswer(content, 'airTestOmitted') !== 'yes';
    case 'dcu':
      return !askedQuestions(content, false).some((question) =>
        answerFails(question, answerTo(question, content.answers)),
      );
    default:
      return true;
  }
}

/** An enclosure or DCU that failed the inspection made just before sampling, so that no pump was started. */
function unfitToSample({ test, pumps, answers }: TestContent, asked: Question[]): boolean {
  return (
    (test.testType === 'fourStage' || test.testType === 'dcu') &&
    pumps.length === 0 &&
    asked.some((question) => question.air && answerFails(question, answerTo(question, answers)))
  );
}

const isAboutAir = (asked: Question[], { place }: Gap): boolean => asked.some(({ id, air }) => air && id === place.id);

function samplesNeededBySize(content: TestContent): number | undefined {
  if (content.test.testType === 'dcu') {
    const area = ruleAnswer(content, 'dcuAreaM2');
    return area === undefined ? undefined : dcuSamplesNeeded(area);
  }
  if (content.test.testType !== 'fourStage') return 1;
  const area = ruleAnswer(content, 'enclosureAreaM2');
  const height = ruleAnswer(content, 'enclosureHeightM');
  return area && height ? enclosureSamplesNeeded(area, height) : undefined;
}

export const tooFewSamples = (taken: number, needed: number): string =>
  `Too few samples: ${taken} of the ${needed} needed.`;

function enoughSampleGaps({ test, slides }: TestContent, needed: number | undefined, taken: number): Gap[] {
  const place: Place = { step: 'sampling', ...(test.testType === 'fourStage' && { stage: 3 }) };
  const verdict = 'inconclusive';
  if (slides.every(({ kind }) => kind === 'fieldBlank')) {
    return [{ verdict, text: 'No sample slide has been recorded.', place, blocks: true }];
  }
  if (taken > 0 && test.method === 'fixedLimit') return [];
  if (needed === undefined)
    return [{ verdict, text: 'The number of samples needed is not known without the size.', place }];
  return taken < needed ? [{ verdict, text: tooFewSamples(taken, needed), place, warningKey: 'few-samples' }] : [];
}

function wearerGaps({ wearers, pumps }: TestContent, results: WearerResult[]): Gap[] {
  const unworn = pumps
    .filter(({ wearerId }) => !wearers.some(({ id }) => id === wearerId))
    .map((pump): Gap => ({
      verdict: 'inconclusive',
      text: `${pumpName(pump)} has no wearer.`,
      place: { step: 'sampling', id: pump.id },
      blocks: true,
    }));
  const judged = results.flatMap(({ wearerId, outcome, reason }, index): Gap | [] =>
    outcome === 'fail' || outcome === 'inconclusive'
      ? { verdict: outcome, text: `${wearers[index]?.name}: ${reason}`, place: { step: 'sampling', id: wearerId } }
      : [],
  );
  return [...unworn, ...judged];
}

/** The ordered rule: any failure fails; otherwise anything missing is inconclusive; otherwise it passes. */
function outcomeOf({ test }: TestContent, gaps: Gap[], slides: SlideResult[], wearers: WearerResult[]): Outcome {
  if (test.testType === 'background') {
    return slides.some(({ state, replacedBy }) => state === 'uncountable' && !replacedBy) ? 'fail' : 'n/a';
  }
  const worst = worstOutcome(gaps.map(({ verdict }) => verdict)) ?? 'pass';
  const forInformation = wearers.length > 0 && wearers.every(({ outcome }) => outcome === 'n/a');
  return forInformation && worst !== 'fail' ? 'n/a' : worst;
}

export const assessTest = cached((content: TestContent): Assessment => {
  const { test, setup, pumps } = content;
  const personal = test.testType === 'personal';
  const measured = evaluateSlides(content.slides, pumps, setup, test.method, !personal);
  const { slides, wearers } = personal
    ? evaluateWearers(measured, content.slides, pumps, content.wearers, test.method)
    : { slides: measured, wearers: [] };

  const expected = samplesExpected(content);
  const airTested = expected || pumps.length > 0;
  const asked = askedQuestions(content, airTested);
  const samples = sampleGaps(slides, content.slides, pumps, test);
  const samplesNeeded = expected ? samplesNeededBySize(content) : 0;
  const ofAnswers = answerGaps(content, asked, airTested);
  const evidence = unfitToSample(content, asked)
    ? [...ofAnswers.filter((gap) => gap.verdict === 'fail' || !isAboutAir(asked, gap)), ...samples.gaps]
    : [
        ...ofAnswers,
        ...samples.gaps,
        ...(expected ? enoughSampleGaps(content, samplesNeeded, samples.taken) : []),
        ...(personal ? wearerGaps(content, wearers) : []),
      ];
  const stages = test.testType === 'fourStage' ? evaluateStages(content, evidence, !expected) : [];
  const gaps = stages.length > 0 ? clearanceGaps(stages, evidence) : evidence;

  const outcome = outcomeOf(content, gaps, slides, wearers);
  const findings = (['fail', 'inconclusive'] as const)
    .flatMap((wanted) => gaps.filter(({ verdict }) => verdict === wanted && outcome !== 'n/a'))
    .map(({ verdict, text, place }) => ({ verdict, text, place }));
  const results: TestResults = {
    outcome,
    findings,
    slides,
    wearers,
    stages,
    asked: asked.map(({ id }) => id),
    samplesNeeded,
    samplesTaken: samples.taken,
    samplesPrinted: stages[2]?.printed ?? true,
    passedByEightyPercentRule: samples.tolerated && stages[2]?.evidence === 'pass',
  };
  return { results, gaps, airTested };
});

export const evaluateTest = (content: TestContent): TestResults => assessTest(content).results;
