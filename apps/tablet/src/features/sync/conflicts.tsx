import { joined } from '@airtest/domain';
import { keepCurrent, restoreLost, type OpenConflict } from '@airtest/sync';
import type { ReactElement } from 'react';
import { useWorkspace } from '../../data';
import { Button, Group, Inline, showToast, Text } from '../../ui';
import { TwoValues } from './two-values';
import { useWorded } from './use-worded';
import type { Wording } from './wording';

const SHOWN = 30;

function ConflictGroup({ wording, ...conflict }: OpenConflict & { wording: Wording }): ReactElement {
  const { store, actor } = useWorkspace();
  const { kept, lost } = conflict;
  const finalised = (wording.test?.reports.length ?? 0) > 0;

  async function restore(): Promise<void> {
    await store.write(await restoreLost(store, conflict, actor));
    showToast('The other value is restored.');
  }

  return (
    <Group padded title={joined(['Conflict', wording.site], ' at ')}>
      <Text variant="headline">{wording.subject}</Text>
      <TwoValues
        before={{ title: 'Kept', byline: wording.byline(kept), absent: kept.deleted ? 'Deleted' : undefined }}
        after={{ title: 'Not kept', byline: wording.byline(lost), absent: lost.deleted ? 'Deleted' : undefined }}
        changes={wording.compare(kept, lost)}
      />
      {finalised && (
        <Text color="muted">This test is finalised. An admin can reopen it if its certificate is wrong.</Text>
      )}
      <Inline wrap>
        <Button
          label="Leave as it is"
          name={`Leave as it is: ${wording.subject}`}
          icon="check"
          onPress={() => store.write(keepCurrent(conflict))}
        />
        {!finalised && (
          <Button
            label="Restore the other"
            name={`Restore the other: ${wording.subject}`}
            icon="undo"
            onPress={restore}
          />
        )}
      </Inline>
    </Group>
  );
}

/** Edits that were made on two devices without sight of each other. Dealing with some brings up the rest. */
export function Conflicts({ conflicts }: { conflicts: OpenConflict[] }): ReactElement {
  const worded = useWorded(conflicts.slice(0, SHOWN), ({ lost }) => lost);
  return (
    <>
      {worded.map((conflict) => (
        <ConflictGroup key={conflict.ids[0]} {...conflict} />
      ))}
    </>
  );
}
