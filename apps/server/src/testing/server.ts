import { pino } from 'pino';
import { addAccount } from '../accounts/accounts';
import { addConsultancy } from '../accounts/consultancy';
import { createApp } from '../app';
import { hashPassword } from '../auth/secrets';
import { type AppDeps, openDeps } from '../deps';
import { listen, type Listener } from '../listen';
import { readSettings } from '../settings';
import { apiClient, type Fetch, PASSWORD, signIn, type TestDevice } from './client';
import { testStorage } from './storage';

let people = 0;

/** The real server on empty storage: SQLite and disk, or Postgres and S3 in the hosted run. */
export async function startTestServer(overrides: Partial<AppDeps> = {}) {
  const storage = await testStorage();
  let skewMs = 0;
  const deps: AppDeps = {
    ...(await openDeps(readSettings(storage.env))),
    now: () => new Date(Date.now() + skewMs),
    log: pino({ level: 'error' }),
    ...overrides,
  };
  const app = createApp(deps);
  const fetch: Fetch = (path, init) => app.request(path, init);
  let listener: Listener | undefined;

  return {
    app,
    deps,
    storage,
    fetch,
    /** Calls with no session. */
    anyone: apiClient(fetch),
    signIn: (email: string, options?: Parameters<typeof signIn>[2]) => signIn(fetch, email, options),
    passMinutes: (minutes: number) => void (skewMs += minutes * 60_000),

    /** A new consultancy. Returns its admin, signed in. */
    async addConsultancy({ consultancyName = 'Sample Consultancy', sampleData = false } = {}) {
      const email = `admin${++people}@example.com`;
      await addConsultancy(deps, { consultancyName, name: 'Sample Admin', email, password: PASSWORD, sampleData });
      return signIn(fetch, email);
    },

    /** A new colleague of that admin, signed in. */
    async addUser(admin: TestDevice, { role = 'analyst' as 'analyst' | 'admin', name = 'Sample Analyst' } = {}) {
      const email = `${role}${++people}@example.com`;
      const account = {
        name,
        email,
        role,
        passwordHash: await hashPassword(PASSWORD),
      };
      await deps.database.write((tx) => addAccount(tx, deps, { ...admin.user, userId: admin.user.id }, account));
      return signIn(fetch, email);
    },

    /** Also serves on a free port of loopback, and returns the address. */
    async listen() {
      listener ??= await listen(app, '127.0.0.1', 0);
      return listener.url;
    },

    async close() {
      await listener?.close();
      await deps.database.close();
      await storage.remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
