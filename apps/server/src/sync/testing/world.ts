import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { QuestionSet, Role, SyncRecord } from '@airtest/domain';
import { hashSync } from '@node-rs/argon2';
import { pino } from 'pino';
import { v5 as uuidV5 } from 'uuid';
import { addAccount, changeAccount } from '../../accounts/accounts';
import { createApp } from '../../app';
import { copyTables } from '../../backup/copy-tables';
import { openDatabase, type Database } from '../../db/database';
import type { AppDeps } from '../../deps';
import type { MediaFiles } from '../../media/files';
import { PASSWORD } from '../../testing/client';
import { writeServerRecords } from '../ledger';
import { parseBody } from '../records';
import { Tablet } from './tablet';

export interface Person {
  id: string;
  consultancyId: string;
  email: string;
  role: Role;
}

/** The weakest that argon2 allows, for there are many sign-ins. */
const PASSWORD_HASH = hashSync(PASSWORD, { memoryCost: 8, timeCost: 1 });

export const QUESTION_SET: QuestionSet = {
  testType: 'reassurance',
  version: 1,
  publishedAt: '2027-01-01T00:00:00.000Z',
  photoPresets: [],
  questions: Array.from({ length: 11 }, (_, index) => ({
    id: `q${index + 1}`,
    text: `Sample question ${index + 1}`,
    kind: 'text',
    required: false,
  })),
};

export const memoryDatabase = () => openDatabase({ engine: 'sqlite', file: ':memory:' });

function memoryMedia(files: Map<string, Buffer>): MediaFiles {
  return {
    size: async (key) => files.get(key)?.length,
    open: async (key) => Readable.from([files.get(key)!]),
    put: async (key, chunks) => void files.set(key, await buffer(Readable.from(chunks))),
    keys: () => Readable.from([...files.keys()]),
  };
}

/** The real server, with a clock and ids that come out the same each time, and tablets to go with it. */
export class World {
  readonly media = new Map<string, Buffer>();
  readonly deps: AppDeps;
  readonly tablets: Tablet[] = [];
  /** Sees every request that reaches the server, with its reply. */
  wiretap?: (path: string, init: RequestInit, reply: Response) => Promise<void>;
  private readonly app: ReturnType<typeof createApp>;
  private nowMs = Date.parse('2027-01-06T09:00:00Z');
  private ids = 0;
  private saved?: { database: Database; media: Map<string, Buffer> };

  constructor(
    database: Database,
    private readonly seed = 0,
  ) {
    const log = pino({ level: 'error' });
    this.deps = { database, media: memoryMedia(this.media), now: this.now, newId: this.newId, log };
    this.app = createApp(this.deps);
  }

  readonly now = () => new Date(this.nowMs);
  readonly newId = () => uuidV5(`${this.seed}/${this.ids++}`, uuidV5.URL);

  get db() {
    return this.deps.database.db;
  }

  pass(ms: number) {
    this.nowMs += ms;
  }

  async deliver(path: string, init: RequestInit) {
    const reply = await this.app.request(path, init);
    await this.wiretap?.(path, init, reply.clone());
    return reply;
  }

  /** A consultancy with one question set. Returns its admin. */
  async addConsultancy() {
    const [consultancyId, authorId] = [this.newId(), this.newId()];
    await this.deps.database.write(async (tx) => {
      await tx.insertInto('consultancies').values({ id: consultancyId, createdAt: this.now().toISOString() }).execute();
      await writeServerRecords(tx, this.deps, { consultancyId, authorId }, [
        {
          type: 'consultancy',
          id: consultancyId,
          data: { name: 'Sample Consultancy', method: 'hsg248', eightyPercentRule: false },
        },
        { type: 'questionSet', id: this.newId(), data: QUESTION_SET },
      ]);
    });
    return this.addPerson({ consultancyId, id: authorId }, 'admin', authorId);
  }

  async addPerson(
    by: Pick<Person, 'id' | 'consultancyId'>,
    role: Role = 'analyst',
    id = this.newId(),
  ): Promise<Person> {
    const account = { id, name: `Sample ${role}`, email: `${id}@example.com`, role, passwordHash: PASSWORD_HASH };
    const author = { consultancyId: by.consultancyId, userId: by.id };
    return this.deps.database.write((tx) => addAccount(tx, this.deps, author, account));
  }

  async changeRole(by: Person, person: Person, role: Role) {
    const author = { consultancyId: by.consultancyId, userId: by.id };
    this.pass(1000);
    await this.deps.database.write((tx) => changeAccount(tx, this.deps, author, person.id, { role }));
    person.role = role;
  }

  /** A new tablet, signed in and synced. */
  async tabletOf(person: Person) {
    const tablet = await new Tablet(this).signIn(person);
    this.tablets.push(tablet);
    await tablet.sync();
    return tablet;
  }

  async backUp() {
    const database = this.saved?.database ?? (await memoryDatabase());
    await copyTables(this.deps.database, database);
    this.saved = { database, media: new Map(this.media) };
  }

  /** As after the loss of the server's disk: the files since the backup are gone too. */
  async restore() {
    await copyTables(this.saved!.database, this.deps.database);
    this.media.clear();
    for (const [key, bytes] of this.saved!.media) this.media.set(key, bytes);
  }

  /** What the server has in force, or has ever received. */
  async versions({ consultancyId }: Person, table: 'records' | 'history' = 'records'): Promise<SyncRecord[]> {
    const rows = this.db.selectFrom(table).select('body').where('consultancyId', '=', consultancyId).orderBy('seq');
    return (await rows.execute()).map(parseBody);
  }

  async close() {
    for (const tablet of this.tablets) for (const { database } of tablet.disks.values()) database.close();
    await this.saved?.database.close();
    await this.deps.database.close();
  }
}
