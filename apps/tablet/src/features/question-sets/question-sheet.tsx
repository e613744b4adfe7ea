import { NOT_APPLICABLE, QUESTION_KIND_NAMES, type Question, type QuestionDraft } from '@airtest/domain';
import {
  airIsOptional,
  canFail,
  conditionSources,
  fixedAnswerName,
  fixedAnswers,
  isRuleQuestion,
  removeQuestion,
  saveQuestion,
} from '@airtest/domain/question-editing';
import type { ReactElement } from 'react';
import {
  Button,
  Columns,
  MultiChoice,
  Notice,
  optionsOf,
  Select,
  Sheet,
  Switch,
  TextField,
  useForm,
  type Form,
  type Option,
} from '../../ui';
import { StagePicker } from './stage-picker';
import type { EditDraft } from './use-draft';

type Values = Omit<Question, 'options'> & { options: string };

const answerOptions = (answers: string[]): Option<string>[] =>
  [...new Set(answers)].map((value) => ({ value, label: fixedAnswerName(value) }));

const questionOf = ({ options, ...values }: Values): Question => ({
  ...values,
  options: options
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean),
});

interface QuestionSheetProps {
  draft: QuestionDraft;
  /** One of the draft's, or a blank one to add. */
  question: Question;
  edit: EditDraft;
  onClose(): void;
}

export function QuestionSheet({ draft, question, edit, onClose }: QuestionSheetProps): ReactElement {
  const exists = draft.questions.some(({ id }) => id === question.id);
  const ruled = isRuleQuestion(draft.testType, question.id);
  const form = useForm<Values>({ ...question, options: question.options?.join('\n') ?? '' }, async (values) => {
    await edit((latest) => saveQuestion(latest, questionOf(values)));
    onClose();
  });

  async function remove(): Promise<void> {
    await edit((latest) => removeQuestion(latest, question.id), 'Question removed.');
    onClose();
  }

  return (
    <Sheet
      title={exists ? 'Edit question' : 'Add question'}
      dirty={form.dirty}
      onClose={onClose}
      footer={
        <Columns min={140} gap={8}>
          {exists && !ruled && <Button label="Remove" variant="destructive" large onPress={remove} />}
          <Button label="Save" variant="primary" busy={form.busy} onPress={form.submit} />
        </Columns>
      }
    >
      {ruled && (
        <Notice
          tone="neutral"
          icon="lock"
          message="The method's rules read this answer. You can reword the question, so long as it still asks the same thing."
        />
      )}
      <TextField label="Question" required multiline autoFocus={!exists} {...form.field('text')} />
      {!ruled && <AnswerFields draft={draft} form={form} />}
      {!ruled && <ConditionFields draft={draft} form={form} />}
      <TextField
        label="Heading"
        hint="Questions with the same heading are grouped together."
        {...form.field('section')}
      />
      <TextField label="Hint" hint="Shown to the analyst under the question." {...form.field('hint')} />
    </Sheet>
  );
}

interface FieldsProps {
  draft: QuestionDraft;
  form: Form<Values>;
}

function AnswerFields({ draft, form }: FieldsProps): ReactElement {
  const { kind, failsOn = [] } = form.values;
  // A failing answer that has been reworded stays listed, so that it is never dropped unnoticed.
  const answers = [...fixedAnswers(questionOf(form.values)), ...failsOn];
  return (
    <>
      <Select
        label="Type"
        options={optionsOf(QUESTION_KIND_NAMES)}
        value={kind}
        onChange={(chosen) => chosen !== kind && form.set({ kind: chosen, failsOn: [] })}
      />
      {kind === 'choice' && (
        <TextField label="Options" hint="One on each line." required multiline {...form.field('options')} />
      )}
      {kind === 'number' && <TextField label="Unit" autoCapitalize="none" {...form.field('unit')} />}
      <Switch label="Required" {...form.choice('required')} />
      <Switch label='Offer "Not applicable"' {...form.choice('allowNotApplicable')} />
      {canFail(draft.testType) && answers.length > 0 && (
        <MultiChoice
          label="Failing answer"
          hint="An answer ticked here fails the test."
          options={answerOptions(answers).map((option) => ({ ...option, tone: 'fail' }))}
          {...form.choice('failsOn')}
          value={failsOn}
        />
      )}
    </>
  );
}

function ConditionFields({ draft, form }: FieldsProps): ReactElement {
  const { when } = form.values;
  const source = draft.questions.find(({ id }) => id === when?.questionId);
  const sources = new Set([...conditionSources(draft, form.values), ...(source ? [source] : [])]);
  return (
    <>
      {draft.testType === 'fourStage' && <StagePicker {...form.choice('stage')} />}
      <Select
        label="Condition"
        options={[
          { value: undefined, label: 'Always ask' },
          ...[...sources].map(({ id, text }) => ({ value: id, label: text })),
        ]}
        hint={source ? undefined : 'Or choose an earlier question, to ask this only after a certain answer.'}
        value={when?.questionId}
        onChange={(questionId) =>
          questionId !== when?.questionId && form.set({ when: questionId ? { questionId, is: [] } : undefined })
        }
      />
      {when && source && (
        <MultiChoice
          label="Ask when its answer is"
          options={answerOptions([...fixedAnswers(source), ...(source.allowNotApplicable ? [NOT_APPLICABLE] : [])])}
          error={form.choice('when').error}
          value={when.is}
          onChange={(is) => form.set({ when: { ...when, is } })}
        />
      )}
      {airIsOptional(draft.testType) && <Switch label="Ask only when air is sampled" {...form.choice('air')} />}
    </>
  );
}
