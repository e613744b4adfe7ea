import { completeTest, Scenario } from '@airtest/domain/samples';
import type { Page } from '@playwright/test';
import { once } from 'node:events';
import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, expectAccessible, screenshots, test, type Person } from './testing';
import { button, openSection, textbox } from './testing/office';

const badge = (page: Page, status: string) => page.getByRole('button', { name: new RegExp(`^Sync status: ${status}`) });
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

async function typeStorage(page: Page, storage: string) {
  await textbox(page, 'Slide storage').fill(storage);
  await textbox(page, 'Slide storage').blur();
  await expect(badge(page, '\\d+ pending')).toBeVisible();
}

async function signOut(page: Page) {
  await openSection(page, 'Settings');
  await button(page, 'Sign out').click();
  await expect(page).toHaveURL('/sign-in');
}

async function storageOnServer(admin: Person, testId: string) {
  await admin.sync();
  const record = await admin.store.record('setup', `${testId}/setup/slideStorage`);
  return [record?.data.value, record?.author];
}

test('F12: unsent work outlives an ended session and six colleagues on the same tablet', async ({
  consultancy,
  analyst,
  openTablet,
}) => {
  const { content, writes } = new Scenario('leak', await consultancy.visit(analyst, 'leak'));
  await analyst.save(writes);
  const tablet = await openTablet();
  const { page } = tablet;

  await page.goto('/');
  await textbox(page, 'E-mail').fill(analyst.email);
  await page.getByLabel('Password', { exact: true }).fill('not the password');
  await page.keyboard.press('Enter');
  await expect(page.getByText('The e-mail address or password is wrong.')).toBeVisible();
  await expectAccessible(page);
  await screenshots(page, 'sign-in');
  await tablet.signIn(analyst);

  await test.step('the office ends the session, and site work goes on', async () => {
    const people = await consultancy.admin.api.get<{ id: string; devices: { id: string }[] }[]>('/api/people');
    for (const { id } of people.find(({ id }) => id === analyst.id)!.devices)
      await consultancy.admin.api.send('DELETE', `/api/devices/${id}`);
    await page.reload();
    await expect(page.getByText('Sign in again to sync')).toBeVisible();
    await screenshots(page, 'session-ended');
    await page.goto(`/test/${content.id}?step=setup`);
    await textbox(page, 'Slide storage').fill('Box 7');
    await textbox(page, 'Slide storage').blur();
    await expect(page.getByText('Saved', { exact: true })).toBeVisible();
    await page.goto('/settings');
    await openSection(page, 'Diary');
    await button(page, 'Sign in').click();
  });

  // More users than expo-sqlite makes files for.
  for (let number = 1; number <= 6; number++) {
    await tablet.signIn(await consultancy.addPerson(`Sample Colleague ${number}`));
    await expect(page.getByText('No appointments')).toBeVisible();
    await signOut(page);
  }
  expect(await storageOnServer(consultancy.admin, content.id)).toEqual([undefined, undefined]);

  await tablet.signIn(analyst);
  await expect.poll(() => storageOnServer(consultancy.admin, content.id)).toEqual(['Box 7', analyst.id]);
});

test('the app is installable, opens offline in one tab at a time, and keeps its token from scripts', async ({
  consultancy,
  analyst,
  openTablet,
}) => {
  await consultancy.book(analyst, 'leak');
  const tablet = await openTablet(analyst, { shell: false });
  const devTools = await tablet.context.newCDPSession(tablet.page);
  expect((await devTools.send('Page.getInstallabilityErrors')).installabilityErrors).toEqual([]);
  expect(await tablet.context.cookies()).toMatchObject([{ httpOnly: true, sameSite: 'Strict' }]);

  await tablet.goOffline();
  const first = await tablet.restart();
  await expect(first.getByText('Sample Primary School')).toBeVisible();

  const second = await tablet.context.newPage();
  await second.goto('/');
  await expect(second.getByText('Air Test is open in another tab')).toBeVisible();
  await expectAccessible(second);
  await screenshots(second, 'second-tab');
  await button(second, 'Use it here').click();
  await expect(second.getByText('Sample Primary School')).toBeVisible();
  await expect(first.getByText('Air Test is open in another tab')).toBeVisible();
  await second.close();
  await expect(first.getByText('Sample Primary School')).toBeVisible();

  await first.goto('/no-such-page');
  await button(first, 'Go to the diary').click();
  await expect(heading(first, 'Diary')).toBeVisible();

  await signOut(first);
  await tablet.goOnline();
  await expect.poll(() => tablet.context.cookies()).toEqual([]);
});

/** Stands in front of the server. Once `released`, it has a new version of the app, and none of the old one's scripts. */
async function releasingProxy(serverUrl: string) {
  const state = { released: false, syncing: true };
  const proxy = createServer((incoming, outgoing) => {
    const { url = '', method } = incoming;
    if ((state.released && url.startsWith('/_expo/')) || (!state.syncing && url.startsWith('/sync/')))
      return void outgoing.writeHead(503).end();
    const headers = { ...incoming.headers, 'accept-encoding': 'identity' };
    const forwarded = request(serverUrl + url, { method, headers }, async (reply) => {
      const changed = state.released && /^\/(sw\.js|index\.html)/.test(url);
      if (changed) delete reply.headers['content-length'];
      outgoing.writeHead(reply.statusCode!, reply.headers);
      if (!changed) return void reply.pipe(outgoing);
      const old = await text(reply);
      outgoing.end(old.replace('<html', '<html data-version="2"').replace(/(?<=url:"index\.html",revision:")\w+/, '2'));
    });
    incoming.pipe(forwarded.on('error', () => outgoing.destroy()));
  });
  await once(proxy.listen(0, '127.0.0.1').unref(), 'listening');
  return { state, url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}` };
}

test('an update waits for the test to be left, and loses no unsent work', async ({
  server,
  consultancy,
  analyst,
  openTablet,
}) => {
  const { content, writes } = completeTest('background', await consultancy.visit(analyst, 'background'));
  await analyst.save(writes);
  const proxy = await releasingProxy(server.url);
  const { page } = await openTablet(analyst, { baseURL: proxy.url });
  await page.goto(`/test/${content.id}?step=setup`);
  proxy.state.syncing = false;
  await typeStorage(page, 'Box 9');
  let loads = 0;
  page.on('load', () => loads++);

  proxy.state.released = true;
  await page.evaluate(() => dispatchEvent(new Event('online')));
  await expect.poll(() => page.evaluate(async () => !!(await navigator.serviceWorker.ready).waiting)).toBe(true);
  await page.getByRole('tab', { name: /^Report/ }).click();
  await button(page, 'Generate PDF').click();
  await expect(page.getByRole('img', { name: 'Page 1 of' })).toBeVisible();
  await expect(page.getByText('A new version is ready')).toHaveCount(0);
  expect(loads).toBe(0);

  await page.goto('/settings');
  await openSection(page, 'Diary');
  await expect(page.getByText('A new version is ready')).toBeVisible();
  await screenshots(page, 'update-ready');
  await expect(page.locator('html')).not.toHaveAttribute('data-version');
  await button(page, 'Update now').click();
  await expect(page.locator('html')).toHaveAttribute('data-version', '2');
  await expect(badge(page, '1 pending')).toBeVisible();
  await expect(page.getByText('A new version is ready')).toHaveCount(0);

  proxy.state.syncing = true;
  await button(page, 'Sync now').click();
  await expect.poll(() => storageOnServer(consultancy.admin, content.id)).toEqual(['Box 9', analyst.id]);
});
