import type { Job } from '@airtest/sync';
import type { Unreceived } from '@airtest/sync/api';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useId, useState, type ReactElement } from 'react';
import { useWorkspace } from '../../data';
import { Icon, Inline, Text, type IconName } from '../../ui';

/** How far the latest change to an appointment has got on its way to the analyst. */
export type Delivery = 'unsent' | 'waiting' | 'received';
export type DeliveryOf = (job: Job) => Delivery | undefined;

export const DELIVERIES: Record<Delivery, { icon: IconName; brief: string; full: string }> = {
  unsent: { icon: 'offline', brief: 'Not sent yet', full: 'The latest change has not left this device' },
  waiting: { icon: 'tablet', brief: 'Not on tablet yet', full: 'Their tablet has not received the latest change' },
  received: { icon: 'synced', brief: 'On tablet', full: 'Their tablet has the latest change' },
};

/** For an admin, about other people's jobs. It gives nothing where it does not know. */
export function useDeliveries(): DeliveryOf {
  const { user, store, api, sync } = useWorkspace();
  const admin = user.role === 'admin';
  // What was learned before a change says nothing about it, so each change starts a new query.
  const [changes, setChanges] = useState(0);
  useEffect(
    () =>
      store.subscribe(
        (records) => records.some(({ type }) => type === 'appointment') && setChanges((count) => count + 1),
      ),
    [store],
  );

  const { data, refetch } = useQuery({
    queryKey: ['deliveries', useId(), changes],
    enabled: admin,
    gcTime: 0,
    async queryFn() {
      const unsent = new Set(await store.unsentIds('appointment'));
      const reply = await api.get<Unreceived>('/api/appointments/unreceived').catch(() => undefined);
      return { unsent, waiting: reply && new Set(reply.appointmentIds) };
    },
  });

  useEffect(() => {
    if (!admin) return;
    let seen = sync.status().lastSyncAt;
    return sync.subscribe(() => {
      if (sync.status().lastSyncAt !== seen) void refetch();
      seen = sync.status().lastSyncAt;
    });
  }, [admin, sync, refetch]);

  return ({ appointment: { id, analystId }, status }) => {
    if (!data || analystId === user.id || status === 'completed') return undefined;
    if (data.unsent.has(id)) return 'unsent';
    return data.waiting && (data.waiting.has(id) ? 'waiting' : 'received');
  };
}

/** A list marks only what has yet to arrive. */
export function DeliveryMark({ delivery }: { delivery?: Delivery }): ReactElement | null {
  if (!delivery || delivery === 'received') return null;
  return (
    <Inline gap={4}>
      <Icon name={DELIVERIES[delivery].icon} color="warn" size={14} />
      <Text variant="caption" color="warn">
        {DELIVERIES[delivery].brief}
      </Text>
    </Inline>
  );
}
