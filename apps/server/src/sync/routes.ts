import { DAY_MS } from '@airtest/domain';
import { PROTOCOL, SYNC_LIMITS } from '@airtest/sync';
import { JobRecords, PullReply, PushReply, Unreceived } from '@airtest/sync/api';
import { type } from 'arktype';
import { fail } from '../errors';
import { defineRoute } from '../http/route';
import { MEGABYTE } from '../limits';
import { mayReadJob } from './access';
import { readCounter, requireKnownHead } from './counter';
import { CURSOR_PATTERN, pull } from './pull';
import { push } from './push';
import { isJobScope, readJobRecords } from './records';

export const PUSH_BYTES = 16 * MEGABYTE;
const DEFAULT_PULL = 1000;
const RECENT_MS = 7 * DAY_MS;

function requireProtocol(protocol: number): void {
  if (protocol < PROTOCOL) fail('upgrade_required');
  if (protocol > PROTOCOL)
    fail('upgrade_required', { message: 'The server is too old for this app. Your work is kept until it is updated.' });
}

/** Each is checked on its own, so that a bad one holds up no other. */
export const Changes = type.unknown.array().atMostLength(SYNC_LIMITS.changesPerPush);

const pushRoute = defineRoute({
  method: 'POST',
  path: '/sync/push',
  access: 'user',
  summary: 'Send versions of records, oldest first. Any that is not listed as rejected is on disk',
  body: type({ protocol: 'number', 'seen?': 'string | null', changes: Changes, 'resend?': 'boolean' }),
  maxBodyBytes: PUSH_BYTES,
  reply: PushReply,
  errors: ['unknown_head', 'upgrade_required'],
  handle({ deps, session, body }) {
    requireProtocol(body.protocol);
    return push(deps, session, body);
  },
});

const pullRoute = defineRoute({
  method: 'GET',
  path: '/sync/pull',
  access: 'user',
  summary: 'Get the records of this user’s working set that have changed since the cursor. Start from 0',
  query: type({
    'cursor?': CURSOR_PATTERN,
    'limit?': /^([1-9]\d{0,14})?$/,
    'seen?': 'string',
    'protocol?': /^\d+$/,
    'ahead?': 'string',
  }),
  reply: PullReply,
  errors: ['unknown_head', 'upgrade_required'],
  async handle({ deps, session, query: { cursor = '', limit, seen, protocol, ahead }, c }) {
    requireProtocol(Number(protocol ?? PROTOCOL));
    const size = Math.min(Number(limit || DEFAULT_PULL), SYNC_LIMITS.recordsPerPull);
    const reply = await pull(deps, session, { cursor, limit: size, seen, ahead: ahead !== undefined });
    return c.body(reply, 200, { 'content-type': 'application/json' });
  },
});

const jobRoute = defineRoute({
  method: 'GET',
  path: '/sync/jobs/:id',
  access: 'user',
  summary: 'Get all the records of one appointment, however old',
  query: type({ 'seen?': 'string' }),
  reply: JobRecords,
  errors: ['not_found', 'unknown_head'],
  handle: ({ deps, session, param, query }) =>
    deps.database.read(async (tx) => {
      const id = param('id');
      await requireKnownHead(tx, session.consultancyId, query.seen);
      const readable = isJobScope(id) && (await mayReadJob(tx, session, id));
      const records = readable ? await readJobRecords(tx, session.consultancyId, id) : [];
      if (records.length === 0) fail('not_found', { message: 'There is no such appointment.' });
      return { head: (await readCounter(tx, session.consultancyId)).head, records };
    }),
});

const unreceivedRoute = defineRoute({
  method: 'GET',
  path: '/api/appointments/unreceived',
  access: 'admin',
  summary: 'The open or recent appointments whose latest change has yet to reach their analyst’s device',
  reply: Unreceived,
  async handle({ deps, session: { consultancyId } }) {
    const rows = await deps.database.db
      .selectFrom('jobs')
      .select('id')
      .where('consultancyId', '=', consultancyId)
      .where('keepUntilMs', '>=', deps.now().getTime() - RECENT_MS)
      .where(({ eb, fn, selectFrom, lit }) => {
        const changed = selectFrom('records')
          .select('records.seq')
          .where('records.consultancyId', '=', consultancyId)
          .whereRef('records.id', '=', 'jobs.id')
          .where('type', '=', 'appointment');
        const received = selectFrom('receipts')
          .select('receipts.seq')
          .where('receipts.consultancyId', '=', consultancyId)
          .whereRef('userId', '=', 'analystId');
        return eb(changed, '>', fn.coalesce(received, lit(0)));
      })
      .execute();
    return { appointmentIds: rows.map(({ id }) => id) };
  },
});

export const syncRoutes = [pushRoute, pullRoute, jobRoute, unreceivedRoute];
