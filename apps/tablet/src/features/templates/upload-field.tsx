import type { FileRef } from '@airtest/domain';
import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useFileUri } from '../../data';
import { Button, FieldFrame, Inline, messageOf, RADIUS } from '../../ui';

interface UploadFieldProps {
  label: string;
  hint: string;
  held: boolean;
  /** Shown above the buttons. */
  picture?: FileRef;
  /** A rejection is shown beside the field. */
  onUpload(): Promise<unknown>;
  onRemove?: () => unknown;
}

export function UploadField({ label, hint, held, picture, onUpload, onRemove }: UploadFieldProps): ReactElement {
  const [error, setError] = useState<string>();
  const { uri } = useFileUri(picture);
  const verb = held ? 'Replace' : 'Upload';
  const upload = async (): Promise<void> => {
    setError(undefined);
    await onUpload().catch((refusal: unknown) => setError(messageOf(refusal)));
  };
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      {uri && (
        <View style={styles.paper}>
          <Image source={{ uri }} alt={label} accessibilityLabel={label} resizeMode="contain" style={styles.picture} />
        </View>
      )}
      <Inline wrap>
        <Button label={verb} name={`${verb} ${label.toLowerCase()}`} icon="upload" onPress={upload} />
        {held && onRemove && (
          <Button label="Remove" name={`Remove ${label.toLowerCase()}`} variant="plain" onPress={onRemove} />
        )}
      </Inline>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // Artwork is made for white paper, whatever the app's theme.
  paper: { alignSelf: 'flex-start', padding: 12, borderRadius: RADIUS.control, backgroundColor: '#FFFFFF' },
  picture: { width: 180, height: 56 },
});
