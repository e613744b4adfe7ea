import { setSignatureOnFile, type Ink, type Profile } from '@airtest/domain';
import { useState, type ReactElement } from 'react';
import { useWorkspace } from '../../data';
import { Button, Column, FormSheet, Group, Row, showToast, useForm } from '../../ui';
import { InkView, SignaturePad } from '../signatures';

export function SignatureOnFile({ profile }: { profile: Profile }): ReactElement {
  const { store, user } = useWorkspace();
  const [signing, setSigning] = useState(false);
  const { signature } = profile;
  const save = (ink: Ink | undefined): Promise<void> =>
    store.update('profile', user.id, (held = {}) => setSignatureOnFile(user.id, held, ink));

  async function remove(): Promise<void> {
    await save(undefined);
    showToast('Signature removed.', { undo: () => save(signature) });
  }

  return (
    <>
      <Group title="Signature on file" note="Only you can see it. It goes on a test only when you tap to use it.">
        {signature && (
          <Column style={{ padding: 16 }}>
            <InkView ink={signature} label="Your signature on file" />
          </Column>
        )}
        <Row
          title={signature ? 'Replace signature' : 'Add a signature'}
          icon="signature"
          color="accent"
          onPress={() => setSigning(true)}
        />
        {signature && <Row title="Remove signature" icon="delete" color="fail" onPress={remove} />}
      </Group>
      {signing && <PadSheet onSave={save} onClose={() => setSigning(false)} />}
    </>
  );
}

function PadSheet({ onSave, onClose }: { onSave(ink: Ink): Promise<void>; onClose(): void }): ReactElement {
  const form = useForm({ ink: [] as Ink }, ({ ink }) => onSave(ink).then(onClose));
  return (
    <FormSheet title="Signature on file" scroll={false} form={form} action="Save signature" onClose={onClose}>
      <SignaturePad {...form.choice('ink')} />
      <Button label="Clear" variant="plain" disabled={!form.dirty} onPress={() => form.reset()} />
    </FormSheet>
  );
}
