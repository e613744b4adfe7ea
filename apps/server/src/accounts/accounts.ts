import type { User } from '@airtest/domain';
import type { NewPerson, PersonChange, SessionUser } from '@airtest/sync/api';
import type { Db, Tx } from '../db/database';
import type { Tables } from '../db/schema';
import type { Deps } from '../deps';
import { fail } from '../errors';
import { writeServerRecords } from '../sync';

type Account = Tables['accounts'];

/** Who is making a change, and in which consultancy. */
interface Author {
  consultancyId: string;
  userId: string;
}

export async function hasConsultancy(db: Db): Promise<boolean> {
  return (await db.selectFrom('consultancies').select('id').limit(1).executeTakeFirst()) !== undefined;
}

export async function accountOf(db: Db, consultancyId: string, id: string): Promise<Account> {
  const account = await db
    .selectFrom('accounts')
    .selectAll()
    .where('consultancyId', '=', consultancyId)
    .where('id', '=', id)
    .executeTakeFirst();
  return account ?? fail('not_found', { message: 'There is no such person.' });
}

/** Devices learn of people from their `user` records, which change in the same transaction as the account. */
function publish(tx: Tx, deps: Deps, { consultancyId, userId }: Author, id: string, data: User): Promise<void> {
  return writeServerRecords(tx, deps, { consultancyId, authorId: userId }, [{ type: 'user', id, data }]);
}

export async function addAccount(
  tx: Tx,
  deps: Deps,
  author: Author,
  { id = deps.newId(), name, email, role, passwordHash }: NewPerson & { id?: string; passwordHash: string | null },
): Promise<SessionUser> {
  const user = { id, consultancyId: author.consultancyId, name, email, role };
  const added = await tx
    .insertInto('accounts')
    .values({ ...user, passwordHash, active: 1, createdAt: deps.now().toISOString() })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!added) fail('email_taken', { field: 'email' });
  await publish(tx, deps, author, id, { name, email, role, active: true });
  return user;
}

/** Makes changes to one consultancy's people take turns, so that two admins cannot remove each other at once. */
async function takeTurn(tx: Tx, consultancyId: string): Promise<void> {
  await tx
    .updateTable('consultancies')
    .set((eb) => ({ createdAt: eb.ref('createdAt') }))
    .where('id', '=', consultancyId)
    .execute();
}

/** An admin who has no password yet cannot stand in for the last one who has. */
async function keepAnAdmin(tx: Tx, leaving: Account): Promise<void> {
  if (leaving.role !== 'admin' || !leaving.active) return;
  const other = await tx
    .selectFrom('accounts')
    .select('id')
    .where('consultancyId', '=', leaving.consultancyId)
    .where('id', '!=', leaving.id)
    .where('role', '=', 'admin')
    .where('active', '=', 1)
    .where('passwordHash', 'is not', null)
    .executeTakeFirst();
  if (!other) fail('last_admin');
}

/** Ends a user's sessions, but for the one named, and their unused links. */
async function endAccess(tx: Tx, userId: string, keepSessionId = ''): Promise<void> {
  await tx.deleteFrom('sessions').where('userId', '=', userId).where('id', '!=', keepSessionId).execute();
  await tx.deleteFrom('links').where('userId', '=', userId).execute();
}

export async function changeAccount(
  tx: Tx,
  deps: Deps,
  author: Author,
  id: string,
  change: PersonChange,
): Promise<void> {
  await takeTurn(tx, author.consultancyId);
  const before = await accountOf(tx, author.consultancyId, id);
  const { name = before.name, email = before.email, role = before.role, active = before.active === 1 } = change;
  if (role !== 'admin' || !active) await keepAnAdmin(tx, before);
  const holder = await tx.selectFrom('accounts').select('id').where('email', '=', email).executeTakeFirst();
  if (holder && holder.id !== id) fail('email_taken', { field: 'email' });

  await tx
    .updateTable('accounts')
    .set({ name, email, role, active: active ? 1 : 0 })
    .where('id', '=', id)
    .execute();
  if (!active) {
    await endAccess(tx, id);
    await tx.deleteFrom('calendarFeeds').where('userId', '=', id).execute();
  }
  await publish(tx, deps, author, id, { name, email, role, active });
}

/** Whoever knew the old password is signed out with it. */
export async function setPassword(tx: Tx, userId: string, passwordHash: string, keepSessionId?: string): Promise<void> {
  await tx.updateTable('accounts').set({ passwordHash }).where('id', '=', userId).execute();
  await endAccess(tx, userId, keepSessionId);
}

export async function clearPassword(tx: Tx, consultancyId: string, id: string): Promise<void> {
  await takeTurn(tx, consultancyId);
  const account = await accountOf(tx, consultancyId, id);
  if (!account.active) fail('invalid', { message: `Make ${account.name} active again first.` });
  await keepAnAdmin(tx, account);
  await tx.updateTable('accounts').set({ passwordHash: null }).where('id', '=', id).execute();
  await endAccess(tx, id);
}
