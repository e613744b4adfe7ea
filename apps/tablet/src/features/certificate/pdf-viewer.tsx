import { fromByteArray } from 'base64-js';
import jbig2 from 'pdfjs-dist/wasm/jbig2.wasm';
import openjpeg from 'pdfjs-dist/wasm/openjpeg.wasm';
import { lazy, Suspense, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { readAsset } from '../../platform/assets';
import type { BundledFile } from '../../platform/assets/types';
import { Loading, makeStyles, RADIUS, useColors } from '../../ui';
import { ZoomButtons } from './zoom';

const PdfPages = lazy(() => import('./pdf-pages'));

const DECODERS: Record<string, BundledFile> = { 'jbig2.wasm': jbig2, 'openjpeg.wasm': openjpeg };

let versions = 0;

async function readDecoder(filename: string): Promise<string> {
  const file = DECODERS[filename];
  if (!file) throw new Error(`${filename} is not part of the app.`);
  return fromByteArray(await readAsset(file));
}

function Pages({ bytes, ...view }: { bytes: Uint8Array; label: string; zoom: number; only?: number }): ReactElement {
  const colors = useColors();
  const source = useMemo(() => {
    const version = ++versions;
    const readRange = async (wanted: number, begin: number, end: number): Promise<string | null> =>
      wanted === version ? fromByteArray(bytes.subarray(begin, end)) : null;
    return { version, length: bytes.length, readRange, readDecoder };
  }, [bytes]);
  return (
    <Suspense fallback={<Loading label="Opening the PDF" />}>
      <PdfPages {...source} {...view} ground={colors.line} ink={colors.text} dom={{ scrollEnabled: false }} />
    </Suspense>
  );
}

/** A PDF's pages, scrolling within whatever room it is given. It keeps its place when `bytes` changes. */
export function PdfViewer({ bytes, label }: { bytes: Uint8Array; label: string }): ReactElement {
  const styles = useStyles();
  const [zoom, setZoom] = useState(1);
  return (
    <View style={styles.viewer}>
      <Pages bytes={bytes} label={label} zoom={zoom} />
      <ZoomButtons zoom={zoom} onChange={setZoom} />
    </View>
  );
}

/** One page, from 0, filling its parent and taking no touches. */
export function PdfPage({ bytes, page }: { bytes: Uint8Array; page: number }): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <Pages bytes={bytes} label="" zoom={1} only={page + 1} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  viewer: { flex: 1, minHeight: 140, borderRadius: RADIUS.group, overflow: 'hidden', backgroundColor: colors.line },
}));
