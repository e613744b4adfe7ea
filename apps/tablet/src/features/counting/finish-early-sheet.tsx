import { counted, describeStoppingRule, type StoppingRule } from '@airtest/domain';
import type { ReactElement, ReactNode } from 'react';
import { Button, Columns, Sheet, Text } from '../../ui';

interface FinishEarlyProps {
  fields: number;
  rule: StoppingRule;
  onFinish(): Promise<void>;
  onClose(): void;
  /** Any question that finishing raises. */
  children: ReactNode;
}

/** One fibre in the first few fields is a failing count, and once it is on the slide no undo takes it back. */
export function FinishEarlySheet({ fields, rule, onFinish, onClose, children }: FinishEarlyProps): ReactElement {
  return (
    <Sheet
      title={`Finish after ${counted(fields, 'field')}?`}
      width="narrow"
      onClose={onClose}
      footer={
        <Columns min={140} gap={8}>
          <Button label="Finish early" variant="destructive" large onPress={onFinish} />
          <Button label="Keep counting" variant="primary" onPress={onClose} />
        </Columns>
      }
    >
      <Text>
        {`${describeStoppingRule(rule)} If this short count fails, changing it will need a reason, which prints. To take a break, go back: the count is kept.`}
      </Text>
      {children}
    </Sheet>
  );
}
