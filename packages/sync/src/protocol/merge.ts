import type { SyncRecord } from '@airtest/domain';
import { deviceOf, isCopy } from './stamp';

export const outranks = (a: { stamp: string }, b: { stamp: string }): boolean => a.stamp > b.stamp;

interface Merged {
  winner: SyncRecord;
  /** The other version, when it was replaced by someone who had not seen it. */
  lost?: SyncRecord;
}

function isConflict(winner: SyncRecord, loser: SyncRecord): boolean {
  if (winner.base === loser.stamp) return false;
  if (deviceOf(winner.stamp) === deviceOf(loser.stamp)) return false;
  // A copy holds nothing that its snapshot does not, unless two admins reopened for different reasons.
  if (isCopy(loser.stamp)) return isCopy(winner.stamp) && JSON.stringify(winner.data) !== JSON.stringify(loser.data);
  // Two people dealing with one conflict is not another.
  return winner.type !== 'resolution';
}

/** Two versions of one record: the higher stamp is kept. */
export function merge(held: SyncRecord, arriving: SyncRecord): Merged {
  const [winner, loser] = outranks(arriving, held) ? [arriving, held] : [held, arriving];
  return isConflict(winner, loser) ? { winner, lost: loser } : { winner };
}
