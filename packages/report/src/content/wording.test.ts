import { poolSlides, saveSlide, slideForm } from '@airtest/domain';
import { completeTest, Scenario } from '@airtest/domain/samples';
import { expect, it } from 'vitest';
import { setting } from '../testing';
import { factsOf, samplesOf } from './certificate';
import { compose } from './compose';

const said = (test: Scenario, id: string) => factsOf(compose(test.snapshot())).find((fact) => fact.id === id)!;
const headline = (test: Scenario) => compose(test.snapshot()).verdict.detail;
const atStage3 = (consultancy = {}) =>
  new Scenario('fourStage', setting('fourStage', consultancy))
    .setUp()
    .answerRest(1)
    .signStage(1)
    .answerRest(2)
    .signStage(2);

it('says that an area is fit to be reoccupied only when the test passed', () => {
  const sampled = completeTest('cleanliness').setUp();
  expect(said(sampled, 'answer:fitToReoccupy')).toMatchObject({ value: 'Yes', raw: 'yes' });
  sampled.sample({ fibres: '60' });
  const unsigned = completeTest('fourStage').answer({ stage4Comments: 'Changed since it was signed' });
  for (const test of [sampled, unsigned, completeTest('fourStage').answer({ routesClear: 'no' })]) {
    expect(said(test, 'answer:fitToReoccupy').value).toBe('Not confirmed: the test did not pass');
    expect(said(test, 'answer:fitToReoccupy').raw).toBeUndefined();
  }
  expect(said(sampled.answer({ fitToReoccupy: 'no' }), 'answer:fitToReoccupy').value).toBe('No (fails)');
});

it('says beside the verdict that the air test was omitted', () => {
  const test = atStage3().answer({ airTestOmitted: 'yes', airTestOmittedReason: 'Soffits' });
  expect(headline(test.signStage(3).answerRest(4).signStage(4))).toContain('the air test, was omitted');
});

it('says that the air test passed by the 80% rule only while stage 3 stands', () => {
  const test = atStage3({ eightyPercentRule: true }).answerRest(3);
  for (const fibres of ['2', '2', '2', '2', '22']) test.sample({ fibres });
  expect(headline(test.signStage(3))).toContain('80% rule');
  expect(headline(test.answer({ noDebris: 'no' }))).toBe('');
});

it('does not call a background test with no valid sample a baseline', () => {
  const test = new Scenario('background').setUp().answerRest();
  test.sample({ fibres: '', voidReason: 'Pump failed' });
  expect(compose(test.snapshot()).verdict.statement).toContain('no valid sample');
  test.sample();
  expect(compose(test.snapshot()).verdict.statement).toContain('are a baseline');
});

it('does not claim that the fixed limit needs enough samples', () => {
  expect(said(atStage3(), 'verdictRule').value).toContain('enough samples');
  expect(said(atStage3({ method: 'fixedLimit' }), 'verdictRule').value).not.toContain('enough samples');
});

it('names in a pool only the filters that are in its sum, and says how they are summed', () => {
  const test = new Scenario('leak').setUp();
  const ids = [1, 2, 3].map(() => test.sample({ fibres: '' }, { minutes: 30 }));
  test.apply(poolSlides(test.content, ids));
  for (const [i, change] of [{ voidReason: 'Dropped' }, { fibres: '1' }, { fibres: '2' }].entries())
    test.apply(saveSlide(test.content, { ...slideForm(test.content.slides[i]!), ...change }, test.actor));
  expect(samplesOf(compose(test.snapshot()))[1]!.note).toBe('Pooled: S2, S3 are one measurement of 480 l.');
  expect(said(test, 'method').value).toContain('sum of their N');
});

it('describes no air sampling on a certificate that has none', () => {
  const inspection = completeTest('cleanliness');
  expect(JSON.stringify(factsOf(compose(inspection.snapshot())))).not.toMatch(/membrane filter|A sample fails/);
  inspection.setUp().sample();
  expect(JSON.stringify(factsOf(compose(inspection.snapshot())))).toMatch(/membrane filter.*A sample fails/);
});
