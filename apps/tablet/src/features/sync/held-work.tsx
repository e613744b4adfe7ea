import { counted, joined } from '@airtest/domain';
import { versionKeyOf } from '@airtest/sync';
import type { HeldWork, Review } from '@airtest/sync/api';
import { useState, type ReactElement } from 'react';
import { useWorkspace } from '../../data';
import { Button, Column, Columns, Group, Row, Sheet, Text } from '../../ui';
import { useNames } from '../people/use-team';
import { labelled } from './two-values';
import { useWorded } from './use-worded';

function HeldSheet(props: { work: HeldWork; title: string; onClose(): void; onChange(): unknown }): ReactElement {
  const { api, sync } = useWorkspace();
  const { sentBy, upToSeq, count, first } = props.work;
  const worded = useWorded(
    first.map((version) => ({ version })),
    ({ version }) => version,
  );

  async function decide(accept: boolean): Promise<void> {
    await api.post('/api/sync/held', { sentBy, upToSeq, accept });
    props.onClose();
    await Promise.all([props.onChange(), sync.syncNow()]);
  }

  return (
    <Sheet
      title={props.title}
      onClose={props.onClose}
      footer={
        <Columns min={160} gap={8}>
          <Button label="Decline all" variant="destructive" large onPress={() => decide(false)} />
          <Button label="Accept all" variant="primary" onPress={() => decide(true)} />
        </Columns>
      }
    >
      <Text>
        Accept these if the server has been restored from a backup and you trust this person’s device. They go in under
        their first authors. Declined work is not used, and leaves that device.
      </Text>
      {worded.map(({ version, wording }) => (
        <Column key={versionKeyOf(version)} gap={2}>
          <Text variant="headline">{joined([wording.subject, wording.site], ' at ')}</Text>
          <Text>
            {version.deleted
              ? 'Deleted'
              : wording
                  .compare(undefined, version)
                  .map(({ field, after }) => labelled(field, after))
                  .join('\n')}
          </Text>
          <Text variant="caption" color="muted">
            {wording.byline(version)}
          </Text>
        </Column>
      ))}
      {count > first.length && <Text color="muted">And {count - first.length} more.</Text>}
    </Sheet>
  );
}

/** Colleagues' work that tablets sent to a restored server. */
export function Held({ review, onChange }: { review: Review; onChange(): unknown }): ReactElement | null {
  const nameOf = useNames();
  const [open, setOpen] = useState<HeldWork>();
  if (review.held.length + review.waiting === 0) return null;
  const titleOf = ({ count, sentBy }: HeldWork): string => `${counted(count, 'change')} resent by ${nameOf(sentBy)}`;

  return (
    <>
      <Group title="Held on the server" note="Each is released as soon as its author’s own device sends it.">
        {review.held.map((work) => (
          <Row key={work.sentBy} title={titleOf(work)} icon="history" onPress={() => setOpen(work)} />
        ))}
        {review.waiting > 0 && (
          <Row
            title={`${counted(review.waiting, 'change')} waiting`}
            subtitle="The appointment or test that they belong to has yet to arrive."
            icon="clock"
          />
        )}
      </Group>
      {open && <HeldSheet work={open} title={titleOf(open)} onClose={() => setOpen(undefined)} onChange={onChange} />}
    </>
  );
}
