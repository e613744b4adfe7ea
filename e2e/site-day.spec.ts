import { dayOf, instantAt } from '@airtest/domain';
import { completeTest, Scenario } from '@airtest/domain/samples';
import type { Page } from '@playwright/test';
import { samplePhoto } from '../apps/server/src/sample-data/photo';
import { expect, screenshots, test } from './testing';
import { button, textbox } from './testing/office';
import {
  addPump,
  addSlide,
  answerQuestions,
  dialog,
  figure,
  issue,
  look,
  openAppointment,
  openStep,
  saveForm,
  setUpSite,
  shown,
  signAsAnalyst,
  signStage,
  startPump,
  tab,
  type,
} from './testing/site';

const leaveTest = (page: Page) => button(page, 'Back').click();

async function addTest(page: Page, name: string) {
  await leaveTest(page);
  await button(page, 'Add a test').click();
  await page.getByRole('radio', { name }).click();
  await button(page, 'Start test').click();
  await expect(tab(page, 'Site setup, done')).toBeVisible();
}

async function stopPump(page: Page, pump: string, endFlow: string) {
  await button(page, `Stop ${pump}`).click();
  await type(page, { 'End flow': endFlow });
  await saveForm(page, 'Stop pump');
}

test('check 6: a whole day at one site with no network', async ({ consultancy, analyst, openTablet }) => {
  await consultancy.book(analyst, 'leak');
  const tablet = await openTablet(analyst);
  const { page } = tablet;
  await openAppointment(page);
  await tablet.goOffline();
  const today = dayOf(new Date());
  const at = (time: string) => page.clock.setSystemTime(instantAt(today, time));
  await at('08:00');

  await test.step('leak and personal pumps run together', async () => {
    await button(page, 'Start test').click();
    await setUpSite(page);
    await openStep(page, 'Questions');
    await answerQuestions(page, 'leak');
    await openStep(page, 'Pumps & slides');
    await at('08:00');
    await startPump(page, 'P-01', 'Outside the airlock', '8');

    await addTest(page, 'Personal monitoring');
    await expect(textbox(page, 'Contractor')).toHaveValue('Sample Removals Ltd');
    await answerQuestions(page, 'personal');
    await openStep(page, 'Pumps & slides');
    await button(page, 'Add wearer').click();
    await type(page, { Name: 'Sample Operative', Tasks: 'Bagging tiles' });
    await page.getByRole('radio', { name: '4-hour control limit' }).click();
    await page.getByRole('radio', { name: 'No exposure' }).click();
    await look(page, 'wearer');
    await page.evaluate('history.back()');
    await button(page, 'Keep editing').click();
    await saveForm(page, 'Save wearer');
    await at('08:10');
    await startPump(page, 'P-02', 'Left shoulder', '2');
    await at('08:30');
    await expect(shown(page, '40 litres so far')).toBeVisible();
    await look(page, 'running');

    await button(page, /^2 pumps running/).click();
    await expect(figure(page, 'Pump P-01')).toContainText(/240 litres.*Enough at09:00.*30 min to go/);
    await expect(figure(page, 'Pump P-02')).toContainText(/40 litres.*Enough at10:10/);
    await look(page, 'board');
    await button(page, 'Stop P-01').click();
    await expect(dialog(page, 'Stop pump')).toContainText(/240 l short of 480 l.*<0\.020 f\/ml, so it cannot pass/);
    await look(page, 'stop');
    await button(page, 'Keep it running').click();
    await at('09:00');
    await stopPump(page, 'P-01', '8');
    await at('10:10');
    await stopPump(page, 'P-02', '2');
    await button(page, 'Done').click();

    await addSlide(page, '30', '100');
    await openStep(page, 'Results');
    await expect(figure(page, '4-hour average')).toContainText('0.031');
    await look(page, 'personal');
    await signAsAnalyst(page);
    expect((await issue(page)).text).toMatch(/Personal.*Sample Operative.*0\.031/);

    await leaveTest(page);
    await button(page, /^Leak test/).click();
    await addSlide(page, '3', '200');
    await signAsAnalyst(page);
    expect((await issue(page)).text).toMatch(/Leak.*Outside the airlock.*480/);
  });

  const failed = await test.step('a clearance fails at stage 2', async () => {
    await addTest(page, 'Four-stage clearance');
    await answerQuestions(page, 'fourStage', 1);
    await look(page, 'stage-1');
    await signStage(page, 1);
    await button(page, 'Next: Stage 2').click();
    await answerQuestions(page, 'fourStage', 2, { noDebris: 'no' });
    await signStage(page, 2);
    await screenshots(page, 'stage-2-failed');

    await tab(page, 'Stage 3').click();
    await expect(tab(page, 'Stage 3, locked')).toBeVisible();
    await expect(shown(page, 'Stage 2 failed, so the later stages are locked')).toBeVisible();
    await expect(page.getByRole('main').getByRole('radio')).toHaveCount(0);
    await look(page, 'locked');
    await openStep(page, 'Pumps & slides');
    await expect(button(page, 'Add pump')).toBeHidden();

    await signAsAnalyst(page);
    const certificate = await issue(page, 'Finalise as fail');
    expect(certificate.text).toMatch(/Fail.*Are all surfaces free of debris\? No/);
    await screenshots(page, 'issued-fail');
    return certificate;
  });

  await test.step('the next attempt passes', async () => {
    await button(page, 'Start next attempt').click();
    await expect(textbox(page, 'Area that this certificate covers')).toHaveValue(/Boiler room/);
    for (const stage of [1, 2] as const) {
      await answerQuestions(page, 'fourStage', stage);
      await signStage(page, stage);
      await button(page, `Next: Stage ${stage + 1}`).click();
    }
    await answerQuestions(page, 'fourStage', 3);
    await button(page, 'Next: Pumps & slides').click();
    await expect(shown(page, 'at least 2 samples')).toBeVisible();
    await at('13:00');
    await startPump(page, 'P-01', 'Centre of the enclosure', '12');
    await startPump(page, 'P-02', 'Beside the boiler', '12');
    await at('13:42');
    for (const pump of ['P-01', 'P-02']) {
      await stopPump(page, pump, '12');
      await addSlide(page, '4', '200');
    }
    await button(page, 'Next: Stage 3').click();
    await signStage(page, 3);
    await button(page, 'Next: Stage 4').click();
    await answerQuestions(page, 'fourStage', 4);
    await signStage(page, 4);
    await openStep(page, 'Results');
    await look(page, 'clearance');
    await signAsAnalyst(page);
    await openStep(page, 'Report');
    await look(page, 'warnings');
    expect((await issue(page)).text).toMatch(new RegExp(`Pass.*${failed.number}.*Beside the boiler`));
  });

  await test.step('then the DCU', async () => {
    await addTest(page, 'Decontamination unit clearance');
    await answerQuestions(page, 'dcu');
    await openStep(page, 'Pumps & slides');
    await at('15:00');
    await startPump(page, 'P-03', 'Shower', '16');
    await at('15:31');
    await stopPump(page, 'P-03', '16');
    await addSlide(page, '1', '200');
    await signAsAnalyst(page);
    expect((await issue(page)).text).toMatch(/Decontamination.*Pass.*Shower/);
  });

  await leaveTest(page);
  await expect(button(page, /Certificate \d{6}-/)).toHaveCount(5);
  await expect(button(page, 'Start next attempt')).toBeHidden();
  await look(page, 'visit');
});

test('a background test and a certificate of cleanliness reach their PDFs offline, on the last visit’s plan', async ({
  consultancy,
  analyst,
  openTablet,
}) => {
  const lastWeek = new Date(Date.now() - 7 * 86_400_000).toISOString();
  const earlier = completeTest('leak', await consultancy.visit(analyst, 'leak', { startsAt: lastWeek }));
  await analyst.issue(earlier);
  await consultancy.book(analyst, 'background', { startsAt: new Date().toISOString() });
  const tablet = await openTablet(analyst, { size: 'upright' });
  const { page } = tablet;
  await openAppointment(page);
  await tablet.goOffline();

  await page.getByRole('switch', { name: "Start from the last visit's plan" }).click();
  await screenshots(page, 'visit-plan');
  await button(page, 'Start test').click();
  await expect(tab(page, 'Diagram, done')).toBeVisible();
  await setUpSite(page);

  await openStep(page, 'Report');
  await button(page, /required questions are not answered/).click();
  await expect(tab(page, 'Questions')).toHaveAttribute('aria-selected', 'true');
  await answerQuestions(page, 'background');
  await openStep(page, 'Pumps & slides');
  await addPump(page, { pump: 'P-01', location: 'Classroom' });
  await addSlide(page);
  await openStep(page, 'Report');
  await button(page, 'Sample S1: awaiting count.').click();
  await type(page, { Fibres: '25', Fields: '200' });
  await saveForm(page, 'Save slide');
  await signAsAnalyst(page);

  await openStep(page, 'Report');
  await button(page, 'Generate PDF').click();
  await expect(button(page, 'Finalise')).toBeVisible();
  await openStep(page, 'Site setup');
  await type(page, { 'Slide storage': 'Box 雪' });
  await openStep(page, 'Report');
  await expect(shown(page, 'The test has changed since the draft PDF')).toBeVisible();
  await expect(shown(page, 'The test has changed since the analyst signed')).toBeVisible();
  await expect(shown(page, 'typeface lacks 雪')).toBeVisible();
  await signAsAnalyst(page);
  expect((await issue(page, 'Finalise')).text).toMatch(/Background.*Classroom.*0\.013.*Airlock/);

  await addTest(page, 'Leak test');
  await leaveTest(page);
  await button(page, 'Discard Leak test').click();
  await expect(button(page, /^Leak test/)).toBeHidden();
  await button(page, /^Background test/).click();
  await addTest(page, 'Certificate of cleanliness');
  await answerQuestions(page, 'cleanliness');
  await signAsAnalyst(page);
  expect((await issue(page)).text).toMatch(/cleanliness.*Pass/i);
});

test('F15: a colleague takes over a clearance after stage 2, with the first analyst’s work', async ({
  consultancy,
  analyst,
  openTablet,
}) => {
  const colleague = await consultancy.addPerson('Sample Colleague');
  const tablet = await openTablet(colleague);
  const { page } = tablet;
  await expect(page.getByRole('button', { name: /^Sync status: Synced/ })).toBeVisible();

  const monday = new Scenario('fourStage', await consultancy.visit(analyst, 'fourStage')).setUp();
  const { bytes, width, height } = samplePhoto(1);
  const file = await analyst.files.add(monday.content.id, bytes, 'jpg');
  monday.photo({ file, width, height }, monday.content.questionSet.photoPresets[0]);
  monday.answerRest(1).signStage(1).answerRest(2).signStage(2);
  await analyst.save(monday.writes);

  const { id: _, ...firstSet } = monday.office.questionSets.find(({ testType }) => testType === 'fourStage')!;
  const questions = firstSet.questions.map((question) => ({ ...question, text: `Reworded: ${question.text}` }));
  const { id, ...appointment } = monday.appointment;
  await consultancy.admin.save([
    { type: 'questionSet', id: crypto.randomUUID(), data: { ...firstSet, version: 2, questions } },
    { type: 'appointment', id, data: { ...appointment, analystId: colleague.id } },
  ]);

  await button(page, 'Sync now').click();
  await openAppointment(page);
  await button(page, 'Carry on').click();
  await expect(tab(page, 'Stage 3, open')).toHaveAttribute('aria-selected', 'true');
  await tab(page, 'Stage 1').click();
  await expect(textbox(page, 'Site supervisor')).toHaveValue('Sample Supervisor');
  await expect(page.getByRole('main').getByText('Sample Analyst')).toBeVisible();

  await tab(page, 'Stage 3').click();
  await answerQuestions(page, 'fourStage', 3, { airTestOmitted: 'yes' });
  await signStage(page, 3);
  await expect(tab(page, 'Stage 3, omitted')).toBeVisible();
  await button(page, 'Next: Stage 4').click();
  await answerQuestions(page, 'fourStage', 4);
  await signStage(page, 4);
  await signAsAnalyst(page);
  const { text } = await issue(page);
  expect(text).toMatch(/Stage 1.*Sample Analyst.*Stage 4.*Sample Colleague/);
  expect(text).toMatch(/Skip and waste route/);
  expect(text).not.toContain('Reworded');
});
