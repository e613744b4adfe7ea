import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Empty, Loading, Screen } from '../../ui';

/** In place of site work that is still being read, or that this device does not hold. */
export function NotHeld({ loading }: { loading: boolean }): ReactElement {
  return (
    <Screen scroll={false}>
      {loading ? (
        <Loading />
      ) : (
        <Empty title="This work is not on this device" message="It was removed, or it has not synced here yet.">
          <Button label="Go to the diary" onPress={() => router.replace('/')} />
        </Empty>
      )}
    </Screen>
  );
}
