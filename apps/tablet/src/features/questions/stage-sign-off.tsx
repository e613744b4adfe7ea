import { formatInstant, signStage, STAGE_NAMES, type Stage, type StageResult } from '@airtest/domain';
import { useState, type ReactElement } from 'react';
import { useWorkspace } from '../../data';
import { Button, Chip, Group, Notice, Row, Text } from '../../ui';
import { useHub } from '../hub/hub-context';
import { stageLook } from '../hub/stage-tabs';
import { InkView, SigningSheet } from '../signatures';

/** Who signed the stage and when, or that it has changed since. */
export function StageSignOff({ result }: { result: StageResult }): ReactElement | null {
  const { stage, signed } = result;
  const signOff = useHub().content.signOffs[stage];
  if (!signOff) return null;
  if (!signed)
    return (
      <Notice tone="warn" message={`Stage ${stage} has changed since ${signOff.name} signed it. Sign it again.`} />
    );
  return (
    <Group title={`Stage ${stage} signed`} action={<Chip {...stageLook(result)} />}>
      <Row
        title={signOff.name}
        subtitle={formatInstant(signOff.signedAt)}
        trailing={<InkView ink={signOff.ink} label={`Signature for stage ${stage}`} height={48} />}
      />
    </Group>
  );
}

export function SignStage({ stage, fails }: { stage: Stage; fails: boolean }): ReactElement {
  const { actor } = useWorkspace();
  const { act } = useHub();
  const [signing, setSigning] = useState(false);
  return (
    <>
      <Button
        label={fails ? `Sign stage ${stage} as failed` : `Sign stage ${stage}`}
        icon="signature"
        variant="primary"
        onPress={() => setSigning(true)}
      />
      {signing && (
        <SigningSheet
          title={`Sign stage ${stage}`}
          byUser
          onSign={async (form) => void (await act((content) => signStage(content, stage, form, actor)))}
          onClose={() => setSigning(false)}
        >
          <Text>{`I carried out stage ${stage}, ${STAGE_NAMES[stage].toLowerCase()}, and it ${fails ? 'failed' : 'passed'}.`}</Text>
        </SigningSheet>
      )}
    </>
  );
}
