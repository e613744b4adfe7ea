import type { Instant, SyncRecord } from '@airtest/domain';
import { horizonAt } from '../protocol/jobs';
import { PROTOCOL, SYNC_LIMITS, type PushRequest } from '../protocol/wire';
import type { Api } from '../session/api';
import { checked, ServerError } from '../session/http';
import type { Sql } from '../store/database';
import type { LocalStore } from '../store/local-store';
import { receive } from './inbox';
import { appendLog } from './log';
import { nextBatch, requeueEverything, settleBatch } from './outbox';
import { readPosition, updatePosition } from './position';
import { pruneOldJobs } from './prune';

const PULL_SIZE = 2000;
/** After a time-out, requests shrink by up to this much, so that a weak signal still makes progress. */
const MOST_SHRINK = 100;

/** Push, then pull. Each reply is applied in one transaction. The caller runs one at a time. */
export class RecordSync {
  private shrink = 1;

  constructor(
    private readonly store: LocalStore,
    private readonly api: Api,
    private readonly onProgress: () => void,
  ) {}

  /** Returns how many records were news. */
  async run(): Promise<number> {
    try {
      return await this.exchange();
    } catch (error) {
      if (!(error instanceof ServerError)) throw error;
      if (error.code === 'timeout') this.shrink = Math.min(this.shrink * 4, MOST_SHRINK);
      if (error.code !== 'unknown_head') throw error;
      await this.store.database.transaction(async (sql) => {
        await requeueEverything(sql);
        await appendLog(sql, this.store.owner.now(), { kind: 'serverRestored' });
      });
      return this.exchange();
    }
  }

  private async exchange(): Promise<number> {
    const { database, owner } = this.store;
    const sent = await this.push();
    const { received, serverTime } = await this.pull();
    await this.refetchOldJobs(new Date(serverTime));
    await database.transaction(async (sql) => {
      await updatePosition(sql, { lastSyncAt: owner.now().toISOString(), refetchOld: false });
      if (sent + received > 0) await appendLog(sql, owner.now(), { kind: 'synced', sent, received });
      await pruneOldJobs(sql, new Date(serverTime));
    });
    this.shrink = Math.max(1, this.shrink / 2);
    return received;
  }

  private async push(): Promise<number> {
    const { database } = this.store;
    for (let sent = 0; ;) {
      const limit = Math.ceil(SYNC_LIMITS.changesPerPush / this.shrink);
      const batch = await database.read((sql) => nextBatch(sql, limit));
      if (!batch) return sent;
      const request: PushRequest = {
        protocol: PROTOCOL,
        seen: (await database.read(readPosition)).head,
        changes: batch.entries.map(({ version }) => version),
        ...(batch.resend && { resend: true }),
      };
      const reply = await checked('push', await this.api.post('/sync/push', request));
      await this.apply([...reply.conflicts, ...reply.current], async (sql) => {
        await settleBatch(sql, batch, reply.rejected);
        const { cursor } = await readPosition(sql);
        await updatePosition(sql, { head: reply.head, cursor: cursor === reply.skip?.from ? reply.skip.to : cursor });
      });
      sent += batch.entries.length - reply.rejected.length;
    }
  }

  private async pull(): Promise<{ received: number; serverTime: Instant }> {
    const { database, owner } = this.store;
    for (let received = 0; ;) {
      const { head, cursor } = await database.read(readPosition);
      const query = `cursor=${encodeURIComponent(cursor)}&limit=${Math.ceil(PULL_SIZE / this.shrink)}`;
      const seen = head === null ? '' : `&seen=${encodeURIComponent(head)}`;
      const reply = await checked('pull', await this.api.get(`/sync/pull?${query}${seen}&protocol=${PROTOCOL}`));
      const clockAheadMs = owner.now().getTime() - Date.parse(reply.serverTime);
      received += await this.apply(reply.records, (sql) =>
        updatePosition(sql, { head: reply.head, cursor: reply.cursor, clockAheadMs }),
      );
      // The next pull is what tells the office that an appointment has arrived, so it does not wait.
      const confirm = reply.records.some(({ type }) => type === 'appointment');
      if (!reply.more && !confirm) return { received, serverTime: reply.serverTime };
    }
  }

  private async refetchOldJobs(serverTime: Date): Promise<void> {
    const { database } = this.store;
    if (!(await database.read(readPosition)).refetchOld) return;
    const old = await database.read((sql) =>
      sql.all<{ id: string }>('SELECT id FROM records WHERE starts_at < ?', [horizonAt(serverTime)]),
    );
    for (const { id } of old)
      await this.fetchJob(id).catch((error: unknown) => {
        if (!(error instanceof ServerError && error.code === 'not_found')) throw error;
      });
  }

  /** Brings a job that is outside the working set onto the device, for two weeks or more. */
  async fetchJob(appointmentId: string): Promise<void> {
    const { head } = await this.store.database.read(readPosition);
    const seen = head === null ? '' : `?seen=${encodeURIComponent(head)}`;
    const reply = await checked('job', await this.api.get(`/sync/jobs/${appointmentId}${seen}`));
    await this.apply(reply.records, async (sql) => {
      const { [appointmentId]: _, ...idleJobs } = (await readPosition(sql)).idleJobs;
      await updatePosition(sql, { head: reply.head, idleJobs });
    });
  }

  private async apply(records: SyncRecord[], first: (sql: Sql) => Promise<void>): Promise<number> {
    const { database, owner } = this.store;
    const news = await database.transaction(async (sql) => {
      await first(sql);
      return receive(sql, owner, records);
    });
    database.announce(news, 'remote');
    this.onProgress();
    return news.length;
  }
}
