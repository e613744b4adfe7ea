import type { Quantity } from '@airtest/domain';
import { useEffect, useId, useRef, useState, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { isByTouch, useSelectOnFocus } from '../platform/focus';
import { IconButton } from './button';
import { FieldFrame, type FieldFrameProps } from './field-frame';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { makeStyles, RADIUS, SIZE, TYPE, useColors } from './theme';

type InputProps = Pick<
  TextInputProps,
  | 'placeholder'
  | 'multiline'
  | 'autoFocus'
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'inputMode'
  | 'secureTextEntry'
  | 'maxLength'
  | 'readOnly'
  | 'selectTextOnFocus'
  | 'onKeyPress'
>;

export interface TextFieldProps extends FieldFrameProps, InputProps {
  value: string;
  onChangeText(text: string): void;
  /** Enter was pressed. */
  onSubmit?: () => void;
  /** A whole value was chosen by touch, after `onChangeText` was told of it. */
  onPick?: (text: string) => void;
  onFocus?: () => void;
  onBlur?: () => void;
  unit?: string;
  icon?: IconName;
  /** Buttons inside the end of the box. */
  trailing?: ReactNode;
  /** A control under the box. */
  below?: ReactNode;
}

/** The first is React Native's word for it, and the second the web's. */
const STAY_ON_ENTER = { submitBehavior: 'submit', blurOnSubmit: false } as const;

export function TextField(props: TextFieldProps): ReactElement {
  const { label, hideLabel, required, hint, warning, error, status, style, ...box } = props;
  const { unit, icon, trailing, below, attention, onSubmit, onPick, onFocus, onBlur, selectTextOnFocus, ...input } =
    box;
  const styles = useStyles();
  const colors = useColors();
  const messageId = useId();
  const ref = useRef<ComponentRef<typeof TextInput>>(null);
  const selecting = useSelectOnFocus(ref, selectTextOnFocus);
  const [focused, setFocused] = useState(false);

  useEffect(() => {
    if (attention) ref.current?.focus();
  }, [attention]);

  function submit(): void {
    // That puts an on-screen keyboard away. A real one keeps its place.
    if (isByTouch()) ref.current?.blur();
    onSubmit?.();
  }

  return (
    <FieldFrame {...{ label, hideLabel, required, hint, warning, error, status, style, messageId }}>
      <View style={[styles.box, icon && styles.withIcon, focused && styles.focused, !!error && styles.invalid]}>
        {icon && <Icon name={icon} color="muted" size={20} />}
        <TextInput
          ref={ref}
          aria-label={label}
          {...{
            'aria-invalid': !!error,
            'aria-required': required,
            'aria-describedby': error || warning || hint ? messageId : undefined,
          }}
          placeholderTextColor={colors.muted}
          {...(!input.multiline && { ...STAY_ON_ENTER, onSubmitEditing: submit })}
          onFocus={() => {
            setFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          {...selecting}
          {...input}
          style={[styles.input, input.multiline && styles.multiline, input.readOnly && styles.readOnly]}
        />
        {/* With no label's line to sit on, it goes in the box: a new line would move what is about to be tapped. */}
        {hideLabel && status ? <View style={styles.unit}>{status}</View> : null}
        {unit ? (
          <Text color="muted" style={styles.unit}>
            {unit}
          </Text>
        ) : null}
        {!input.readOnly && trailing}
      </View>
      {!input.readOnly && below}
    </FieldFrame>
  );
}

/** Alone, it is the start of a number that is still to be typed. */
export const MINUS = '-';

export interface NumberFieldProps extends TextFieldProps {
  /** Gives the unit and the keypad. The action that takes the text parses it. */
  quantity?: Quantity;
}

export function NumberField({ quantity, ...props }: NumberFieldProps): ReactElement {
  // A phone's decimal keypad has no minus key.
  const signed = quantity?.min.startsWith('-');
  const changeSign = (): void => {
    if (props.value === '') props.onChangeText(MINUS);
    else pick(props, props.value.startsWith(MINUS) ? props.value.slice(1) : MINUS + props.value);
  };
  return (
    <TextField
      unit={quantity?.unit}
      inputMode={quantity?.step === '1' ? 'numeric' : 'decimal'}
      autoComplete="off"
      selectTextOnFocus={props.value !== MINUS}
      trailing={signed && <IconButton icon="sign" label="Change sign" onPress={changeSign} />}
      {...props}
    />
  );
}

export function SearchField(props: Omit<TextFieldProps, 'icon' | 'trailing'>): ReactElement {
  return (
    <TextField
      hideLabel
      icon="search"
      inputMode="search"
      autoCapitalize="none"
      autoCorrect={false}
      placeholder={props.label}
      trailing={
        props.value !== '' && (
          <IconButton icon="close" label="Clear" color="muted" onPress={() => props.onChangeText('')} />
        )
      }
      {...props}
    />
  );
}

export function pick({ onChangeText, onPick }: Pick<TextFieldProps, 'onChangeText' | 'onPick'>, text: string): void {
  onChangeText(text);
  onPick?.(text);
}

const useStyles = makeStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.fill,
  },
  withIcon: { paddingLeft: 12 },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.fail },
  input: {
    flex: 1,
    width: 0,
    minHeight: SIZE.target,
    paddingHorizontal: 12,
    fontSize: TYPE.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, paddingVertical: 12, textAlignVertical: 'top' },
  readOnly: { color: colors.muted },
  unit: { paddingRight: 12 },
}));
