/** Runs in the viewer's web view, which can be handed only text, so bytes arrive as base64 and a part at a time. */
import { toByteArray } from 'base64-js';
import { getDocument, PDFDataRangeTransport, type PDFDocumentLoadingTask } from 'pdfjs-dist/legacy/build/pdf.mjs';
// A web view has no address from which to start a worker. Imported, it runs on the page's own thread.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

export interface PdfSource {
  /** Changes when the file does. */
  version: number;
  length: number;
  readRange(version: number, begin: number, end: number): Promise<string | null>;
  /** One of pdf.js's own decoders, which scanned forms need. */
  readDecoder(filename: string): Promise<string>;
}

export function openPdf({ version, length, readRange, readDecoder }: PdfSource): PDFDocumentLoadingTask {
  class Parts extends PDFDataRangeTransport {
    override requestDataRange(begin: number, end: number): void {
      void readRange(version, begin, end).then((part) => part && this.onDataRange(begin, toByteArray(part)));
    }
  }
  class Decoders {
    async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
      return toByteArray(await readDecoder(filename));
    }
  }
  return getDocument({
    range: new Parts(length, null),
    disableAutoFetch: true,
    disableStream: true,
    BinaryDataFactory: Decoders,
    isEvalSupported: false,
    isImageDecoderSupported: true,
    verbosity: 0,
  });
}
