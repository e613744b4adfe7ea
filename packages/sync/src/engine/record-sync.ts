import type { Instant, SyncRecord } from '@airtest/domain';
import { PROTOCOL, SYNC_LIMITS, type PullReply, type PushReply } from '../protocol/wire';
import type { Api } from '../session/api';
import { checked, ServerError } from '../session/http';
import { LIST, type Sql } from '../store/database';
import type { LocalStore } from '../store/local-store';
import { receive } from './inbox';
import { appendLog } from './log';
import { nextBatch, requeueEverything, settleBatch, type Batch } from './outbox';
import { readPosition, updatePosition, type Position } from './position';
import { dropIfSent, pruneOldJobs } from './prune';

/** After a time-out or a refusal for size, requests shrink by up to this much, so that a weak signal still makes progress. */
const MOST_SHRINK = 100;

/** The device is idle until the first page comes, so that one is small. The server can make a larger while each is stored. */
const FIRST_PAGE_RECORDS = 1500;
const PAGE_GROWTH = 1.5;

/** For a request that is awaited only later, or not at all if storing the reply before it fails. */
function early<T>(request: Promise<T>): Promise<T> {
  request.catch(() => undefined);
  return request;
}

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
      if (['timeout', 'too_large'].includes(error.code)) this.shrink = Math.min(this.shrink * 4, MOST_SHRINK);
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
    const delivered: string[] = [];
    const { received, serverTime } = await this.pull(delivered);
    await this.refetchJobs(delivered);
    await this.dropLingeringJobs();
    await database.transaction(async (sql) => {
      await updatePosition(sql, { lastSyncAt: owner.now().toISOString(), refetch: false });
      if (sent + received > 0) await appendLog(sql, owner.now(), { kind: 'synced', sent, received });
      await pruneOldJobs(sql, new Date(serverTime));
    });
    this.shrink = Math.max(1, this.shrink / 2);
    return received;
  }

  /**
   * One batch is on its way at a time. Meanwhile the reply before it is stored and the batch after it is read, so that
   * the server never waits for the device. A crash between only causes a replay.
   */
  private async push(): Promise<number> {
    const { database } = this.store;
    const limit = Math.ceil(SYNC_LIMITS.changesPerPush / this.shrink);
    const batchAfter = (seq: number): Promise<Batch | undefined> => database.read((sql) => nextBatch(sql, limit, seq));
    let sent = 0;
    let batch = await batchAfter(0);
    let sending = batch && this.send(batch, (await database.read(readPosition)).head);
    while (batch && sending) {
      const done: Batch = batch;
      const lastSeq = done.entries.at(-1)!.seq;
      const ready = await batchAfter(lastSeq);
      const reply: PushReply = await sending;
      batch = ready ?? (await batchAfter(lastSeq));
      sending = batch && this.send(batch, reply.head);
      await this.apply([...reply.conflicts, ...reply.current], async (sql) => {
        await settleBatch(sql, done, reply.rejected);
        const { cursor } = await readPosition(sql);
        await updatePosition(sql, { head: reply.head, cursor: cursor === reply.skip?.from ? reply.skip.to : cursor });
      });
      sent += done.entries.length - reply.rejected.length;
    }
    return sent;
  }

  private send({ body }: Batch, seen: string | null): Promise<PushReply> {
    const sending = this.api.call({ method: 'POST', path: '/sync/push', jsonBytes: body(seen) });
    return early(sending.then((reply) => checked('push', reply.body)));
  }

  /** While one page is being stored, the next is already on its way. Adds each appointment's id to `delivered`. */
  private async pull(delivered: string[]): Promise<{ received: number; serverTime: Instant }> {
    const { database, owner } = this.store;
    let fetching = this.fetchPage(await database.read(readPosition));
    let unconfirmed = false;
    for (let received = 0, pages = 1; ; pages++) {
      const reply = await fetching;
      const { head, cursor, serverTime, more } = reply;
      const clockAheadMs = owner.now().getTime() - Date.parse(serverTime);
      if (more) fetching = this.fetchPage(reply, pages);
      received += await this.apply(reply.records, (sql) => updatePosition(sql, { head, cursor, clockAheadMs }));
      const appointments = reply.records.filter(({ type }) => type === 'appointment');
      for (const { id } of appointments) delivered.push(id);
      unconfirmed ||= appointments.length > 0;
      if (more) continue;
      if (!unconfirmed) return { received, serverTime };
      unconfirmed = false;
      // The next pull is what tells the office that an appointment has arrived, so it does not wait.
      fetching = this.fetchPage(reply);
    }
  }

  /** `pagesBefore` is given only when the last of them has yet to be stored. */
  private fetchPage({ head, cursor }: Pick<Position, 'head' | 'cursor'>, pagesBefore = 0): Promise<PullReply> {
    const size = Math.min(FIRST_PAGE_RECORDS * PAGE_GROWTH ** pagesBefore, SYNC_LIMITS.recordsPerPull);
    const limit = Math.ceil(size / this.shrink);
    const ahead = pagesBefore > 0 ? '&ahead' : '';
    const seen = head === null ? '' : `&seen=${encodeURIComponent(head)}`;
    const path = `/sync/pull?cursor=${encodeURIComponent(cursor)}&limit=${limit}${seen}&protocol=${PROTOCOL}${ahead}`;
    return early(this.api.get(path).then((body) => checked('pull', body)));
  }

  private async refetchJobs(delivered: string[]): Promise<void> {
    const { database } = this.store;
    if (!(await database.read(readPosition)).refetch) return;
    const left = await database.read((sql) =>
      sql.all<{ id: string }>(`SELECT id FROM records WHERE type = 'appointment' AND id NOT IN ${LIST}`, [
        JSON.stringify(delivered),
      ]),
    );
    for (const { id } of left) await this.fetchIfReadable(id);
  }

  private async dropLingeringJobs(): Promise<void> {
    const { database, owner } = this.store;
    for (const id of (await database.read(readPosition)).lingering) {
      const readable = await this.fetchIfReadable(id);
      await database.transaction(async (sql) => {
        if (!readable && !(await dropIfSent(sql, id, owner.user.id))) return;
        await updatePosition(sql, { lingering: (await readPosition(sql)).lingering.filter((other) => other !== id) });
      });
    }
  }

  private async fetchIfReadable(appointmentId: string): Promise<boolean> {
    try {
      await this.fetchJob(appointmentId);
      return true;
    } catch (error) {
      if (error instanceof ServerError && error.code === 'not_found') return false;
      throw error;
    }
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
