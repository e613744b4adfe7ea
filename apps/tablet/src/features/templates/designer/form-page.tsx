import type { FormTemplate } from '@airtest/domain';
import { useEffect, useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { Pressable, ScrollView, StyleSheet, View, type ViewInstance } from 'react-native';
import { useWorkspace } from '../../../data';
import { ErrorState, makeStyles, RADIUS } from '../../../ui';
import { PdfPage } from '../../certificate';

const PAD_PX = 12;

interface FormPageProps {
  form: FormTemplate;
  page: number;
  sheet: RefObject<ViewInstance | null>;
  /** A tap on bare paper, in the window's pixels. */
  onTap(at: { x: number; y: number }): void;
  children(scale: number): ReactNode;
}

/** One page of the blank form, as wide as there is room for, with the boxes over it. */
export function FormPage({ form: { file, pages }, page, sheet, onTap, children }: FormPageProps): ReactElement {
  const styles = useStyles();
  const { files } = useWorkspace();
  const [blank, setBlank] = useState<{ bytes?: Uint8Array; error?: unknown }>({});
  const [width, setWidth] = useState(0);
  const size = pages[page]!;

  useEffect(() => {
    files.read(file).then(
      (bytes) => setBlank({ bytes }),
      (error: unknown) => setBlank({ error }),
    );
  }, [files, file]);

  if (blank.error) return <ErrorState title="The blank form could not be opened" error={blank.error} />;
  return (
    <ScrollView tabIndex={0} style={styles.desk} contentContainerStyle={styles.margin}>
      <View
        ref={sheet}
        role="group"
        aria-label={`Page ${page + 1} of the form`}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[styles.sheet, { aspectRatio: size.w / size.h }]}
      >
        {blank.bytes && <PdfPage bytes={blank.bytes} page={page} />}
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={({ nativeEvent }) => onTap({ x: nativeEvent.pageX, y: nativeEvent.pageY })}
        />
        {width > 0 && children(width / size.w)}
      </View>
    </ScrollView>
  );
}

const useStyles = makeStyles((colors) => ({
  desk: { flex: 1, borderRadius: RADIUS.group, backgroundColor: colors.line, outlineOffset: -2 },
  margin: { padding: PAD_PX },
  sheet: { width: '100%', overflow: 'hidden', backgroundColor: '#FFFFFF' },
}));
