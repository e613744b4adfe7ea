import { CORRECTION_REASON, Refusal, type Correctable, type TestContent, type Write } from '@airtest/domain';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useWorkspace } from '../../data';
import { FormSheet, Text, TextField, useForm } from '../../ui';
import { latestTest } from './live-tests';

/** Runs an action on the test as it is at that moment, and resolves to its writes once they are stored. */
export type Act = (action: (content: TestContent, correction: Correctable) => Write[]) => Promise<Write[]>;

interface Question {
  message: string;
  answer(correction: Correctable): Promise<void>;
  decline(): void;
}

/**
 * An action that changes a failing result waits for its reason, which `correctionSheet` asks for. A screen that is
 * itself a modal needs its own, because iOS presents a second modal only from inside the first.
 */
export function useAct(testId: string): { act: Act; correctionSheet: ReactNode } {
  const { store } = useWorkspace();
  const [question, setQuestion] = useState<Question>();

  const act = useCallback<Act>(
    async (action) => {
      const attempt = async (correction: Correctable): Promise<Write[]> => {
        const test = await latestTest(store, testId);
        if (!test) throw new Refusal('This test is no longer on this device.');
        const writes = action(test.content, correction);
        await store.write(writes);
        return writes;
      };
      try {
        return await attempt({});
      } catch (error) {
        if (!(error instanceof Refusal) || error.field !== CORRECTION_REASON) throw error;
        return new Promise<Write[]>((resolve, reject) =>
          setQuestion({
            message: error.message,
            answer: (correction) => attempt(correction).then(resolve),
            decline: () => reject(new Refusal('Not saved. A correction needs its reason.')),
          }),
        ).finally(() => setQuestion(undefined));
      }
    },
    [store, testId],
  );
  return { act, correctionSheet: question && <CorrectionSheet {...question} /> };
}

function CorrectionSheet({ message, answer, decline }: Question): ReactElement {
  const form = useForm({ correctionReason: '' }, answer);
  return (
    <FormSheet title="Correct a result" form={form} action="Save correction" onClose={decline}>
      <Text>{message}</Text>
      <TextField
        label="Reason for the correction"
        hint="Both values and the reason print on the certificate."
        multiline
        autoFocus
        {...form.field(CORRECTION_REASON)}
      />
    </FormSheet>
  );
}
