import {
  formatInstant,
  signatureState,
  SIGNER_NAMES,
  SIGNERS,
  signTest,
  TEST_TYPE_NAMES,
  type Signature,
  type SignatureState,
  type Signer,
} from '@airtest/domain';
import { useState, type ReactElement } from 'react';
import { useWorkspace } from '../../data';
import { Button, Chip, Column, Group, Inline, Notice, OutcomeChip, Text } from '../../ui';
import { useHub, type StepProps } from '../hub/hub-context';
import { Spotlight } from '../hub/spotlight';
import { NextStep, StepScreen } from '../hub/step-screen';
import { InkView } from './ink-view';
import { SigningSheet } from './signing-sheet';

const DECLARATIONS: Record<Signer, string> = {
  analyst: 'I carried out this test, and this record of it is true.',
  client: 'I have been told the outcome of this test.',
  contractor: 'I acknowledge the outcome of this test.',
};

export function SignaturesStep({ content, readOnly, save }: StepProps): ReactElement {
  const { actor } = useWorkspace();
  const { appointment, report, wanted } = useHub();
  const [signing, setSigning] = useState<Signer>();
  // The office may correct the appointment afterwards, which does not un-sign an issued certificate.
  const stateOf = (signer: Signer): SignatureState =>
    report
      ? report.snapshot.signedBy.includes(signer)
        ? 'signed'
        : 'unsigned'
      : signatureState(content, appointment, signer);

  return (
    <StepScreen
      footer={readOnly ? null : <NextStep variant={stateOf('analyst') === 'signed' ? 'primary' : 'secondary'} />}
    >
      <Group
        padded
        note={readOnly ? undefined : 'Sign last. If anything in the test changes, each person is asked to sign again.'}
      >
        <WhatIsSigned />
      </Group>
      {SIGNERS.map((signer) => (
        <Spotlight key={signer} wanted={wanted?.id === signer ? wanted : undefined}>
          <SignerGroup
            signer={signer}
            state={stateOf(signer)}
            signature={content.signatures[signer]}
            onSign={readOnly ? undefined : () => setSigning(signer)}
          />
        </Spotlight>
      ))}
      {signing && (
        <SigningSheet
          title={`${SIGNER_NAMES[signing]}’s signature`}
          byUser={signing === 'analyst'}
          name={content.signatures[signing]?.name}
          onSign={(form) => save(signTest(content, appointment, signing, form, actor))}
          onClose={() => setSigning(undefined)}
        >
          <WhatIsSigned />
          <Text>{DECLARATIONS[signing]}</Text>
        </SigningSheet>
      )}
    </StepScreen>
  );
}

function WhatIsSigned(): ReactElement {
  const { content, appointment, report, results } = useHub();
  const { siteName, client } = report?.snapshot.job ?? appointment;
  const [finding, ...others] = results.findings;
  return (
    <Column gap={4}>
      <Inline wrap>
        <Text variant="headline">{TEST_TYPE_NAMES[content.test.testType]}</Text>
        <OutcomeChip outcome={results.outcome} />
      </Inline>
      <Text color="muted">{`${siteName}, for ${client}`}</Text>
      {finding && (
        <Text variant="caption" color="muted">
          {others.length > 0 ? `${finding.text} Results lists ${others.length} more.` : finding.text}
        </Text>
      )}
    </Column>
  );
}

interface SignerGroupProps {
  signer: Signer;
  state: SignatureState;
  signature?: Signature;
  onSign?: () => void;
}

function SignerGroup({ signer, state, signature, onSign }: SignerGroupProps): ReactElement {
  const role = SIGNER_NAMES[signer];
  const required = signer === 'analyst';
  const verb = state === 'unsigned' ? 'Sign' : 'Sign again';
  const standing = state === 'signed' ? signature : undefined;
  return (
    <Group title={role} padded>
      {state === 'stale' && signature && (
        <Notice
          tone="warn"
          title="The test has changed"
          message={`${signature.name} signed on ${formatInstant(signature.signedAt)}. That signature no longer stands and will not print.`}
        />
      )}
      <Inline wrap gap={16}>
        {standing && <InkView ink={standing.ink} label={`${standing.name}’s signature`} />}
        <Column gap={2} style={{ flexGrow: 1, flexBasis: 190 }}>
          {standing ? (
            <>
              <Chip label="Signed" icon="check" />
              <Text variant="headline">{standing.name}</Text>
              <Text variant="caption" color="muted" tabular>
                {formatInstant(standing.signedAt)}
              </Text>
            </>
          ) : (
            <Text color="muted">
              {!onSign ? 'Not signed' : required ? 'Needed to finalise' : 'Not signed. Optional.'}
            </Text>
          )}
        </Column>
        {onSign && (
          <Button
            label={verb}
            name={`${verb} as ${role.toLowerCase()}`}
            icon={standing ? undefined : 'signature'}
            variant={standing ? 'plain' : required ? 'primary' : 'secondary'}
            onPress={onSign}
          />
        )}
      </Inline>
    </Group>
  );
}
