import { describe, expect, test } from 'vitest';
import { addMinutes, checkBeforeIssue, draftHash, saveAnswer } from '..';
import { completeTest, sampleOffice, Scenario, scriptedActor } from '../samples';

const verdicts = (test) => test.results.stages.map(({ verdict, locked }) => (locked ? 'locked' : verdict));
const blockers = (test) =>
  checkBeforeIssue(test.sign().context, { missingFiles: [], draftHash: draftHash(test.snapshot()) }).blockers.map(
    ({ text }) => text,
  );

function atStage3(settings = {}) {
  const actor = scriptedActor();
  const test = new Scenario('fourStage', { actor, office: sampleOffice(actor, settings) }).setUp();
  return test.answerRest(1).signStage(1).answerRest(2).signStage(2);
}

test('a stage opens only when the one before has passed and been signed', () => {
  const test = new Scenario('fourStage');
  expect(() => test.signStage(1)).toThrow('Not answered');
  expect(test.answerRest(1).results.stages[1].locked).toBe('Locked until stage 1 is signed.');
  expect(() => test.answerRest(2).signStage(2)).toThrow('Locked');
  expect(verdicts(test.signStage(1))).toEqual(['pass', 'inconclusive', 'locked', 'locked']);
});

test.each([
  [1, { handoverForm: 'no' }],
  [2, { extraCleaningMin: '11' }],
  [2, { noDebris: 'no' }],
])('a failure at stage %i (%o) is issued without slides or later stages', (stage, answers) => {
  const test = new Scenario('fourStage').answerRest(1);
  if (stage === 2) test.signStage(1).answerRest(2);
  test.answer(answers);
  expect(test.results).toMatchObject({ outcome: 'fail', samplesPrinted: false });
  expect(test.results.stages[2].locked).toContain(`Stage ${stage} failed`);
  expect(blockers(test)).toEqual([]);
});

test('a clearance that merely stops before its air test cannot be issued', () => {
  expect(blockers(new Scenario('fourStage').answerRest(1))).toEqual(['No sample slide has been recorded.']);
});

test('changing an earlier stage locks the later ones again and keeps their data', () => {
  const test = completeTest('fourStage');
  expect(verdicts(test.answer({ noDebris: 'no' }))).toEqual(['pass', 'fail', 'locked', 'locked']);
  expect(verdicts(test.answer({ noDebris: 'yes', stage2Comments: 'Swept' }))).toEqual([
    'pass',
    'inconclusive',
    'locked',
    'locked',
  ]);
  expect(test.results.outcome).toBe('inconclusive');
  expect(test.signStage(2).results.outcome).toBe('pass');
});

test('a stage that was signed as failed passes only by a correction, which prints', () => {
  const test = new Scenario('fourStage').answerRest(1).signStage(1).answer({ extraCleaningMin: '25' }).answerRest(2);
  test.signStage(2).answer({ stage2Comments: 'Cleaned again' });
  expect(() => test.answer({ extraCleaningMin: '5' })).toThrow(expect.objectContaining({ field: 'correctionReason' }));
  expect(() => test.answer({ extraCleaningMin: '' })).toThrow('Give the reason');
  test.apply(saveAnswer(test.content, 'extraCleaningMin', '2.5', test.actor, { correctionReason: 'Missed the point' }));
  expect(test.snapshot().deviations[0]).toMatch(/After stage 2 was signed.*25 minutes". Reason: Missed the point/);
});

test('un-signing an earlier stage cannot hide a failing sample', () => {
  const test = atStage3().answerRest(3);
  test.sample({ fibres: '60' });
  expect(test.answer({ stage1Comments: 'Edited' }).results).toMatchObject({ outcome: 'fail', samplesPrinted: true });
});

test('too few samples for the enclosure is inconclusive', () => {
  const test = atStage3().answer({ enclosureAreaM2: '200' }).answerRest(3);
  [1, 2, 3].forEach(() => test.sample());
  expect(test.signStage(3).results.findings[0].text).toBe('Too few samples: 3 of the 4 needed.');
  test.sample();
  expect(verdicts(test.signStage(3))[2]).toBe('pass');
});

test('an inspection more than 20% from its estimate needs a reason, which prints', () => {
  const test = completeTest('fourStage');
  expect(test.answer({ estimatedInspectionMin: '37.5' }).results.asked).not.toContain('inspectionTimeReason');
  test.answer({ estimatedInspectionMin: '37' }).signStage(1);
  expect(() => test.signStage(2)).toThrow('differed from the estimate');
  test.answer({ inspectionTimeReason: 'More pipework' }).signStage(2);
  expect(test.snapshot().deviations[0]).toContain('45 minutes against an estimate of 37. Reason: More pipework');
});

test('outdoor work may omit stage 3, with a reason', () => {
  const test = atStage3().answer({ airTestOmitted: 'yes' });
  expect(() => test.signStage(3)).toThrow('Not answered');
  test.answer({ airTestOmittedReason: 'Soffits' }).signStage(3).answerRest(4).signStage(4);
  expect(test.results.outcome).toBe('pass');
  expect(blockers(test)).toEqual([]);
  expect(test.snapshot().deviations[0]).toContain('omitted. Reason: Soffits');
});

test('a sample does not turn an omitted stage 3 into an air test that passed', () => {
  const test = atStage3().answer({ airTestOmitted: 'yes', airTestOmittedReason: 'Soffits', enclosureAreaM2: '200' });
  test.sample();
  expect(test.answerRest(3).signStage(3).results.stages[2]).toMatchObject({ omitted: true, verdict: 'pass' });
  expect(test.snapshot().deviations[0]).toContain('omitted. Reason: Soffits');
  test.sample({ fibres: '60' });
  expect(test.results.outcome).toBe('fail');
});

test.each([
  ['an enclosure', () => atStage3().answer({ airTestOmitted: 'no', dryForSampling: 'no' })],
  ['a DCU', () => new Scenario('dcu').answerRest().answer({ extractionCapped: 'no', testSlideBand: '' })],
])('%s that is unfit to sample is issued as a fail, with no slide and no microscope check', (_what, unfit) => {
  const test = unfit();
  expect(test.results.outcome).toBe('fail');
  expect(blockers(test)).toEqual([]);
  test.answer(test.content.answers.dryForSampling ? { dryForSampling: 'yes' } : { extractionCapped: 'yes' });
  expect(blockers(test)).toContain('No sample slide has been recorded.');
});

describe('the 80% rule', () => {
  const evidence = (eightyPercentRule, counts, run = {}) => {
    const test = atStage3({ eightyPercentRule }).answerRest(3);
    counts.forEach((fibres, index) => test.sample({ fibres: String(fibres) }, index === 0 ? run : {}));
    return test.results.stages[2].evidence;
  };

  test.each([
    ['is off by default', false, [2, 2, 2, 2, 22], {}, 'fail'],
    ['passes one raised sample in five', true, [2, 2, 2, 2, 22], {}, 'pass'],
    ['needs five samples', true, [2, 2, 2, 22], {}, 'fail'],
    ['needs 80%', true, [2, 2, 2, 22, 22], {}, 'fail'],
    ['needs all below 0.015', true, [2, 2, 2, 2, 29], {}, 'fail'],
    ['needs a limit of 0.010 on every sample', true, [2, 2, 2, 2, 22], { minutes: 59 }, 'fail'],
    ['needs no drift', true, [2, 2, 2, 2, 22], { flowEndLpm: '10', driftComment: 'Surged' }, 'fail'],
  ])('%s', (_name, on, counts, run, verdict) => {
    expect(evidence(on, counts, run)).toBe(verdict);
  });
});

test('air that was sampled before the inspection finished, or after too little brushing, prints as a deviation', () => {
  const deviations = (test) => test.snapshot().deviations.join('\n');
  const test = atStage3().answerRest(3);
  test.sample();
  expect(deviations(test)).not.toMatch(/Sampling began|Dust was disturbed/);
  test.answer({ disturbanceMin: '2' }).sample({}, { startAt: addMinutes(test.content.answers.inspectionEnd, -1) });
  expect(deviations(test)).toContain('Dust was disturbed for 2 min, against 3 min for 2 sampling points.');
  expect(deviations(test)).toMatch(
    /Sampling began before the visual inspection finished on .*: Pump P-02 \(Beside the boiler\)\./,
  );
  expect(() => test.answer({ disturbanceMin: '-3' })).toThrow('from 0');
});
