import type { ReactElement } from 'react';
import { Empty, Loading, Screen } from '../../ui';

export function NoAppointment({ loading }: { loading: boolean }): ReactElement {
  return (
    <Screen title="Appointment" back="/" width="wide">
      {loading ? (
        <Loading />
      ) : (
        <Empty title="Not on this device" message="Sync and try again. Admins will find older work under Records." />
      )}
    </Screen>
  );
}
