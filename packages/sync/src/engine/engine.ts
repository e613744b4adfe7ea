import type { FileRef, SyncRecord } from '@airtest/domain';
import type { Files } from '../media/files';
import type { Api } from '../session/api';
import type { Sql } from '../store/database';
import type { LocalStore } from '../store/local-store';
import { selectConflicts, type OpenConflict } from './conflicts';
import { FileSync } from './file-sync';
import { appendLog, selectLog, type LogEntry } from './log';
import { oneAtATime } from './one-at-a-time';
import { selectRejected, withdrawRejected, type RejectedChange } from './outbox';
import { updatePosition } from './position';
import { RecordSync } from './record-sync';
import { problemOf, readStatus, UNKNOWN_STATUS, type SyncProblem, type SyncStatus } from './status';

export interface FailedFile {
  ref: FileRef;
  problem: string;
}

/** Everything that the sync log shows. */
export interface SyncReport {
  conflicts: OpenConflict[];
  rejected: RejectedChange[];
  failedFiles: FailedFile[];
  log: LogEntry[];
}

/** Carries one store's records and files to the server and back. It does nothing until asked: see `keepInSync`. */
export class SyncEngine {
  private current = UNKNOWN_STATUS;
  private running = 0;
  /** Counts the pulls that brought news, and the opening of the store, since either may leave files to fetch. */
  private arrivals = 1;
  private arrivalsFetched = 0;
  private readonly problems: { records?: SyncProblem; files?: SyncProblem } = {};
  private readonly listeners = new Set<() => void>();
  private readonly records: RecordSync;
  private readonly fileSync: FileSync;
  private recordWork: Promise<unknown> = Promise.resolve();

  constructor(
    readonly store: LocalStore,
    api: Api,
    files: Files,
  ) {
    const onProgress = (): void => void this.refreshStatus();
    this.records = new RecordSync(store, api, onProgress);
    this.fileSync = new FileSync(store, files, onProgress);
    store.subscribe((_records, origin) => {
      if (origin === 'local') onProgress();
      else this.fileSync.mayWantFiles = true;
    });
    onProgress();
  }

  /** The same object until something changes, as `useSyncExternalStore` needs. */
  readonly status = (): SyncStatus => this.current;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** Reads the counts again, and returns them. */
  readonly refreshStatus = oneAtATime(async (): Promise<SyncStatus> => {
    const stored = await this.store.database
      .read((sql) => readStatus(sql, this.store.owner))
      .catch((error: unknown) => {
        this.problems.records ??= problemOf(error);
        return this.current;
      });
    const status = {
      ...stored,
      syncing: this.running > 0,
      fetchingFiles: this.arrivalsFetched < this.arrivals,
      problem: this.problems.records ?? this.problems.files,
    };
    if (JSON.stringify(status) !== JSON.stringify(this.current)) {
      this.current = status;
      for (const listener of [...this.listeners]) listener();
    }
    return this.current;
  });

  /** Pushes and pulls. It never rejects: it resolves to whether it succeeded, and the status says why not. */
  readonly syncRecords = oneAtATime(() =>
    this.attempt('records', async () => {
      if ((await this.inTurn(() => this.records.run())) > 0) this.arrivals += 1;
    }),
  );

  /** Uploads and downloads. It runs beside `syncRecords`, so that a long upload delays no record. */
  readonly syncFiles = oneAtATime(() =>
    this.attempt('files', async () => {
      const { arrivals } = this;
      await this.fileSync.run();
      this.arrivalsFetched = arrivals;
    }),
  );

  /** Records, then files. Resolves to whether both succeeded. */
  async syncNow(): Promise<boolean> {
    return (await this.syncRecords()) && this.syncFiles();
  }

  /** Brings a job that is outside the working set onto the device. It needs the network. */
  fetchJob(appointmentId: string): Promise<void> {
    return this.inTurn(() => this.records.fetchJob(appointmentId));
  }

  report(): Promise<SyncReport> {
    return this.store.database.read(async (sql) => ({
      conflicts: await selectConflicts(sql, this.store.owner),
      rejected: await selectRejected(sql),
      failedFiles: await sql.all<FailedFile>(
        "SELECT ref, problem FROM files WHERE state IN ('missing', 'refused')",
        [],
      ),
      log: await selectLog(sql),
    }));
  }

  /** Offers whatever was rejected to the server again. */
  async retryRejected(): Promise<void> {
    await this.change(async (sql) => {
      await sql.run('UPDATE outbox SET rejection = NULL', []);
      await sql.run("UPDATE files SET state = 'unsent' WHERE state = 'refused'", []);
    });
    await this.syncNow();
  }

  /** Gives up the rejected changes to this record, and goes back to the server's version. */
  async withdraw(version: SyncRecord): Promise<void> {
    await this.inTurn(() => this.change((sql) => withdrawRejected(sql, version)));
    this.store.database.announce([{ ...version, deleted: true }], 'remote');
    await this.syncNow();
  }

  /** Stops reporting a file that cannot be sent. */
  giveUpFile(ref: FileRef): Promise<void> {
    return this.change((sql) =>
      sql.run("UPDATE files SET state = 'remote' WHERE ref = ? AND state IN ('missing', 'refused')", [ref]),
    );
  }

  dismissLostJobs(): Promise<void> {
    return this.change((sql) => updatePosition(sql, { lostJobs: [] }));
  }

  private async change(work: (sql: Sql) => Promise<unknown>): Promise<void> {
    await this.store.database.transaction(work);
    await this.refreshStatus();
  }

  /** Whatever moves the cursor or applies a reply waits for the sync in progress. */
  private inTurn<T>(work: () => Promise<T>): Promise<T> {
    const result = this.recordWork.then(work);
    this.recordWork = result.catch(() => undefined);
    return result;
  }

  private async attempt(part: 'records' | 'files', work: () => Promise<unknown>): Promise<boolean> {
    this.running += 1;
    void this.refreshStatus();
    const problem = await work().then(() => undefined, problemOf);
    if (problem && problem.message !== this.problems[part]?.message) {
      const { database, owner } = this.store;
      // If the device cannot even write its log, the status still carries the problem.
      await database
        .transaction((sql) => appendLog(sql, owner.now(), { kind: 'failed', message: problem.message }))
        .catch(() => undefined);
    }
    this.problems[part] = problem;
    this.running -= 1;
    await this.refreshStatus();
    return !problem;
  }
}
