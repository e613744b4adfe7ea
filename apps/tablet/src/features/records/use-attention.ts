import { counted, formatDay, joined, TEST_TYPE_NAMES } from '@airtest/domain';
import type { Attention, AttentionItem } from '@airtest/sync/api';
import { router } from 'expo-router';
import { useApiQuery } from '../../data';
import type { IconName, Tone } from '../../ui';
import { useRefetchAfterSync, useSyncReport } from '../sync/use-sync-status';
import { useWorded } from '../sync/use-worded';

export const KINDS = {
  resultsDiffer: { label: 'Results differ', tone: 'fail', icon: 'calculator' },
  twoCertificates: { label: 'Two certificates', tone: 'fail', icon: 'copy' },
  lateEdits: { label: 'Late edits', tone: 'warn', icon: 'edit' },
  held: { label: 'Held', tone: 'warn', icon: 'lock' },
  conflict: { label: 'In conflict', tone: 'warn', icon: 'warning' },
  failed: { label: 'Not passed', tone: 'fail', icon: 'fail' },
  unsent: { label: 'Unsent', tone: 'warn', icon: 'offline' },
  unfinished: { label: 'Unfinished', tone: 'neutral', icon: 'clock' },
} satisfies Record<string, { label: string; tone: Tone; icon: IconName }>;
type Kind = keyof typeof KINDS;

export interface Matter {
  kind: Kind;
  title: string;
  subtitle?: string;
  detail: string;
  open(): unknown;
}

export interface Matters {
  data?: { matters: Matter[]; more: boolean };
  error: unknown;
  refetch(): unknown;
}

const openSyncLog = (): void => router.push('/settings/sync');

function matterOf({ kind, siteName, testType, analyst, at, detail, testId, appointmentId }: AttentionItem): Matter {
  const subtitle = joined([TEST_TYPE_NAMES[testType], formatDay(at), analyst]);
  const open = (): void => router.push(testId ? `/records/${testId}` : `/appointment/${appointmentId}`);
  // Late edits are compared, and marked as reviewed, in the sync log.
  return { kind, title: siteName, subtitle, detail, open: kind === 'lateEdits' ? openSyncLog : open };
}

/** What the server has raised, with the conflicts that this device holds, most serious first. */
export function useAttention(): Matters {
  const query = useApiQuery<Attention>('/api/attention');
  useRefetchAfterSync(query);
  const conflicts = useWorded(useSyncReport()?.conflicts ?? [], ({ kept }) => kept);
  const { data, error, refetch } = query;
  if (!data) return { error, refetch };

  const matters: Matter[] = [
    ...data.items.map(matterOf),
    ...conflicts.map(({ wording }): Matter => ({
      kind: 'conflict',
      title: wording.site ?? 'Office records',
      subtitle: wording.subject,
      detail: 'It was changed on two devices. Choose which value stands.',
      open: openSyncLog,
    })),
  ];
  if (data.held > 0)
    matters.push({
      kind: 'held',
      title: `${counted(data.held, 'change')} sent again after a restore`,
      detail: 'They take effect once an admin accepts them.',
      open: openSyncLog,
    });
  const order = Object.keys(KINDS);
  return {
    data: { matters: matters.sort((a, b) => order.indexOf(a.kind) - order.indexOf(b.kind)), more: data.more },
    error,
    refetch,
  };
}
