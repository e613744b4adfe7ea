import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from './button';
import { Emblem } from './emblem';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useColors } from './theme';
import { messageOf } from './toasts';

interface EmptyProps {
  title?: string;
  /** What to do next. */
  message?: string;
  icon?: IconName;
  children?: ReactNode;
}

export function Empty({ title, message, icon, children }: EmptyProps): ReactElement {
  return (
    <View style={styles.state}>
      {icon ? <Icon name={icon} color="muted" size={40} /> : <Emblem color="muted" size={64} />}
      <View style={styles.words}>
        {title ? (
          <Text variant="title" align="center">
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text color="muted" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

export function Loading({ label = 'Loading' }: { label?: string }): ReactElement {
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={label} size="large" color={useColors().muted} />
    </View>
  );
}

interface ErrorStateProps {
  title?: string;
  error: unknown;
  onRetry?: () => unknown;
}

export function ErrorState({ title = 'This could not be loaded', error, onRetry }: ErrorStateProps): ReactElement {
  return (
    <Empty icon="error" title={title} message={messageOf(error)}>
      {onRetry && <Button label="Try again" onPress={onRetry} />}
    </Empty>
  );
}

interface LoadedProps<T> {
  query: { data: T | undefined; error: unknown; refetch(): unknown };
  children(data: T): ReactNode;
}

/** A query's data once there is some; until then, its spinner or its error. */
export function Loaded<T>({ query, children }: LoadedProps<T>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <ErrorState error={query.error} onRetry={() => query.refetch()} /> : <Loading />;
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    paddingVertical: 48,
    paddingHorizontal: 16,
  },
  words: { gap: 4, maxWidth: 420 },
});
