import { OUTCOME_NAMES, type Outcome } from '@airtest/domain';
import type { ReactElement } from 'react';
import { Button, Progress, Sheet, Text } from '../../ui';
import { useHub } from '../hub/hub-context';
import { OutcomeBanner } from '../results/outcome-banner';
import type { Draft } from './use-draft';

/** The outcome is in the button's name, so that nobody issues a fail by surprise. There is no way to choose another. */
export const finaliseLabel = (outcome: Outcome): string =>
  outcome === 'n/a' ? 'Finalise' : `Finalise as ${OUTCOME_NAMES[outcome].toLowerCase()}`;

/** Finalising is the one thing on site that cannot be undone, so it is the one thing that asks first. */
export function FinaliseSheet({ draft, onClose }: { draft: Draft; onClose(): void }): ReactElement {
  const { results, appointment } = useHub();
  const warnings = draft.check.warnings.length;
  return (
    <Sheet
      title="Finalise this test"
      onClose={onClose}
      footer={<Button label="Finalise and issue" icon="lock" variant="primary" onPress={draft.finalise} />}
    >
      <OutcomeBanner outcome={results.outcome} note={appointment.siteName} />
      {warnings > 0 && (
        <Text>
          {warnings === 1 ? 'One warning prints as a deviation.' : `${warnings} warnings print as deviations.`}
        </Text>
      )}
      <Text>The certificate gets its number and the test is locked. After that, only an admin can amend it.</Text>
      {draft.progress !== undefined && <Progress label="Making the certificate" value={draft.progress} />}
    </Sheet>
  );
}
