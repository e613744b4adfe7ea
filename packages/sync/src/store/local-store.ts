import {
  assembleTest,
  type Appointment,
  type Instant,
  type RecordData,
  type RecordType,
  type Report,
  type SitePlan,
  type SyncRecord,
  type Test,
  type TestContent,
  type WithId,
  type Write,
} from '@airtest/domain';
import { LocalDatabase, type ChangeListener, type SqlDriver } from './database';
import { DeviceValues } from './device-state';
import { LACKS_A_REPORT, selectJobs, selectLastPlan, selectTestRecords, type Job } from './jobs';
import { selectLostEdits } from './lost-edits';
import { migrate } from './migrations';
import { selectRecords } from './records';
import { commitWrites, type StoreOwner } from './write';

export interface StoredTest {
  /** Its live records. Once there is a report, show that report's snapshot instead. */
  content: TestContent;
  /** None for a draft. Two when two tablets finalised it. */
  reports: Report[];
}

const withId = <Data extends object>({ id, data }: SyncRecord<Data>): WithId<Data> => ({ ...data, id });

/** One user's records on this device. Every screen reads and writes through it. */
export class LocalStore {
  readonly device: DeviceValues;

  private constructor(
    /** For the sync engine. Screens use the methods. */
    readonly database: LocalDatabase,
    readonly owner: StoreOwner,
  ) {
    this.device = new DeviceValues(database);
  }

  static async open(driver: SqlDriver, owner: StoreOwner): Promise<LocalStore> {
    const database = new LocalDatabase(driver);
    await migrate(database);
    return new LocalStore(database, owner);
  }

  /**
   * Saves all of the writes or none. It rejects with a `Refusal` for what the server would not accept, and with the
   * driver's error when the device cannot save. A write that changes nothing makes no version.
   */
  async write(writes: readonly Write[], onProgress?: (stored: number) => void): Promise<void> {
    const versions = await this.database.transaction((sql) => commitWrites(sql, this.owner, writes, onProgress));
    this.database.announce(versions, 'local');
  }

  /** Changes part of a record. It is read and written in one transaction, so that edits made together are all kept. */
  async update<T extends RecordType>(type: T, id: string, change: (held?: RecordData[T]) => Write): Promise<void> {
    const versions = await this.database.transaction(async (sql) => {
      const [held] = await selectRecords<RecordData[T]>(sql, 'id = ? AND type = ?', [id, type]);
      return commitWrites(sql, this.owner, [change(held?.data)]);
    });
    this.database.announce(versions, 'local');
  }

  /** Calls the listener after each commit, with the records that changed. Returns how to stop. */
  subscribe(listener: ChangeListener): () => void {
    return this.database.subscribe(listener);
  }

  /** The version held, with its author and time, even if it is deleted. */
  async record<T extends RecordType>(type: T, id: string): Promise<SyncRecord<RecordData[T]> | undefined> {
    const found = await this.database.read((sql) =>
      selectRecords<RecordData[T]>(sql, 'id = ? AND type = ?', [id, type]),
    );
    return found[0];
  }

  async get<T extends RecordType>(type: T, id: string): Promise<WithId<RecordData[T]> | undefined> {
    const record = await this.record(type, id);
    return record && !record.deleted ? withId(record) : undefined;
  }

  /** Every record of a type that is not deleted, in no particular order. */
  async list<T extends RecordType>(type: T): Promise<WithId<RecordData[T]>[]> {
    const records = await this.database.read((sql) =>
      selectRecords<RecordData[T]>(sql, 'type = ? AND deleted = 0', [type]),
    );
    return records.map(withId);
  }

  /** The records of a type that are not deleted, and whose version was made at or after this moment. */
  editedSince<T extends RecordType>(type: T, since: Instant): Promise<SyncRecord<RecordData[T]>[]> {
    return this.database.read((sql) =>
      selectRecords<RecordData[T]>(sql, 'type = ? AND deleted = 0 AND edited_at >= ?', [type, since]),
    );
  }

  /** The jobs that start from `from` and before `to`, in time order. Jobs that an analyst has lost are among them. */
  async diary(from: Instant, to: Instant, include = { hidden: false }): Promise<Job[]> {
    const jobs = await this.database.read((sql) =>
      selectJobs(sql, 'starts_at >= ? AND starts_at < ? ORDER BY starts_at, rowid', [Date.parse(from), Date.parse(to)]),
    );
    return jobs.filter(({ hidden }) => include.hidden || !hidden);
  }

  /** The jobs that should have started before this moment and are not finished, newest first. */
  async unfinishedBefore(at: Instant): Promise<Job[]> {
    const jobs = await this.database.read((sql) =>
      selectJobs(sql, `starts_at < ? AND ${LACKS_A_REPORT} ORDER BY starts_at DESC, rowid DESC`, [Date.parse(at)]),
    );
    return jobs.filter(({ unfinished }) => unfinished);
  }

  /** The records of a type that have a version which the server has yet to accept. */
  async unsentIds(type: RecordType): Promise<string[]> {
    const rows = await this.database.read((sql) =>
      sql.all<{ id: string }>('SELECT DISTINCT id FROM outbox WHERE type = ?', [type]),
    );
    return rows.map(({ id }) => id);
  }

  /** One job, even if it is hidden. */
  async job(appointmentId: string): Promise<Job | undefined> {
    const jobs = await this.database.read((sql) => selectJobs(sql, "id = ? AND type = 'appointment'", [appointmentId]));
    return jobs[0];
  }

  /** The appointment that is booked to repeat the test of this certificate, unless it has been cancelled. */
  async bookedAfter(reportId: string): Promise<WithId<Appointment> | null> {
    const records = await this.database.read((sql) =>
      selectRecords<Appointment>(
        sql,
        "type = 'appointment' AND deleted = 0 AND data ->> '$.previousAttempt.reportId' = ?",
        [reportId],
      ),
    );
    return records.map(withId).find(({ cancelled }) => !cancelled) ?? null;
  }

  /** The test's own record and all its children, deleted ones and reports included. */
  testRecords(testId: string): Promise<SyncRecord[]> {
    return this.database.read((sql) => selectTestRecords(sql, testId));
  }

  /** The versions of a test's records that lost a merge and have not been restored. */
  lostEdits(testId: string): Promise<SyncRecord[]> {
    return this.database.read((sql) => selectLostEdits(sql, testId));
  }

  /** `undefined` until the test and its question set are both on this device. */
  async test(testId: string): Promise<StoredTest | undefined> {
    const records = await this.testRecords(testId);
    const test = records.find(({ type }) => type === 'test')?.data as Test | undefined;
    if (!test) return undefined;
    const reports = records
      .filter(({ type, deleted }) => type === 'report' && !deleted)
      .map(({ data }) => data as Report);
    // The server may have refused the set, if its author had stopped being an admin. A certificate carries its own copy.
    const questionSet =
      (await this.record('questionSet', test.questionSetId))?.data ?? reports[0]?.snapshot.content.questionSet;
    return questionSet && { content: assembleTest(testId, test, questionSet, records), reports };
  }

  /** The plan from the last earlier visit to this appointment's site, whoever drew it. */
  lastPlan(appointment: WithId<Appointment>): Promise<SitePlan | undefined> {
    return this.database.read((sql) => selectLastPlan(sql, appointment));
  }

  close(): Promise<void> {
    return this.database.close();
  }
}
