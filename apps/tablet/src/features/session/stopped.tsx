import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { updates } from '../../platform/updates';
import { Button, Column, Empty, messageOf, Screen, Text } from '../../ui';

export function OpenElsewhere({ onTakeOver }: { onTakeOver(): void }): ReactElement {
  return (
    <Screen scroll={false}>
      <Empty
        title="Air Test is open in another tab"
        message="Only one tab at a time can save work. This one opens as soon as the other is closed."
      >
        <Button label="Use it here" variant="primary" onPress={onTakeOver} />
      </Empty>
    </Screen>
  );
}

export function Crashed({ error, onLeave }: { error: unknown; onLeave?: () => unknown }): ReactElement {
  return (
    <Screen scroll={false}>
      <Empty icon="error" title="Air Test cannot show this" message={messageOf(error)}>
        <Text align="center">Everything that was saved is still on this device.</Text>
        <Column gap={8}>
          <Button label="Restart the app" variant="primary" onPress={updates.restart} />
          {onLeave && <Button label="Go to the diary" onPress={onLeave} />}
        </Column>
      </Empty>
    </Screen>
  );
}

/** Restarting reopens the screen that failed, so there is also a way out of it. */
export function ScreenFailed({ error, retry }: ErrorBoundaryProps): ReactElement {
  const leave = (): Promise<void> => {
    router.replace('/');
    return retry();
  };
  return <Crashed error={error} onLeave={leave} />;
}

export function NotFound(): ReactElement {
  return (
    <Screen scroll={false}>
      <Empty title="There is no such page" message="The address may be mistyped or out of date.">
        <Button label="Go to the diary" variant="primary" onPress={() => router.replace('/')} />
      </Empty>
    </Screen>
  );
}
