import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { arrowGroup, arrowMember } from '../platform/focus';
import { FieldFrame, type FieldFrameProps } from './field-frame';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { makeStyles, RADIUS, SIZE, TONES, useColors, type Tone } from './theme';
import { Touchable } from './touchable';

export interface Option<T> {
  value: T;
  label: string;
  detail?: string;
  icon?: IconName;
  /** Its colour when chosen, for an answer that passes or fails. */
  tone?: Tone;
}

export interface ChoiceProps<T> extends FieldFrameProps {
  options: readonly Option<T>[];
  value: T | undefined;
  onChange(value: T): unknown;
  disabled?: boolean;
}

/** The options of one of the domain's `…_NAMES` tables. */
export const optionsOf = <T extends string>(names: Record<T, string>): Option<T>[] =>
  (Object.keys(names) as T[]).map((value) => ({ value, label: names[value] }));

/** Tab lands on the chosen option, or else the first. */
const isTabStop = <T,>(options: readonly Option<T>[], value: T | undefined, option: Option<T>): boolean =>
  option === (options.find((each) => each.value === value) ?? options[0]);

/** Two to four short options, side by side. `perRow` wraps more of them into a grid. */
export function Segmented<T>({
  options,
  value,
  onChange,
  disabled,
  perRow,
  ...frame
}: ChoiceProps<T> & { perRow?: number }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <FieldFrame {...frame}>
      <View
        role="radiogroup"
        aria-label={frame.label}
        {...arrowGroup(perRow)}
        style={[styles.track, !!perRow && styles.wrap]}
      >
        {options.map((option) => {
          const chosen = option.value === value;
          const ink = chosen ? 'onAccent' : 'text';
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-label={option.label}
              aria-checked={chosen}
              {...(!disabled && arrowMember(isTabStop(options, value, option)))}
              disabled={disabled}
              feedback={chosen ? 'dim' : 'fill'}
              onPress={() => onChange(option.value)}
              style={[
                styles.segment,
                perRow ? { width: `${Math.floor(10_000 / perRow) / 100}%` } : styles.share,
                chosen && { backgroundColor: colors[TONES[option.tone ?? 'accent'].ink] },
              ]}
            >
              {option.icon && <Icon name={option.icon} color={ink} size={20} />}
              <Text variant="headline" color={ink} align="center" style={styles.shrink}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

/** A few options, all in sight, one under another. */
export function Choice<T>({ options, value, onChange, disabled, ...frame }: ChoiceProps<T>): ReactElement {
  const styles = useStyles();
  return (
    <FieldFrame {...frame}>
      <View role="radiogroup" aria-label={frame.label} {...arrowGroup()} style={styles.list}>
        {options.map((option) => (
          <OptionRow
            key={String(option.value)}
            role="radio"
            option={option}
            chosen={option.value === value}
            {...(!disabled && arrowMember(isTabStop(options, value, option)))}
            disabled={disabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

interface MultiChoiceProps<T> extends Omit<ChoiceProps<T>, 'value' | 'onChange'> {
  value: readonly T[];
  onChange(value: T[]): unknown;
}

export function MultiChoice<T>({ options, value, onChange, disabled, ...frame }: MultiChoiceProps<T>): ReactElement {
  const styles = useStyles();
  const toggle = (item: T): unknown =>
    onChange(value.includes(item) ? value.filter((other) => other !== item) : [...value, item]);
  return (
    <FieldFrame {...frame}>
      <View role="group" aria-label={frame.label} style={styles.list}>
        {options.map((option) => (
          <OptionRow
            key={String(option.value)}
            role="checkbox"
            option={option}
            chosen={value.includes(option.value)}
            disabled={disabled}
            onPress={() => toggle(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

interface OptionRowProps extends Pick<ViewProps, 'tabIndex'> {
  role: 'radio' | 'checkbox';
  option: Option<unknown>;
  chosen: boolean;
  disabled?: boolean;
  onPress(): unknown;
}

function OptionRow({ role, option, chosen, disabled, onPress, ...focus }: OptionRowProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { ink, soft } = TONES[option.tone ?? 'accent'];
  return (
    <Touchable
      {...focus}
      role={role}
      aria-label={option.label}
      aria-checked={chosen}
      disabled={disabled}
      feedback={chosen ? 'dim' : 'fill'}
      onPress={onPress}
      style={[styles.option, chosen && { backgroundColor: colors[soft] }]}
    >
      <View
        style={[
          styles.mark,
          role === 'radio' && styles.round,
          chosen && { backgroundColor: colors[ink], borderColor: colors[ink] },
        ]}
      >
        {chosen && <Icon name="check" color="onAccent" size={16} />}
      </View>
      <View style={styles.words}>
        <Text>{option.label}</Text>
        {option.detail ? (
          <Text variant="caption" color="muted">
            {option.detail}
          </Text>
        ) : null}
      </View>
      {option.icon && <Icon name={option.icon} color={option.tone ? ink : 'muted'} />}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.control, backgroundColor: colors.fill },
  wrap: { flexWrap: 'wrap' },
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: SIZE.target,
    paddingVertical: 4,
    borderRadius: RADIUS.control,
  },
  share: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 16 },
  shrink: { flexShrink: 1 },
  list: { gap: 2 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: SIZE.target + 4,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
  },
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.muted,
  },
  round: { borderRadius: RADIUS.round },
  words: { flex: 1 },
}));
