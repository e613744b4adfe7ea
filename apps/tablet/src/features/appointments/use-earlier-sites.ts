import type { Site } from '@airtest/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useRecords, useWorkspace } from '../../data';

const ASK_SERVER_FROM = 3;

/** The sites on this device, newest first, and then any older ones that the server has for what is being typed. */
export function useEarlierSites(field: 'siteName' | 'client' | undefined, typed: string): Site[] {
  const { api } = useWorkspace();
  const appointments = useRecords('appointment');
  const text = typed.trim();
  const older = useQuery({
    queryKey: ['earlier-sites', field, text],
    queryFn: () => api.get<Site[]>(`/api/appointments/earlier-sites?field=${field}&text=${encodeURIComponent(text)}`),
    enabled: field !== undefined && text.length >= ASK_SERVER_FROM,
    placeholderData: keepPreviousData,
  });
  const recent = useMemo(
    () => [...(appointments ?? [])].sort((a, b) => Date.parse(b.startsAt) - Date.parse(a.startsAt)),
    [appointments],
  );
  return [...recent, ...(older.data ?? [])];
}
