import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View, type ViewInstance } from 'react-native';
import { arrowGroup, arrowMember, focusWithin, isByTouch } from '../../platform/focus';
import { Chip, Inline, TextField, type TextFieldProps } from '../../ui';

interface SuggestingFieldProps extends TextFieldProps {
  /** What the suggestions are, for a screen reader. */
  listLabel: string;
  suggestions: { text: string; use(): void }[];
}

/**
 * A field with suggestions under it, which the down arrow reaches. Tab passes them by: someone typing on into the next
 * field would choose one with their first space.
 */
export function SuggestingField({ listLabel, suggestions, ...field }: SuggestingFieldProps): ReactElement {
  const whole = useRef<ViewInstance>(null);
  const list = useRef<ViewInstance>(null);
  const [entered, setEntered] = useState(false);
  useEffect(() => void (entered && focusWithin(list)), [entered]);

  return (
    <View ref={whole} style={{ gap: 8 }}>
      <TextField
        autoComplete="off"
        autoCapitalize="words"
        {...field}
        onFocus={() => setEntered(false)}
        onKeyPress={({ nativeEvent }) => setEntered(nativeEvent.key === 'ArrowDown' && suggestions.length > 0)}
      />
      {suggestions.length > 0 && (
        <View ref={list} role="group" aria-label={listLabel} {...arrowGroup()}>
          <Inline wrap>
            {suggestions.map(({ text, use }, index) => (
              <Chip
                key={index}
                label={text}
                icon="history"
                tone="accent"
                {...arrowMember(entered && index === 0)}
                onPress={() => {
                  use();
                  if (!isByTouch()) focusWithin(whole);
                }}
              />
            ))}
          </Inline>
        </View>
      )}
    </View>
  );
}
