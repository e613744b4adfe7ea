import { graticuleSetup, saveAnswer, saveSetup } from '../actions/answering';
import { itemWrite, savedId } from '../actions/items';
import { savePump, type PumpForm } from '../actions/pumps';
import { signStage, signTest } from '../actions/signing';
import { nextSlideLabel, saveSlide, type SlideForm } from '../actions/slides';
import { startTest, type TestStart } from '../actions/starting';
import { saveWearer, type WearerForm } from '../actions/wearers';
import type { IssueContext } from '../issue/context';
import { finaliseTest } from '../issue/finalise';
import { buildSnapshot, draftHash } from '../issue/snapshot';
import type { Snapshot } from '../issue/snapshot-types';
import { evaluateTest } from '../outcome/evaluate';
import type { TestResults } from '../outcome/results';
import { addPhoto } from '../photos/actions';
import { stageOf } from '../questions/answers';
import { applyRecords, assembleTest, type Setup, type TestContent } from '../records/content';
import type { Signer, Stage, TestType } from '../records/kinds';
import type { Appointment, FileRef, PhotoPreset, Picture, Report, Test, WithId } from '../records/types';
import type { Write } from '../records/writes';
import { addMinutes, MINUTE_MS } from '../time';
import { sampleAnswer } from './answers';
import { sampleInk, samplePlan } from './drawings';
import { sampleAppointment, sampleOffice, scriptedActor, type Office, type ScriptedActor } from './office';

export interface ScenarioOptions extends Pick<TestStart, 'after' | 'previousAttempt'> {
  actor?: ScriptedActor;
  office?: Office;
  appointment?: WithId<Appointment>;
}

/** A finished run of 60 minutes at 8 l/min unless told otherwise. */
type SampleRun = Partial<PumpForm> & { minutes?: number; flowLpm?: string };

const SIGNER_SAMPLES = { analyst: 'Sample Analyst', client: 'Sample Client', contractor: 'Sample Supervisor' };
const LOCATIONS = ['Centre of the room', 'Beside the boiler', 'By the doorway', 'Under the window'];

/** One test, driven through the same actions as the screens. It makes sample data, previews, tests and benchmarks. */
export class Scenario {
  readonly actor: ScriptedActor;
  readonly office: Office;
  readonly appointment: WithId<Appointment>;
  /** Every write so far, oldest first. The office and the appointment are not among them. */
  readonly writes: Write[] = [];
  readonly reports: Report[] = [];
  content: TestContent;

  constructor(testType: TestType, options: ScenarioOptions = {}) {
    this.actor = options.actor ?? scriptedActor({ seed: testType });
    this.office = options.office ?? sampleOffice(this.actor);
    this.appointment = options.appointment ?? sampleAppointment(this.actor, { testType });
    const { after, previousAttempt } = options;
    const start = { ...this.office, appointmentId: this.appointment.id, testType, after, previousAttempt };
    this.content = this.open(startTest(start, this.actor));
  }

  /** Carries on with another test of the same visit, such as the one that `reopenTest` returns. */
  open({ testId, writes }: { testId: string; writes: Write[] }): TestContent {
    const test = writes[0]?.data as Test;
    const set = this.office.questionSets.find(({ id }) => id === test.questionSetId);
    if (!set) throw new Error("The office lacks this test's question set.");
    this.content = assembleTest(testId, test, set, []);
    return this.apply(writes).content;
  }

  get results(): TestResults {
    return evaluateTest(this.content);
  }

  get context(): IssueContext {
    return {
      ...this.office,
      content: this.content,
      appointment: this.appointment,
      otherTests: [],
      lostEdits: [],
      reports: this.reports,
    };
  }

  apply(writes: Write[]): this {
    this.writes.push(...writes);
    this.content = applyRecords(
      this.content,
      writes.map((write) => ({ ...write, author: this.actor.userId })),
    );
    return this;
  }

  setUp(setup: Setup = {}): this {
    const first = (wanted: string): Office['equipment'][number] | undefined =>
      this.office.equipment.find(({ kind }) => kind === wanted);
    const graticule = first('graticule');
    const usual = {
      tempC: '18',
      pressureHpa: '1013',
      slideStorage: 'Slide box 4, mobile laboratory',
      microscopeId: first('microscope')?.id,
    };
    return this.apply(
      saveSetup(this.content, { ...usual, ...(graticule && graticuleSetup(graticule)), ...setup }, this.actor),
    );
  }

  answer(answers: Record<string, string>): this {
    for (const [id, value] of Object.entries(answers)) this.apply(saveAnswer(this.content, id, value, this.actor));
    return this;
  }

  /** Gives a passing answer to each required question (of one stage) that has none. */
  answerRest(stage?: Stage): this {
    for (const question of this.content.questionSet.questions) {
      const wanted = question.required && !this.content.answers[question.id] && (!stage || stageOf(question) === stage);
      if (wanted && this.results.asked.includes(question.id))
        this.answer({ [question.id]: sampleAnswer(question, this.actor.now()) });
    }
    return this;
  }

  /** Records a pump run, moves the clock to its end, and returns its id. */
  pump({ minutes = 60, flowLpm = '8', ...form }: SampleRun = {}): string {
    const pumps = this.office.equipment.filter(({ kind }) => kind === 'pump');
    const index = this.content.pumps.length;
    const startAt = form.startAt ?? this.actor.now().toISOString();
    const run: PumpForm = {
      equipmentId: pumps[index % pumps.length]?.id ?? '',
      location: LOCATIONS[index % LOCATIONS.length] ?? '',
      startAt,
      endAt: addMinutes(startAt, minutes),
      flowStartLpm: flowLpm,
      flowEndLpm: flowLpm,
      ...form,
    };
    const writes = savePump(this.content, run, this.office.equipment, this.actor);
    this.actor.wait(Math.max(0, (Date.parse(run.endAt ?? startAt) - this.actor.now().getTime()) / MINUTE_MS));
    this.apply(writes);
    return savedId(writes);
  }

  /** Records a slide and returns its id. */
  slide(form: Partial<SlideForm>): string {
    const kind = form.kind ?? 'sample';
    const writes = saveSlide(this.content, { label: nextSlideLabel(this.content, kind), ...form, kind }, this.actor);
    this.apply(writes);
    return savedId(writes);
  }

  /** A pump run and its slide, with 2 fibres in 200 fields unless told otherwise. Returns the slide's id. */
  sample(slide: Partial<SlideForm> = {}, run: SampleRun = {}): string {
    return this.slide({ pumpId: this.pump(run), fibres: '2', fields: '200', ...slide });
  }

  wearer(form: WearerForm = {}): string {
    const usual = {
      name: `Sample Operative ${this.content.wearers.length + 1}`,
      employer: 'Sample Removals Ltd',
      tasks: 'Unscrewing, lowering and bagging ceiling tiles',
      material: 'Asbestos insulating board',
      controls: 'Shadow vacuuming and surfactant spray',
      respirator: 'Powered full-face mask, P3 filter',
      purpose: 'fourHour',
      unsampled: 'none',
    };
    const writes = saveWearer(this.content, { ...usual, ...form }, this.actor);
    this.apply(writes);
    return savedId(writes);
  }

  photo(picture: Picture, preset?: PhotoPreset): this {
    this.actor.wait(0.25);
    const subject = { preset, description: preset?.description ?? 'Sample photo', stage: preset?.stage };
    return this.apply(
      addPhoto(this.content, this.actor, { picture, takenAt: this.actor.now().toISOString() }, subject),
    );
  }

  drawPlan(): this {
    const shapes = samplePlan(this.content.pumps.map(({ id }) => id));
    return this.apply(shapes.map((shape) => itemWrite(this.content.id, 'shape', { ...shape, id: this.actor.newId() })));
  }

  signStage(stage: Stage): this {
    return this.apply(signStage(this.content, stage, { name: SIGNER_SAMPLES.analyst, ink: sampleInk() }, this.actor));
  }

  sign(signer: Signer = 'analyst'): this {
    const form = { name: SIGNER_SAMPLES[signer], ink: sampleInk(Object.keys(SIGNER_SAMPLES).indexOf(signer)) };
    return this.apply(signTest(this.content, this.appointment, signer, form, this.actor));
  }

  /** The draft certificate. */
  snapshot(): Snapshot {
    return buildSnapshot(this.context);
  }

  /** Finalises as if the draft had been read. Without `storePdf`, the report names a file that does not exist. */
  async finalise(storePdf?: (snapshot: Snapshot) => Promise<FileRef>): Promise<Report> {
    const device = { missingFiles: [], draftHash: draftHash(this.snapshot()) };
    const unstored = async (snapshot: Snapshot): Promise<FileRef> => `${this.content.id}/${draftHash(snapshot)}.pdf`;
    const { report, writes } = await finaliseTest(this.context, device, storePdf ?? unstored, this.actor);
    this.reports.push(report);
    this.apply(writes);
    return report;
  }
}
