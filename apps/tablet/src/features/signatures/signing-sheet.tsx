import { formatInstant, PAD, type Ink, type SignatureForm } from '@airtest/domain';
import { useRef, useState, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useRecord, useWorkspace } from '../../data';
import { useScrollerStop } from '../../platform/focus';
import { Button, Column, Inline, Sheet, Text, TextField, useForm, useLayout } from '../../ui';
import { SignaturePad } from './signature-pad';

/** What the sheet's title, footer and margins, and the pad's label and buttons, take of the screen's height. */
const AROUND_PAD_PX = { short: 190, tall: 300 };
const LEAST_PAD_PX = 116;

interface SigningSheetProps {
  title: string;
  /** The signer is the signed-in user, so their name is filled in and their signature on file is offered. */
  byUser?: boolean;
  /** Another signer's name, where it is known. */
  name?: string;
  /** Stores the signature. A refusal of `name` or `ink` is shown beside it; otherwise the sheet closes. */
  onSign(form: SignatureForm): Promise<void>;
  onClose(): void;
  /** What the signer is signing for. */
  children?: ReactNode;
}

export function SigningSheet({ title, byUser, name = '', onSign, onClose, children }: SigningSheetProps): ReactElement {
  const { user, actor } = useWorkspace();
  const onFile = useRecord('profile', user.id)?.signature;
  const { width, height } = useWindowDimensions();
  const { short } = useLayout();
  const [openedAt] = useState(() => actor.now());
  const form = useForm({ name: byUser ? user.name : name, ink: [] as Ink }, (values) => onSign(values).then(onClose));
  const { ink } = form.values;
  const words = useRef<ComponentRef<typeof ScrollView>>(null);
  useScrollerStop(words);
  const sideBySide = width > height;
  const padWidthPx = (Math.max(LEAST_PAD_PX, height - AROUND_PAD_PX[short ? 'short' : 'tall']) * PAD.w) / PAD.h;
  const padActions = (
    <Inline style={styles.padActions}>
      {byUser && onFile ? (
        <Button
          label="Use my signature on file"
          variant="plain"
          style={styles.onFile}
          onPress={() => form.set({ ink: onFile })}
        />
      ) : (
        !short && (
          <Text variant="caption" color="muted">
            Sign with a finger or a pen.
          </Text>
        )
      )}
      <Button label="Clear" variant="plain" disabled={ink.length === 0} onPress={() => form.set({ ink: [] })} />
    </Inline>
  );
  const nameField = (
    <TextField
      label="Name"
      hideLabel={short}
      placeholder={short ? 'Name' : undefined}
      autoCapitalize="words"
      autoComplete="off"
      {...form.field('name')}
      onSubmit={ink.length > 0 ? form.submit : undefined}
    />
  );
  const saveButton = <Button label="Save signature" variant="primary" busy={form.busy} onPress={form.submit} />;

  return (
    <Sheet
      title={title}
      subtitle={formatInstant(openedAt)}
      width="wide"
      scroll={false}
      dirty={form.dirty}
      onClose={onClose}
      footer={
        short ? (
          <Inline>
            <Column grow>{nameField}</Column>
            {padActions}
            {saveButton}
          </Inline>
        ) : (
          saveButton
        )
      }
    >
      {/* The pad stays out of the scrolling part, which on a device would take its strokes for a scroll. */}
      <View style={[styles.body, sideBySide && styles.sideBySide]}>
        <ScrollView ref={words} keyboardShouldPersistTaps="handled" style={sideBySide && styles.words}>
          <Column>
            {children}
            {!short && nameField}
          </Column>
        </ScrollView>
        <Column gap={4} style={sideBySide && [styles.pad, { maxWidth: padWidthPx }]}>
          <SignaturePad {...form.choice('ink')} />
          {!short && padActions}
        </Column>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: { flexShrink: 1, gap: 16 },
  sideBySide: { flexDirection: 'row', gap: 24 },
  words: { flexBasis: 0, flexGrow: 1 },
  pad: { flexBasis: 0, flexGrow: 2 },
  padActions: { justifyContent: 'space-between' },
  onFile: { flexShrink: 1 },
});
