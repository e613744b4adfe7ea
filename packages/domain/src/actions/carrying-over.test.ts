import { expect, test } from 'vitest';
import { Scenario } from '../samples';
import { carriedOver } from './starting';

test("a further test takes the visit's latest set-up and plan, even from a test before the last", () => {
  const leak = new Scenario('leak').setUp({ tempC: '12' }).answer({ contractor: 'Sample Removals Ltd' }).drawPlan();
  const { office, appointment } = leak;
  const personal = new Scenario('personal', { office, appointment }).setUp({ tempC: '19', pressureHpa: undefined });
  const { content } = new Scenario('dcu', {
    office,
    appointment,
    after: carriedOver([leak.content, personal.content]),
  });
  expect(content.setup).toMatchObject({ tempC: '19', pressureHpa: '1013' });
  expect(content.answers.contractor).toBe('Sample Removals Ltd');
  expect(content.shapes).toEqual(leak.content.shapes);
});

test('a next attempt keeps the area that it covers, and none of the findings', async () => {
  const failed = new Scenario('fourStage').answer({ handoverForm: 'no' }).answerRest(1).sign();
  const { office, appointment, actor } = failed;
  const { answers } = new Scenario('fourStage', {
    office,
    appointment,
    actor,
    previousAttempt: await failed.finalise(),
  }).content;
  expect(answers.areaCovered).toBe(failed.content.answers.areaCovered);
  expect([answers.handoverForm, answers.enclosureIntact]).toEqual([undefined, undefined]);
});
