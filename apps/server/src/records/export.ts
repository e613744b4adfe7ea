import { createWriteStream } from 'node:fs';
import { appendFile, mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { type FileRef, filesOf, type SyncRecord, type Test } from '@airtest/domain';
import { equipmentSheet, writeCsv, writeCsvRows } from '@airtest/sheets';
import type { Db } from '../db/database';
import type { Deps } from '../deps';
import { listReference, parseBody, readJobRecords, readRecord } from '../sync';
import { reportOf } from './certificates';
import { readHistory, readNames } from './history';
import { csvNameOf, fileNameOf } from './pack';
import { eachCertificate } from './search';
import {
  ANSWERS,
  APPOINTMENTS,
  CALIBRATION,
  CALIBRATION_HISTORY,
  CERTIFICATES,
  HISTORY,
  PEOPLE,
  SAMPLES,
  type Table,
} from './sheets';

interface Exported {
  certificates: number;
  /** Files that the records name and the server does not hold. */
  missing: string[];
}

const VERSIONS_PER_READ = 1000;

/** Everything that one consultancy has, written a little at a time so that years of it fit in memory. */
class Export {
  readonly result: Exported = { certificates: 0, missing: [] };
  private readonly copied = new Set<FileRef>();

  constructor(
    private readonly deps: Deps,
    private readonly db: Db,
    private readonly consultancyId: string,
    private readonly dir: string,
  ) {}

  private async startCsv<Source>(table: Table<Source>): Promise<(...sources: Source[]) => Promise<void>> {
    const file = join(this.dir, csvNameOf(table));
    await writeFile(file, writeCsv({ ...table, rows: [] }));
    return (...sources) => appendFile(file, writeCsvRows(sources.flatMap(table.rowsOf)));
  }

  private async copy(ref: FileRef, name: string): Promise<void> {
    const { media } = this.deps;
    const key = `${this.consultancyId}/${ref}`;
    this.copied.add(ref);
    if ((await media.size(key)) === undefined) return void this.result.missing.push(name);
    await mkdir(dirname(join(this.dir, name)), { recursive: true });
    await pipeline(await media.open(key), createWriteStream(join(this.dir, name)));
  }

  async certificates(): Promise<void> {
    const addCertificate = await this.startCsv(CERTIFICATES);
    const details = await Promise.all([SAMPLES, ANSWERS, CALIBRATION].map((table) => this.startCsv(table)));
    for await (const certificate of eachCertificate(this.db, this.consultancyId, {})) {
      const report = await reportOf(this.db, this.consultancyId, certificate);
      await addCertificate(certificate);
      for (const add of details) await add({ certificate, report });
      await this.copy(report.pdf, `certificates/${fileNameOf(certificate.number)}.pdf`);
      this.result.certificates++;
    }
  }

  async jobs(): Promise<void> {
    const { db, consultancyId } = this;
    const names = await readNames(db, consultancyId);
    const addAppointment = await this.startCsv(APPOINTMENTS);
    const addHistory = await this.startCsv(HISTORY);
    const jobs = await db
      .selectFrom('jobs')
      .select('id')
      .where('consultancyId', '=', consultancyId)
      .orderBy('startsAtMs')
      .execute();
    for (const { id: appointmentId } of jobs) {
      const appointment = (await readRecord(db, consultancyId, 'appointment', appointmentId))!;
      await addAppointment({ ...appointment, analyst: names.get(appointment.data.analystId) });
      const records = await readJobRecords(db, consultancyId, appointmentId);
      const tests = records.filter(({ type }) => type === 'test') as SyncRecord<Test>[];
      if (tests.length === 0) continue;
      const history = await readHistory(db, consultancyId, { appointmentId, tests }, names);
      await addHistory(...history.map((entry) => ({ ...entry, appointmentId })));
    }
  }

  async registers(): Promise<void> {
    const addPeople = await this.startCsv(PEOPLE);
    await addPeople(...(await listReference(this.db, this.consultancyId, 'user')));
    const equipment = (await listReference(this.db, this.consultancyId, 'equipment')).map(({ data }) => data);
    await writeFile(join(this.dir, 'equipment.csv'), writeCsv(equipmentSheet(equipment)));
    const addCalibrations = await this.startCsv(CALIBRATION_HISTORY);
    await addCalibrations(...equipment);
  }

  /** Every version of every record, and the files that they name. A signature on file stays private to its owner. */
  async versions(): Promise<void> {
    const file = join(this.dir, 'versions.jsonl');
    await writeFile(file, '');
    const history = this.db
      .selectFrom('history')
      .selectAll()
      .where('consultancyId', '=', this.consultancyId)
      .where('type', '!=', 'profile');
    let lines: string[] = [];
    for await (const row of history.stream(VERSIONS_PER_READ)) {
      const version = parseBody(row);
      lines.push(`${JSON.stringify({ ...version, order: row.seq, receivedAt: row.receivedAt, sentBy: row.userId })}\n`);
      for (const ref of filesOf(version)) if (!this.copied.has(ref)) await this.copy(ref, `files/${ref}`);
      if (lines.length < VERSIONS_PER_READ) continue;
      await appendFile(file, lines.join(''));
      lines = [];
    }
    await appendFile(file, lines.join(''));
  }
}

export async function exportConsultancy(deps: Deps, consultancyId: string, dir: string): Promise<Exported> {
  await mkdir(dir, { recursive: true, mode: 0o700 });
  return deps.database.read(async (tx) => {
    const work = new Export(deps, tx, consultancyId, dir);
    await work.certificates();
    await work.jobs();
    await work.registers();
    await work.versions();
    return work.result;
  });
}
