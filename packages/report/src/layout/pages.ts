/** Sets a certificate on A4 pages: the head of the first page, the sections, and what every page repeats. */
import { joined } from '@airtest/domain';
import { factsOf, type Certificate } from '../content/certificate';
import { prune } from '../content/prune';
import type { Pace } from '../pace';
import { setBlocks } from './blocks';
import { INK, LINE, MUTED } from './colours';
import type { Design } from './design';
import { draftMark, qrCode } from './drawings';
import { flow, keptWithNext, spaced, under, type Slab } from './flow';
import { A4, moved, rule, stacked, type Item, type Page, type Stack } from './items';
import type { Issuer } from './themes/theme';

const QR_PT = 62;
const MARK = { w: 64, h: 58 };
const RUNNING_HEAD_PT = 24;
const IN_MASTHEAD = ['consultancy', 'consultancyAddress', 'contact', 'accreditation'];

export const pageLine = (page: number, pages: number): string => `Page ${page} of ${pages}`;

export const numberLine = ({ number, reference }: Certificate): string =>
  number ? `Certificate ${reference.replace('No.', 'no.')}` : 'DRAFT: not a certificate until it is issued';

function factValue(certificate: Certificate, wanted: string): string {
  return factsOf(certificate).find(({ id }) => id === wanted)?.value ?? '';
}

function issuerOf(certificate: Certificate): Issuer {
  const [name = '', address = '', contact = '', number] = IN_MASTHEAD.map((id) => factValue(certificate, id));
  return { name, address, contact, accreditation: number ? `Accreditation no. ${number}` : '' };
}

function titleOf(design: Design, certificate: Certificate): Stack {
  const { theme, width, accreditationMark: file } = design;
  if (!file) return theme.title(design, certificate, width);
  const title = theme.title(design, certificate, width - MARK.w - 12);
  const h = Math.max(title.h, MARK.h);
  const box = { x: width - MARK.w, y: (h - MARK.h) / 2, ...MARK };
  const mark: Item = { kind: 'picture', file, ...box, align: 'right', name: 'The accreditation mark' };
  return { h, items: [moved(0, (h - title.h) / 2, title.items), mark] };
}

function verdictOf(design: Design, { verdict, verifyUrl }: Certificate): Stack {
  const { theme, type, width, label } = design;
  if (!verifyUrl) return theme.verdict(design, verdict, width);
  const left = width - theme.codeInset - QR_PT;
  const panel = theme.verdict(design, verdict, left - 14);
  const h = Math.max(panel.h, QR_PT);
  const address = type.paragraph(`Check that this certificate is genuine: ${verifyUrl}`, label, width);
  return stacked({ h, items: [...panel.items, moved(left, (h - QR_PT) / 2, qrCode(verifyUrl, QR_PT))] }, 5, {
    h: address.h,
    items: [...address.items, { kind: 'link', url: verifyUrl, x: 0, y: 0, w: width, h: address.h }],
  });
}

function endMark({ type, width, body }: Design, { number }: Certificate): Slab {
  const text = number ? 'End of certificate' : 'End of draft';
  const style = { ...body, colour: MUTED, align: 'centre' } as const;
  const side = (width - type.width(text, style)) / 2 - 10;
  const items = [rule(0, 6, side, LINE), type.line(text, style, 0, 6, width), rule(width - side, 6, side, LINE)];
  return { h: 12, gap: 12, items };
}

function footerOf(design: Design, certificate: Certificate): Stack {
  const { type, width, label, footer, formCode } = design;
  const small = { ...label, size: label.size - 0.5 };
  return stacked(
    { h: 5, items: [rule(0, 0, width, LINE)] },
    type.paragraph(joined([footer, formCode]), small, width),
    type.paragraph(numberLine(certificate), { ...label, colour: INK }, width),
  );
}

function runningHead({ type, width, label }: Design, certificate: Certificate, site: string): Item[] {
  const outcome = `Outcome: ${certificate.verdict.word}`;
  const room = width - type.width(outcome, label) - 16;
  return [
    type.line(type.shortened(`${certificate.title} · ${site}`, label, room), label, 0, 5),
    type.line(outcome, { ...label, align: 'right' }, 0, 5, width),
  ];
}

async function sectionSlabs(design: Design, { sections }: Certificate, pace: Pace): Promise<Slab[]> {
  let slabs: Slab[] = [];
  for (const [i, { id, title, blocks }] of sections.entries()) {
    const heading = design.theme.heading(design, title, i + 1);
    const body = setBlocks(design, blocks);
    const continued = design.theme.heading(design, `${title} (continued)`, i + 1);
    // A page that held only signatures could be put behind any other certificate.
    if (id === 'signatures') slabs = keptWithNext(slabs);
    slabs = slabs.concat({ ...heading, gap: 16, keep: true }, under(continued, body));
    await pace('layout', (i + 1) / sections.length);
  }
  return slabs;
}

/** What a consultancy's own form has already shown, on the pages that come first. */
interface Earlier {
  pages: number;
  shown: ReadonlySet<string>;
}

export async function layOutPages(whole: Certificate, design: Design, pace: Pace, earlier?: Earlier): Promise<Page[]> {
  const { theme, type, margins, width, label, firstPage, nextPages } = design;
  // Nobody can know what a letterhead says, so on one the issuer stays among the facts.
  const masthead = firstPage ? undefined : theme.masthead(design, issuerOf(whole));
  const certificate = prune(whole, new Set([...(masthead ? IN_MASTHEAD : []), ...(earlier?.shown ?? [])]));
  const title = earlier ? { ...certificate, title: `${certificate.title} (continuation)` } : certificate;
  const head = stacked(masthead, titleOf(design, title), 12, verdictOf(design, certificate));
  const slabs = [
    head,
    ...spaced(9, setBlocks(design, certificate.lead)),
    ...(await sectionSlabs(design, certificate, pace)),
  ];

  const footer = footerOf(design, certificate);
  const foot = A4.h - margins.bottom - footer.h;
  const bottom = foot - 10;
  const columns = flow(
    [...keptWithNext(slabs), endMark(design, certificate)],
    { top: margins.firstTop, bottom },
    { top: margins.top + RUNNING_HEAD_PT, bottom },
  );

  const before = earlier?.pages ?? 0;
  const heading = moved(0, margins.top, runningHead(design, certificate, factValue(whole, 'site')));
  return columns.map((column, i) => {
    const paper = i === 0 ? firstPage : nextPages;
    const ground: Item[] = paper ? [{ kind: 'picture', ...paper, x: 0, y: 0, ...A4, name: 'The letterhead' }] : [];
    const count = pageLine(before + i + 1, before + columns.length);
    const counter = type.line(count, { ...label, colour: INK, align: 'right' }, 0, footer.h - label.size * 0.66, width);
    const text = [...(i > 0 ? [heading] : []), ...column, moved(0, foot, [...footer.items, counter])];
    const items = [
      ...(firstPage || nextPages ? ground : theme.ornament(design)),
      moved(margins.left, 0, text),
      ...(certificate.number ? [] : [draftMark(type, A4)]),
    ];
    return { ...A4, items };
  });
}
