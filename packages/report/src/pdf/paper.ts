/** A consultancy's own PDF: its letterhead or its blank form. */
import { Refusal, TEMPLATE_LIMITS } from '@airtest/domain';
import { EncryptedPDFError, PDFDocument, PDFName, type PDFPage, type PDFRef } from '@cantoo/pdf-lib';

/** Something to draw, with the matrix that maps it upright onto a square of side 1. */
export interface Embedded {
  ref: PDFRef;
  w: number;
  h: number;
  matrix: number[];
}

export async function openPaper(bytes: Uint8Array): Promise<PDFDocument> {
  const paper = await PDFDocument.load(bytes, { updateMetadata: false, throwOnInvalidObject: true });
  // Only a page's own content is drawn, and a fillable form keeps the outlines of its boxes apart from that.
  if (paper.catalog.getAcroForm()) paper.getForm().flatten();
  return paper;
}

export async function embedPaperPage(document: PDFDocument, page: PDFPage): Promise<Embedded> {
  page.node.delete(PDFName.of('Annots'));
  if (!page.node.Contents()) page.pushOperators();
  const { x, y, width, height } = page.getCropBox();
  const box = { left: x, bottom: y, right: x + width, top: y + height };
  const embedded = await document.embedPage(page, box);
  await embedded.embed();
  const quarters = (((page.getRotation().angle / 90) % 4) + 4) % 4;
  const [u, v] = [1 / width, 1 / height];
  const upright = [
    [u, 0, 0, v, 0, 0],
    [0, -u, v, 0, 0, 1],
    [-u, 0, 0, -v, 1, 1],
    [0, u, -v, 0, 1, 0],
  ];
  const [w, h] = quarters % 2 ? [height, width] : [width, height];
  return { ref: embedded.ref, w, h, matrix: upright[quarters]! };
}

/** The producer of a PDF that holds only a picture, and so nothing that PDF/A forbids. */
export const PICTURE_PAPER = 'airtest letterhead';

/** Wraps a PNG letterhead as a PDF. Decoding it takes seconds on a tablet, and this way it is done only once. */
export async function paperOfPng(bytes: Uint8Array): Promise<Uint8Array> {
  const paper = await PDFDocument.create({ updateMetadata: false });
  paper.setProducer(PICTURE_PAPER);
  const picture = await paper.embedPng(bytes);
  paper.addPage([picture.width, picture.height]).drawImage(picture);
  return paper.save();
}

const PAGE_SIDE_PT = { min: 280, max: 1200 };

async function pageSizes(bytes: Uint8Array): Promise<{ w: number; h: number }[]> {
  const pages = (await openPaper(bytes)).getPages();
  if (pages.length > TEMPLATE_LIMITS.formPages)
    throw new Refusal(`This PDF has ${pages.length} pages. The most is ${TEMPLATE_LIMITS.formPages}.`);
  const trial = await PDFDocument.create();
  const sizes = [];
  for (const page of pages) sizes.push(await embedPaperPage(trial, page));
  if (sizes.length === 0) throw new Error('No pages');
  if (sizes.some(({ w, h }) => Math.min(w, h) < PAGE_SIDE_PT.min || Math.max(w, h) > PAGE_SIDE_PT.max))
    throw new Refusal('The pages of this PDF are smaller than A6 or larger than A3. Save it again at A4.');
  return sizes.map(({ w, h }) => ({ w, h }));
}

/** The size of each page of an upload, having proved that it can be drawn on. Otherwise it is refused with the reason. */
export async function inspectPaper(bytes: Uint8Array): Promise<{ w: number; h: number }[]> {
  const mentions = (word: string, part: Uint8Array): boolean => String.fromCharCode(...part).includes(word);
  const damaged = new Refusal('This PDF is damaged and cannot be read. Save or scan it again.');
  if (!mentions('%PDF-', bytes.subarray(0, 1024))) throw new Refusal('This file is not a PDF.');
  if (!mentions('%%EOF', bytes.subarray(-1024))) throw damaged;
  try {
    return await pageSizes(bytes);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    // To a strict reading, encrypted objects are just broken ones. A lenient reading gets as far as the cause.
    const cause: unknown = await PDFDocument.load(bytes).catch((lenient: unknown) => lenient);
    if (cause instanceof EncryptedPDFError)
      throw new Refusal('This PDF is encrypted. Save a copy without a password or restrictions, and upload that.');
    throw damaged;
  }
}
