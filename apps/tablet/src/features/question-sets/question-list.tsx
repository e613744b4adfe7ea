import { joined, QUESTION_KIND_NAMES, sectionsOf, type Question, type QuestionDraft } from '@airtest/domain';
import { conditionText, eitherOf, isRuleQuestion, moveQuestion } from '@airtest/domain/question-editing';
import { useState, type ReactElement } from 'react';
import { useWorkspace } from '../../data';
import { Button, Group, IconButton } from '../../ui';
import { OrderedRow, type DraftListProps } from './ordered-row';
import { QuestionSheet } from './question-sheet';

function summary(question: Question, { questions }: QuestionDraft): string {
  const { kind, required, failsOn } = question;
  const condition = conditionText(question, questions);
  const facts = [
    QUESTION_KIND_NAMES[kind],
    required ? 'Required' : 'Optional',
    failsOn && `Fails on ${eitherOf(failsOn)}`,
  ];
  return joined(facts) + (condition ? `\nAsked when ${condition}` : '');
}

export function QuestionList({ draft, stage, changes, edit }: DraftListProps): ReactElement {
  const { actor } = useWorkspace();
  const [open, setOpen] = useState<Question>();
  const questions = draft.questions.filter((question) => question.stage === stage);
  const add = (section?: string): void =>
    setOpen({ id: actor.newId(), text: '', kind: 'yesNo', required: true, stage, section });

  return (
    <>
      {sectionsOf(questions).map(({ title, questions: section }, index) => (
        <Group
          key={index}
          title={title}
          action={title && <IconButton icon="add" label={`Add to ${title}`} onPress={() => add(title)} />}
        >
          {section.map((question) => (
            <OrderedRow
              key={question.id}
              id={question.id}
              title={question.text}
              subtitle={summary(question, draft)}
              chips={isRuleQuestion(draft.testType, question.id) ? [{ label: 'Used by the method', icon: 'lock' }] : []}
              among={draft.questions}
              changes={changes.filter(({ part }) => part === 'question')}
              onPress={() => setOpen(question)}
              onStep={(step) => edit((latest) => moveQuestion(latest, question.id, step))}
            />
          ))}
        </Group>
      ))}
      <Button icon="add" label="Add question" large onPress={() => add(questions.at(-1)?.section)} />
      {open && <QuestionSheet draft={draft} question={open} edit={edit} onClose={() => setOpen(undefined)} />}
    </>
  );
}
