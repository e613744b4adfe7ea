import type { Method } from '@airtest/domain';
import { completeTest, Scenario } from '@airtest/domain/samples';
import type { Page } from '@playwright/test';
import { expect, PHONE_ON_ITS_SIDE, screenshots, SIZES, test } from './testing';
import { button, textbox } from './testing/office';
import {
  addPump,
  addSlide,
  dialog,
  figure,
  issue,
  look,
  openStep,
  saveForm,
  shown,
  signAsAnalyst,
  type,
  typePump,
} from './testing/site';

const openSampling = (page: Page, { content }: Scenario) => page.goto(`/test/${content.id}?step=sampling`);
const cellsOf = (page: Page, label: string) => page.getByRole('row').filter({ hasText: label }).getByRole('cell');
const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

const BY_METHOD: Record<Method, { tenFibres: string[]; noFibres: string[]; outcome: string }> = {
  hsg248: {
    tenFibres: ['0.040', '0.080', '<0.080 f/ml', 'Fail'],
    noFibres: ['0.000', '0.080', '<0.080 f/ml', 'Inconclusive'],
    outcome: 'Inconclusive',
  },
  fixedLimit: {
    tenFibres: ['0.040', '0.010', '0.040 f/ml', 'Fail'],
    noFibres: ['0.000', '0.010', '<0.010 f/ml', 'Pass'],
    outcome: 'Pass',
  },
};

test('checks 3, 4 and 5: a short sample and a drift, under each reporting method', async ({
  consultancy,
  analyst,
  openTablet,
}) => {
  const { page } = await openTablet(analyst);
  for (const [method, expected] of Object.entries(BY_METHOD)) {
    const { id, ...settings } = (await consultancy.admin.store.list('consultancy'))[0]!;
    await consultancy.admin.save([{ type: 'consultancy', id, data: { ...settings, method: method as Method } }]);
    const scenario = new Scenario('reassurance', await consultancy.visit(analyst, 'reassurance')).setUp().answerRest();
    await analyst.save(scenario.writes);
    await openSampling(page, scenario);

    await addPump(page, { pump: 'P-01', location: 'Hall', flow: '2.0' });
    await addSlide(page, '0', '100');
    await openStep(page, 'Results');
    await expect(cellsOf(page, 'S1')).toHaveText([/S1/, '120 l', '0 / 100', ...expected.noFibres]);
    await expect(figure(page, 'Outcome')).toContainText(expected.outcome);
    await expect(shown(page, /needs 480 l/)).toHaveCount(method === 'hsg248' ? 1 : 0);

    await openStep(page, 'Pumps & slides');
    await addPump(page, { pump: 'P-02', location: 'Lobby', flow: '2.0' });
    await addSlide(page, '10', '100');
    await typePump(page, { pump: 'P-03', location: 'Stairs', flow: '2.0', endFlow: '1.7' });
    await expect(shown(page, 'Flow drift of 15% is over 10%')).toBeVisible();
    await button(page, 'Save pump').click();
    await expect(page.getByRole('alert')).toContainText('Add a comment to save');
    await screenshots(page, 'drift');
    await type(page, { 'Drift comment': 'The battery was low' });
    await saveForm(page, 'Save pump');
    await expect(button(page, /^P-03.*Drift 15%/)).toBeVisible();

    await openStep(page, 'Results');
    await expect(cellsOf(page, 'S2')).toHaveText([/S2/, '120 l', '10 / 100', ...expected.tenFibres]);
    await expect(figure(page, 'Outcome')).toContainText('Fail');
    await look(page, `results-${method}`);
  }
});

test('F8, F9 and F18: numbers and times as people type them, a kill in mid-form, and a full device', async ({
  server,
  consultancy,
  analyst,
  openTablet,
}) => {
  const scenario = new Scenario('leak', await consultancy.visit(analyst, 'leak')).setUp();
  await analyst.save(scenario.writes);
  const tablet = await openTablet(analyst, { size: 'phone', timezoneId: 'America/New_York' });
  let { page } = tablet;
  await tablet.goOffline();
  await openSampling(page, scenario);

  await typePump(page, { pump: 'P-01', location: 'Airlock', flow: '1.2.3', endFlow: '1,5' });
  await button(page, 'Save pump').click();
  await expect(page.getByRole('alert')).toHaveText('"1.2.3" is not a number. Flow must be from 0.1 to 16 l/min.');
  await expect(textbox(page, 'Start flow')).toHaveValue('1.2.3');
  await type(page, { 'Start flow': '1,5' });
  await expect(figure(page, 'Volume')).toContainText('90 litres');
  for (const size of [SIZES.tablet, SIZES.upright, PHONE_ON_ITS_SIDE, SIZES.phone]) {
    await page.setViewportSize(size);
    await expect(figure(page, 'Volume')).toBeInViewport({ ratio: 1 });
  }
  await saveForm(page, 'Save pump');

  await addPump(page, { pump: 'P-02', location: 'Clocks forward', day: '29/03/2026', start: '00:30', end: '02:30' });
  await typePump(page, { pump: 'P-04', location: 'Clocks back', day: '24/10/2026', start: '23:30', end: '0130' });
  await radio(page, 'GMT').click();
  await expect(figure(page, 'Volume')).toContainText('1440 litres');
  await saveForm(page, 'Save pump');
  await typePump(page, { pump: 'P-03', location: 'Overnight', start: '23:30', end: '00:30', day: '01/07/2026' });
  await expect(figure(page, 'Volume')).toContainText('480 litres');
  await page.getByRole('button', { name: /Working$/ }).click();
  await expect(shown(page, '(8 + 8) ÷ 2 × 60 min = 480 l')).toBeInViewport();
  await screenshots(page, 'working', ['phone']);
  // A sync waits its turn behind the note of what was typed, so once it ends the note is on the device.
  await tablet.goOnline();
  await expect(page.getByRole('button', { name: /^Sync status: Synced/ })).toBeAttached();
  await tablet.goOffline();
  page = await tablet.kill();
  await expect(textbox(page, 'Location')).toHaveValue('Overnight');
  await saveForm(page, 'Save pump');
  await expect(button(page, /Clocks forward.*00:30 to 02:30.*480 l/)).toBeVisible();
  await expect(button(page, /Overnight.*23:30 to 00:30.*480 l/)).toBeVisible();

  await addSlide(page, '7,5', '200');
  await addSlide(page);
  await expect(button(page, /^S1.*7\.5 fibres in 200 fields/)).toBeVisible();
  await button(page, /^S2.*Awaiting count/).click();

  const devTools = await tablet.context.newCDPSession(page);
  await devTools.send('Storage.overrideQuotaForOrigin', { origin: server.url, quotaSize: 1 });
  await page.reload();
  await button(page, /^S2.*Awaiting count/).click();
  await type(page, { Fibres: '4', Fields: '200' });
  await button(page, 'Save slide').click();
  await expect(page.getByRole('alert')).toContainText("Not saved. This device's storage is full.");
  await expect(textbox(page, 'Fibres')).toHaveValue('4');
  await screenshots(page, 'full', ['phone']);
  await devTools.send('Storage.overrideQuotaForOrigin', { origin: server.url });
  await saveForm(page, 'Save slide');
  await page.reload();
  await expect(button(page, /^S1.*7\.5 fibres in 200 fields/)).toBeVisible();
  await expect(button(page, /^S2.*4 fibres in 200 fields/)).toBeVisible();
});

test('check 11: a dirty slide blocks a pass until it is replaced, and a failing count needs a reason to change', async ({
  consultancy,
  analyst,
  openTablet,
}) => {
  const dirtied = async () => {
    const scenario = completeTest('reassurance', await consultancy.visit(analyst, 'reassurance'));
    scenario.pump({ location: 'Plant room' });
    await analyst.save(scenario.writes);
    return scenario;
  };
  const { id, ...pump } = (await analyst.office()).equipment.find(({ ref }) => ref === 'P-05')!;
  await consultancy.admin.save([{ type: 'equipment', id, data: { ...pump, calibratedUntil: '2025-04-03' } }]);
  const [failed, replaced] = [await dirtied(), await dirtied()];
  const tablet = await openTablet(analyst);
  const { page } = tablet;
  async function recordDirty(scenario: Scenario) {
    await openSampling(page, scenario);
    await button(page, 'Add slide').click();
    await radio(page, 'Sample').press('ArrowLeft');
    await expect(radio(page, 'Dirty')).toBeFocused();
    await page.keyboard.press('Space');
    await saveForm(page, 'Save slide');
    await expect(button(page, /^S3.*Uncountable.*Fail/)).toBeVisible();
  }

  await recordDirty(failed);
  await signAsAnalyst(page);
  await openStep(page, 'Report');
  await expect(page.getByRole('status').filter({ hasText: 'cannot be finalised as a pass' })).toContainText(
    'Slide S3 is too dirty to count and has not been replaced.',
  );
  await look(page, 'check-fail');
  const { text } = await issue(page, 'Finalise as fail');
  expect(text).toMatch(/Fail.*S3.*uncountable/s);

  await recordDirty(replaced);
  await typePump(page, { pump: 'P-05', location: 'Plant room again' });
  await expect(shown(page, 'Calibration expired on 3 Apr 2025')).toBeVisible();
  await saveForm(page, 'Save pump');
  await button(page, 'Add slide').click();
  await radio(page, 'Replaces S3').click();
  await type(page, { Fibres: '44', Fields: '200' });
  await look(page, 'replacing');
  await saveForm(page, 'Save slide');
  await button(page, /^S4.*Fail/).click();
  await button(page, 'Delete slide').click();
  await expect(page.getByRole('alert')).toContainText('S4 has a failing count');
  await type(page, { Fibres: '4' });
  await button(page, 'Save slide').click();
  await type(dialog(page, 'Correct a result'), { 'Reason for the correction': 'The key was pressed twice' });
  await look(page, 'correction');
  await saveForm(page, 'Save correction');
  await expect(button(page, /^S3.*Replaced by S4/)).toBeVisible();
  await screenshots(page, 'replaced');
  await signAsAnalyst(page);
  expect((await issue(page)).text).toMatch(
    /S4 was corrected from 44 fibres .* to 4 fibres .*The key was pressed twice/,
  );
});

test('the counter takes taps and keys, survives a kill, signals its stop, and counts a pool', async ({
  consultancy,
  analyst,
  openTablet,
}) => {
  const scenario = new Scenario('reassurance', await consultancy.visit(analyst, 'reassurance')).setUp();
  for (const fields of ['500', '500', '500', '500', '381']) scenario.slide({ kind: 'fieldBlank', fibres: '0', fields });
  scenario.sample({ fibres: '', fields: '' }, { flowLpm: '16', minutes: 300 });
  for (let filter = 0; filter < 2; filter += 1) scenario.sample({ fibres: '', fields: '' }, { minutes: 30 });
  await analyst.save(scenario.writes);
  const tablet = await openTablet(analyst);
  let { page } = tablet;
  await tablet.context.addInitScript(() => {
    const felt: string[] = [];
    Object.assign(window, { felt });
    Object.assign(navigator, { vibrate: (rhythm: number[]) => felt.push(String(rhythm)) });
  });
  const rhythms = () => page.evaluate<number>('new Set(felt).size');
  await tablet.goOffline();
  await openSampling(page, scenario);

  await button(page, 'Count S1').click();
  for (const key of ['Fibre', 'Half fibre', 'Next field', 'Fibre', 'Reject field', 'Fibre', 'Fibre', 'Undo'])
    await button(page, key).click();
  await expect(figure(page, 'Fibres')).toContainText('2.5');
  expect(await rhythms()).toBe(5);

  page = await tablet.kill();
  await expect(figure(page, 'Fibres')).toContainText('2.5');
  await expect(figure(page, 'This field')).toContainText('1');
  await button(page, 'Next field').click();
  for (const key of ['f', 'h', 'Backspace', ...Array<string>(16).fill('Space'), 'PageDown'])
    await page.keyboard.press(key);
  await expect(figure(page, 'Fields')).toContainText('19 of 20');
  await look(page, 'counter');
  await page.setViewportSize(PHONE_ON_ITS_SIDE);
  await expect(button(page, 'Next field').getByText('Next field')).toBeInViewport({ ratio: 1 });
  await page.setViewportSize(SIZES.tablet);
  const beforeStop = await rhythms();
  await expect(shown(page, 'fields today')).toBeHidden();
  await page.keyboard.press('Enter');
  await expect(shown(page, 'Stopping rule reached')).toBeVisible();
  await expect(figure(page, 'Calculated')).toContainText('0.002');
  await expect(shown(page, 'That is 2401 fields today')).toBeVisible();
  await expect.poll(rhythms).toBe(beforeStop + 2);
  await button(page, 'Back').click();
  await expect(button(page, /^S1.*Unfinished count: 3\.5 in 20 fields/)).toBeVisible();
  await openStep(page, 'Report');
  await button(page, /^A count of S1 is unfinished/).click();
  await button(page, 'Use the counter').click();
  await button(page, 'Finish count').click();
  await expect(button(page, /^S1.*3\.5 fibres in 20 fields.*Pass$/)).toBeVisible();

  await button(page, 'Pool filters').click();
  for (const name of ['S2', 'S3']) await page.getByRole('checkbox', { name }).click();
  await look(page, 'pool');
  await saveForm(page, 'Declare pool');
  await screenshots(page, 'pooled');
  for (const label of ['S2', 'S3']) {
    await button(page, new RegExp(`^${label}.*Pool P1`)).click();
    await type(page, { Fibres: '3', Fields: '200' });
    await saveForm(page, 'Save slide');
  }
  await expect(button(page, /^S[23].*Pool P1.*<0\.010 f\/ml.*Pass/)).toHaveCount(2);

  await tablet.goOnline();
  await expect(page.getByRole('button', { name: /^Sync status: Synced/ })).toBeVisible();
  await analyst.sync();
  const { content } = (await analyst.store.test(scenario.content.id))!;
  expect(content.slides[0]!.tally).toEqual({ fields: [1.5, 1, 1, ...Array<number>(17).fill(0)], rejected: 1 });
});
