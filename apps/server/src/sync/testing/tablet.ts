import type { Write } from '@airtest/domain';
import { openReplica, Sessions, type Api, type Replica, type SqlDriver } from '@airtest/sync';
import { memoryFolder, memorySecrets, sha256, sqliteDriver } from '@airtest/sync/testing';
import Database from 'better-sqlite3';
import { PASSWORD } from '../../testing/client';
import type { Person, World } from './world';

export interface Exchange {
  path: string;
  init: RequestInit;
  /** Delivers the request, as often as it is called. */
  send(): Promise<Response>;
}
export type Network = (exchange: Exchange) => Promise<Response>;

export const NETWORKS = {
  working: ({ send }) => send(),
  down: () => Promise.reject(new TypeError('Network request failed')),
  losingReplies: ({ send }) => send().then(() => Promise.reject(new TypeError('Network request failed'))),
  loginPage: async () => new Response('<html><h1>Welcome to site wi-fi</h1></html>', { status: 200 }),
} satisfies Record<string, Network>;

export class Crash extends Error {}

/** One user's database and media folder. They outlive crashes and sign-outs. */
export interface Disk {
  database: Database.Database;
  sql: SqlDriver;
  files: Map<string, Uint8Array>;
}

const SERVER_URL = 'http://server.test';

/** The real engine and store on real SQLite, with a network, a clock and a power supply that the test controls. */
export class Tablet {
  network: Network = NETWORKS.working;
  clockAheadMs = 0;
  /** The app is killed instead of making its nth local write from now. */
  crashAfterWrites = Infinity;
  crashed = false;
  /** The server has said that the session is over. */
  expired = false;
  readonly disks = new Map<string, Disk>();
  readonly secrets = new Map<string, string>();
  person!: Person;
  api!: Api;
  replica!: Replica;
  private sessions!: Sessions;
  /** Whatever an earlier run of the app still had in hand is dead. */
  private run = 0;

  constructor(private readonly world: World) {}

  readonly now = () => new Date(this.world.now().getTime() + this.clockAheadMs);

  get store() {
    return this.replica.store;
  }
  get files() {
    return this.replica.files;
  }
  get engine() {
    return this.replica.sync;
  }
  get disk() {
    return this.disks.get(this.person.id)!;
  }
  get actor() {
    return { userId: this.person.id, now: this.now, newId: this.world.newId };
  }

  async signIn(person: Person) {
    const sessions = this.newSessions();
    const api = await sessions.signIn(SERVER_URL, person.email, PASSWORD);
    this.person = person;
    this.expired = false;
    await this.open(sessions, api);
    return this;
  }

  signOut() {
    return this.sessions.signOut();
  }

  /** Starts the app again on its cached session. */
  async restart() {
    const sessions = this.newSessions();
    await this.open(sessions, (await sessions.restore())!);
  }

  /** A moment passes first, as it would. */
  async write(writes: Write[]) {
    this.world.pass(1000);
    await this.store.write(writes);
  }

  sync() {
    return this.engine.syncNow();
  }

  status() {
    return this.engine.refreshStatus();
  }

  private newSessions() {
    const { world } = this;
    return new Sessions({
      fetch: (url, init) => {
        const path = url.slice(SERVER_URL.length);
        return this.network({ path, init, send: () => world.deliver(path, init) });
      },
      secrets: memorySecrets(this.secrets),
      newId: world.newId,
      cookie: false,
      onExpired: () => (this.expired = true),
    });
  }

  private async open(sessions: Sessions, api: Api) {
    const run = ++this.run;
    Object.assign(this, { sessions, api, crashed: false, crashAfterWrites: Infinity });
    for (const { database } of this.disks.values()) if (database.inTransaction) database.exec('ROLLBACK');
    if (!this.disk) {
      const database = new Database(':memory:');
      this.disks.set(this.person.id, { database, sql: sqliteDriver(database), files: new Map() });
    }

    const alive = (writing: boolean) => {
      if (run === this.run && writing && this.crashAfterWrites-- <= 0) this.crashed = true;
      if (run !== this.run || this.crashed) throw new Crash();
    };
    const guarded =
      <Args extends unknown[], Result>(writing: boolean, work: (...args: Args) => Promise<Result>) =>
      async (...args: Args) => (alive(writing), work(...args));
    const [sql, folder] = [this.disk.sql, memoryFolder(this.disk.files)];
    this.replica = await openReplica(api, {
      driver: {
        ...sql,
        exec: guarded(true, sql.exec),
        run: guarded(true, sql.run),
        all: guarded(false, sql.all),
      } as SqlDriver,
      folder: { ...folder, write: guarded(true, folder.write), remove: guarded(true, folder.remove) },
      sha256,
      now: this.now,
    });
  }
}
