/** Who may read a job, and who may use a file. */
import { DIAGRAM_KEY, type FileRef } from '@airtest/domain';
import type { Db } from '../db/database';
import type { Session } from '../http/route';
import { jobNumbers, NO_JOB } from './records';

type Caller = Pick<Session, 'consultancyId' | 'userId' | 'role'>;

/** An admin reads every job, and an analyst those that are or were theirs. */
export async function mayReadJob(db: Db, { consultancyId, userId, role }: Caller, jobId: string): Promise<boolean> {
  if (role === 'admin') return true;
  const member = await db
    .selectFrom('members')
    .select('jobId')
    .where('consultancyId', '=', consultancyId)
    .where('userId', '=', userId)
    .where('jobNo', '=', jobNumbers(db, consultancyId, [jobId]))
    .executeTakeFirst();
  return member !== undefined;
}

const ownerOf = (ref: FileRef): string => ref.slice(0, ref.indexOf('/'));

function testOwning(db: Db, { consultancyId }: Caller, ref: FileRef): Promise<{ appointmentId: string } | undefined> {
  return db
    .selectFrom('tests')
    .select('appointmentId')
    .where('consultancyId', '=', consultancyId)
    .where('id', '=', ownerOf(ref))
    .executeTakeFirst();
}

async function hasUploaded(db: Db, { consultancyId, userId }: Caller, ref: FileRef): Promise<boolean> {
  const upload = await db
    .selectFrom('uploads')
    .select('ref')
    .where('consultancyId', '=', consultancyId)
    .where('ref', '=', ref)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return upload !== undefined;
}

/** Whether the file is part of a plan, drawn at a site where the caller also has a job. */
async function isPlanOfOwnSite(db: Db, caller: Caller, ref: FileRef, jobId: string): Promise<boolean> {
  const { consultancyId, userId } = caller;
  const ownVisit = await db
    .selectFrom('jobs as earlier')
    .innerJoin('jobs as own', (join) =>
      join.onRef('own.consultancyId', '=', 'earlier.consultancyId').onRef('own.siteKey', '=', 'earlier.siteKey'),
    )
    .innerJoin('members', (join) =>
      join.onRef('members.consultancyId', '=', 'own.consultancyId').onRef('members.jobNo', '=', 'own.jobNo'),
    )
    .select('own.id')
    .where('earlier.consultancyId', '=', consultancyId)
    .where('earlier.jobNo', '=', jobNumbers(db, consultancyId, [jobId]))
    .where('members.userId', '=', userId)
    .limit(1)
    .executeTakeFirst();
  if (!ownVisit) return false;
  const diagrams = await db
    .selectFrom('history')
    .select('body')
    .where('consultancyId', '=', consultancyId)
    .where('testId', '=', ownerOf(ref))
    .where('id', '=', `${ownerOf(ref)}/diagram/${DIAGRAM_KEY}`)
    .execute();
  return diagrams.some(({ body }) => body.includes(`"${ref}"`));
}

/** An admin who has become an analyst may still owe the files that their earlier work names. */
async function hasNamed(db: Db, { consultancyId, userId }: Caller, ref: FileRef): Promise<boolean> {
  const version = await db
    .selectFrom('history')
    .select('id')
    .where('consultancyId', '=', consultancyId)
    .where('userId', '=', userId)
    .where('body', 'like', `%"${ref}"%`)
    .where('testId', '=', ownerOf(ref))
    .executeTakeFirst();
  return version !== undefined;
}

/** Anyone may supply a file that a certificate lacks, since its name fixes its bytes. */
async function isAwaited(db: Db, { consultancyId }: Caller, ref: FileRef): Promise<boolean> {
  const awaited = await db
    .selectFrom('awaitedFiles')
    .select('ref')
    .where('consultancyId', '=', consultancyId)
    .where('ref', '=', ref)
    .executeTakeFirst();
  return awaited !== undefined;
}

/** Anyone may supply a logo or letterhead that an admin has chosen, since its name fixes its bytes. */
async function isWantedBranding(db: Db, { consultancyId }: Caller, ref: FileRef): Promise<boolean> {
  const branded = db
    .selectFrom('records')
    .select('recordNo')
    .where('consultancyId', '=', consultancyId)
    .where('jobNo', '=', NO_JOB)
    .where('type', 'in', ['consultancy', 'template']);
  const version = await db
    .selectFrom('history')
    .select('id')
    .where('consultancyId', '=', consultancyId)
    .where('recordNo', 'in', branded)
    .where('body', 'like', `%"${ref}"%`)
    .executeTakeFirst();
  return version !== undefined;
}

/** `ref` is a media key of the caller's own consultancy, without that first part. */
export async function mayUseMedia(db: Db, caller: Caller, ref: FileRef, use: 'read' | 'write'): Promise<boolean> {
  if (use === 'write' && (await isAwaited(db, caller, ref))) return true;
  if (ownerOf(ref) === 'branding')
    return use === 'read' || caller.role === 'admin' || isWantedBranding(db, caller, ref);
  if (ownerOf(ref) === 'users') return use === 'write' || hasUploaded(db, caller, ref);
  if (caller.role === 'admin') return true;
  const test = await testOwning(db, caller, ref);
  // A file may arrive before its test.
  if (!test) return use === 'write' || hasUploaded(db, caller, ref);
  if (await mayReadJob(db, caller, test.appointmentId)) return true;
  return use === 'read' ? isPlanOfOwnSite(db, caller, ref, test.appointmentId) : hasNamed(db, caller, ref);
}

/** Call once the caller has sent a file's bytes. A file that belongs to no known test is read by its sender alone. */
export async function noteUpload(db: Db, caller: Caller, ref: FileRef): Promise<void> {
  if (ownerOf(ref) === 'branding' || (await testOwning(db, caller, ref))) return;
  await db
    .insertInto('uploads')
    .values({ consultancyId: caller.consultancyId, ref, userId: caller.userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
