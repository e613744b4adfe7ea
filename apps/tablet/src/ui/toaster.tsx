import { useEffect, useId, useSyncExternalStore, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { FLOATING_SHADOW, makeStyles, RADIUS, useLayout } from './theme';
import { changeToasts, dismissToast, subscribeToToasts, toastState } from './toasts';

const SHOWN_MS = 4000;
const UNDO_SHOWN_MS = 12_000;
/** Clears a tab bar and a pinned main action. */
const ABOVE_BARS_PX = { phone: 156, wide: 92 };

/** Shows the current toast. A failure stays until it is dismissed, since the user may have been looking elsewhere. */
export function Toaster({ atTop }: { atTop?: boolean }): ReactElement | null {
  const id = useId();
  const styles = useStyles();
  const { phone, short } = useLayout();
  const { top, bottom } = useSafeAreaInsets();
  const { toast, hosts } = useSyncExternalStore(subscribeToToasts, toastState, toastState);

  useEffect(() => {
    // News of the last task would only cover the new one.
    const { hosts, toast } = toastState();
    changeToasts({ hosts: [...hosts, id], toast: toast?.failed ? toast : undefined });
    return () => changeToasts({ hosts: toastState().hosts.filter((host) => host !== id) });
  }, [id]);

  useEffect(() => {
    if (!toast || toast.failed) return;
    const timer = setTimeout(dismissToast, toast.undo ? UNDO_SHOWN_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast || hosts.at(-1) !== id) return null;
  const undo = (): unknown => {
    dismissToast();
    return toast.undo?.();
  };
  return (
    <View
      style={[
        styles.host,
        atTop ? { top: top + 16 } : { bottom: bottom + ABOVE_BARS_PX[phone && !short ? 'phone' : 'wide'] },
      ]}
    >
      <View
        role={toast.failed ? 'alert' : 'status'}
        aria-live="polite"
        style={[styles.toast, toast.failed && styles.failed]}
      >
        <Icon name={toast.failed ? 'error' : 'check'} color={toast.failed ? 'fail' : 'muted'} />
        <Text color={toast.failed ? 'fail' : 'text'} style={styles.message}>
          {toast.message}
        </Text>
        {toast.undo && <Button label="Undo" variant="plain" onPress={undo} />}
        <IconButton icon="close" label="Dismiss" color="muted" onPress={dismissToast} />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  host: {
    position: 'absolute',
    left: 16,
    right: 16,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    maxWidth: 560,
    padding: 4,
    paddingLeft: 16,
    borderRadius: RADIUS.group,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
    boxShadow: FLOATING_SHADOW,
  },
  failed: { backgroundColor: colors.failSoft, borderColor: colors.fail },
  message: { flexShrink: 1, minWidth: 0, paddingVertical: 8, paddingHorizontal: 12 },
}));
