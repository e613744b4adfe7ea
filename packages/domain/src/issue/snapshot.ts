import { evaluateTest } from '../outcome/evaluate';
import { pumpName } from '../outcome/sample-gaps';
import { driftPercent } from '../method/sample';
import type { TestResults } from '../outcome/results';
import { runOf } from '../outcome/slides';
import { inspectionMinutes, ruleAnswer } from '../questions/answers';
import type { TestContent } from '../records/content';
import { joined } from '../words';
import { describeChanges } from './changes';
import { templateFor, type IssueContext } from './context';
import { equipmentUsed } from './equipment-used';
import { digest, signedBy } from './hashes';
import { lostFailuresPrinted } from './lost-failures';
import type { Snapshot } from './snapshot-types';
import { warningsFor } from './warnings';

/** Departures from the method that the analyst has explained. */
function explainedDeviations(content: TestContent, { asked, stages, samplesPrinted }: TestResults): string[] {
  const timeReason =
    stages[1]?.printed && asked.includes('inspectionTimeReason') && ruleAnswer(content, 'inspectionTimeReason');
  const omitReason = stages[2]?.printed && stages[2].omitted && ruleAnswer(content, 'airTestOmittedReason');
  const drifts = content.pumps.map((pump) => {
    const run = runOf(pump);
    const drift = run && driftPercent(run);
    return drift && `${pumpName(pump)}: the flow drifted by ${drift}%. ${pump.driftComment ?? ''}`.trim();
  });
  return [
    timeReason &&
      `The visual inspection took ${inspectionMinutes(content)} minutes against an estimate of ${ruleAnswer(content, 'estimatedInspectionMin')}. Reason: ${timeReason}`,
    omitReason && `Stage 3, the air test, was omitted. Reason: ${omitReason}`,
    ...(samplesPrinted ? drifts : []),
    ...content.corrections.map(({ change, reason }) => `${change}. Reason: ${reason}`),
  ].filter((text) => typeof text === 'string' && text !== '') as string[];
}

function peopleOf({ content, users }: IssueContext): Record<string, string> {
  const ids = new Set([
    content.test.startedBy,
    ...Object.values(content.answeredBy),
    ...content.slides.map(({ countedBy }) => countedBy),
    ...content.photos.map(({ takenBy }) => takenBy),
    ...content.corrections.map(({ by }) => by),
  ]);
  return Object.fromEntries(users.filter(({ id }) => ids.has(id)).map(({ id, name }) => [id, name]));
}

/** The draft of a test's certificate. Issuing a certificate accepts its warnings, so all of them print. */
export function buildSnapshot(context: IssueContext): Snapshot {
  const { content, appointment, consultancy } = context;
  const { testType, amends } = content.test;
  const results = evaluateTest(content);
  const { name, address, phone, email, accreditationNo, logo } = consultancy;
  const { siteName, siteAddress, client, jobNumber } = appointment;
  const warnings = warningsFor(context).map(({ key, text }) =>
    joined([text, content.acceptances[key]?.comment], ' Reason: '),
  );
  const replaced = (amends?.replaces ?? []).flatMap(
    (link) => context.reports.find(({ reportId }) => reportId === link.reportId) ?? [],
  );
  const snapshot: Snapshot = {
    format: 1,
    revision: amends?.revision ?? 1,
    consultancy: { name, address, phone, email, accreditationNo, logo },
    accredited: Boolean(accreditationNo) && (consultancy.accreditedTypes?.includes(testType) ?? false),
    template: templateFor(consultancy, context.templates, testType),
    job: { siteName, siteAddress, client, jobNumber },
    content,
    signedBy: signedBy(content, appointment),
    people: peopleOf(context),
    equipment: equipmentUsed(content, context.equipment),
    results,
    deviations: [...explainedDeviations(content, results), ...lostFailuresPrinted(replaced), ...warnings],
  };
  if (!amends) return snapshot;

  const changes = replaced.flatMap((report) =>
    describeChanges(report.snapshot, snapshot).map((change) =>
      replaced.length > 1 ? `From ${report.number}: ${change}` : change,
    ),
  );
  return { ...snapshot, amendment: { replaces: amends.replaces, reason: amends.reason, changes } };
}

/** Names a draft. A draft PDF is of the present content while this is unchanged. */
export const draftHash = ({ issue, ...draft }: Snapshot): string => digest(draft);

function figuresOf({ outcome, slides, wearers, stages }: TestResults): string {
  return digest([
    outcome,
    slides.map(({ slideId, state, volumeL, verdict, measurement: m, reported }) => [
      [slideId, state, volumeL, verdict, state === 'counted' && reported],
      [m?.volumeL, m?.calculated, m?.limit, m?.reported, m?.verdict],
    ]),
    wearers.map(({ wearerId, outcome, fourHour, tenMinute }) => [wearerId, outcome, fourHour, tenMinute]),
    stages.map(({ verdict }) => verdict),
  ]);
}

/** Whether a snapshot's figures and verdicts follow from its own records. Wording may differ between releases. */
export const resultsMatch = ({ content, results }: Snapshot): boolean =>
  figuresOf(evaluateTest(content)) === figuresOf(results);
