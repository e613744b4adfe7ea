/** Each rule of sync, and the edit to the source that removes it. The simulation must catch every one. */
export interface Mutant {
  rule: string;
  /** From the repository's root. */
  file: string;
  find: string;
  replace: string;
  /** Where to start looking, for a rule that few histories need. */
  fromSeed?: number;
}

const inFile =
  (file: string) =>
  (rule: string, find: string, replace = ''): Mutant => ({ rule, file, find, replace });
const device = (name: string) => inFile(`packages/sync/src/${name}.ts`);
const server = (name: string) => inFile(`apps/server/src/sync/${name}.ts`);

export const MUTANTS: Mutant[] = [
  device('protocol/stamp')('An edit outranks what it was made on', 'millisecondsOf(previous) + 1', '1'),
  device('protocol/merge')('The higher stamp is kept', 'outranks(arriving, held) ?', 'true ?'),
  device('protocol/merge')('The loser becomes a conflict', "return winner.type !== 'resolution';", 'return false;'),
  device('protocol/merge')('No conflict with the base', 'winner.base === loser.stamp', 'false'),
  device('protocol/merge')('No conflict within a device', 'deviceOf(winner.stamp) === deviceOf(loser.stamp)', 'false'),
  device('store/write')('Copies carry stamp zero', 'copy ? copyStamp(deviceId)', 'false ? 0'),
  device('store/write')(
    'A record and its outbox entry are one transaction',
    'await enqueue(sql, batch, false);',
    "await sql.run('COMMIT', []); await sql.run('BEGIN', []); await enqueue(sql, batch, false);",
  ),
  device('protocol/jobs')('A job with a report is never hidden', 'deleted && finalised === 0', 'deleted'),
  device('protocol/rules')('Reports and question sets are write-once', 'isWriteOnceType(next.type) &&', 'false &&'),
  device('protocol/rules')('A test keeps its question set', "'questionSetId', "),
  device('protocol/rules')('Only an admin reopens', "role !== 'admin' && JSON", 'false && JSON'),
  device('protocol/rules')('Only the server writes users', 'if (isServerType(type))', 'if (false)'),
  device('protocol/rules')('Analysts do not write appointments', " || type === 'appointment'"),
  device('engine/outbox')('Only the stamp that was sent is cleared', 'old.seq = sent.seq OR', '1 OR'),
  device('engine/outbox')(
    'Every version is pushed',
    'rejection IS NULL ORDER',
    'rejection IS NULL AND seq IN (SELECT max(seq) FROM outbox GROUP BY id, type) ORDER',
  ),
  device('engine/outbox')('After a restore, conflicts are resent', '(record.data as Conflict).lost', 'record'),
  device('engine/file-sync')('After a restore, files are resent', "'unsent', 'check', ", "'unsent', "),
  device('engine/outbox')('After a restore, the pull starts again', 'head: null, ...FROM_THE_START', 'head: null'),
  device('engine/record-sync')(
    'After a restore, records are resent',
    'await requeueEverything(sql);',
    "await updatePosition(sql, { head: null, cursor: '0' });",
  ),
  device('engine/record-sync')('A push reply’s winners are applied', '[...reply.conflicts, ...reply.current]', '[]'),
  device('engine/inbox')('A pull never overwrites a pending record', 'if (pending.has(key)) continue;'),
  device('engine/inbox')('A new analyst drops colleagues’ jobs', 'await dropColleaguesJobs(sql, me.id)'),
  {
    ...device('engine/outbox')('A new analyst’s own work is resent', 'await requeue(sql, await selectKeptWork(sql));'),
    fromSeed: 2455,
  },
  device('engine/prune')('Nothing unsent is pruned', 'return unsent.length > 0;', 'return false;'),
  device('media/media-store')(
    'Replies are validated',
    "(await checked('media', body)).sha256 !== hashOf(ref)",
    'false',
  ),
  device('session/sessions')(
    'Each user has a device id',
    'deviceIds[account] ?? newId()',
    "'00000000-0000-4000-8000-000000000001'",
  ),
  server('counter')('An unknown head gets 409', "if (!known) fail('unknown_head');"),
  server('admission')('The same id and stamp is a no-op', 'current?.stamps.includes(version.stamp)', 'false'),
  server('admission')('The author is checked', 'arrival.authorId !== undefined &&', 'false &&'),
  server('admission')('Analysts write only their own jobs', "rights !== 'analyst' ||", 'true ||'),
  server('admission')('Resent work of others is held', 'arrival.holdIfRefused && acceptable', 'false'),
  server('admission')(
    'A conflict is counted before its winner',
    'if (lost) this.recordConflict(lost, place, arrival);\n    this.store(key, version, body, place, arrival, won);',
    'this.store(key, version, body, place, arrival, won);\n    if (lost) this.recordConflict(lost, place, arrival);',
  ),
  server('ledger')('Children may arrive before parents', 'await this.enter(released);'),
  server('jobs')('A reassigned job is sent whole', '...reassigned.map(({ jobId }) => jobId), '),
  server('jobs')('An old job that changes is sent whole', ', ...old]', ']'),
  server('jobs')('An unfinished job is kept whatever its date', 'isUnfinished(factsOf(job)) ?', 'false ?'),
  server('pull')('A change of role brings the new working set', 'user !== undefined && user.seq > seq', 'false'),
  server('pull')('Analysts pull only their own jobs', "role === 'admin'\n", 'true\n'),
  server('pull')('Profiles are private', "eb('scope', 'not like', `${PRIVATE}%`)", "eb('scope', 'like', '%')"),
  server('pull')(
    'A pull stays in its consultancy',
    "db.selectFrom('records').where('consultancyId', '=', consultancyId)",
    "db.selectFrom('records')",
  ),
  server('access')(
    'Files are read only by their job’s analysts',
    "if (caller.role === 'admin') return true;",
    'return true;',
  ),
  server('certificates')('Two certificates are under review', 'rivals.length === 1 &&'),
];
