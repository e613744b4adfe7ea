import { test as base, expect } from '@playwright/test';
import { serveProcess } from '../../apps/server/src/testing/command';
import { testStorage } from '../../apps/server/src/testing/storage';
import { addConsultancy, type Consultancy, type Person } from './consultancy';
import { Tablet, type TabletOptions } from './tablet';

export { expect };
export * from './consultancy';
export * from './looks';
export * from './pdf';
export * from './tablet';

/** The built server, in a process of its own, on empty storage. */
export async function startServer() {
  const storage = await testStorage();
  const running = await serveProcess(storage.env);
  const orphaned = () => void running.stop();
  process.once('exit', orphaned);
  return {
    url: running.url,
    env: storage.env,
    setUpLink: async () => `${running.url}/setup#${await running.setUpToken()}`,
    async stop() {
      process.off('exit', orphaned);
      await running.stop();
      await storage.remove();
    },
  };
}
type RunningServer = Awaited<ReturnType<typeof startServer>>;

interface Fixtures {
  /** Each test has a server to itself. With no `consultancy`, it is empty and has a set-up link. */
  server: RunningServer;
  consultancy: Consultancy;
  /** An analyst of the consultancy, whose register has been given the sample equipment. */
  analyst: Person;
  /** A new browser. Given a person, it is signed in and on the diary. */
  openTablet(person?: Pick<Person, 'email' | 'password'>, options?: TabletOptions): Promise<Tablet>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async server({}, use) {
    const server = await startServer();
    await use(server);
    await server.stop();
  },

  consultancy: async ({ server }, use) => use(await addConsultancy(server)),

  async analyst({ consultancy }, use) {
    await consultancy.addEquipment();
    await use(await consultancy.addPerson());
  },

  async openTablet({ server }, use, testInfo) {
    const tablets: Tablet[] = [];
    await use(async (person, options) => {
      const tablet = await Tablet.launch(server.url, { shell: true, ...options });
      tablets.push(tablet);
      if (person) await tablet.signIn(person);
      return tablet;
    });
    for (const [index, tablet] of tablets.entries()) {
      if (testInfo.status !== 'passed')
        await tablet.page.screenshot({ path: testInfo.outputPath(`tablet-${index + 1}.png`) }).catch(() => undefined);
      await tablet.discard();
    }
    expect(tablets.flatMap(({ faults }) => faults)).toEqual([]);
  },
});
