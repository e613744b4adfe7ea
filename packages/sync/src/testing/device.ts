import { Api, openReplica, type Fetch } from '..';
import { memoryFolder, sha256, sqliteDriver } from '.';

export const USER = {
  id: '11111111-1111-4111-8111-111111111111',
  consultancyId: '22222222-2222-4222-8222-222222222222',
  name: 'Sample Admin',
  email: 'admin@example.com',
  role: 'admin',
} as const;

const offline: Fetch = () => Promise.reject(new TypeError('Network request failed'));

/** An admin's device with no server behind it. */
export function loneDevice({ driver = sqliteDriver(), fetch = offline } = {}) {
  const session = { serverUrl: 'http://server.test', user: USER, deviceId: '33333333-3333-4333-8333-333333333333' };
  const api = new Api(fetch, session, { accessToken: 'token' });
  return openReplica(api, { driver, folder: memoryFolder(), sha256, now: () => new Date() });
}
