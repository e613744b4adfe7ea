import { use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewInstance, type ViewProps } from 'react-native';
import { drawAttention } from '../platform/focus';
import { Icon } from './icon';
import { RevealContext } from './reveal';
import { Text } from './text';

export interface FieldFrameProps {
  label: string;
  /** Keeps the label for screen readers alone, where the words are already on screen. */
  hideLabel?: boolean;
  required?: boolean;
  hint?: string;
  /** Something to know that does not stop the save, such as an expired calibration. */
  warning?: string;
  error?: string;
  /** The field takes the focus, and so scrolls into view, whenever this changes to a number. */
  attention?: number;
  /** At the end of the label's line: "Saved". */
  status?: ReactNode;
  style?: ViewProps['style'];
}

/** The label above any input, and the hint, warning or error under it. */
export function FieldFrame(props: FieldFrameProps & { messageId?: string; children: ReactNode }): ReactElement {
  const { label, hideLabel, required, hint, warning, error, status, attention } = props;
  const color = error ? 'fail' : warning ? 'warn' : 'muted';
  const message = error || warning || hint;
  const frame = useRef<ViewInstance>(null);
  const reveal = use(RevealContext);
  useEffect(() => {
    if (attention) drawAttention(frame, reveal);
  }, [attention, reveal]);
  return (
    <View ref={frame} style={[styles.frame, props.style]}>
      {!hideLabel && (
        <View style={styles.line}>
          <Text variant="label" style={styles.grow}>
            {label}
            {required && (
              <Text variant="caption" color="muted">
                {'  Required'}
              </Text>
            )}
          </Text>
          {status}
        </View>
      )}
      {props.children}
      {message ? (
        <View
          id={props.messageId}
          key={color}
          role={error ? 'alert' : undefined}
          aria-live={error ? 'polite' : undefined}
          style={styles.line}
        >
          {color !== 'muted' && <Icon name={error ? 'error' : 'warning'} color={color} size={18} />}
          <Text variant="caption" color={color} style={styles.grow}>
            {message}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: 6 },
  grow: { flex: 1 },
});
