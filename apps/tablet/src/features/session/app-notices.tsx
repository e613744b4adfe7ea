import { router } from 'expo-router';
import { useSyncExternalStore, type ReactElement } from 'react';
import { useSession } from '../../data';
import { updates } from '../../platform/updates';
import { Button, Notice } from '../../ui';

/** What the app itself needs from the user. It is shown on the diary, and so never in the middle of a test. */
export function AppNotices(): ReactElement {
  const { expired } = useSession();
  const copy = useSyncExternalStore(updates.subscribe, updates.state);
  return (
    <>
      {expired && (
        <Notice
          tone="warn"
          title="Sign in again to sync"
          message="You can carry on working. Your work is safe on this device."
        >
          <Button label="Sign in" variant="primary" large={false} onPress={() => router.push('/sign-in')} />
        </Notice>
      )}
      {copy === 'updateReady' && (
        <Notice icon="download" title="A new version is ready" message="Updating keeps all of your work, sent or not.">
          <Button label="Update now" variant="primary" large={false} onPress={updates.restart} />
        </Notice>
      )}
      {copy === 'saving' && (
        <Notice icon="download" message="Saving the app on this device. Stay connected until this goes." />
      )}
      {copy === 'unsaved' && (
        <Notice
          tone="warn"
          title="Not ready to work offline"
          message="The app could not be saved on this device. Connect to a network and open it again, outside private browsing."
        />
      )}
    </>
  );
}
