import { FIGURES } from '@airtest/domain';
import type { ReactElement } from 'react';
import { Notice } from '../../ui';
import { useHub } from '../hub/hub-context';

/** Says why an air test passes when one of its samples is marked as a fail. */
export function EightyPercentNotice(): ReactElement | null {
  const { looseRulePercent, looseRuleCeilingFml, clearanceIndicatorFml } = FIGURES;
  if (!useHub().results.passedByEightyPercentRule) return null;
  return (
    <Notice
      title={`The air test passes by the ${looseRulePercent}% rule`}
      message={`Not every sample is below ${clearanceIndicatorFml} f/ml, but at least ${looseRulePercent}% are, and all are below ${looseRuleCeilingFml} f/ml.`}
    />
  );
}
