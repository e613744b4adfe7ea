/** Checks each reply as it leaves the server. */
import type { Conflict, SyncRecord } from '@airtest/domain';
import { isServerType, keyOf, versionKeyOf, type Rejection } from '@airtest/sync';
import { sql } from 'kysely';
import type { Person } from '../world';
import { check, type State } from './state';

function checkRecord(state: State, reader: Person, record: SyncRecord) {
  const author = state.people.find(({ id }) => id === record.author);
  check(7, author?.consultancyId === reader.consultancyId, `${versionKeyOf(record)} crossed consultancies`);
  check(7, state.mayRead(reader, state.scopeOf(record)), `${reader.role} ${reader.id} read ${versionKeyOf(record)}`);
  const made = state.made.get(state.keyOf(reader, record));
  if (made && !isServerType(record.type))
    check(9, JSON.stringify(made.version) === JSON.stringify(record), `${versionKeyOf(record)} was altered`);
}

function checkDownload(state: State, reader: Person, key: string) {
  const [consultancyId, owner] = key.split('/') as [string, string];
  check(7, consultancyId === reader.consultancyId, `the file ${key} crossed consultancies`);
  const ref = key.slice(consultancyId.length + 1);
  const versions = [...state.made.values()].filter(({ version }) => JSON.stringify(version.data).includes(ref));
  const exempt = versions.some(({ version, by }) => version.type === 'diagram' || by === reader);
  const scope = owner === 'branding' ? 'everyone' : state.scopeOf({ type: 'test', id: owner } as SyncRecord);
  check(7, exempt || state.mayRead(reader, scope), `${reader.role} ${reader.id} read the file ${key}`);
}

/** A tablet that stops between two records of a page must not have replaced a value without the record of its loss. */
async function checkOrder({ world }: State, page: SyncRecord[]) {
  for (const [index, { type, data }] of page.entries()) {
    if (type !== 'conflict') continue;
    const { lost } = data as Conflict;
    if (!page.slice(0, index).some((earlier) => keyOf(earlier) === keyOf(lost))) continue;
    const history = world.db.selectFrom('history').select('won').where('id', '=', lost.id);
    const version = await history.where('type', '=', lost.type).where('stamp', '=', lost.stamp).executeTakeFirst();
    check(2, !version?.won, `${versionKeyOf(lost)} was replaced before its conflict was sent`);
  }
}

/** Everything of the records that a push could change. */
export async function fingerprint({ world }: State) {
  const { rows } = await sql`
    select (select group_concat(seq || stamp) from records), (select count(*) from history), (select count(*) from held)
  `.execute(world.db);
  return JSON.stringify(rows);
}

export async function wiretap(state: State, path: string, init: RequestInit, reply: Response) {
  // The tablet would send the same again for ever.
  check(1, reply.status < 500, `${path} answered ${reply.status}`);
  if (!reply.ok || reply.status === 204) return;
  const reader = state.tokens.get((init.headers as Record<string, string>).Authorization!)!;
  if (path.startsWith('/media/')) {
    const key = path.slice('/media/'.length);
    if (init.method === 'PUT') state.uploaded.add(key);
    if (init.method === 'GET') checkDownload(state, reader, key);
    return;
  }
  const body = await reply.json();
  if (body.accessToken)
    state.tokens.set(
      `Bearer ${body.accessToken}`,
      state.people.find(({ id }) => id === body.user.id)!,
    );
  for (const record of [...(body.records ?? []), ...(body.current ?? []), ...(body.conflicts ?? [])])
    checkRecord(state, reader, record);
  await checkOrder(state, body.records ?? []);
  if (path !== '/sync/push') return;
  const sent = await new Response(init.body).json();
  const rejected = new Set((body.rejected as Rejection[]).map(versionKeyOf));
  const changes = (sent.changes as SyncRecord[]).filter((change) => !rejected.has(versionKeyOf(change)));
  state.pushes.push({ by: reader, body: { ...sent, seen: null, changes } });
}
