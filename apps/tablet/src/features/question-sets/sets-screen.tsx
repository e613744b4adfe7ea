import { formatDay, TEST_TYPE_NAMES, TEST_TYPES, type TestType } from '@airtest/domain';
import { setChanges } from '@airtest/domain/question-editing';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Chip, Group, Row, Screen } from '../../ui';
import { useDrafting } from './use-draft';

function SetRow({ testType }: { testType: TestType }): ReactElement {
  const drafting = useDrafting(testType);
  const current = drafting?.current;
  const drafted = drafting && setChanges(drafting.current, drafting.draft).length > 0;
  return (
    <Row
      title={TEST_TYPE_NAMES[testType]}
      subtitle={
        current &&
        `Version ${current.version} · ${current.questions.length} questions · ${formatDay(current.publishedAt)}`
      }
      trailing={drafted && <Chip label="Draft" tone="accent" icon="edit" />}
      onPress={() => router.push(`/office/questions/${testType}`)}
    />
  );
}

export function SetsScreen(): ReactElement {
  return (
    <Screen title="Question sets" back="/office">
      <Group note="Edits stay in a draft until you publish them. A test that has been started keeps its version.">
        {TEST_TYPES.map((testType) => (
          <SetRow key={testType} testType={testType} />
        ))}
      </Group>
    </Screen>
  );
}
