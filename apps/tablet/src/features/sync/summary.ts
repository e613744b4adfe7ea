import { counted, dayOf, formatShortDay, formatTime } from '@airtest/domain';
import type { SyncStatus } from '@airtest/sync';
import type { IconName, Tone } from '../../ui';

interface Summary {
  /** The one thing that matters most. */
  headline: string;
  /** Everything that is outstanding, most serious first. */
  outstanding: string[];
  lastSync: string;
  icon: IconName;
  tone: Tone;
}

function lastSyncOf({ lastSyncAt }: SyncStatus, now: Date): string {
  if (!lastSyncAt) return 'Never synced';
  const day = dayOf(lastSyncAt) === dayOf(now) ? '' : `${formatShortDay(lastSyncAt)}, `;
  return `Last sync ${day}${formatTime(lastSyncAt)}`;
}

const PROBLEMS = { offline: 'Offline', signIn: 'Sign in to sync', upgrade: 'Update to sync', failed: 'Sync failed' };

/**
 * It says "Synced" only when every record and file has reached the server, the files that are needed offline are here,
 * and the last attempt worked.
 */
export function summarise(status: SyncStatus, now: Date): Summary {
  const { problem, pendingChanges, pendingPhotos, pendingFiles, rejectedChanges, failedFiles, conflicts } = status;
  const outstanding = [
    rejectedChanges > 0 && `${rejectedChanges} rejected`,
    failedFiles > 0 && `${counted(failedFiles, 'file')} failed`,
    pendingChanges > 0 && `${pendingChanges} pending`,
    pendingPhotos > 0 && `${counted(pendingPhotos, 'photo')} unsent`,
    pendingFiles > 0 && `${counted(pendingFiles, 'file')} unsent`,
    conflicts > 0 && counted(conflicts, 'conflict'),
  ].filter((text) => text !== false);
  const common = { outstanding, lastSync: lastSyncOf(status, now) };

  if (problem?.kind === 'signIn' || problem?.kind === 'upgrade')
    return { ...common, headline: PROBLEMS[problem.kind], icon: 'warning', tone: 'warn' };
  if (rejectedChanges + failedFiles > 0) return { ...common, headline: outstanding[0]!, icon: 'error', tone: 'fail' };
  const progress = status.lastSyncAt && !status.fetchingFiles ? 'Synced' : 'Syncing';
  const headline = outstanding[0] ?? (problem ? PROBLEMS[problem.kind] : progress);
  if (problem?.kind === 'failed' || conflicts > 0) return { ...common, headline, icon: 'warning', tone: 'warn' };
  return {
    ...common,
    headline,
    icon: problem ? 'offline' : headline === 'Synced' ? 'synced' : 'sync',
    tone: 'neutral',
  };
}
