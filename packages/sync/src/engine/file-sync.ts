import type { FileRef } from '@airtest/domain';
import { MissingFile, type Files } from '../media/files';
import { ServerError } from '../session/http';
import { LIST, type SqlValue } from '../store/database';
import { selectJobs } from '../store/jobs';
import type { LocalStore } from '../store/local-store';
import { noteUploaded } from './recent-uploads';

/** So many failures in a row mean that the network is down, and not that these files are at fault. */
const FAILURES_IN_A_ROW = 3;

/** Uploads this device's files, and fetches ahead those that it will need offline. */
export class FileSync {
  /** Records have arrived, or a download is still owed, since the last look for files to fetch. */
  mayWantFiles = true;

  constructor(
    private readonly store: LocalStore,
    private readonly files: Files,
    private readonly onProgress: () => void,
  ) {}

  /** One file's failure holds up no other. The first failure is thrown at the end. */
  async run(): Promise<void> {
    const waiting = await this.select(
      "SELECT ref, state FROM files WHERE state IN ('unsent', 'check', 'missing') ORDER BY attempts",
    );
    const failures = await this.each(waiting, ({ ref, state }) => this.upload(ref, state));
    if (this.mayWantFiles) {
      this.mayWantFiles = false;
      const downloads = await this.each(await this.wanted(), ({ ref }) => this.download(ref));
      if (downloads.length > 0) this.mayWantFiles = true;
      failures.push(...downloads);
    }
    await this.removeUnused();
    if (failures.length > 0) throw failures[0];
  }

  private async each<T extends { ref: FileRef }>(items: T[], transfer: (item: T) => Promise<void>): Promise<unknown[]> {
    const failures: unknown[] = [];
    let inARow = 0;
    for (const item of items) {
      try {
        await transfer(item);
        inARow = 0;
      } catch (error) {
        failures.push(error);
        await this.update(item.ref, 'attempts = attempts + 1, problem = ?', [(error as Error).message]);
        if (++inARow === FAILURES_IN_A_ROW) break;
      }
      this.onProgress();
    }
    return failures;
  }

  private async upload(ref: FileRef, state: string): Promise<void> {
    const { local, remote } = this.files;
    const settle = (next: string, problem: string | null = null): Promise<void> =>
      this.update(ref, 'state = ?, problem = ?', [next, problem]);

    if (state === 'check' && (await remote.has(ref))) return settle('stored');
    const bytes = await local.get(ref);
    if (!bytes) {
      if (await remote.has(ref)) return settle('remote');
      return settle('missing', 'The file is no longer on this device.');
    }
    try {
      await remote.put(ref, bytes);
    } catch (error) {
      if (!(error instanceof ServerError)) throw error;
      // The office's own devices put its letterhead back after a restore.
      if (state === 'check' && error.status === 403 && ref.startsWith('branding/')) return settle('stored');
      if (error.status === 400 || error.status === 413) return settle('refused', error.message);
      throw error;
    }
    await this.store.database.read((sql) => noteUploaded(sql, ref));
    return settle('stored');
  }

  private async download(ref: FileRef): Promise<void> {
    try {
      await this.files.download(ref);
    } catch (error) {
      // The tablet that made it has yet to send it, or this user may not read it. Neither is this device's failure.
      if (error instanceof MissingFile) this.mayWantFiles = true;
      else if (!(error instanceof ServerError && error.status === 403)) throw error;
    }
  }

  /** The files of the reference data and of this user's unfinished jobs. */
  private async wanted(): Promise<{ ref: FileRef }[]> {
    const { database, owner } = this.store;
    if ((await this.select("SELECT ref FROM files WHERE state = 'remote' LIMIT 1")).length === 0) return [];
    const jobs = await database.read((sql) =>
      selectJobs(sql, "type = 'appointment' AND data ->> 'analystId' = ?", [owner.user.id]),
    );
    const owners = jobs
      .filter(({ unfinished }) => unfinished)
      .flatMap(({ appointment, tests }) => [appointment.id, ...tests.map(({ id }) => id)]);
    return this.select(
      `SELECT DISTINCT ref FROM file_uses CROSS JOIN files USING (ref)
       WHERE owner IN ${LIST} AND state = 'remote' ORDER BY attempts, owner`,
      [JSON.stringify(['', ...owners])],
    );
  }

  /** The files of jobs that have left the device. Inside the queue, so that no new record names one meanwhile. */
  private removeUnused(): Promise<void> {
    return this.store.database.read(async (sql) => {
      const unused = await sql.all<{ ref: FileRef }>(
        "SELECT ref FROM files WHERE state = 'stored' AND NOT EXISTS (SELECT 1 FROM file_uses WHERE ref = files.ref)",
        [],
      );
      for (const { ref } of unused) {
        await sql.run('DELETE FROM files WHERE ref = ?', [ref]);
        await this.files.local.remove(ref);
      }
    });
  }

  private select(query: string, params: SqlValue[] = []): Promise<{ ref: FileRef; state: string }[]> {
    return this.store.database.read((sql) => sql.all(query, params));
  }

  private async update(ref: FileRef, set: string, params: SqlValue[]): Promise<void> {
    await this.store.database.read((sql) => sql.run(`UPDATE files SET ${set} WHERE ref = ?`, [...params, ref]));
  }
}
