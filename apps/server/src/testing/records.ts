import { createHash, randomUUID } from 'node:crypto';
import type { TestType, Write } from '@airtest/domain';
import { completeTest, sampleAppointment, sampleEquipment, Scenario, scriptedActor } from '@airtest/domain/samples';
import type { TestDevice } from './client';

export const sha256 = (bytes: Uint8Array | string) => createHash('sha256').update(bytes).digest('hex');

export const mediaPath = ({ user }: TestDevice, owner: string, bytes: Uint8Array, extension = 'jpg') =>
  `/media/${user.consultancyId}/${owner}/${sha256(bytes)}.${extension}`;

/** Every record of the device's working set. */
export async function pullAll(device: TestDevice) {
  const records = [];
  for (let cursor = '0', more = true; more;) {
    const { body } = await device.get(`/sync/pull?cursor=${cursor}`);
    records.push(...body.records);
    ({ cursor, more } = body);
  }
  return records;
}

let lastMs = 0;
/** The last stamp pushed for each record, as if every device had seen it. */
const stamps = new Map<string, string>();

export function versionsOf({ user, deviceId }: TestDevice, writes: Write[]) {
  return writes.map(({ type, id, data, deleted = false, copy }) => {
    lastMs = Math.max(Date.now(), lastMs + 1);
    const stamp = `${String(copy ? 0 : lastMs).padStart(15, '0')}-${deviceId}`;
    const base = stamps.get(`${type} ${id}`) ?? null;
    stamps.set(`${type} ${id}`, stamp);
    return { type, id, stamp, base, author: user.id, editedAt: new Date(lastMs).toISOString(), deleted, data };
  });
}

export async function pushWrites(device: TestDevice, writes: Write[]) {
  const { body } = await device.post('/sync/push', { protocol: 1, seen: null, changes: versionsOf(device, writes) });
  if (body.rejected?.length !== 0) throw new Error(`The push was not accepted: ${JSON.stringify(body)}`);
}

/** Fills the register, and returns ways to book and do work through the API. */
export async function openOffice(admin: TestDevice, analyst = admin) {
  const actorAt = (at = new Date().toISOString()) => scriptedActor({ userId: analyst.user.id, at, newId: randomUUID });
  const equipment = sampleEquipment(actorAt());
  await pushWrites(
    admin,
    equipment.map(({ id, ...data }) => ({ type: 'equipment', id, data })),
  );
  const records = await pullAll(admin);
  const all = (wanted: string) =>
    records.filter(({ type }) => type === wanted).map(({ id, data }) => ({ ...data, id }));
  const office = {
    consultancy: all('consultancy')[0],
    templates: [],
    equipment,
    users: all('user'),
    questionSets: all('questionSet'),
  };

  async function book(testType: TestType, details = {} as Record<string, string>) {
    const actor = actorAt(details.startsAt);
    const appointment = sampleAppointment(actor, { testType, ...details });
    const { id, ...data } = appointment;
    await pushWrites(admin, [{ type: 'appointment', id, data }]);
    return { actor, office, appointment };
  }

  const send = (scenario: Scenario) => pushWrites(analyst, scenario.writes.splice(0));

  /** The server never reads inside a PDF, so a line of text stands for one. */
  async function issue(scenario: Scenario, { upload = true } = {}) {
    const report = await scenario.finalise(async ({ issue, content }) => {
      const bytes = Buffer.from(`%PDF ${issue!.number}`);
      if (upload) await analyst.put(mediaPath(analyst, content.id, bytes, 'pdf'), bytes);
      return `${content.id}/${sha256(bytes)}.pdf`;
    });
    await send(scenario);
    return report;
  }

  return {
    equipment,
    book,
    send,
    issue,
    start: async (testType: TestType, details = {}) => new Scenario(testType, await book(testType, details)),
    complete: async (testType: TestType, details = {}) => completeTest(testType, await book(testType, details)),
  };
}
