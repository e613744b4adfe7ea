import { Refusal, type FileRef } from '@airtest/domain';
import { JpegEmbedder, type PDFDocument } from '@cantoo/pdf-lib';
import type { PictureItem } from '../layout/items';
import { embedPaperPage, openPaper, PICTURE_PAPER, type Embedded } from './paper';

export type ReadFile = (file: FileRef) => Promise<Uint8Array>;

const UNIT = [1, 0, 0, 1, 0, 0];
const READ_AHEAD = 8;

const keyOf = ({ file, page = 0 }: PictureItem): string => `${file}#${page}`;

/** The photographs, logos and stationery of one document, each embedded once. */
export class Pictures {
  /** False once something is drawn that PDF/A may not allow: CMYK, or a PDF made elsewhere. */
  archival = true;
  private readonly embedded = new Map<string, Embedded>();

  constructor(private readonly document: PDFDocument) {}

  async embedAll(items: PictureItem[], readFile: ReadFile, onEach: (done: number) => Promise<void>): Promise<void> {
    const distinct = [...new Map(items.map((item) => [keyOf(item), item])).values()];
    for (let first = 0; first < distinct.length; first += READ_AHEAD) {
      const batch = distinct.slice(first, first + READ_AHEAD);
      const reads = await Promise.allSettled(batch.map(({ file }) => readFile(file)));
      for (const [i, item] of batch.entries()) {
        const read = reads[i]!;
        if (read.status === 'rejected') throw new Refusal(`${item.name} is missing, so the PDF cannot be made.`);
        const picture = await this.embed(item, read.value).catch(() => {
          throw new Refusal(`${item.name} is damaged, so the PDF cannot be made.`);
        });
        this.embedded.set(keyOf(item), picture);
        await onEach((first + i + 1) / distinct.length);
      }
    }
  }

  get(item: PictureItem): Embedded {
    return this.embedded.get(keyOf(item))!;
  }

  private async embed({ file, page = 0 }: PictureItem, bytes: Uint8Array): Promise<Embedded> {
    if (file.endsWith('.pdf')) {
      const paper = await openPaper(bytes);
      if (paper.getProducer() !== PICTURE_PAPER) this.archival = false;
      return embedPaperPage(this.document, paper.getPage(page));
    }
    if (file.endsWith('.png')) {
      const { ref, width, height } = await this.document.embedPng(bytes);
      return { ref, w: width, h: height, matrix: UNIT };
    }
    const jpeg = await JpegEmbedder.for(bytes);
    if (jpeg.colorSpace === 'DeviceCMYK') this.archival = false;
    return { ref: await jpeg.embedIntoContext(this.document.context), w: jpeg.width, h: jpeg.height, matrix: UNIT };
  }
}
