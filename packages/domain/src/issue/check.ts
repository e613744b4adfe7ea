import { optionalText } from '../actions/typed-text';
import { driftPercent } from '../method/sample';
import { assessTest } from '../outcome/evaluate';
import type { Place, Step } from '../outcome/results';
import { pumpName } from '../outcome/sample-gaps';
import { opticsOf, runOf } from '../outcome/slides';
import { missingPhotos } from '../photos/presets';
import type { TestContent } from '../records/content';
import type { FileRef } from '../records/types';
import { childWrite, type Write } from '../records/writes';
import type { IssueContext } from './context';
import { signatureState, type Job } from './hashes';
import { buildSnapshot, draftHash } from './snapshot';
import { EXPECTED_SETUP, warningsFor, type Warning } from './warnings';

export interface Blocker {
  text: string;
  place: Place;
}

/** What only the device knows. */
export interface DeviceFacts {
  /** Those of `snapshotFiles` that are not on the device. */
  missingFiles: FileRef[];
  /** The `draftHash` of the last draft PDF that was generated here. */
  draftHash?: string;
  /** The ids of slides whose count was left unfinished in the counter here. It may hold fibres that the slide lacks. */
  unfinishedCounts?: string[];
}

export interface IssueCheck {
  blockers: Blocker[];
  warnings: (Warning & { accepted: boolean })[];
}

function missingFile({ photos, diagram }: TestContent, file: FileRef): Blocker {
  const photo = photos.find((each) => each.file === file);
  if (photo)
    return {
      text: `The photo "${photo.description}" is not on this device.`,
      place: { step: 'photos', id: photo.id, stage: photo.stage },
    };
  if (file === diagram.png || file === diagram.background?.file) {
    return { text: "The diagram's picture is not on this device.", place: { step: 'diagram' } };
  }
  return {
    text: "The template's logo or stationery is not on this device. Sync to fetch it.",
    place: { step: 'report' },
  };
}

export function checkBeforeIssue(context: IssueContext, device: DeviceFacts): IssueCheck {
  const { content, appointment } = context;
  const { gaps, results } = assessTest(content);
  const drifts = content.pumps.filter((pump) => {
    const run = runOf(pump);
    return results.samplesPrinted && run && driftPercent(run) && !pump.driftComment;
  });
  const signature = signatureState(content, appointment, 'analyst');
  const warnings = warningsFor(context);
  const blockers: (Blocker | false)[] = [
    ...gaps.filter(({ blocks }) => blocks).map(({ text, place }) => ({ text, place })),
    ...drifts.map((pump): Blocker => ({
      text: `${pumpName(pump)} drifted and needs a comment.`,
      place: { step: 'sampling', id: pump.id },
    })),
    ...content.slides
      .filter(({ id }) => results.samplesPrinted && device.unfinishedCounts?.includes(id))
      .map(({ id, label }): Blocker => ({
        text: `A count of ${label} is unfinished. Finish it in the counter, or clear it there with Start again.`,
        place: { step: 'sampling', id },
      })),
    ...warnings
      .filter(({ key, needsReason }) => needsReason && !content.acceptances[key]?.comment)
      .map(({ place }) => ({
        text: 'A failure was overwritten from another device. Restore it in the sync log, or accept its warning with a reason.',
        place,
      })),
    ...device.missingFiles.map((file) => missingFile(content, file)),
    signature !== 'signed' && {
      text:
        signature === 'stale'
          ? 'The test has changed since the analyst signed. Sign it again.'
          : 'The analyst has not signed.',
      place: { step: 'signatures', id: 'analyst' },
    },
    device.draftHash !== draftHash(buildSnapshot(context)) && {
      text: device.draftHash
        ? 'The test has changed since the draft PDF. Generate it again.'
        : 'Generate the PDF and read it first.',
      place: { step: 'report' },
    },
  ];
  return {
    blockers: blockers.filter((blocker) => blocker !== false),
    warnings: warnings.map((warning) => ({ ...warning, accepted: warning.key in content.acceptances })),
  };
}

export function acceptWarning(content: TestContent, key: string, typedComment = ''): Write[] {
  const comment = optionalText(typedComment, 'comment', 'long');
  return [childWrite(content.id, 'acceptance', key, comment ? { comment } : {})];
}

/** The hub's ticks for a test that is not finalised. */
export function stepsDone(content: TestContent, job: Job): Record<Step, boolean> {
  const { gaps, results, airTested } = assessTest(content);
  const blocked = (step: Step): boolean => gaps.some(({ blocks, place }) => blocks && place.step === step);
  const ended = results.stages.every(({ verdict }) => verdict === 'pass') || results.outcome === 'fail';
  const noAir = !airTested || (ended && !results.samplesPrinted);
  const sampling =
    noAir ||
    (results.samplesPrinted &&
      !gaps.some(({ place, blocks, warningKey }) => place.step === 'sampling' && (blocks ?? warningKey)));
  const questions = ended && !blocked('questions');
  return {
    setup: noAir || (opticsOf(content.setup) !== undefined && EXPECTED_SETUP.every((field) => content.setup[field])),
    questions,
    sampling,
    photos: content.photos.length > 0 && missingPhotos(content).length === 0,
    diagram: content.shapes.length > 0,
    results: questions && sampling && !blocked('setup'),
    signatures: signatureState(content, job, 'analyst') === 'signed',
    report: false,
  };
}
