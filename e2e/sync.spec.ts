import { completeTest } from '@airtest/domain/samples';
import type { Page } from '@playwright/test';
import { airtest } from '../apps/server/src/testing/command';
import { downloaded, expect, signInPerson, test } from './testing';
import { button } from './testing/office';
import { issue, look, openStep, shown, signAsAnalyst } from './testing/site';

const badge = (page: Page, status: string) => page.getByRole('button', { name: new RegExp(`^Sync status: ${status}`) });
const temperature = (page: Page) => page.getByRole('textbox', { name: /^Temperature/ });

async function openSetup(page: Page, testId: string) {
  await page.goto(`/test/${testId}?step=setup`);
  await expect(temperature(page)).toBeVisible();
}

async function setTemperature(page: Page, value: string) {
  await temperature(page).fill(value);
  await temperature(page).blur();
  await expect(badge(page, '\\d+ pending')).toBeVisible();
}

async function syncFromLog(page: Page) {
  await badge(page, '').click();
  await button(page, 'Sync now').click();
}

test('check 12: of edits made offline on two tablets the newer is kept, and a finalised test beats a draft', async ({
  consultancy,
  analyst,
  openTablet,
}) => {
  const scenario = completeTest('reassurance', await consultancy.visit(analyst, 'reassurance'));
  await analyst.save(scenario.writes);
  const testId = scenario.content.id;
  const tablets = [await openTablet(analyst), await openTablet(consultancy.admin)] as const;
  const [first, second] = [tablets[0].page, tablets[1].page];
  for (const tablet of tablets) {
    await expect(badge(tablet.page, 'Synced')).toBeVisible();
    await openSetup(tablet.page, testId);
    await tablet.goOffline();
  }

  await test.step('the newer edit is kept, though the older one syncs last', async () => {
    await setTemperature(first, '19');
    await setTemperature(second, '21');
    await tablets[1].goOnline();
    await expect(badge(second, 'Synced')).toBeVisible();
    await tablets[0].goOnline();
    await expect(badge(first, '1 conflict')).toBeVisible();
    await expect(temperature(first)).toHaveValue('21');
  });

  await test.step('the office finds the conflict under Needs attention', async () => {
    await second.goto('/records');
    await second.getByRole('radio', { name: 'Needs attention (1)' }).click();
    await button(second, /^Sample Primary School Temperature.*In conflict/).click();
    await expect(button(second, 'Restore the other: Temperature')).toBeVisible();
  });

  await test.step('the conflict shows both values, and the older can be restored', async () => {
    await badge(first, '1 conflict').click();
    await expect(first.getByRole('group', { name: 'Kept', exact: true })).toContainText(
      /21 °CSample Admin, .*\d\d:\d\d/,
    );
    await expect(first.getByRole('group', { name: 'Not kept' })).toContainText(/19 °CSample Analyst, /);
    await look(first, 'sync-conflict');
    await button(first, 'Restore the other: Temperature').click();
    await expect(first.getByRole('status').filter({ hasText: /^Synced$/ })).toBeVisible();
    await openSetup(second, testId);
    await expect(temperature(second)).toHaveValue('19');
  });

  await test.step('a finalised test beats a newer edit to its draft, which is raised with an admin', async () => {
    await openSetup(first, testId);
    for (const tablet of tablets) await tablet.goOffline();
    await signAsAnalyst(first);
    await issue(first);
    await setTemperature(second, '25');
    await tablets[0].goOnline();
    await expect(badge(first, 'Synced')).toBeVisible();
    await tablets[1].goOnline();
    await expect(temperature(second)).toBeHidden();
    await openStep(second, 'Site setup');
    await expect(second.getByRole('main')).toContainText(/19\s*°C/);

    await syncFromLog(second);
    await button(second, /^Edited after it was finalised/).click();
    const sheet = second.getByRole('dialog');
    await expect(sheet.getByRole('group', { name: 'On the certificate' })).toContainText('19');
    await expect(sheet.getByRole('group', { name: 'Late edit' })).toContainText('25');
    await look(second, 'sync-late-edit');
    await button(sheet, 'Mark as reviewed').click();
    await expect(shown(second, 'Certificates to review')).toBeHidden();
  });
});

test('a tablet says what is wrong, and work that it cannot send reaches the office in a file and outlives a restore', async ({
  server,
  consultancy,
  analyst,
  openTablet,
}, testInfo) => {
  const { admin } = consultancy;
  const scenario = completeTest('reassurance', await consultancy.visit(analyst, 'reassurance'));
  await analyst.save(scenario.writes);
  const testId = scenario.content.id;
  const { id, ...lost } = await consultancy.book(analyst, 'leak', { siteName: 'Sample Town Hall' });
  const tablet = await openTablet(analyst);
  const { page } = tablet;

  await test.step('it points out a wrong clock and a job that has moved', async () => {
    await expect(shown(page, 'Sample Town Hall')).toBeVisible();
    await admin.save([{ type: 'appointment', id, data: { ...lost, analystId: admin.id } }]);
    await page.clock.setSystemTime(Date.now() + 12 * 60_000);
    await button(page, 'Sync now').click();
    await expect(shown(page, 'This device’s clock is 12 minutes fast')).toBeVisible();
    await expect(shown(page, 'The office has given a job to a colleague')).toBeVisible();
    await look(page, 'sync-notices');
    await button(page, 'Dismiss').click();
    await expect(shown(page, 'Sample Town Hall')).toBeHidden();
  });

  const file = await test.step('a rejected change shows in the sync log, and is saved to a file', async () => {
    await openSetup(page, testId);
    await tablet.context.route('**/sync/push', async (route) => {
      const sent = route.request().postDataJSON();
      const changes = sent.changes.map((change: object) => ({ ...change, author: admin.id }));
      await route.continue({ postData: JSON.stringify({ ...sent, changes }) });
    });
    await temperature(page).fill('23');
    await temperature(page).blur();
    await badge(page, '1 rejected').click();
    await expect(button(page, /^Temperature at Sample Primary School.*Rejected/)).toBeVisible();
    await look(page, 'sync-rejected');
    return downloaded(page, () => button(page, 'Save unsent work to a file').click());
  });

  const desk = await openTablet(admin, { size: 'desktop' });
  const office = desk.page;
  const backup = testInfo.outputPath('backup.tar');
  expect(await airtest(['backup', backup], server.env)).toMatchObject({ code: 0 });

  await test.step('an admin loads it', async () => {
    await badge(office, 'Synced').click();
    const chooser = office.waitForEvent('filechooser');
    await button(office, 'Load unsent work from a file').click();
    await (await chooser).setFiles({ name: 'work.zip', mimeType: 'application/zip', buffer: Buffer.from(file.bytes) });
    await expect(office.getByRole('dialog')).toContainText('1 change and 0 files by Sample Analyst');
    await look(office, 'sync-load');
    await button(office, 'Load').click();
    await expect(office.getByRole('dialog')).toBeHidden();
    await admin.sync();
    const saved = await admin.store.record('setup', `${testId}/setup/tempC`);
    expect(saved).toMatchObject({ author: analyst.id, data: { value: '23' } });
  });

  await test.step('after a restore it is held, and declining it asks first', async () => {
    expect(await airtest(['restore', backup], server.env)).toMatchObject({ code: 0 });
    await button(office, 'Sync now').click();
    await button(office, 'Sign in').click();
    await office.waitForURL('/sign-in');
    await desk.signIn(admin);
    await button(office, 'Review').click();
    await button(office, '1 change resent by Sample Admin').click();
    await button(office, 'Sample Primary School 1 change by Sample Analyst').click();
    await expect(office.getByRole('dialog')).toContainText('23 °C');
    await look(office, 'sync-held');
    await button(office, 'Decline all').click();
    await expect(button(office, 'Decline 1 change')).toBeVisible();
    await office.keyboard.press('Escape');
    await button(office, 'Accept all').click();
    await expect(office.getByRole('dialog')).toBeHidden();
    const { store } = await signInPerson(server.url, admin.email);
    expect(await store.record('setup', `${testId}/setup/tempC`)).toMatchObject({
      author: analyst.id,
      data: { value: '23' },
    });
  });
});
