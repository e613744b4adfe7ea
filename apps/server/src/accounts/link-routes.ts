import { Join, LinkHolder, LinkToken, SetUp } from '@airtest/sync/api';
import { hashPassword } from '../auth/secrets';
import type { Deps } from '../deps';
import { fail } from '../errors';
import { defineRoute } from '../http/route';
import { setPassword } from './accounts';
import { addConsultancy } from './consultancy';
import { linkHolder, spendLink } from './links';

async function invited(deps: Deps, token: string): Promise<LinkHolder & { id: string }> {
  const { db } = deps.database;
  const userId = (await linkHolder(db, deps, token)) ?? fail('link_expired');
  return db.selectFrom('accounts').select(['id', 'name', 'email']).where('id', '=', userId).executeTakeFirstOrThrow();
}

const setUp = defineRoute({
  method: 'POST',
  path: '/api/setup',
  access: 'public',
  summary: 'Create the first consultancy and its admin, with the token that an empty server prints',
  body: SetUp,
  reply: LinkHolder,
  statuses: [201],
  errors: ['link_expired'],
  async handle({ deps, body }) {
    if ((await linkHolder(deps.database.db, deps, body.token)) !== null) fail('link_expired');
    const { name, email } = await addConsultancy(deps, body, body.token);
    return { name, email };
  },
});

const checkLink = defineRoute({
  method: 'POST',
  path: '/api/join/check',
  access: 'public',
  summary: 'Say whom a one-time link is for, without using it',
  body: LinkToken,
  reply: LinkHolder,
  errors: ['link_expired'],
  async handle({ deps, body }) {
    const { name, email } = await invited(deps, body.token);
    return { name, email };
  },
});

const join = defineRoute({
  method: 'POST',
  path: '/api/join',
  access: 'public',
  summary: 'Choose a password with a one-time link',
  body: Join,
  reply: LinkHolder,
  errors: ['link_expired'],
  async handle({ deps, body }) {
    const { id, name, email } = await invited(deps, body.token);
    const passwordHash = await hashPassword(body.password);
    await deps.database.write(async (tx) => {
      await spendLink(tx, body.token);
      await setPassword(tx, id, passwordHash);
    });
    return { name, email };
  },
});

export const linkRoutes = [setUp, checkLink, join];
