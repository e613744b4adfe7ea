import type { FileRef } from '@airtest/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Loaded, RADIUS } from '../../ui';
import { PdfViewer, usePdf } from '../certificate';

export function StoredPdf({ file, label }: { file: FileRef; label: string }): ReactElement {
  return (
    <View style={styles.frame}>
      <Loaded query={usePdf(file)}>{(bytes) => <PdfViewer bytes={bytes} label={label} />}</Loaded>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', borderTopLeftRadius: RADIUS.group, borderTopRightRadius: RADIUS.group },
});
