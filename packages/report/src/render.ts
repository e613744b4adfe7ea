import type { Snapshot } from '@airtest/domain';
import type { Certificate } from './content/certificate';
import { compose } from './content/compose';
import { resultsJson } from './content/results-json';
import type { ReadFont } from './fonts';
import { layOutForm } from './form/form-pages';
import { designOf, typefaceOf } from './layout/design';
import type { Page } from './layout/items';
import { layOutPages } from './layout/pages';
import { Typesetter } from './layout/typesetter';
import { pacer, type Pace } from './pace';
import { writePdf } from './pdf/document';
import { openFaces } from './pdf/face';
import type { ReadFile } from './pdf/pictures';

export interface RenderOptions {
  readFile: ReadFile;
  readFont: ReadFont;
  /** From 0 to 1. */
  onProgress?: (done: number) => void;
}

interface Typeset {
  certificate: Certificate;
  pages: Page[];
  type: Typesetter;
}

export async function typeset(snapshot: Snapshot, readFont: ReadFont, pace: Pace = pacer()): Promise<Typeset> {
  const { template } = snapshot;
  const type = new Typesetter(await openFaces(typefaceOf(template), readFont));
  const certificate = compose(snapshot);
  const design = designOf(snapshot, type);
  const pages =
    template.kind === 'form'
      ? await layOutForm(certificate, template, design, pace)
      : await layOutPages(certificate, design, pace);
  return { certificate, pages, type };
}

/** The certificate as a PDF. One snapshot always gives the same bytes. A missing or damaged file is refused by name. */
export async function renderCertificate(snapshot: Snapshot, options: RenderOptions): Promise<Uint8Array> {
  const { issue, content, consultancy } = snapshot;
  const pace = pacer(options.onProgress);
  const { certificate, pages, type } = await typeset(snapshot, options.readFont, pace);
  const manuscript = {
    pages,
    faces: type.faces,
    title: `${certificate.title}, ${certificate.reference}`,
    author: consultancy.name,
    id: issue?.reportId ?? content.id,
    date: new Date(issue?.issuedAt ?? content.test.startedAt),
    resultsJson: resultsJson(certificate),
  };
  return writePdf(manuscript, options.readFile, pace);
}

/** The characters on the certificate that its typeface lacks. Each would print as a question mark. */
export async function missingGlyphs(snapshot: Snapshot, readFont: ReadFont): Promise<string[]> {
  return [...(await typeset(snapshot, readFont)).type.missing];
}
