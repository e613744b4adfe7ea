import type { Photo } from '@airtest/domain';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View, type ViewProps } from 'react-native';
import { useFileUri } from '../../data';
import { Icon, makeStyles, Text } from '../../ui';

interface PhotoImageProps {
  photo: Photo;
  fit: 'cover' | 'contain';
  style: ViewProps['style'];
}

/** Its description is always beside it, so the picture itself is not announced. */
export function PhotoImage({ photo, fit, style }: PhotoImageProps): ReactElement {
  const styles = useStyles();
  const { uri, missing } = useFileUri(photo.file);
  return (
    <View style={[styles.frame, style]}>
      {uri && (
        <Image source={{ uri }} aria-hidden resizeMode={fit} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      )}
      {missing && (
        <>
          <Icon name="warning" color="warn" />
          <Text variant="caption" color="warn" align="center" style={styles.missing}>
            This photo is not on this device
          </Text>
        </>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  missing: { paddingHorizontal: 12 },
  frame: { alignItems: 'center', justifyContent: 'center', gap: 4, overflow: 'hidden', backgroundColor: colors.fill },
}));
