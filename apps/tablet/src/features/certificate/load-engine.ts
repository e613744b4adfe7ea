import type { FileRef, Snapshot } from '@airtest/domain';

export const loadEngine = (): Promise<typeof import('./engine')> => import('./engine');

/** The certificate as a PDF. `onProgress` runs from 0 to 1. */
export async function renderSnapshot(
  files: { read(file: FileRef): Promise<Uint8Array> },
  snapshot: Snapshot,
  onProgress?: (done: number) => void,
): Promise<Uint8Array> {
  const { renderCertificate, readFont } = await loadEngine();
  return renderCertificate(snapshot, { readFile: (file) => files.read(file), readFont, onProgress });
}

/** The characters on the certificate that its typeface lacks. Each would print as a question mark. */
export async function missingGlyphs(snapshot: Snapshot): Promise<string[]> {
  const engine = await loadEngine();
  return engine.missingGlyphs(snapshot, engine.readFont);
}
