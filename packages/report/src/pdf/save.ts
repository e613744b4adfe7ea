import { PDFName, PDFObject, PDFRawStream, type PDFDocument } from '@cantoo/pdf-lib';

const encoder = new TextEncoder();
const OPEN = encoder.encode('\nstream\n');
const CLOSE = encoder.encode('\nendstream');

/** The library copies a stream a byte at a time, which for photographs is most of the work where there is no JIT. */
class BlockCopiedStream extends PDFObject {
  constructor(private readonly stream: PDFRawStream) {
    super();
  }

  override sizeInBytes(): number {
    return this.stream.sizeInBytes();
  }

  override copyBytesInto(buffer: Uint8Array, start: number): number {
    let offset = start + this.stream.dict.copyBytesInto(buffer, start);
    for (const part of [OPEN, this.stream.contents, CLOSE]) {
      buffer.set(part, offset);
      offset += part.length;
    }
    return offset - start;
  }
}

export async function save(document: PDFDocument): Promise<Uint8Array> {
  await document.flush();
  const { context, catalog } = document;
  // Saving reads the metadata back, so that stream stays as it is.
  const metadata = catalog.get(PDFName.of('Metadata'));
  for (const [ref, object] of context.enumerateIndirectObjects())
    if (object instanceof PDFRawStream && ref !== metadata) context.assign(ref, new BlockCopiedStream(object));
  return document.save({ useObjectStreams: false, objectsPerTick: 400 });
}
