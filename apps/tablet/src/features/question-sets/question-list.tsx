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
  const [moved, setMoved] = useState<{ id: string; step: -1 | 1 }>();
  const questions = draft.questions.filter((question) => question.stage === stage);
  function show(question: Question): void {
    setMoved(undefined);
    setOpen(question);
  }
  const add = (section?: string): void =>
    show({ id: actor.newId(), text: '', kind: 'yesNo', required: true, stage, section });

  function move(id: string, step: -1 | 1): Promise<void> {
    setMoved({ id, step });
    return edit((latest) => moveQuestion(latest, id, step));
  }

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
              onPress={() => show(question)}
              moved={moved?.id === question.id ? moved.step : undefined}
              onStep={(step) => move(question.id, step)}
            />
          ))}
        </Group>
      ))}
      <Button icon="add" label="Add question" large onPress={() => add(questions.at(-1)?.section)} />
      {open && <QuestionSheet draft={draft} question={open} edit={edit} onClose={() => setOpen(undefined)} />}
    </>
  );
}
