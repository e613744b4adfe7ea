import { setStringAsync } from 'expo-clipboard';
import { useRef, useState, type ReactElement } from 'react';
import { View, type ViewInstance } from 'react-native';
import { useWorkspace } from '../../data';
import { useEntryFocus } from '../../platform/focus';
import { Button, makeStyles, RADIUS, Sheet, Text } from '../../ui';

interface SecretLinkSheetProps {
  title: string;
  /** Who to give it to, and what it does. */
  message: string;
  path: string;
  onClose(): void;
}

/** The server keeps only a hash of such a link, so this is the one time that it can be shown. */
export function SecretLinkSheet({ title, message, path, onClose }: SecretLinkSheetProps): ReactElement {
  const styles = useStyles();
  const link = useWorkspace().serverUrl + path;
  const [copied, setCopied] = useState(false);
  // On Close, a second press of the Enter that made the link would throw it away.
  const buttons = useRef<ViewInstance>(null);
  useEntryFocus(buttons, { orButton: true });

  async function copy(): Promise<void> {
    if (!(await setStringAsync(link))) throw new Error('The link could not be copied. Select it and copy it yourself.');
    setCopied(true);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <View ref={buttons} style={{ gap: 8 }}>
          <Button
            label={copied ? 'Copied' : 'Copy link'}
            icon={copied ? 'check' : 'copy'}
            variant="primary"
            onPress={copy}
          />
          <Button label="Done" variant="plain" onPress={onClose} />
        </View>
      }
    >
      <Text>{message}</Text>
      <Text selectable variant="caption" style={styles.link}>
        {link}
      </Text>
      <Text variant="caption" color="muted">
        It is shown only now. If it is lost, make another.
      </Text>
    </Sheet>
  );
}

const useStyles = makeStyles((colors) => ({
  link: { padding: 12, borderRadius: RADIUS.control, backgroundColor: colors.fill },
}));
