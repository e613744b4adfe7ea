/** What an analyst does on site, through the screens. */
import {
  addDays,
  dayOf,
  formatAnswer,
  formatDay,
  formatTime,
  stageOf,
  type Stage,
  type TestType,
} from '@airtest/domain';
import { Scenario } from '@airtest/domain/samples';
import { expect, type Locator, type Page } from '@playwright/test';
import { expectAccessible, screenshots } from './looks';
import { button, choose, textbox } from './office';
import { downloaded, pdfText } from './pdf';

/** Typed runs are dated yesterday, so that they are over whenever the tests run. */
const YESTERDAY = formatDay(addDays(dayOf(new Date()), -1));

export const tab = (page: Page, name: string) => page.getByRole('tab', { name: new RegExp(`^${name}(,|$)`) });
export const figure = (within: Page | Locator, name: string) => within.getByRole('group', { name, exact: true });
export const dialog = (page: Page, name: string | RegExp) => page.getByRole('dialog', { name, exact: true });
export const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

export async function look(page: Page, name: string) {
  await expectAccessible(page);
  await screenshots(page, name);
}

export async function openStep(page: Page, name: string) {
  await tab(page, name).click();
  await expect(tab(page, name)).toHaveAttribute('aria-selected', 'true');
}

export const openAppointment = (page: Page, site = 'Sample Primary School') =>
  page.getByRole('button', { name: site }).first().click();

export async function type(within: Page | Locator, values: Record<string, string | undefined>) {
  for (const [name, value] of Object.entries(values)) if (value !== undefined) await textbox(within, name).fill(value);
}

export async function setUpSite(page: Page) {
  await openStep(page, 'Site setup');
  await type(page, { Temperature: '18', Pressure: '1,013', 'Slide storage': 'Slide box 4' });
  await choose(page, 'Microscope', 'M-1');
  await choose(page, 'Graticule', 'G-1');
  await expect(tab(page, 'Site setup, done')).toBeVisible();
}

async function tapAnswer(page: Page, question: string, answer: string) {
  const radio = page
    .getByRole('radiogroup', { name: question, exact: true })
    .getByRole('radio', { name: answer, exact: true });
  await radio.click();
  await expect(radio).toBeChecked();
}

/** Answers each required question on the screen so that it passes, except where `answers` says otherwise. */
export async function answerQuestions(
  page: Page,
  testType: TestType,
  stage?: Stage,
  answers: Record<string, string> = {},
) {
  const { content, results } = new Scenario(testType).answer(answers).answerRest();
  for (const question of content.questionSet.questions) {
    const { id, kind, text } = question;
    const value = content.answers[id];
    if (!value || !results.asked.includes(id) || (stage && stageOf(question) !== stage)) continue;
    if (kind === 'yesNo' || kind === 'choice') await tapAnswer(page, text, formatAnswer(question, value));
    else if (value === 'n/a') await button(page, `${text}: N/A`).click();
    else {
      await textbox(page, text).fill(kind === 'time' ? formatTime(value) : value);
      await textbox(page, text).blur();
    }
  }
  await expect(button(page, /^Next unanswered/)).toBeHidden();
}

interface TypedRun {
  pump: string;
  location: string;
  flow?: string;
  endFlow?: string;
  day?: string;
  start?: string;
  end?: string;
}

/** Fills in a finished run of 60 minutes at 8 l/min unless told otherwise, and leaves the form open. */
export async function typePump(page: Page, run: TypedRun) {
  const { flow = '8', endFlow = flow, day = YESTERDAY, start = '09:00', end = '10:00' } = run;
  await button(page, 'Add pump').click();
  await choose(page, 'Pump', run.pump);
  await type(page, {
    Location: run.location,
    'Start flow': flow,
    'Start time': start,
    'Start date': day,
    'End flow': endFlow,
    'End time': end,
  });
}

export async function saveForm(page: Page, name: string) {
  await button(page, name).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function addPump(page: Page, run: TypedRun) {
  await typePump(page, run);
  await saveForm(page, 'Save pump');
}

export async function startPump(page: Page, pump: string, location: string, flow: string) {
  await button(page, 'Add pump').click();
  await choose(page, 'Pump', pump);
  await type(page, { Location: location, 'Start flow': flow });
  await saveForm(page, 'Start now');
}

/** Adds the slide of the first pump that has none. */
export async function addSlide(page: Page, fibres?: string, fields?: string) {
  await button(page, 'Add slide').click();
  await expect(textbox(page, 'Fibres')).toBeVisible();
  await type(page, { Fibres: fibres, Fields: fields });
  await saveForm(page, 'Save slide');
}

/** Signs in the sheet that is open. */
export async function drawSignature(page: Page, name?: string) {
  await type(page, { Name: name });
  const { x, y, width, height } = (await page.getByRole('img', { name: 'Signature pad' }).boundingBox())!;
  await page.mouse.move(x + width * 0.15, y + height * 0.7);
  await page.mouse.down();
  for (const [across, down] of [
    [0.3, 0.2],
    [0.4, 0.7],
    [0.55, 0.35],
    [0.8, 0.6],
  ] as const)
    await page.mouse.move(x + width * across, y + height * down);
  await page.mouse.up();
  await saveForm(page, 'Save signature');
}

export async function signAsAnalyst(page: Page) {
  await openStep(page, 'Signatures');
  await button(page, /^Sign( again)? as analyst$/).click();
  await drawSignature(page);
}

export async function signStage(page: Page, stage: Stage) {
  await button(page, new RegExp(`^Sign stage ${stage}`)).click();
  await drawSignature(page);
}

export async function sharedCertificate(page: Page) {
  const { name, bytes } = await downloaded(page, () => button(page, 'Share').click());
  return { name, bytes, number: name.split(' ')[0]!, text: await pdfText(bytes) };
}

/** Generates the draft, finalises by the button of this name, and returns the certificate. */
export async function issue(page: Page, finalise = 'Finalise as pass') {
  await openStep(page, 'Report');
  await button(page, 'Generate PDF').click();
  await button(page, finalise).click();
  await button(page, 'Finalise and issue').click();
  return sharedCertificate(page);
}
