import { useRef, type ComponentRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import type { KeyListenerComponent } from './types';

/** React Native gives a hardware keyboard to text inputs alone, so an unseen one holds the focus. It hears no arrows. */
export const KeyListener: KeyListenerComponent = ({ onKey }) => {
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const heardUpTo = useRef(0);
  function typed(text: string): void {
    if (text.length < heardUpTo.current) onKey('Backspace');
    for (const key of text.slice(heardUpTo.current)) onKey(key);
    heardUpTo.current = text.length;
  }
  return (
    <TextInput
      ref={input}
      aria-hidden
      autoFocus
      caretHidden
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      onChangeText={typed}
      onSubmitEditing={() => onKey('Enter')}
      onBlur={() => input.current?.focus()}
      style={styles.unseen}
    />
  );
};

const styles = StyleSheet.create({ unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 } });
