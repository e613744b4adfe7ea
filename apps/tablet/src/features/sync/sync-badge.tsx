import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWorkspace } from '../../data';
import { Icon, makeStyles, RADIUS, Text, TONES, Touchable } from '../../ui';
import { summarise } from './summary';
import { useSyncStatus } from './use-sync-status';

/** What is unsent and when the last sync was. It opens the sync log. */
export function SyncBadge(): ReactElement | null {
  const styles = useStyles();
  const { actor } = useWorkspace();
  const status = useSyncStatus();
  if (!status.known) return null;
  const { headline, outstanding, lastSync, icon, tone } = summarise(status, actor.now());
  const { ink } = TONES[tone];

  return (
    <Touchable
      aria-label={[`Sync status: ${headline}`, lastSync, ...outstanding.filter((text) => text !== headline)].join('. ')}
      onPress={() => router.push('/settings/sync')}
      style={styles.badge}
    >
      <Icon name={icon} color={ink} />
      <View style={styles.words}>
        <Text variant="label" color={tone === 'neutral' ? 'text' : ink} numberOfLines={1} tabular>
          {headline}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1} tabular>
          {lastSync}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(() => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 8,
    minHeight: 48,
    paddingHorizontal: 8,
    borderRadius: RADIUS.control,
  },
  words: { flexShrink: 1 },
}));
