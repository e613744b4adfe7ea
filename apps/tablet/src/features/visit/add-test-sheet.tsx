import { TEST_TYPE_NAMES, type TestType } from '@airtest/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button, Choice, optionsOf, Sheet } from '../../ui';

interface AddTestSheetProps {
  subtitle?: string;
  onStart(testType: TestType): Promise<void>;
  onClose(): void;
  children?: ReactNode;
}

export function AddTestSheet({ subtitle, onStart, onClose, children }: AddTestSheetProps): ReactElement {
  const [testType, setTestType] = useState<TestType>();
  return (
    <Sheet
      title="Add a test"
      subtitle={subtitle}
      onClose={onClose}
      footer={
        <Button
          label="Start test"
          variant="primary"
          disabled={!testType}
          onPress={() => testType && onStart(testType).then(onClose)}
        />
      }
    >
      <Choice
        label="Test type"
        hideLabel
        options={optionsOf(TEST_TYPE_NAMES)}
        value={testType}
        onChange={setTestType}
      />
      {children}
    </Sheet>
  );
}
