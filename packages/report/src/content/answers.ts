import {
  drawInk,
  FIT_TO_REOCCUPY,
  formatAnswer,
  formatInstant,
  joined,
  OUTCOME_NAMES,
  STAGE_NAMES,
  type Outcome,
  type Question,
  type Signature,
  type Snapshot,
  type Stage,
  type StageResult,
} from '@airtest/domain';
import { fact, type Block, type Fact, type Signed } from './certificate';

export const signed = (id: string, role: string, { name, signedAt, ink }: Signature): Signed => ({
  id,
  role,
  name,
  signedAt: formatInstant(signedAt),
  ink: drawInk(ink),
});

function answerFact(question: Question, raw: string | undefined, fails: boolean, outcome: Outcome): Fact {
  const id = `answer:${question.id}`;
  if (raw === undefined) return fact(id, question.text, question.required ? 'Not answered' : '');
  // It may have been answered before a count came in. With no `raw`, it ticks no box on a form either.
  if (question.id === FIT_TO_REOCCUPY && !fails && outcome !== 'pass')
    return { ...fact(id, question.text, 'Not confirmed: the test did not pass'), tone: outcome };
  const value = formatAnswer(question, raw);
  return fails
    ? { id, label: question.text, value: `${value} (fails)`, raw, tone: 'fail' }
    : { id, label: question.text, value, raw };
}

function questionBlocks({ content, results }: Snapshot, stage: Stage | undefined): Block[] {
  const asked = new Set(results.asked);
  const failing = new Set(
    results.findings
      .filter(({ verdict, place }) => verdict === 'fail' && place.step === 'questions')
      .map(({ place }) => place.id),
  );
  const staged = results.stages.length > 0;
  const blocks: Block[] = [];
  let section: string | undefined;
  let facts: Fact[] | undefined;
  for (const question of content.questionSet.questions) {
    if (!asked.has(question.id) || (staged && question.stage !== stage)) continue;
    if (!facts || question.section !== section) {
      [section, facts] = [question.section, []];
      if (section) blocks.push({ kind: 'subheading', text: section, minor: true });
      blocks.push({ kind: 'answers', facts });
    }
    facts.push(answerFact(question, content.answers[question.id], failing.has(question.id), results.outcome));
  }
  return blocks;
}

function stageVerdict({ stage, printed, omitted, verdict }: StageResult): Fact {
  const named = { id: `stage:${stage}`, label: `Stage ${stage} result` };
  if (!printed) return { ...named, value: 'Not reached' };
  if (omitted && verdict === 'pass') return { ...named, value: 'Omitted' };
  return { ...named, value: OUTCOME_NAMES[verdict], raw: verdict, tone: verdict };
}

const signOffOf = ({ content }: Snapshot, result: StageResult): Signature | undefined =>
  result.printed && result.signed ? content.signOffs[result.stage] : undefined;

/** The four stages at a glance, for the first page. */
export function stageSummary(snapshot: Snapshot): Block {
  return {
    kind: 'table',
    columns: [{ title: 'Stage', kind: 'prose' }, { title: 'Signed' }, { title: 'Result', strong: true }],
    rows: snapshot.results.stages.map((result) => {
      const { value, tone } = stageVerdict(result);
      const signOff = signOffOf(snapshot, result);
      const when = joined([signOff?.name, signOff && formatInstant(signOff.signedAt)], ', ');
      return {
        cells: [`${result.stage}. ${STAGE_NAMES[result.stage]}`, when, value],
        tones: [undefined, undefined, tone],
      };
    }),
  };
}

export function answerBlocks(snapshot: Snapshot): Block[] {
  const stages = snapshot.results.stages.flatMap((result): Block[] => {
    const { stage, printed } = result;
    if (!printed) return [];
    const signOff = signOffOf(snapshot, result);
    return [
      { kind: 'subheading', text: `Stage ${stage}: ${STAGE_NAMES[stage]}`, verdict: stageVerdict(result) },
      ...questionBlocks(snapshot, stage),
      {
        kind: 'signatures',
        signatures: signOff ? [signed(`signature:stage${stage}`, `Analyst for stage ${stage}`, signOff)] : [],
      },
    ];
  });
  return [...questionBlocks(snapshot, undefined), ...stages];
}
