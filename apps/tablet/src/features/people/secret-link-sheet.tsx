import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { useWorkspace } from '../../data';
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

  async function copy(): Promise<void> {
    if (!(await setStringAsync(link))) throw new Error('The link could not be copied. Select it and copy it yourself.');
    setCopied(true);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            label={copied ? 'Copied' : 'Copy link'}
            icon={copied ? 'check' : 'copy'}
            variant="primary"
            onPress={copy}
          />
          <Button label="Done" variant="plain" onPress={onClose} />
        </>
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
