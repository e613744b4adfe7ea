import type { FileRef } from '@airtest/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '../../data';
import { Loaded, RADIUS } from '../../ui';
import { PdfViewer } from '../certificate';

/** A PDF's bytes, from the device or else the server. They are large, so they are let go once no screen needs them. */
export function usePdf(file: FileRef): UseQueryResult<Uint8Array> {
  const { files } = useWorkspace();
  return useQuery({ queryKey: ['pdf', file], queryFn: () => files.read(file), staleTime: Infinity, gcTime: 0 });
}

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
