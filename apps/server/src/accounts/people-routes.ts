import { NameChange, NewPerson, OneTimeLink, PasswordChange, Person, PersonChange } from '@airtest/sync/api';
import { hashPassword, passwordMatches } from '../auth/secrets';
import { throttled } from '../auth/throttle';
import { fail } from '../errors';
import { clientAddress } from '../http/client';
import { defineRoute } from '../http/route';
import { accountOf, addAccount, changeAccount, clearPassword, setPassword } from './accounts';
import { devicesByUser } from './devices';
import { passwordLink } from './links';

const list = defineRoute({
  method: 'GET',
  path: '/api/people',
  access: 'admin',
  summary: "List the consultancy's people and their devices",
  reply: Person.array(),
  async handle({ deps, session }) {
    const devices = await devicesByUser(deps, session);
    const accounts = await deps.database.db
      .selectFrom('accounts')
      .selectAll()
      .where('consultancyId', '=', session.consultancyId)
      .execute();
    return accounts
      .map(({ id, name, email, role, active, passwordHash }) => ({
        id,
        name,
        email,
        role,
        active: active === 1,
        joined: passwordHash !== null,
        devices: devices.get(id) ?? [],
      }))
      .sort((a, b) => a.name.localeCompare(b.name, 'en-GB'));
  },
});

const invite = defineRoute({
  method: 'POST',
  path: '/api/people',
  access: 'admin',
  summary: 'Add a person, and get the one-time link by which they choose a password',
  body: NewPerson,
  reply: OneTimeLink,
  statuses: [201],
  errors: ['email_taken'],
  handle: ({ deps, session, body: { name, email, role } }) =>
    deps.database.write(async (tx) => {
      const { id } = await addAccount(tx, deps, session, { name, email, role, passwordHash: null });
      return passwordLink(tx, deps, id);
    }),
});

const change = defineRoute({
  method: 'PATCH',
  path: '/api/people/:id',
  access: 'admin',
  summary: "Change a person's name, address or role. Deactivating them signs out all their devices",
  body: PersonChange,
  errors: ['not_found', 'email_taken', 'last_admin'],
  handle: ({ deps, session, body, param }) =>
    deps.database.write((tx) => changeAccount(tx, deps, session, param('id'), body)),
});

const reset = defineRoute({
  method: 'POST',
  path: '/api/people/:id/reset',
  access: 'admin',
  summary: "End a person's password and sessions, and get a one-time link for a new password",
  reply: OneTimeLink,
  errors: ['not_found', 'invalid', 'last_admin'],
  handle: ({ deps, session, param }) =>
    deps.database.write(async (tx) => {
      await clearPassword(tx, session.consultancyId, param('id'));
      return passwordLink(tx, deps, param('id'));
    }),
});

const rename = defineRoute({
  method: 'PATCH',
  path: '/api/me',
  access: 'user',
  summary: 'Change your name',
  body: NameChange,
  handle: ({ deps, session, body: { name } }) =>
    deps.database.write((tx) => changeAccount(tx, deps, session, session.userId, { name })),
});

const changePassword = defineRoute({
  method: 'POST',
  path: '/api/me/password',
  access: 'user',
  summary: 'Change your password, which signs out your other devices',
  body: PasswordChange,
  errors: ['wrong_password'],
  async handle({ deps, session, body, c }) {
    const { email, passwordHash } = await accountOf(deps.database.db, session.consultancyId, session.userId);
    const newHash = await throttled(deps, { email, address: clientAddress(c, deps.proxies) }, async () =>
      (await passwordMatches(passwordHash, body.currentPassword)) ? hashPassword(body.password) : undefined,
    );
    if (!newHash) fail('wrong_password', { field: 'currentPassword' });
    await deps.database.write((tx) => setPassword(tx, session.userId, newHash, session.id));
  },
});

export const peopleRoutes = [list, invite, change, reset, rename, changePassword];
