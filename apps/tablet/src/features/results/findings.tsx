import { NOT_ANSWERED, type Finding } from '@airtest/domain';
import type { ReactElement } from 'react';
import { Group, OUTCOME_LOOKS, Row, TONES } from '../../ui';
import { useHub } from '../hub/hub-context';

/** Why a test or a stage does not pass, each line a tap from its place. */
export function Findings({ title, findings }: { title: string; findings: Finding[] }): ReactElement | null {
  const { go } = useHub();
  if (findings.length === 0) return null;
  return (
    <Group title={title}>
      {findings.map(({ verdict, text, place }, index) => {
        const { icon, tone } = OUTCOME_LOOKS[verdict];
        return <Row key={index} title={text} icon={icon} iconColor={TONES[tone].ink} onPress={() => go(place)} />;
      })}
    </Group>
  );
}

const MOST_LISTED = 3;

/** The same lines, with a run of unanswered questions as one, so that they do not bury the rest. */
export function withQuestionsFolded<Line extends Pick<Finding, 'text' | 'place'>>(lines: Line[]): Line[] {
  const unanswered = lines.filter(({ text, place }) => place.step === 'questions' && text.startsWith(NOT_ANSWERED));
  if (unanswered.length <= MOST_LISTED) return lines;
  return lines.flatMap((line) => {
    if (line === unanswered[0]) return { ...line, text: `${unanswered.length} required questions are not answered.` };
    return unanswered.includes(line) ? [] : line;
  });
}
