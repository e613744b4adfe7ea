import { reopenTest, stepsDone } from '@airtest/domain';
import { completeTest, Scenario } from '@airtest/domain/samples';
import { expect, test } from 'vitest';
import { nextPlace, placeCaption } from './steps';

const hubOf = ({ content, results, appointment }: Scenario, more = {}) =>
  ({ content, results, appointment, done: stepsDone(content, appointment), ...more }) as never;

test('from Photos, a clearance goes on to its samples only once it is at stage 3', () => {
  const clearance = new Scenario('fourStage').setUp().answerRest(1);
  expect(nextPlace(hubOf(clearance, { step: 'photos' }))).toEqual({ step: 'questions', stage: 1 });
  clearance.signStage(1).answerRest(2).signStage(2).answerRest(3);
  expect(nextPlace(hubOf(clearance, { step: 'photos' }))).toEqual({ step: 'sampling' });
});

test('an open amendment says so beside the site', async () => {
  const leak = completeTest('leak');
  expect(placeCaption(hubOf(leak))).toBe('Sample Primary School');
  leak.open(reopenTest([await leak.finalise()], 'Wrong client'));
  expect(placeCaption(hubOf(leak))).toBe('Amendment · Sample Primary School');
});
