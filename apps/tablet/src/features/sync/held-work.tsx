import { counted, joined, type SyncRecord } from '@airtest/domain';
import { versionKeyOf } from '@airtest/sync';
import type { HeldWork, Review } from '@airtest/sync/api';
import { useState, type ReactElement } from 'react';
import { useWorkspace } from '../../data';
import { Button, Column, Columns, Group, Icon, makeStyles, RADIUS, Row, Sheet, SIZE, Text, Touchable } from '../../ui';
import { useNames } from '../people/use-team';
import { labelled } from './two-values';
import { useWorded } from './use-worded';
import type { Wording } from './wording';

interface Change {
  version: SyncRecord;
  wording: Wording;
}

const placeOf = ({ wording }: Change): string => wording.site ?? 'Office records';

function valuesOf({ version, wording }: Change): string {
  if (version.deleted) return 'Deleted';
  return wording
    .compare(undefined, version)
    .map(({ field, after }) => labelled(field, after))
    .join('\n');
}

/** Who did how much at one site. It opens to show each value. */
function SiteChanges({ place, changes }: { place: string; changes: Change[] }): ReactElement {
  const styles = useStyles();
  const nameOf = useNames();
  const [open, setOpen] = useState(false);
  const authors = [...new Set(changes.map(({ version }) => nameOf(version.author)))];
  return (
    <Column gap={12}>
      <Touchable aria-expanded={open} feedback="dim" onPress={() => setOpen(!open)} style={styles.site}>
        <Column grow gap={0}>
          <Text variant="headline">{place}</Text>
          <Text variant="caption" color="muted">
            {joined([counted(changes.length, 'change'), joined(authors, ', ')], ' by ')}
          </Text>
        </Column>
        <Icon name={open ? 'down' : 'forward'} color="muted" size={18} />
      </Touchable>
      {open &&
        changes.map((change) => (
          <Column key={versionKeyOf(change.version)} gap={2} style={styles.change}>
            <Text variant="label">{change.wording.subject}</Text>
            <Text>{valuesOf(change)}</Text>
            <Text variant="caption" color="muted">
              {change.wording.byline(change.version)}
            </Text>
          </Column>
        ))}
    </Column>
  );
}

function HeldSheet(props: { work: HeldWork; title: string; onClose(): void; onChange(): unknown }): ReactElement {
  const { api, sync } = useWorkspace();
  const { sentBy, upToSeq, count, first } = props.work;
  const [declining, setDeclining] = useState(false);
  const changes = useWorded(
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
          <Button label="Decline all" variant="destructive" large onPress={() => setDeclining(true)} />
          <Button label="Accept all" variant="primary" onPress={() => decide(true)} />
        </Columns>
      }
    >
      <Text>
        The server was restored from a backup that lacks this work. Accept it if you trust the device that sent it. It
        goes in under its first authors.
      </Text>
      {[...new Set(changes.map(placeOf))].map((place) => (
        <SiteChanges key={place} place={place} changes={changes.filter((change) => placeOf(change) === place)} />
      ))}
      {count > first.length && <Text color="muted">And {count - first.length} more.</Text>}
      {declining && (
        <Sheet
          title="Decline this work?"
          width="narrow"
          onClose={() => setDeclining(false)}
          footer={
            <Button
              label={`Decline ${counted(count, 'change')}`}
              variant="destructive"
              large
              onPress={() => decide(false)}
            />
          }
        >
          <Text>
            This cannot be undone. The work is left out of the records and removed from the device that sent it, which
            may hold the only other copy.
          </Text>
        </Sheet>
      )}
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

const useStyles = makeStyles((colors) => ({
  site: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: SIZE.row,
    padding: 12,
    borderRadius: RADIUS.control,
    backgroundColor: colors.ground,
  },
  change: { paddingHorizontal: 12 },
}));
