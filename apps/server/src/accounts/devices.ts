import { Device } from '@airtest/sync/api';
import type { Deps } from '../deps';
import { fail } from '../errors';
import { defineRoute, type Session } from '../http/route';

/** The consultancy's signed-in devices by user, most recently seen first. */
export async function devicesByUser({ database, now }: Deps, session: Session): Promise<Map<string, Device[]>> {
  const rows = await database.db
    .selectFrom('sessions')
    .innerJoin('accounts', 'accounts.id', 'sessions.userId')
    .select(['sessions.id', 'userId', 'deviceId', 'deviceName as name', 'signedInAt', 'lastSeenAt'])
    .where('consultancyId', '=', session.consultancyId)
    .where('expiresAt', '>', now().toISOString())
    .orderBy('lastSeenAt', 'desc')
    .execute();
  const devices = new Map<string, Device[]>();
  for (const { userId, ...row } of rows)
    devices.set(userId, [...(devices.get(userId) ?? []), { ...row, current: row.id === session.id }]);
  return devices;
}

const listOwn = defineRoute({
  method: 'GET',
  path: '/api/me/devices',
  access: 'user',
  summary: 'List the devices on which you are signed in',
  reply: Device.array(),
  handle: async ({ deps, session }) => (await devicesByUser(deps, session)).get(session.userId) ?? [],
});

const revoke = defineRoute({
  method: 'DELETE',
  path: '/api/devices/:id',
  access: 'user',
  summary: "Sign a device out at once: one of your own or, for an admin, anyone's",
  errors: ['not_found'],
  async handle({ deps: { database }, session, param }) {
    const colleagues = database.db
      .selectFrom('accounts')
      .select('id')
      .where('consultancyId', '=', session.consultancyId);
    const ended = await database.db
      .deleteFrom('sessions')
      .where('id', '=', param('id'))
      .where('userId', 'in', session.role === 'admin' ? colleagues : [session.userId])
      .returning('id')
      .executeTakeFirst();
    if (!ended) fail('not_found', { message: 'That device is not signed in.' });
  },
});

export const deviceRoutes = [listOwn, revoke];
