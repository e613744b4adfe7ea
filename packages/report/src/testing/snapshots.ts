import {
  reopenTest,
  poolSlides,
  saveSlide,
  type Consultancy,
  type Snapshot,
  type Template,
  type TestType,
} from '@airtest/domain';
import { completeTest, sampleAppointment, sampleOffice, Scenario, scriptedActor } from '@airtest/domain/samples';
import { readFont } from '../node';
import { renderCertificate } from '../render';
import { drawLogo, memoryFiles, photographer } from './files';

export const files = memoryFiles();
export const takePhoto = photographer(files);
export const LOGO = files.add('branding', drawLogo(), 'png');

export const render = (snapshot: Snapshot, template: Template = snapshot.template) =>
  renderCertificate({ ...snapshot, template }, { readFile: files.read, readFont });

/** A consultancy with a logo and a public address. */
export function setting(testType: TestType, consultancy: Partial<Consultancy> = {}, job = {}) {
  const actor = scriptedActor({ seed: testType });
  const office = sampleOffice(actor, { logo: LOGO, publicUrl: 'https://certificates.example.com', ...consultancy });
  return { actor, office, appointment: sampleAppointment(actor, { testType, ...job }) };
}

export const passing = (testType: TestType) =>
  completeTest(testType, { ...setting(testType), picture: (_, testId) => takePhoto(testId) });

export async function issue(test: Scenario): Promise<Snapshot> {
  return (await test.sign().finalise()).snapshot;
}

/** A passed clearance with exactly this many photos. */
export async function clearanceWithPhotos(count: number, take = takePhoto): Promise<Snapshot> {
  const test = completeTest('fourStage', setting('fourStage'));
  const presets = test.content.questionSet.photoPresets;
  for (let i = 0; i < count; i++) test.photo(take(test.content.id), presets[i % presets.length]);
  for (const stage of [1, 2, 3, 4] as const) test.signStage(stage);
  return issue(test.sign('client').sign('contractor'));
}

/** Passes stage 1, then fails for too much cleaning. */
export function failedAtStageTwo() {
  const test = new Scenario('fourStage', setting('fourStage')).setUp().answerRest(1).signStage(1);
  test.actor.wait(50);
  return test.answer({ extraCleaningMin: '25' }).answerRest(2).signStage(2);
}

/** A pool, a dirty slide and its replacement, a void sample, a drift, a failing count and a blank. */
export function eventfulLeakTest() {
  const test = new Scenario('leak', setting('leak')).setUp().answerRest();
  const uncounted = { fibres: '', fields: '' };
  const pool = [test.sample(uncounted, { minutes: 30 }), test.sample(uncounted, { minutes: 30 })];
  test.apply(poolSlides(test.content, pool));
  for (const id of pool) {
    const { label, pumpId } = test.content.slides.find((slide) => slide.id === id)!;
    test.apply(saveSlide(test.content, { id, kind: 'sample', label, pumpId, fibres: '3', fields: '200' }, test.actor));
  }
  test.sample({ replaces: test.sample({ kind: 'dirty', ...uncounted }) });
  test.sample({ voidReason: 'The battery failed', ...uncounted });
  test.sample({}, { flowEndLpm: '6.5', driftComment: 'The filter loaded with dust' });
  test.sample({ fibres: '48.5', comment: 'Beside the bag lock' });
  test.slide({ kind: 'fieldBlank', fibres: '1', fields: '100' });
  return test.drawPlan();
}

export async function amended() {
  const test = passing('reassurance');
  const first = await test.finalise();
  test.open(reopenTest([first], 'The temperature was mistyped.'));
  return { first, snapshot: await issue(test.setUp({ tempC: '8' })) };
}
