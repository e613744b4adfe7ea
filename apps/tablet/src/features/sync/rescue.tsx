import { counted, dayOf, formatInstant } from '@airtest/domain';
import { unsentCount } from '@airtest/sync';
import { loadRescuedWork, packUnsentWork, readRescueFile, type RescuedWork } from '@airtest/sync/rescue';
import { useState, type ReactElement } from 'react';
import { useWorkspace } from '../../data';
import { pickDocument } from '../../platform/documents';
import { shareFile } from '../../platform/share';
import { Button, Group, Notice, Row, Sheet, showToast, Text } from '../../ui';
import { useNames } from '../people/use-team';
import { useSyncStatus } from './use-sync-status';

const ZIP = 'application/zip';

function LoadSheet({ work, onClose }: { work: RescuedWork; onClose(): void }): ReactElement {
  const workspace = useWorkspace();
  const name = useNames()(work.author) || 'someone unknown';
  const [refused, setRefused] = useState<string[]>();

  async function load(): Promise<void> {
    const problems = await loadRescuedWork(workspace.api, workspace, work);
    await workspace.sync.syncNow();
    if (problems.length > 0) return setRefused([...new Set(problems)]);
    onClose();
    showToast(`Loaded ${name}’s work`);
  }

  return (
    <Sheet
      title="Load unsent work"
      onClose={onClose}
      footer={!refused && <Button label="Load" variant="primary" onPress={load} />}
    >
      <Text>
        {counted(work.changes.length, 'change')} and {counted(work.files.size, 'file')} by {name}, saved{' '}
        {formatInstant(work.savedAt)}. Load it only if it came from them: it goes into the records under their name.
      </Text>
      {refused && <Notice tone="warn" title="All but these were loaded" message={refused.join('\n')} />}
    </Sheet>
  );
}

/** The way round a tablet that cannot reach the server. */
export function Rescue(): ReactElement | null {
  const workspace = useWorkspace();
  const { user, actor } = workspace;
  const unsent = unsentCount(useSyncStatus()) > 0;
  const [work, setWork] = useState<RescuedWork>();
  if (!unsent && user.role !== 'admin') return null;

  async function save(): Promise<void> {
    const name = `unsent-work-${dayOf(actor.now())}.zip`;
    await shareFile({ name, mimeType: ZIP, bytes: await packUnsentWork(workspace) });
  }

  async function pick(): Promise<void> {
    const picked = await pickDocument([ZIP, 'application/x-zip-compressed']);
    if (picked) setWork(readRescueFile(picked.bytes, user.consultancyId));
  }

  return (
    <>
      <Group
        title="If a device cannot reach the server"
        note="The work stays on the device too, and nothing is doubled if it syncs later. The file is not encrypted."
      >
        {unsent && <Row title="Save unsent work to a file" icon="download" color="accent" onPress={save} />}
        {user.role === 'admin' && (
          <Row title="Load unsent work from a file" icon="upload" color="accent" onPress={pick} />
        )}
      </Group>
      {work && <LoadSheet work={work} onClose={() => setWork(undefined)} />}
    </>
  );
}
