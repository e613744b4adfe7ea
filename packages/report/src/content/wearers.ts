import { OUTCOME_NAMES, PURPOSE_NAMES, UNSAMPLED_NAMES, type Average, type Snapshot } from '@airtest/domain';
import { fact, type Block } from './certificate';

function averageText(average: Average | undefined): string | undefined {
  if (!average) return undefined;
  const { lower, upper, limit } = average;
  return `${lower === upper ? upper : `${lower} to ${upper}`} f/ml (limit ${limit} f/ml)`;
}

export function wearerBlocks({ content, results }: Snapshot): Block[] {
  return content.wearers.flatMap((wearer, i): Block[] => {
    const result = results.wearers.find(({ wearerId }) => wearerId === wearer.id);
    if (!result) return [];
    const of = (key: string, label: string, value?: string): ReturnType<typeof fact> =>
      fact(`wearer${i + 1}:${key}`, label, value);
    const verdict = { ...of('outcome', 'Outcome', OUTCOME_NAMES[result.outcome]), raw: result.outcome };
    return [
      { kind: 'subheading', text: `Exposure of ${wearer.name}`, verdict: { ...verdict, tone: result.outcome } },
      {
        kind: 'grid',
        facts: [
          of('fourHour', '4-hour average', averageText(result.fourHour)),
          of('tenMinute', '10-minute average', averageText(result.tenMinute)),
          of('purpose', 'Purpose', PURPOSE_NAMES[wearer.purpose]),
          of('name', 'Wearer', wearer.name),
          of('employer', 'Employer', wearer.employer),
          of('tasks', 'Tasks', wearer.tasks),
          of('material', 'Material', wearer.material),
          of('controls', 'Controls', wearer.controls),
          of('respirator', 'Respirator', wearer.respirator),
          of('sampled', 'Sampled', `${result.volumeL} l in ${result.sampledMinutes} minutes`),
          of('unsampled', 'Unsampled time taken as', UNSAMPLED_NAMES[wearer.unsampled]),
          of('reason', 'Reason for the outcome', result.reason),
        ],
      },
    ];
  });
}
