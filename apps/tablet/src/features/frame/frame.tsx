import { usePathname } from 'expo-router';
import { type ReactElement } from 'react';
import { View } from 'react-native';
import { useWorkspace } from '../../data';
import { Stack } from '../../platform/stack';
import { BarEdge, Empty, makeStyles, Screen, useColors, useLayout } from '../../ui';
import { Navigation } from './navigation';
import { sectionAt, SECTIONS } from './sections';

const needsAdmin = (routeName: string): boolean =>
  routeName === 'appointment/edit' || !!sectionAt(`/${routeName}`).adminOnly;

/** The tab bar, rail or sidebar, round every screen but a test. */
export function Frame(): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { phone } = useLayout();
  const admin = useWorkspace().user.role === 'admin';
  const current = sectionAt(usePathname());

  return (
    <View style={[styles.frame, phone && styles.stacked]}>
      <Navigation sections={SECTIONS.filter((section) => admin || !section.adminOnly)} current={current} />
      <View role="main" style={styles.main}>
        <BarEdge value={phone ? 'bottom' : 'left'}>
          <Stack
            ground={colors.ground}
            screenLayout={({ route, children }) => (!admin && needsAdmin(route.name) ? <AdminsOnly /> : children)}
          />
        </BarEdge>
      </View>
    </View>
  );
}

function AdminsOnly(): ReactElement {
  return (
    <Screen title="Admins only" back="/">
      <Empty
        icon="lock"
        message="This page is for your office's admins. Ask one of them if you need something from it."
      />
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { flex: 1, flexDirection: 'row', backgroundColor: colors.ground },
  stacked: { flexDirection: 'column-reverse' },
  main: { flex: 1, minWidth: 0, minHeight: 0 },
}));
