import { AFRelationship, PDFDocument, PDFHexString, PDFName, PDFString, type PDFPage } from '@cantoo/pdf-lib';
import { placed, type Page } from '../layout/items';
import type { Pace } from '../pace';
import type { Faces } from './face';
import { Painter } from './painter';
import { Pictures, type ReadFile } from './pictures';
import { save } from './save';

interface Manuscript {
  pages: Page[];
  faces: Faces;
  title: string;
  author: string;
  /** A UUID. With the date, it stands in for the random id and the clock, so that the bytes are always the same. */
  id: string;
  date: Date;
  resultsJson: string;
}

const PRINTABLE = 4;

function addLinks(target: PDFPage, page: Page): void {
  const { context } = target.doc;
  for (const { x, y, w, h, url } of placed(page.items, 'link')) {
    const action = { S: 'URI', URI: PDFString.of(url.replace(/[()\\]|[^!-~]+/g, escapeInUrl)) };
    const rect = [x, page.h - y - h, x + w, page.h - y].map(Math.round);
    const link = context.obj({
      Type: 'Annot',
      Subtype: 'Link',
      Rect: rect,
      Border: [0, 0, 0],
      F: PRINTABLE,
      A: action,
    });
    target.node.addAnnot(context.register(link));
  }
}

const escapeInUrl = (part: string): string => (/[()\\]/.test(part) ? `\\${part}` : encodeURIComponent(part));

async function describe(document: PDFDocument, { title, author, id, date, resultsJson }: Manuscript): Promise<void> {
  // XMP holds whole seconds and no control characters, and must agree with the information dictionary.
  const when = new Date(Math.floor(date.getTime() / 1000) * 1000);
  const plain = (text: string): string => text.replace(/[\p{Cc}\s]+/gu, ' ');
  document.setTitle(plain(title), { showInWindowTitleBar: true });
  document.setAuthor(plain(author));
  document.setProducer('airtest');
  document.setLanguage('en-GB');
  document.setCreationDate(when);
  document.setModificationDate(when);
  const fileId = PDFHexString.of(id.replace(/[^0-9a-f]/gi, ''));
  document.context.trailerInfo.ID = document.context.obj([fileId, fileId]);
  await document.attach(new TextEncoder().encode(resultsJson), 'results.json', {
    mimeType: 'application/json',
    description: 'The results shown on this certificate',
    creationDate: when,
    modificationDate: when,
    afRelationship: AFRelationship.Data,
  });
}

export async function writePdf(manuscript: Manuscript, readFile: ReadFile, pace: Pace): Promise<Uint8Array> {
  const { pages, faces } = manuscript;
  const document = await PDFDocument.create({ updateMetadata: false });
  const pictures = new Pictures(document);
  const shown = pages.flatMap((page) => placed(page.items, 'picture'));
  await pictures.embedAll(shown, readFile, (done) => pace('pictures', done));

  const painter = new Painter(document.context, faces, pictures);
  for (const [i, page] of pages.entries()) {
    const target = document.addPage([page.w, page.h]);
    addLinks(target, page);
    const { contents, resources } = painter.paint(page);
    target.node.set(PDFName.of('Contents'), contents);
    target.node.set(PDFName.of('Resources'), resources);
    await pace('pages', (i + 1) / pages.length);
  }
  painter.embedFonts();
  await describe(document, manuscript);
  if (pictures.archival) document.convertToPDFA({ conformance: '3B' });
  await pace('saving', 0);
  const bytes = await save(document);
  await pace('saving', 1);
  return bytes;
}
