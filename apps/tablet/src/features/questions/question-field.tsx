import {
  answerFails,
  dayOf,
  formatDay,
  instantAt,
  NOT_APPLICABLE,
  parseDay,
  quantityOf,
  typedTime,
  type Question,
} from '@airtest/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Choice,
  Columns,
  FieldFrame,
  Inline,
  SavedField,
  saveFailure,
  Segmented,
  Select,
  Text,
  useLayout,
  type Option,
} from '../../ui';

const MOST_SEGMENTS = 4;
const MOST_SEGMENT_LETTERS = 24;
const MOST_IN_SIGHT = 7;
const YES_NO = { yes: 'Yes', no: 'No' };

interface QuestionFieldProps {
  question: Question;
  /** The stored answer, if it suits the question. */
  value: string | undefined;
  /** Resolves once the answer is stored. An empty one clears it. */
  onSave(text: string): Promise<unknown>;
}

/** One question of any kind. It saves on every change. */
export function QuestionField(props: QuestionFieldProps): ReactElement {
  const { question, value } = props;
  const Answer = question.kind === 'yesNo' || question.kind === 'choice' ? TappedAnswer : TypedAnswer;
  return (
    <FieldFrame
      label={question.text}
      hideLabel
      warning={answerFails(question, value) ? 'This answer fails.' : undefined}
    >
      <Answer {...props} />
    </FieldFrame>
  );
}

function Wording({ question }: { question: Question }): ReactElement {
  return (
    <View style={styles.wording}>
      <Text>
        {question.text}
        {question.required && (
          <Text variant="caption" color="muted">
            {'  Required'}
          </Text>
        )}
      </Text>
      {question.hint ? (
        <Text variant="caption" color="muted">
          {question.hint}
        </Text>
      ) : null}
    </View>
  );
}

function optionsFor(question: Question): Option<string>[] {
  const named =
    question.kind === 'yesNo' ? Object.entries(YES_NO) : (question.options ?? []).map((each) => [each, each]);
  return [
    ...named.map(([value = '', label = '']) => ({
      value,
      label,
      ...(answerFails(question, value) && { tone: 'fail' as const }),
    })),
    ...(question.allowNotApplicable ? [{ value: NOT_APPLICABLE, label: 'N/A' }] : []),
  ];
}

function TappedAnswer({ question, value, onSave }: QuestionFieldProps): ReactElement {
  const { phone } = useLayout();
  const [error, setError] = useState<string>();
  const options = optionsFor(question);
  const letters = options.reduce((total, { label }) => total + label.length, 0);
  const short = options.length <= MOST_SEGMENTS && letters <= MOST_SEGMENT_LETTERS;
  const Control = short ? Segmented : options.length <= MOST_IN_SIGHT ? Choice : Select;
  const beside = question.kind === 'yesNo' && !phone;

  // A gloved finger often taps twice, so only an optional answer is cleared by tapping it again.
  const choose = (chosen: string): Promise<void> =>
    onSave(chosen === value && !question.required ? '' : chosen).then(
      () => setError(undefined),
      (cause: unknown) => setError(saveFailure(cause)),
    );
  return (
    <View style={[styles.question, beside && styles.beside]}>
      <Wording question={question} />
      <Control
        label={question.text}
        hideLabel
        options={options}
        value={value}
        onChange={choose}
        error={error}
        style={beside && styles.yesNo}
      />
    </View>
  );
}

function TypedAnswer({ question, value = '', onSave }: QuestionFieldProps): ReactElement {
  const { kind, text, required, allowNotApplicable } = question;
  const skipped = allowNotApplicable && value === NOT_APPLICABLE;
  const frame = { label: text, hideLabel: true, required };
  return (
    <View style={styles.question}>
      <Inline>
        <Wording question={question} />
        {allowNotApplicable && (
          <Button
            label="N/A"
            name={`${text}: N/A${skipped ? ', chosen' : ''}`}
            icon={skipped ? 'check' : undefined}
            variant={skipped ? 'secondary' : 'plain'}
            style={styles.skip}
            onPress={() => onSave(skipped ? '' : NOT_APPLICABLE)}
          />
        )}
      </Inline>
      {skipped ? (
        <Text color="muted">Not applicable</Text>
      ) : kind === 'time' ? (
        <MomentAnswer {...{ question, value, onSave }} />
      ) : kind === 'number' ? (
        <SavedField {...frame} quantity={quantityOf(question)} value={value} onSave={onSave} />
      ) : kind === 'date' ? (
        <SavedField {...frame} kind="date" value={value && formatDay(value)} onSave={onSave} />
      ) : (
        <SavedField {...frame} multiline={!required || undefined} value={value} onSave={onSave} />
      )}
    </View>
  );
}

/** A time of day. Its date is today until there is a time, and can then be changed. */
function MomentAnswer({ question: { id, text, required }, value, onSave }: QuestionFieldProps): ReactElement {
  const day = dayOf(value || new Date());
  return (
    <Columns gap={8}>
      <SavedField
        label={text}
        hideLabel
        required={required}
        kind="time"
        day={day}
        value={value ? typedTime(value) : ''}
        onSave={async (time) => onSave(time.trim() && instantAt(day, time, id))}
      />
      {value ? (
        <SavedField
          label={`Date: ${text}`}
          hideLabel
          kind="date"
          value={formatDay(value)}
          onSave={async (date) => onSave(instantAt(parseDay(date, id), typedTime(value), id))}
        />
      ) : null}
    </Columns>
  );
}

const styles = StyleSheet.create({
  question: { gap: 8 },
  beside: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 16 },
  wording: { flexShrink: 1, gap: 2 },
  yesNo: { width: 228 },
  skip: { marginLeft: 'auto', marginVertical: -4 },
});
