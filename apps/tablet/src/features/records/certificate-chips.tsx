import { STANDING_NAMES } from '@airtest/sync';
import type { Certificate } from '@airtest/sync/api';
import type { ReactElement } from 'react';
import { Chip, Inline, OutcomeChip } from '../../ui';

/** A replaced certificate's outcome no longer stands, so it is not shown in its colour. */
export function CertificateChips({ outcome, standing }: Pick<Certificate, 'outcome' | 'standing'>): ReactElement {
  return (
    <Inline wrap gap={4}>
      {standing === 'replaced' ? (
        <Chip label={STANDING_NAMES.replaced} icon="history" />
      ) : (
        <OutcomeChip outcome={outcome} />
      )}
      {standing === 'underReview' && <Chip label={STANDING_NAMES.underReview} tone="warn" icon="warning" />}
    </Inline>
  );
}
