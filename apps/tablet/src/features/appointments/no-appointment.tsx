import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useWorkspace } from '../../data';
import { ErrorState, Loading, Screen } from '../../ui';

/** Stands in while an appointment is read. Given the id of one that the device lacks, it asks the server for it. */
export function NoAppointment({ id }: { id?: string }): ReactElement {
  const { sync } = useWorkspace();
  const { error, refetch } = useQuery({
    queryKey: ['fetch-appointment', id],
    queryFn: () => sync.fetchJob(id!).then(() => null),
    enabled: id !== undefined,
  });
  return (
    <Screen title="Appointment" back="/" width="wide">
      {error ? <ErrorState title="Not on this device" error={error} onRetry={refetch} /> : <Loading />}
    </Screen>
  );
}
