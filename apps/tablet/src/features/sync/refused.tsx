import { capitalised, joined } from '@airtest/domain';
import { keyOf, type FailedFile, type RejectedChange } from '@airtest/sync';
import { useState, type ReactElement } from 'react';
import { useStoreQuery, useWorkspace } from '../../data';
import { Button, Chip, Detail, Group, Row, Sheet, Text } from '../../ui';
import { useWorded } from './use-worded';
import { nameOfFile, type Wording } from './wording';

const SHOWN = 100;

function RejectedSheet(props: RejectedChange & { wording: Wording; onClose(): void }): ReactElement {
  const { sync } = useWorkspace();
  const { version, message, wording, onClose } = props;
  return (
    <Sheet
      title={wording.subject}
      subtitle={wording.byline(version)}
      onClose={onClose}
      footer={
        <Button
          label="Discard this change"
          variant="destructive"
          large
          onPress={() => sync.withdraw(version).then(onClose)}
        />
      }
    >
      <Text color="fail">{message}</Text>
      {wording.compare(undefined, version).map(({ field, after }) => (
        <Detail key={field} label={capitalised(field || 'value')}>
          {after}
        </Detail>
      ))}
      <Text color="muted">
        It is kept on this device until the server accepts it. Discarding it brings back what the server holds, and
        cannot be undone.
      </Text>
    </Sheet>
  );
}

function FailedFileRow({ file }: { file: FailedFile }): ReactElement {
  const { sync } = useWorkspace();
  const name = useStoreQuery(['fileName', file.ref], (store) => nameOfFile(store, file.ref), ['photo']);
  return (
    <Row
      title={name ?? ''}
      subtitle={file.problem}
      icon="error"
      iconColor="fail"
      actions={<Button label="Dismiss" name={`Dismiss: ${name}`} onPress={() => sync.giveUpFile(file.ref)} />}
    />
  );
}

/** The changes and files that the server would not take, or that can no longer be sent. */
export function Refused(props: { rejected: RejectedChange[]; failedFiles: FailedFile[] }): ReactElement | null {
  const { sync } = useWorkspace();
  const [openKey, setOpenKey] = useState<string>();
  const latest = [...new Map(props.rejected.map((change) => [keyOf(change.version), change])).values()];
  const worded = useWorded(latest.slice(0, SHOWN), ({ version }) => version);
  const open = worded.find(({ version }) => keyOf(version) === openKey);
  if (latest.length + props.failedFiles.length === 0) return null;

  return (
    <>
      <Group
        title="Not accepted"
        note="These hold up nothing else."
        action={<Button label="Try again" variant="plain" onPress={() => sync.retryRejected()} />}
      >
        {worded.map(({ version, message, wording }) => (
          <Row
            key={keyOf(version)}
            title={joined([wording.subject, wording.site], ' at ')}
            subtitle={message}
            trailing={<Chip label="Rejected" tone="fail" icon="error" />}
            onPress={() => setOpenKey(keyOf(version))}
          />
        ))}
        {props.failedFiles.map((file) => (
          <FailedFileRow key={file.ref} file={file} />
        ))}
      </Group>
      {open && <RejectedSheet {...open} onClose={() => setOpenKey(undefined)} />}
    </>
  );
}
