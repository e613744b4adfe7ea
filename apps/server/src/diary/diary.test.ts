import { completeTest, sampleAppointment, scriptedActor } from '@airtest/domain/samples';
import ICAL from 'ical.js';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { writeServerRecords } from '../sync';
import { startTestServer, type TestServer } from '../testing';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const daysFromNow = (days: number) => new Date(Math.floor(Date.now() / 60_000 + days * 1440) * 60_000).toISOString();

async function office() {
  const admin = await server.addConsultancy();
  const analyst = await server.addUser(admin);
  const actor = scriptedActor({ userId: analyst.user.id, at: daysFromNow(1), newId: randomUUID });
  const write = (writes) =>
    server.deps.database.write((tx) =>
      writeServerRecords(tx, server.deps, { consultancyId: admin.user.consultancyId, authorId: admin.user.id }, writes),
    );
  async function book(details = {}, deleted = false) {
    const { id, ...data } = sampleAppointment(actor, { testType: 'leak', ...details });
    await write([{ type: 'appointment', id, data, deleted }]);
    return { id, ...data };
  }
  return { admin, analyst, actor, write, book, feed: `/api/people/${analyst.user.id}/calendar-feed` };
}

async function events(path: string) {
  const { bytes } = await server.anyone.get(path);
  return new ICAL.Component(ICAL.parse(bytes.toString()))
    .getAllSubcomponents('vevent')
    .map((event) => new ICAL.Event(event));
}

describe('the calendar feed', () => {
  test("holds its owner's appointments, marks the cancelled and drops the deleted", async () => {
    const { admin, analyst, book, feed } = await office();
    const job = await book({ siteName: 'Depot', durationMin: 150 });
    await book({ siteName: 'Off', cancelled: true, startsAt: daysFromNow(2) });
    await book({ siteName: 'Deleted' }, true);
    await book({ siteName: 'Long ago', cancelled: true, startsAt: daysFromNow(-91) });
    await book({ siteName: 'Not theirs', analystId: admin.user.id });

    const found = await events((await analyst.post(feed)).body.path);
    expect(found.map(({ summary }) => summary)).toEqual(['Leak test: Depot', 'Cancelled: Leak test: Off']);
    expect([found[0].uid, found[0].startDate.toJSDate().toISOString(), found[0].duration.toSeconds()]).toEqual([
      job.id,
      job.startsAt,
      9000,
    ]);
  });

  test('F6: what people typed stays text', async () => {
    const { analyst, book, feed } = await office();
    const siteName = `A&B <North>; "Łódź", \\n ${'ż'.repeat(90)}`;
    const notes = 'x\nEND:VEVENT\nBEGIN:VEVENT\nSUMMARY:Forged';
    await book({ siteName, notes });
    const [event, ...others] = await events((await analyst.post(feed)).body.path);
    expect(others).toEqual([]);
    expect(event.summary).toBe(`Leak test: ${siteName}`);
    expect(event.description).toContain(`Notes: ${notes}`);
  });

  test('stops when it is replaced or revoked, and stays stopped after a leaver returns', async () => {
    const { admin, analyst, feed } = await office();
    const make = async () => (await admin.post(feed)).body.path;
    const status = async (path: string) => (await server.anyone.get(path)).status;
    const [first, second] = [await make(), await make()];
    expect([await status(first), await status(second)]).toEqual([404, 200]);
    expect((await analyst.get(feed)).body).toEqual({ createdAt: expect.any(String) });
    await analyst.delete(feed);
    expect([await status(second), (await analyst.get(feed)).body]).toEqual([404, {}]);

    const third = await make();
    for (const active of [false, true]) {
      await admin.patch(`/api/people/${analyst.user.id}`, { active });
      expect(await status(third)).toBe(404);
    }
  });

  test('is out of reach of a colleague and of another consultancy', async () => {
    const { admin, feed } = await office();
    const [colleague, stranger] = [await server.addUser(admin), await server.addConsultancy()];
    for (const method of ['GET', 'POST', 'DELETE'])
      expect([(await colleague.call(method, feed)).status, (await stranger.call(method, feed)).status]).toEqual([
        403, 404,
      ]);
  });
});

test("earlier sites come from the consultancy's own certificates, for admins alone", async () => {
  const { admin, analyst, actor, write, book } = await office();
  const scenario = completeTest('background', {
    actor,
    appointment: await book({ siteName: 'École Mill', testType: 'background' }),
  });
  await scenario.finalise();
  await write([
    ...scenario.office.questionSets.map(({ id, ...data }) => ({ type: 'questionSet', id, data })),
    ...scenario.writes,
  ]);
  const ask = (who, text: string) =>
    who.get(`/api/appointments/earlier-sites?field=siteName&text=${encodeURIComponent(text)}`);

  expect((await ask(admin, 'éCOLE m')).body).toEqual([
    expect.objectContaining({ siteName: 'École Mill', client: 'Sample Borough Council' }),
  ]);
  expect((await ask(admin, 'depot')).body).toEqual([]);
  expect((await ask(await server.addConsultancy(), 'mill')).body).toEqual([]);
  expect((await ask(analyst, 'mill')).status).toBe(403);
});
