import type { Appointment, Role, TestType, Write } from '@airtest/domain';
import { sampleAppointment, sampleEquipment, scriptedActor, type Office, type Scenario } from '@airtest/domain/samples';
import { renderCertificate } from '@airtest/report';
import { readFont } from '@airtest/report/node';
import { openReplica, request, Sessions, unsentCount } from '@airtest/sync';
import { memoryFolder, memorySecrets, sha256, sqliteDriver } from '@airtest/sync/testing';
import { randomUUID } from 'node:crypto';
import { PASSWORD } from '../../apps/server/src/testing/client';
import { airtest } from '../../apps/server/src/testing/command';

export interface Server {
  url: string;
  env: Record<string, string>;
}

const newEmail = (role: Role) => `${role}.${randomUUID().slice(0, 8)}@example.com`;

/** A user on a device with no screen: the real store and engine, through which a test sets the scene and looks on. */
export async function signInPerson(serverUrl: string, email: string, password = PASSWORD) {
  const sessions = new Sessions({ fetch, secrets: memorySecrets(), newId: randomUUID, cookie: false });
  const api = await sessions.signIn(serverUrl, email, password);
  const parts = { driver: sqliteDriver(), folder: memoryFolder(), sha256, now: () => new Date() };
  const { store, files, sync: engine } = await openReplica(api, parts);

  async function sync() {
    // Seeding can keep this process busy for so long that its idle connection has closed. A tablet would retry too.
    const synced = (await engine.syncNow()) || (await engine.syncNow());
    if (synced && unsentCount(engine.status()) === 0) return;
    const { rejected, failedFiles } = await engine.report();
    throw new Error(`${email} could not sync: ${JSON.stringify([engine.status().problem, rejected, failedFiles])}`);
  }
  await sync();

  return {
    ...api.session.user,
    password,
    api,
    store,
    files,
    sync,
    /** Its clock stands at the time of sign-in until a scenario moves it. */
    actor: scriptedActor({ userId: api.session.user.id, at: new Date().toISOString(), newId: randomUUID }),

    /** Saves and sends the writes, with any files that they name. */
    async save(writes: Write[]) {
      await sync();
      await store.write(writes);
      await sync();
    },

    /** Finalises the scenario with a real PDF, and sends its writes. */
    async issue(scenario: Scenario) {
      const report = await scenario.finalise(async (snapshot) => {
        const pdf = await renderCertificate(snapshot, { readFile: (ref) => files.read(ref), readFont });
        return files.add(scenario.content.id, pdf, 'pdf');
      });
      await this.save(scenario.writes.splice(0));
      return report;
    },

    /** The consultancy's reference data, as the server has it now. */
    async office(): Promise<Office> {
      await sync();
      return {
        consultancy: (await store.list('consultancy'))[0]!,
        templates: await store.list('template'),
        equipment: (await store.list('equipment')).sort((a, b) => a.ref.localeCompare(b.ref)),
        users: await store.list('user'),
        questionSets: await store.list('questionSet'),
      };
    },
  };
}
export type Person = Awaited<ReturnType<typeof signInPerson>>;

/** A new consultancy, with its admin and nothing else unless `sampleData` is asked for. */
export async function addConsultancy(server: Server, { name = 'Sample Consultancy Ltd', sampleData = false } = {}) {
  const email = newEmail('admin');
  const args = ['consultancy', 'add', '--name', name, '--email', email, ...(sampleData ? ['--sample-data'] : [])];
  const { code, stderr } = await airtest(args, { ...server.env, AIRTEST_PASSWORD: PASSWORD });
  if (code !== 0) throw new Error(stderr);
  const admin = await signInPerson(server.url, email);
  await admin.api.send('PATCH', '/api/me', { name: (admin.name = 'Sample Admin') });

  async function addPerson(name = 'Sample Analyst', role: Role = 'analyst') {
    const email = newEmail(role);
    const { path } = await admin.api.post<{ path: string }>('/api/people', { name, email, role });
    const json = { token: path.split('#')[1], password: PASSWORD };
    await request(fetch, server.url, { method: 'POST', path: '/api/join', json });
    return signInPerson(server.url, email);
  }

  /** Pumps P-01 to P-08, microscope M-1 and graticule G-1 (100 µm), all in calibration. */
  async function addEquipment() {
    await admin.save(sampleEquipment(admin.actor).map(({ id, ...data }) => ({ type: 'equipment', id, data })));
  }

  /** Books a job for now, at Sample Primary School unless told otherwise. */
  async function book(analyst: Person, testType: TestType, details: Partial<Appointment> = {}) {
    const appointment = sampleAppointment(analyst.actor, { testType, ...details });
    const { id, ...data } = appointment;
    await admin.save([{ type: 'appointment', id, data }]);
    return appointment;
  }

  /** Books a job, and gives the options for a `Scenario` or `completeTest` on it. Send it with `analyst.save`. */
  async function visit(analyst: Person, testType: TestType, details: Partial<Appointment> = {}) {
    const appointment = await book(analyst, testType, details);
    return { appointment, actor: analyst.actor, office: await analyst.office() };
  }

  return { admin, addPerson, addEquipment, book, visit };
}
export type Consultancy = Awaited<ReturnType<typeof addConsultancy>>;
