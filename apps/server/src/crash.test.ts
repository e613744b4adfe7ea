/** `KILLS=100` is the full trial. */
import { randomBytes, randomUUID } from 'node:crypto';
import { setTimeout as after } from 'node:timers/promises';
import { sampleAppointment, scriptedActor } from '@airtest/domain/samples';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import {
  airtest,
  mediaPath,
  PASSWORD,
  pullAll,
  serveProcess,
  sha256,
  signIn,
  testStorage,
  versionsOf,
} from './testing';

const KILLS = Number(process.env.KILLS ?? 4);
const EMAIL = 'admin@example.com';
const PUSH_SIZE = 20;

test(
  `killed ${KILLS} times during pushes and uploads, the server loses nothing acknowledged and serves no half file`,
  async () => {
    const storage = await testStorage();
    await airtest(['consultancy', 'add', '--name', 'Sample', '--email', EMAIL], {
      ...storage.env,
      AIRTEST_PASSWORD: PASSWORD,
    });
    let server = await serveProcess(storage.env);
    onTestFinished(() => server.stop().then(storage.remove));
    const signedIn = () => signIn((path, init) => server.fetch(path, init), EMAIL);
    let admin = await signedIn();
    const actor = scriptedActor({ userId: admin.user.id, newId: randomUUID });

    const pushes: { ids: string[]; acknowledged: boolean }[] = [];
    const uploads: { path: string; acknowledged: boolean }[] = [];

    async function push() {
      const visits = Array.from({ length: PUSH_SIZE }, () => sampleAppointment(actor, { testType: 'leak' }));
      const sent = { ids: visits.map(({ id }) => id), acknowledged: false };
      pushes.push(sent);
      const changes = versionsOf(
        admin,
        visits.map(({ id, ...data }) => ({ type: 'appointment', id, data })),
      );
      expect((await admin.post('/sync/push', { protocol: 1, seen: null, changes })).body.rejected).toEqual([]);
      sent.acknowledged = true;
    }

    async function upload() {
      const bytes = randomBytes(300_000);
      const sent = { path: mediaPath(admin, 'branding', bytes), acknowledged: false };
      uploads.push(sent);
      expect((await admin.put(sent.path, bytes)).status).toBe(201);
      sent.acknowledged = true;
    }

    async function untilKilled(work: () => Promise<void>) {
      try {
        for (;;) await work();
      } catch (error) {
        // What fetch throws when the connection goes.
        if (!(error instanceof TypeError)) throw error;
      }
    }

    // The wait only chooses the moment of the kill: the test holds whenever it falls.
    for (const waitMs of fc.sample(fc.noBias(fc.nat(80)), { seed: 1, numRuns: KILLS })) {
      const traffic = Promise.all([push, upload, upload, upload].map(untilKilled));
      // Once these are through, the other calls are at every stage of their work.
      await Promise.all([push(), upload()]);
      await after(waitMs);
      await server.stop('SIGKILL');
      await traffic;
      server = await serveProcess(storage.env);
      admin = await signedIn();
    }

    const held = new Set((await pullAll(admin)).map(({ id }) => id));
    for (const { ids, acknowledged } of pushes)
      expect(acknowledged ? [PUSH_SIZE] : [0, PUSH_SIZE]).toContain(ids.filter((id) => held.has(id)).length);
    for (const { path, acknowledged } of uploads) {
      const { status, bytes } = await admin.get(path);
      expect(acknowledged ? [200] : [200, 404]).toContain(status);
      if (status === 200) expect(path).toContain(sha256(bytes));
    }
    const tally = (calls) => `${calls.filter((call) => call.acknowledged).length} of ${calls.length}`;
    console.log(`Acknowledged and intact: ${tally(pushes)} pushes, ${tally(uploads)} uploads. The rest were cut off.`);
  },
  60_000 + KILLS * 10_000,
);
