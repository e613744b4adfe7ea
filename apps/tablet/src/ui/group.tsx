import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { makeStyles, RADIUS, SIZE, type ColorName } from './theme';
import { Touchable } from './touchable';

interface GroupProps {
  title?: string;
  /** Beside the title: a plain button or a chip. */
  action?: ReactNode;
  /** A line of explanation underneath. */
  note?: string;
  /** For fields and prose. Otherwise the children are rows, with a hairline between them. */
  padded?: boolean;
  style?: ViewProps['style'];
  children?: ReactNode;
}

export function Group({ title, action, note, padded, style, children }: GroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.group, style]}>
      {(title || action) && (
        <View style={styles.heading}>
          <Text variant="label" color="muted" heading={title ? 2 : undefined} style={styles.title}>
            {title}
          </Text>
          {action}
        </View>
      )}
      <View style={[styles.surface, padded && styles.padded]}>
        {padded
          ? children
          : Children.toArray(children).map((child, index) => (
              <Fragment key={isValidElement(child) ? child.key : index}>
                {index > 0 && <Divider />}
                {child}
              </Fragment>
            ))}
      </View>
      {note && (
        <Text variant="caption" color="muted" style={styles.note}>
          {note}
        </Text>
      )}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

interface RowProps {
  title: string;
  subtitle?: string;
  /** Muted text at the end of the row. */
  value?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** `accent` makes the row an action, and `fail` a destructive one. Neither has a chevron. */
  color?: 'accent' | 'fail';
  leading?: ReactNode;
  /** Something to read, such as a chip. */
  trailing?: ReactNode;
  /** Controls of their own, outside the row's pressable area. */
  actions?: ReactNode;
  onPress?: () => unknown;
  selected?: boolean;
  disabled?: boolean;
  /** The accessible name, where the row's text is not a good one. */
  name?: string;
  /** Further lines under the subtitle. */
  children?: ReactNode;
}

export function Row(props: RowProps): ReactElement {
  const { title, subtitle, value, icon, color, onPress, actions, selected } = props;
  const styles = useStyles();
  const content = (
    <>
      {props.leading}
      {icon && <Icon name={icon} color={props.iconColor ?? color ?? (onPress ? 'accent' : 'muted')} />}
      <View style={styles.words}>
        <Text color={color}>{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {props.children}
      </View>
      {value ? (
        <Text color="muted" align="right" tabular style={styles.value}>
          {value}
        </Text>
      ) : null}
      {props.trailing}
      {onPress && !color && !actions && <Icon name="forward" color="muted" size={18} />}
    </>
  );
  return (
    <View style={[styles.line, selected && styles.selected]}>
      {onPress ? (
        <Touchable aria-label={props.name} disabled={props.disabled} onPress={onPress} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

/** A fact with its name above it, for text too long to sit at the end of a row. */
export function Detail({ label, children }: { label: string; children: string }): ReactElement {
  return (
    <View style={useStyles().detail}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text selectable>{children}</Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  group: { gap: 8 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: 16 },
  title: { flex: 1 },
  note: { paddingHorizontal: 16 },
  surface: { backgroundColor: colors.surface, borderRadius: RADIUS.group, overflow: 'hidden' },
  padded: { padding: 16, gap: 16 },
  divider: { height: 1, marginLeft: 16, backgroundColor: colors.line, opacity: 0.7 },
  line: { flexDirection: 'row', alignItems: 'center' },
  selected: { backgroundColor: colors.accentSoft },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: SIZE.row,
    paddingHorizontal: 16,
    paddingVertical: 10,
    // Clear of the group's rounded corners.
    outlineOffset: -6,
  },
  words: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  value: { flexShrink: 1, maxWidth: '60%' },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingRight: 8 },
  detail: { minHeight: SIZE.row, paddingHorizontal: 16, paddingVertical: 10 },
}));
