import Big from 'big.js';
import { lackingDetails } from '../consultancy/settings';
import { FIGURES } from '../method/figures';
import { assessTest, tooFewSamples } from '../outcome/evaluate';
import type { Place } from '../outcome/results';
import { pumpName } from '../outcome/sample-gaps';
import { isCounted } from '../outcome/slides';
import { missingPhotos } from '../photos/presets';
import { answerTo, ruleAnswer } from '../questions/answers';
import { NOT_APPLICABLE } from '../questions/rule-questions';
import type { TestContent } from '../records/content';
import { EQUIPMENT_KIND_NAMES, SETUP_NAMES, SIGNER_NAMES, type SetupField } from '../records/kinds';
import type { Pump } from '../records/types';
import { formatDay, formatInstant, minuteOf } from '../time';
import { counted } from '../words';
import type { IssueContext } from './context';
import { equipmentUsed } from './equipment-used';
import { signatureState } from './hashes';
import { lostFailureWarnings } from './lost-failures';

/** Something that does not stop a certificate, and prints on it as a deviation. */
export interface Warning {
  /** Stays the same while the cause does; an acceptance is stored under it. */
  key: string;
  text: string;
  place: Place;
  /** Finalising waits until it is put right, or accepted with a reason. */
  needsReason?: true;
}

export const EXPECTED_SETUP: readonly SetupField[] = ['tempC', 'pressureHpa', 'slideStorage', 'microscopeId'];

const sampling = ({ test }: TestContent, id?: string): Place => ({
  step: 'sampling',
  id,
  ...(test.testType === 'fourStage' && { stage: 3 }),
});

function blankWarnings(content: TestContent): Warning[] {
  const { blankNeededOverFibres, blankMaxFibresPer100Fields } = FIGURES;
  const blanks = content.slides.filter(({ kind }) => kind === 'fieldBlank');
  if (blanks.length === 0) return [{ key: 'no-blank', text: 'No field blank was recorded.', place: sampling(content) }];
  const heavy = content.slides.some(
    ({ kind, fibres }) => kind === 'sample' && new Big(fibres ?? 0).gt(blankNeededOverFibres),
  );
  return blanks.flatMap((blank) => {
    const place = sampling(content, blank.id);
    if (!isCounted(blank)) {
      const text = `Field blank ${blank.label} was not counted, although a sample has over ${blankNeededOverFibres} fibres.`;
      return heavy ? { key: `uncounted-blank-${blank.id}`, text, place } : [];
    }
    const text = `Field blank ${blank.label} has over ${blankMaxFibresPer100Fields} fibres per 100 fields (${blank.fibres} in ${blank.fields}).`;
    return new Big(blank.fibres).times(100).gt(blankMaxFibresPer100Fields * blank.fields)
      ? { key: `high-blank-${blank.id}`, text, place }
      : [];
  });
}

const endMinute = ({ endAt }: Pump): number => (endAt ? minuteOf(endAt) : Infinity);

/** Whether two runs use one pump at the same time. */
const runsClash = (a: Pump, b: Pump): boolean =>
  a.equipmentId === b.equipmentId && minuteOf(a.startAt) < endMinute(b) && minuteOf(b.startAt) < endMinute(a);

/** Air that was sampled before the enclosure had been found clean says nothing of the enclosure as it was passed. */
function beforeInspection(content: TestContent): Warning[] {
  const inspected = content.test.testType === 'fourStage' && ruleAnswer(content, 'inspectionEnd');
  const early = inspected ? content.pumps.filter(({ startAt }) => minuteOf(startAt) < minuteOf(inspected)) : [];
  if (!inspected || early.length === 0) return [];
  const text = `Sampling began before the visual inspection finished on ${formatInstant(inspected)}: ${early.map(pumpName).join('; ')}.`;
  return [{ key: 'before-inspection', text, place: sampling(content, early[0]?.id) }];
}

function timingWarnings({ content, otherTests }: IssueContext): Warning[] {
  const elsewhere = otherTests.flatMap(({ pumps }) => pumps);
  const clashes = content.pumps.flatMap((pump, index) => {
    const other = [...content.pumps.slice(0, index), ...elsewhere].find((each) => runsClash(pump, each));
    const text = `Pump ${pump.equipmentRef} is recorded in two places at once: ${other?.location} and ${pump.location}.`;
    return other ? { key: `two-places-${pump.id}`, text, place: sampling(content, pump.id) } : [];
  });
  const early = content.slides.flatMap(({ id, label, pumpId, countedAt }) => {
    const pump = content.pumps.find((each) => each.id === pumpId);
    const text = `Slide ${label} is recorded as counted before its pump stopped.`;
    return pump?.endAt && countedAt && minuteOf(countedAt) < endMinute(pump)
      ? { key: `counted-early-${id}`, text, place: sampling(content, id) }
      : [];
  });
  return [...clashes, ...early, ...beforeInspection(content)];
}

/** Shortfalls that leave the verdict as it is, and that a reader must still be told of. */
function shortfallWarnings(content: TestContent): Warning[] {
  const { slides, samplesNeeded = 0, samplesTaken } = assessTest(content).results;
  const fewFields = content.slides.flatMap(({ id, label, fields = 0 }, index) => {
    const { state, replacedBy } = slides[index] ?? {};
    const text = `Slide ${label} was counted over fewer than ${FIGURES.minFields} fields.`;
    return state === 'counted' && !replacedBy && fields < FIGURES.minFields
      ? { key: `few-fields-${id}`, text, place: sampling(content, id) }
      : [];
  });
  const fewSamples = content.test.method === 'fixedLimit' && samplesTaken > 0 && samplesTaken < samplesNeeded;
  const text = tooFewSamples(samplesTaken, samplesNeeded);
  return [...fewFields, ...(fewSamples ? [{ key: 'few-samples', text, place: sampling(content) }] : [])];
}

/** Dust that is not raised is not sampled, so too little brushing makes a result read low. */
function disturbanceWarnings(content: TestContent): Warning[] {
  const { asked, samplesNeeded = 0 } = assessTest(content).results;
  const question = content.questionSet.questions.find(({ id, kind }) => id === 'disturbanceMin' && kind === 'number');
  const minutes = question && asked.includes(question.id) && answerTo(question, content.answers);
  const least = new Big(FIGURES.disturbanceMinPerPoint).times(samplesNeeded);
  if (!minutes || minutes === NOT_APPLICABLE || least.lte(minutes)) return [];
  const text = `Dust was disturbed for ${minutes} min, against ${least.toFixed()} min for ${counted(samplesNeeded, 'sampling point')}.`;
  return [{ key: 'short-disturbance', text, place: { step: 'questions', id: question.id, stage: question.stage } }];
}

function wearerWarnings(content: TestContent): Warning[] {
  return content.wearers.flatMap((wearer) => {
    const blank = (['material', 'controls', 'respirator'] as const).filter((field) => !wearer[field]);
    const text = `Not recorded for ${wearer.name}: ${blank.join(', ')}.`;
    return blank.length > 0 ? { key: `wearer-details-${wearer.id}`, text, place: sampling(content, wearer.id) } : [];
  });
}

function issuerWarnings({ consultancy }: IssueContext): Warning[] {
  const lacking = lackingDetails(consultancy);
  const text = `The office has not entered the consultancy's ${lacking}, which every certificate should carry.`;
  return lacking ? [{ key: 'no-issuer-details', text, place: { step: 'report' } }] : [];
}

function airWarnings(context: IssueContext): Warning[] {
  const { content, equipment } = context;
  const unset = EXPECTED_SETUP.filter((field) => !content.setup[field]).map((field): Warning => ({
    key: `no-${field}`,
    text: `${SETUP_NAMES[field]} was not recorded.`,
    place: { step: 'setup', id: field },
  }));
  const expired = equipmentUsed(content, equipment)
    .filter((item) => item.expired)
    .map(({ id, kind, ref, calibratedUntil }): Warning => {
      const run = content.pumps.find(({ equipmentId }) => equipmentId === id);
      return {
        key: `expired-${id}`,
        text: `${EQUIPMENT_KIND_NAMES[kind]} ${ref} was used after its calibration ended on ${formatDay(calibratedUntil)}.`,
        place: run ? sampling(content, run.id) : { step: 'setup' },
      };
    });
  return [
    ...unset,
    ...blankWarnings(content),
    ...shortfallWarnings(content),
    ...disturbanceWarnings(content),
    ...expired,
    ...timingWarnings(context),
  ];
}

function signatureWarnings({ content, appointment }: IssueContext): Warning[] {
  return (['client', 'contractor'] as const).flatMap((signer) => {
    const state = signatureState(content, appointment, signer);
    const place: Place = { step: 'signatures', id: signer };
    if (state === 'stale') {
      return {
        key: `stale-${signer}`,
        text: `${SIGNER_NAMES[signer]} signed an earlier version of this record, and has not signed this one.`,
        place,
      };
    }
    const owed = state === 'unsigned' && signer === 'contractor' && content.test.testType === 'fourStage';
    return owed
      ? { key: 'no-contractor', text: 'The contractor has not signed to acknowledge the result.', place }
      : [];
  });
}

export function warningsFor(context: IssueContext): Warning[] {
  const { content } = context;
  const { results, gaps } = assessTest(content);
  const sampled = results.samplesPrinted && content.pumps.length > 0;
  const photos = missingPhotos(content).filter(({ stage }) => {
    const result = stage && results.stages[stage - 1];
    return !result || result.printed;
  });
  const warnings: (Warning | false)[] = [
    ...lostFailureWarnings(context),
    ...gaps.map(({ warningKey, text, place }) => warningKey !== undefined && { key: warningKey, text, place }),
    ...(sampled ? airWarnings(context) : []),
    photos.length > 0 && {
      key: 'missing-photos',
      text: `Expected photos were not taken: ${photos.map(({ description }) => description).join('; ')}.`,
      place: { step: 'photos', stage: photos[0]?.stage },
    },
    sampled &&
      content.test.testType === 'fourStage' &&
      !content.shapes.some(({ type }) => type === 'marker') && {
        key: 'no-markers',
        text: 'The sample positions are not marked on a plan.',
        place: { step: 'diagram' },
      },
    ...wearerWarnings(content),
    ...signatureWarnings(context),
    ...issuerWarnings(context),
  ];
  return warnings.filter((warning) => warning !== false);
}
