import type { LocalDatabase } from './database';

/** Applied in order. A released migration never changes. */
const MIGRATIONS = [
  `
  -- parent: a child's or conflict's test, a test's appointment, an appointment's site.
  -- brief: what lists need of a report, which is large.
  CREATE TABLE records (
    id TEXT NOT NULL, type TEXT NOT NULL, parent TEXT, starts_at INTEGER, brief TEXT,
    stamp TEXT NOT NULL, base TEXT, author TEXT NOT NULL, edited_at TEXT NOT NULL, deleted INTEGER NOT NULL,
    data TEXT NOT NULL,
    UNIQUE (id, type)
  );
  CREATE INDEX records_by_parent ON records (type, parent);
  CREATE INDEX records_by_start ON records (starts_at) WHERE starts_at IS NOT NULL;

  -- Every version that the server has yet to accept.
  CREATE TABLE outbox (
    seq INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL, type TEXT NOT NULL, stamp TEXT NOT NULL, resend INTEGER NOT NULL DEFAULT 0, rejection TEXT,
    record TEXT NOT NULL,
    UNIQUE (id, type, stamp)
  );

  -- state: unsent; check (the server may have lost it); stored (here and there); remote; missing; refused.
  CREATE TABLE files (ref TEXT PRIMARY KEY, state TEXT NOT NULL, attempts INTEGER NOT NULL DEFAULT 0, problem TEXT) WITHOUT ROWID;
  CREATE INDEX files_by_state ON files (state);
  -- owner: the test or appointment whose records name the file, or '' for reference data.
  CREATE TABLE file_uses (owner TEXT NOT NULL, ref TEXT NOT NULL, PRIMARY KEY (owner, ref)) WITHOUT ROWID;
  CREATE INDEX file_uses_by_ref ON file_uses (ref);

  CREATE TABLE log (seq INTEGER PRIMARY KEY AUTOINCREMENT, entry TEXT NOT NULL);
  CREATE TABLE device (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;
  `,
  `
  -- idle: it was here at the last pruning.
  CREATE TABLE kept (record TEXT NOT NULL, idle INTEGER NOT NULL DEFAULT 0);
  `,
  `
  -- With their ids, so that unfinished jobs are found without reading the many that are done.
  DROP INDEX records_by_start;
  CREATE INDEX records_by_start ON records (starts_at, id) WHERE starts_at IS NOT NULL;
  CREATE INDEX tests_by_appointment ON records (type, parent, id) WHERE type = 'test';
  `,
];

export async function migrate(database: LocalDatabase): Promise<void> {
  const [row] = await database.read(async (sql) => {
    await sql.exec('PRAGMA synchronous = FULL; PRAGMA temp_store = MEMORY');
    return sql.all<{ user_version: number }>('PRAGMA user_version', []);
  });
  const applied = row!.user_version;
  if (applied > MIGRATIONS.length)
    throw new Error('The work on this device was saved by a newer version of the app. Update the app to open it.');
  if (applied === MIGRATIONS.length) return;
  await database.transaction((sql) =>
    sql.exec(`${MIGRATIONS.slice(applied).join('')} PRAGMA user_version = ${MIGRATIONS.length};`),
  );
}
