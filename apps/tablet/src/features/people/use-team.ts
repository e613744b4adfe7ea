import { ROLE_NAMES, type User, type WithId } from '@airtest/domain';
import { useMemo } from 'react';
import { useUsers } from '../../data';
import type { Option } from '../../ui';

/** Everyone, leavers included: analysts by name, then admins. */
export function useTeam(): WithId<User>[] {
  const users = useUsers();
  return useMemo(
    () => [...(users ?? [])].sort((a, b) => b.role.localeCompare(a.role) || a.name.localeCompare(b.name)),
    [users],
  );
}

export function useNames(): (userId: string) => string {
  const users = useUsers();
  return (userId) => users?.find(({ id }) => id === userId)?.name ?? '';
}

/** Who can be given a job. A leaver is listed only while `current` is theirs. */
export function useTeamOptions(current?: string): Option<string | undefined>[] {
  return useTeam()
    .filter(({ id, active }) => active || id === current)
    .map(({ id, name, role, active }) => ({
      value: id,
      label: name,
      detail: active ? ROLE_NAMES[role] : 'Deactivated',
    }));
}
