import { ROLE_NAMES } from '@airtest/domain';
import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useConsultancy, useWorkspace } from '../../data';
import { Avatar, Column, Emblem, Icon, Inline, makeStyles, RADIUS, SIZE, Text, Touchable, useLayout } from '../../ui';
import type { Section } from './sections';

export function Navigation({ sections, current }: { sections: Section[]; current: Section }): ReactElement {
  const styles = useStyles();
  const { phone, desktop } = useLayout();
  const insets = useSafeAreaInsets();
  const { user } = useWorkspace();
  const consultancy = useConsultancy();
  const path = usePathname();

  // The diary stays at the foot of the stack, and the other sections take turns above it.
  function open(section: Section): void {
    if (path === '/' && section.path !== '/') router.push(section.path);
    else router.dismissTo(section.path);
  }

  const items = sections.map((section) => {
    const active = section === current;
    const color = active ? 'accent' : desktop ? 'text' : 'muted';
    return (
      <Touchable
        key={section.path}
        role="link"
        aria-label={section.label}
        {...{ 'aria-current': active ? 'page' : undefined }}
        feedback={active && desktop ? 'dim' : 'fill'}
        onPress={() => open(section)}
        style={[desktop ? styles.line : styles.tab, phone && styles.share, desktop && active && styles.active]}
      >
        <View style={!desktop && [styles.pill, active && styles.active]}>
          <Icon name={section.icon} color={active ? 'accent' : 'muted'} />
        </View>
        <Text variant={desktop ? (active ? 'headline' : 'body') : 'label'} color={color} numberOfLines={1}>
          {section.label}
        </Text>
      </Touchable>
    );
  });

  if (phone)
    return (
      <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {items}
      </View>
    );
  return (
    <View
      role="navigation"
      style={[styles.side, { paddingTop: insets.top, paddingBottom: insets.bottom, paddingLeft: insets.left }]}
    >
      <View style={desktop ? styles.sidebar : styles.rail}>
        <Inline gap={12} style={[styles.brand, !desktop && styles.centred]}>
          <Emblem size={32} />
          {desktop && (
            <Text variant="headline" numberOfLines={2} style={styles.share}>
              {consultancy?.name}
            </Text>
          )}
        </Inline>
        <Column gap={4} grow>
          {items}
        </Column>
        {desktop && (
          <Inline gap={12} style={styles.user}>
            <Avatar name={user.name} />
            <Column gap={0} grow>
              <Text variant="label" numberOfLines={1}>
                {user.name}
              </Text>
              <Text variant="caption" color="muted">
                {ROLE_NAMES[user.role]}
              </Text>
            </Column>
          </Inline>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.line },
  side: { backgroundColor: colors.surface, borderRightWidth: 1, borderRightColor: colors.line },
  rail: { flex: 1, width: 92, padding: 8 },
  sidebar: { flex: 1, width: 232, padding: 12 },
  brand: { minHeight: 64, paddingHorizontal: 8, marginBottom: 12 },
  centred: { justifyContent: 'center' },
  user: { padding: 8 },
  tab: { alignItems: 'center', justifyContent: 'center', gap: 2, minHeight: 64, borderRadius: RADIUS.control },
  share: { flex: 1 },
  pill: { paddingHorizontal: 18, paddingVertical: 4, borderRadius: RADIUS.round },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    minHeight: SIZE.target,
    paddingHorizontal: 13,
    borderRadius: RADIUS.control,
  },
  active: { backgroundColor: colors.accentSoft },
}));
