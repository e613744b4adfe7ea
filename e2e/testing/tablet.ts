import { chromium, type BrowserContext, type BrowserContextOptions, type Page } from '@playwright/test';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { chromiumPath, headlessShellPath } from '../../scripts/chromium';
import { SIZES, type Size } from './looks';

export interface TabletOptions extends BrowserContextOptions {
  size?: Size;
  /** False for a browser that refuses the camera. Otherwise it has one, which shows a test card. */
  camera?: boolean;
  /** True for Chromium's headless shell, which runs pages alike but cannot install them or refuse a permission. */
  shell?: boolean;
}

const ACTION_LIMIT_MS = 30_000;
const FIRST_SYNC_LIMIT_MS = 900_000;

/** A browser with a profile of its own on disk, as a tablet has. */
export class Tablet {
  context!: BrowserContext;
  /** A new page after `kill` or `restart`, so read it afresh. */
  page!: Page;
  /** Uncaught errors, and whatever the content security policy refused. A test that leaves any fails. */
  readonly faults: string[] = [];
  private offline = false;

  private constructor(
    private readonly serverUrl: string,
    private readonly profile: string,
    private readonly options: TabletOptions,
  ) {}

  static async launch(serverUrl: string, options: TabletOptions = {}) {
    const tablet = new Tablet(serverUrl, await mkdtemp(path.join(tmpdir(), 'airtest-tablet-')), options);
    await tablet.start();
    return tablet;
  }

  private async start() {
    const { size = 'tablet', camera = true, shell = false, ...options } = this.options;
    this.context = await chromium.launchPersistentContext(this.profile, {
      ...(shell ? { executablePath: headlessShellPath } : { executablePath: chromiumPath, channel: 'chromium' }),
      args: [
        '--use-fake-device-for-media-stream',
        camera ? '--use-fake-ui-for-media-stream' : '--deny-permission-prompts',
      ],
      baseURL: this.serverUrl,
      viewport: SIZES[size],
      locale: 'en-GB',
      timezoneId: 'Europe/London',
      offline: this.offline,
      ...options,
    });
    this.context.setDefaultTimeout(ACTION_LIMIT_MS);
    this.context.on('weberror', (fault) => this.faults.push(fault.error().stack ?? fault.error().message));
    this.context.on('console', (line) => /Content Security Policy/.test(line.text()) && this.faults.push(line.text()));
    this.page = this.context.pages()[0]!;
  }

  /** Signs in through the screen, and returns on the diary with the app saved for working offline. */
  async signIn({ email, password }: { email: string; password: string }) {
    const { page } = this;
    if (!page.url().endsWith('/sign-in')) await page.goto('/sign-in');
    await page.getByLabel('E-mail').fill(email);
    await page.getByLabel('Password', { exact: true }).fill(password);
    await page.getByRole('button', { name: 'Sign in', exact: true }).click();
    await page.waitForURL('/');
    await this.saved();
  }

  /** Waits until the app would open with no network. */
  async saved() {
    await this.page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  }

  /** Waits for a long first sync, which carries on behind the diary. */
  async synced() {
    await this.page.getByRole('button', { name: /^Sync status: Synced/ }).waitFor({ timeout: FIRST_SYNC_LIMIT_MS });
  }

  async goOffline() {
    await this.saved();
    await this.context.setOffline((this.offline = true));
  }

  async goOnline() {
    await this.context.setOffline((this.offline = false));
  }

  /** Ends the tab's process with no warning, then opens the app as its icon does. */
  async kill() {
    const dying = this.page;
    const crashed = dying.waitForEvent('crash');
    (await this.context.newCDPSession(dying)).send('Page.crash').catch(() => undefined);
    await crashed;
    this.page = await this.context.newPage();
    await dying.close();
    await this.page.goto('/');
    return this.page;
  }

  /** Closes the whole browser, and opens it on a blank page. */
  async relaunch() {
    await this.context.close();
    await this.start();
  }

  /** Closes the whole browser, then opens the app as its icon does. */
  async restart() {
    await this.relaunch();
    await this.page.goto('/');
    return this.page;
  }

  async discard() {
    await this.context.close();
    await rm(this.profile, { recursive: true, force: true, maxRetries: 5 });
  }
}
