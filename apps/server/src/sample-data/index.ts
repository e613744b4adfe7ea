import { createHash } from 'node:crypto';
import {
  addDays,
  dayOf,
  instantAt,
  type Appointment,
  type Consultancy,
  type FileRef,
  type Picture,
  type QuestionSet,
  type WithId,
  type Write,
} from '@airtest/domain';
import { completeTest, SAMPLE_ISSUER, sampleEquipment, scriptedActor, type Office } from '@airtest/domain/samples';
import { renderCertificate } from '@airtest/report';
import { readFont } from '@airtest/report/node';
import type { SessionUser } from '@airtest/sync/api';
import { addAccount } from '../accounts/accounts';
import type { Deps } from '../deps';
import { writeServerRecords } from '../sync';
import { FINISHED_JOBS, OPEN_JOBS, type SampleJob } from './jobs';
import { samplePhoto } from './photo';

const PHOTO_VARIANTS = 4;

/**
 * Gives a new consultancy a finalised test of each type, by a sample analyst who cannot sign in, and some open jobs for
 * its admin to try. Every name says that it is a sample, so that none is taken for real work or picked for a real test.
 */
export async function addSampleData(
  deps: Deps,
  admin: SessionUser,
  { consultancy, questionSets }: { consultancy: Consultancy; questionSets: WithId<QuestionSet>[] },
): Promise<void> {
  const { consultancyId } = admin;
  const id = deps.newId();
  const analyst = {
    id,
    name: 'Sample Analyst',
    email: `sample-${id.slice(0, 8)}@example.com`,
    role: 'analyst',
  } as const;
  const actorAt = (at: string): ReturnType<typeof scriptedActor> =>
    scriptedActor({ userId: analyst.id, at, newId: deps.newId });
  const equipment = sampleEquipment(actorAt(deps.now().toISOString()), 4).map((item) => ({
    ...item,
    ref: `Sample ${item.ref}`,
  }));
  // The real address and number are not known yet, and a certificate without them says so.
  const issuer = { ...consultancy, ...SAMPLE_ISSUER };
  const office: Office = {
    consultancy: issuer,
    questionSets,
    equipment,
    templates: [],
    users: [{ ...analyst, active: true }],
  };

  const files = new Map<FileRef, Uint8Array>();
  const keep = (testId: string, bytes: Uint8Array, extension: string): FileRef => {
    const ref = `${testId}/${createHash('sha256').update(bytes).digest('hex')}.${extension}`;
    files.set(ref, bytes);
    return ref;
  };
  const readFile = (ref: FileRef): Promise<Uint8Array> => Promise.resolve(files.get(ref) as Uint8Array);
  const photos = Array.from({ length: PHOTO_VARIANTS }, (_, variant) => samplePhoto(variant));
  let taken = 0;
  const picture = (_preset: unknown, testId: string): Picture => {
    const { bytes, width, height } = photos[taken++ % PHOTO_VARIANTS] as (typeof photos)[number];
    return { file: keep(testId, bytes, 'jpg'), width, height };
  };

  const booked: WithId<Appointment>[] = [];
  const book = ({ site, day, time, ...job }: SampleJob, analystId: string): WithId<Appointment> => {
    const startsAt = instantAt(addDays(dayOf(deps.now()), day), time);
    const appointment = {
      id: deps.newId(),
      ...site,
      ...job,
      startsAt,
      analystId,
      jobNumber: `SAMPLE-${booked.length + 1}`,
    };
    booked.push(appointment);
    return appointment;
  };
  const siteWork: Write[] = [];
  for (const job of FINISHED_JOBS) {
    const appointment = book(job, analyst.id);
    const test = completeTest(job.testType, { actor: actorAt(appointment.startsAt), office, appointment, picture });
    await test.finalise(async (snapshot) =>
      keep(test.content.id, await renderCertificate(snapshot, { readFile, readFont }), 'pdf'),
    );
    siteWork.push(...test.writes);
  }
  for (const job of OPEN_JOBS) book(job, admin.id);

  for (const [ref, bytes] of files) await deps.media.put(`${consultancyId}/${ref}`, [bytes]);
  await deps.database.write(async (tx) => {
    await addAccount(tx, deps, { consultancyId, userId: admin.id }, { ...analyst, passwordHash: null });
    await writeServerRecords(tx, deps, { consultancyId, authorId: admin.id }, [
      ...equipment.map(({ id, ...data }): Write => ({ type: 'equipment', id, data })),
      ...booked.map(({ id, ...data }): Write => ({ type: 'appointment', id, data })),
    ]);
    await writeServerRecords(tx, deps, { consultancyId, authorId: analyst.id }, siteWork);
  });
}
