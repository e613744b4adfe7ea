import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { signIn } from '../../data/session';
import { Column, Emblem, Screen, Text, useLayout } from '../../ui';

/** Signs in and opens the diary, with nothing behind it of whoever was there before. */
export async function enter(serverUrl: string, email: string, password: string): Promise<void> {
  await signIn(serverUrl, email, password);
  if (router.canDismiss()) router.dismissAll();
  router.replace('/');
}

interface EntranceProps {
  title: string;
  message?: string;
  children?: ReactNode;
}

/** The frame of the screens that come before the diary. */
export function Entrance({ title, message, children }: EntranceProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const { phone } = useLayout();
  return (
    <Screen>
      <View role="main" style={[styles.page, { paddingTop: top + (phone ? 24 : 56) }]}>
        <Column gap={8} style={styles.heading}>
          <Emblem />
          <Text variant="largeTitle" heading={1} align="center">
            {title}
          </Text>
          {message && (
            <Text color="muted" align="center">
              {message}
            </Text>
          )}
        </Column>
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { width: '100%', maxWidth: 440, alignSelf: 'center', gap: 24 },
  heading: { alignItems: 'center' },
});
