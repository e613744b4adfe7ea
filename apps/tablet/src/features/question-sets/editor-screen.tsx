import { counted, TEST_TYPE_NAMES, TEST_TYPES, type Stage } from '@airtest/domain';
import { discardDraft, draftWrite, publishDraft, setChanges } from '@airtest/domain/question-editing';
import { useMemo, useState, type ReactElement } from 'react';
import { useWorkspace } from '../../data';
import { Button, Empty, Loading, optionsOf, Screen, Segmented, Sheet, showToast, Text, useLayout } from '../../ui';
import { ChangeList, VersionHistory } from './change-list';
import { PhotoPresets } from './photo-presets';
import { PreviewSheet } from './preview-sheet';
import { QuestionList } from './question-list';
import { StagePicker } from './stage-picker';
import { useDrafting, useEditDraft, type Drafting } from './use-draft';

const SETS = '/office/questions';
const TABS = { questions: 'Questions', photos: 'Photos', changes: 'Changes' } as const;

export function EditorScreen({ testType: name }: { testType: string }): ReactElement {
  const testType = TEST_TYPES.find((known) => known === name);
  const drafting = useDrafting(testType ?? 'fourStage');
  if (testType && drafting) return <Editor {...drafting} />;
  return (
    <Screen title="Question sets" back={SETS}>
      {drafting === undefined ? (
        <Loading />
      ) : (
        <Empty icon="questions" message="This device has no such question set." />
      )}
    </Screen>
  );
}

function Editor({ versions, current, draft }: Drafting): ReactElement {
  const { store, actor } = useWorkspace();
  const { phone } = useLayout();
  const edit = useEditDraft(current);
  const [tab, setTab] = useState<keyof typeof TABS>('questions');
  const [stage, setStage] = useState<Stage | undefined>(current.testType === 'fourStage' ? 1 : undefined);
  const [sheet, setSheet] = useState<'preview' | 'publish'>();
  const close = (): void => setSheet(undefined);
  const changes = useMemo(() => setChanges(current, draft), [current, draft]);
  const changed = counted(changes.length, 'change');
  const next = current.version + 1;

  async function publish(): Promise<void> {
    await store.write(publishDraft(draft, current, actor));
    close();
    showToast(`Version ${next} published.`);
  }

  async function discard(): Promise<void> {
    await store.write([discardDraft(draft)]);
    showToast('Draft discarded.', { undo: () => store.write([draftWrite(draft)]) });
  }

  return (
    <Screen
      title={TEST_TYPE_NAMES[current.testType]}
      subtitle={changes.length > 0 ? `Draft · ${changed}` : `Version ${current.version}`}
      back={SETS}
      actions={<Button icon={phone ? undefined : 'view'} label="Preview" onPress={() => setSheet('preview')} />}
      toolbar={<Segmented label="Show" hideLabel options={optionsOf(TABS)} value={tab} onChange={setTab} />}
      footer={
        changes.length > 0 && (
          <Button label="Review and publish" variant="primary" onPress={() => setSheet('publish')} />
        )
      }
    >
      {stage && tab !== 'changes' && <StagePicker hideLabel value={stage} onChange={setStage} />}
      {tab === 'questions' && <QuestionList key={stage} {...{ draft, stage, changes, edit }} />}
      {tab === 'photos' && <PhotoPresets {...{ draft, stage, changes, edit }} />}
      {tab === 'changes' && <VersionHistory {...{ versions, changes, edit }} onDiscard={discard} />}
      {sheet === 'preview' && <PreviewSheet draft={draft} stage={stage} onClose={close} />}
      {sheet === 'publish' && (
        <Sheet
          title={`Publish version ${next}`}
          subtitle={`${changed} since version ${current.version}`}
          onClose={close}
          footer={<Button label={`Publish version ${next}`} variant="primary" onPress={publish} />}
        >
          <ChangeList changes={changes} />
          <Text variant="caption" color="muted">
            New tests use it once the tablet has synced. Tests already started keep their questions.
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}
