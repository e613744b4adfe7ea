import type { Page } from '@playwright/test';
import { PASSWORD } from '../apps/server/src/testing/client';
import { expect, screenshots, test } from './testing';
import { bookAppointment, button, choose, invitePerson, openSection, textbox } from './testing/office';
import {
  addPump,
  answerQuestions,
  figure,
  look,
  openAppointment,
  openStep,
  saveForm,
  setUpSite,
  sharedCertificate,
  shown,
  signAsAnalyst,
  tab,
  type,
  typePump,
} from './testing/site';

const ANALYST = { email: 'analyst@example.com', password: PASSWORD };

async function addEquipment(page: Page, kind: string, ref: string, diameter?: string) {
  await button(page, 'Add equipment').first().click();
  await choose(page, 'Kind', kind);
  await type(page, { Reference: ref, 'Calibrated until': '31/12/2099', 'Graticule diameter': diameter });
  await saveForm(page, 'Save');
}

const badge = (page: Page, status: string) => page.getByRole('button', { name: new RegExp(`^Sync status: ${status}`) });
const pending = async (page: Page) =>
  Number(/\d+/.exec((await badge(page, '\\d+ pending').getAttribute('aria-label'))!));

test('checks 1 and 2, F17: a test is booked, recorded offline through a kill, handed over, and reaches the office', async ({
  server,
  openTablet,
}) => {
  const office = (await openTablet(undefined, { size: 'desktop' })).page;
  const tablet = await openTablet();
  let { page } = tablet;

  await test.step('the admin sets up the consultancy and books a test', async () => {
    await office.goto(await server.setUpLink());
    await type(office, {
      'Consultancy name': 'Sample Consultancy Ltd',
      'Your name': 'Sample Admin',
      'E-mail': 'admin@example.com',
    });
    await office.getByLabel('Password', { exact: true }).fill(PASSWORD);
    await button(office, 'Continue to the diary').click();
    await expect(office.getByText('No appointments')).toBeVisible();
    const link = await invitePerson(office, 'Sample Analyst', ANALYST.email);

    await openSection(office, 'Office');
    await button(office, /^Equipment/).click();
    await addEquipment(office, 'Pump', 'P-01');
    await addEquipment(office, 'Microscope', 'M-1');
    await addEquipment(office, 'Graticule', 'G-1', '100');
    await bookAppointment(office, { testType: 'Reassurance test', analyst: 'Sample Analyst' });
    await expect(office.getByRole('button', { name: /Sample Primary School.*Scheduled/ })).toBeVisible();
    await expect(badge(office, 'Synced')).toBeVisible();

    await page.goto(link);
    await page.getByLabel('Password', { exact: true }).fill(ANALYST.password);
    await button(page, 'Continue to the diary').click();
    await expect(shown(page, 'Sample Primary School')).toBeVisible();
  });

  await test.step('the analyst records it with no network', async () => {
    await tablet.goOffline();
    await page.reload();
    await openAppointment(page);
    await screenshots(page, 'visit-new');
    await button(page, 'Start test').click();
    const atStart = await pending(page);
    await setUpSite(page);
    await look(page, 'setup');
    await button(page, 'Next: Questions').click();
    await look(page, 'questions');
    await answerQuestions(page, 'reassurance');
    await button(page, 'Next: Pumps & slides').click();
    await screenshots(page, 'sampling-empty');
    await addPump(page, { pump: 'P-01', location: 'Centre of the hall' });
    await expect.poll(() => pending(page)).toBeGreaterThan(atStart + 10);

    await typePump(page, { pump: 'P-01', location: 'By the stage', start: '10:05', end: '11:05', flow: '8,5' });
    await expect(figure(page, 'Volume')).toContainText('510 litres');
    await look(page, 'pump');
    await saveForm(page, 'Save pump');

    page = await tablet.kill();
    await expect(tab(page, 'Pumps & slides')).toHaveAttribute('aria-selected', 'true');
    await expect(tab(page, 'Site setup, done')).toBeVisible();
    await expect(tab(page, 'Questions, done')).toBeVisible();
    await expect(button(page, /By the stage.*10:05 to 11:05.*510 l/)).toBeVisible();

    for (const [fibres, volume, calculated] of [
      ['7½', '480 l', '0.004'],
      ['12', '510 l', '0.006'],
    ] as const) {
      await button(page, 'Add slide').click();
      await type(page, { Fibres: fibres, Fields: '200' });
      await expect(figure(page, 'Volume')).toContainText(volume);
      await expect(figure(page, 'Calculated')).toContainText(calculated);
      await expect(figure(page, 'Reported')).toContainText('<0.010 f/ml');
      await look(page, 'slide');
      await saveForm(page, 'Save slide');
    }
    await look(page, 'sampling');
  });

  await test.step('Results shows each sample and the outcome', async () => {
    await openStep(page, 'Results');
    await expect(figure(page, 'Outcome')).toContainText('Pass');
    const cells = page.getByRole('row').filter({ hasText: 'S1' }).getByRole('cell');
    await expect(cells).toHaveText([/S1/, '480 l', '7.5 / 200', '0.004', '0.010', '<0.010 f/ml', 'Pass']);
    await look(page, 'results');
  });

  const certificate = await test.step('the analyst signs, reads the draft, finalises and shares', async () => {
    await signAsAnalyst(page);
    await button(page, 'Next: Report').click();
    await button(page, 'Accept: No field blank was recorded.').click();
    await textbox(page, 'Reason').fill('The last blank filter was torn');
    await saveForm(page, 'Accept warning');
    await look(page, 'check');

    const generate = (await button(page, 'Generate PDF').boundingBox())!;
    await page.mouse.click(generate.x + 40, generate.y + 20, { clickCount: 2, delay: 50 });
    await expect(page.getByRole('img', { name: 'Page 1 of' })).toHaveAttribute('aria-description', /DRAFT/);
    await look(page, 'draft');
    if (!(await button(page, 'Finalise and issue').isVisible())) await button(page, 'Finalise as pass').click();
    await look(page, 'finalise');
    await button(page, 'Finalise and issue').dblclick({ delay: 50 });
    const issued = await sharedCertificate(page);
    await expect(page.getByRole('img', { name: 'Page 1 of' })).toHaveAttribute(
      'aria-description',
      new RegExp(issued.number),
    );
    await look(page, 'issued');
    return issued;
  });
  for (const words of [certificate.number, 'Sample Primary School', '1013', 'The last blank filter was torn'])
    expect(certificate.text).toContain(words);
  expect(certificate.text).toMatch(/S1 .*480 .*7\.5 .*200 .*0\.004 .*0\.010 .*<0\.010 .*S2 .*510 .*12 .*0\.006/);
  expect(certificate.text).not.toContain('DRAFT');

  await test.step('the network returns, and the admin opens the same PDF', async () => {
    await tablet.goOnline();
    await expect(badge(page, 'Synced')).toBeVisible();
    await button(office, 'Sync now').click();
    await office.getByRole('button', { name: /Sample Primary School.*Completed/ }).click();
    await screenshots(office, 'visit-done');
    await expect(shown(office, 'Two certificates')).toBeHidden();
    await button(office, new RegExp(`Certificate ${certificate.number}`)).click();
    expect((await sharedCertificate(office)).bytes.equals(certificate.bytes)).toBe(true);
    await openStep(office, 'Questions');
    await expect(office.getByRole('main').getByRole('radio')).toHaveCount(0);
  });
});
