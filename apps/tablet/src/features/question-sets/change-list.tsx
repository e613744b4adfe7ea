import { formatDay, type QuestionSet, type WithId } from '@airtest/domain';
import { SET_CHANGE_NAMES, setChanges, type SetChange } from '@airtest/domain/question-editing';
import { useState, type ReactElement } from 'react';
import { Button, Chip, Column, Columns, Group, Inline, Row, Sheet, Text } from '../../ui';
import { PreviewSheet } from './preview-sheet';
import type { EditDraft } from './use-draft';

export function ChangeList({ changes }: { changes: SetChange[] }): ReactElement {
  return (
    <Column role="list" aria-label="What changed" gap={20}>
      {changes.map(({ id, part, change, subject, details }) => (
        <Column role="listitem" key={`${part} ${id}`} gap={4}>
          <Inline gap={12} style={{ alignItems: 'flex-start' }}>
            <Text style={{ flex: 1 }}>{part === 'photo' ? `Photo: ${subject}` : subject}</Text>
            <Chip label={SET_CHANGE_NAMES[change]} tone={change === 'removed' ? 'warn' : 'accent'} />
          </Inline>
          {details.map(({ name, before, after }) => (
            <Text key={name} variant="caption" color="muted">
              {after === subject ? `Was: ${before}` : `${name}: ${after} (was ${before})`}
            </Text>
          ))}
        </Column>
      ))}
    </Column>
  );
}

interface VersionHistoryProps {
  /** Newest first. */
  versions: WithId<QuestionSet>[];
  changes: SetChange[];
  edit: EditDraft;
  onDiscard(): Promise<void>;
}

export function VersionHistory({ versions, changes, edit, onDiscard }: VersionHistoryProps): ReactElement {
  const [open, setOpen] = useState<WithId<QuestionSet>>();
  const [previewing, setPreviewing] = useState(false);
  const previous = open && versions[versions.findIndex(({ id }) => id === open.id) + 1];
  const close = (): void => setOpen(undefined);

  async function restore(version: QuestionSet): Promise<void> {
    await edit(() => version, `The draft is now a copy of version ${version.version}.`);
    close();
  }

  return (
    <>
      <Group title="In the draft" padded>
        {changes.length > 0 ? (
          <>
            <ChangeList changes={changes} />
            <Button label="Discard draft" variant="destructive" onPress={onDiscard} />
          </>
        ) : (
          <Text color="muted">Nothing has changed since the last version was published.</Text>
        )}
      </Group>
      <Group title="Published versions">
        {versions.map((version, index) => (
          <Row
            key={version.id}
            title={`Version ${version.version}`}
            subtitle={`${formatDay(version.publishedAt)} · ${version.questions.length} questions`}
            trailing={index === 0 && <Chip label="In use" icon="check" />}
            onPress={() => setOpen(version)}
          />
        ))}
      </Group>
      {open && previewing && (
        <PreviewSheet
          draft={open}
          stage={open.testType === 'fourStage' ? 1 : undefined}
          onClose={() => setPreviewing(false)}
        />
      )}
      {open && !previewing && (
        <Sheet
          title={`Version ${open.version}`}
          subtitle={`Published ${formatDay(open.publishedAt)}`}
          onClose={close}
          footer={
            <Columns min={200} gap={8}>
              <Button label="See its questions" large onPress={() => setPreviewing(true)} />
              {open.id !== versions[0]?.id && <Button label="Copy to the draft" large onPress={() => restore(open)} />}
            </Columns>
          }
        >
          {previous ? (
            <ChangeList changes={setChanges(previous, open)} />
          ) : (
            <Text color="muted">The first version.</Text>
          )}
        </Sheet>
      )}
    </>
  );
}
