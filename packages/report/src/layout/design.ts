/** A template, resolved into the measurements and styles that the layout reads. */
import {
  DEFAULT_COLUMNS,
  joined,
  PT_PER_MM as MM,
  type ColumnId,
  type FileRef,
  type Layout,
  type Snapshot,
  type Stationery,
  type Template,
  type Titled,
  type Typeface,
} from '@airtest/domain';
import { INK, legible, MUTED } from './colours';
import { A4, type TextStyle } from './items';
import { boxed } from './themes/boxed';
import { classic } from './themes/classic';
import { modern } from './themes/modern';
import type { Theme } from './themes/theme';
import type { Typesetter } from './typesetter';

const THEMES: Record<Layout, Theme> = { modern, classic, boxed };

export interface Design {
  theme: Theme;
  type: Typesetter;
  /** The brand's colour as given, for rules and bands, and darkened as need be for text. */
  brand: string;
  accent: string;
  body: TextStyle;
  label: TextStyle;
  leading: number;
  margins: { firstTop: number; top: number; bottom: number; left: number };
  /** The width of the text, and the height that any page has for it. */
  width: number;
  room: number;
  columns: Titled<ColumnId>[];
  photosAcross: number;
  logo?: FileRef;
  accreditationMark?: FileRef;
  firstPage?: Stationery;
  nextPages?: Stationery;
  footer: string;
  formCode: string;
}

/** The most that the running head and the footer take of a page. */
const FURNITURE_PT = 90;

const themeOf = (template: Template): Theme => THEMES[template.kind === 'form' ? 'boxed' : template.layout];

export const typefaceOf = (template: Template): Typeface =>
  template.kind === 'whiteLabel' ? themeOf(template).typeface : template.typeface;

/** Sizes at which the typefaces look equally large. */
const BODY_PT: Record<Typeface, number> = { sourceSans: 9.5, sourceSerif: 9.25, arimo: 8.5, carlito: 9.5 };

export function designOf(
  { template, consultancy, accredited }: Pick<Snapshot, 'template' | 'consultancy' | 'accredited'>,
  type: Typesetter,
): Design {
  const theme = themeOf(template);
  const house = template.kind === 'house' ? template : undefined;
  const { firstTop, top, bottom, left, right } = house?.marginsMm ?? theme.marginsMm;
  const size = BODY_PT[typefaceOf(template)];
  return {
    theme,
    type,
    brand: template.colour,
    accent: legible(template.colour),
    body: { size, colour: INK },
    label: { size: size - 1.25, colour: MUTED },
    leading: 12.25,
    margins: { firstTop: firstTop * MM, top: top * MM, bottom: bottom * MM, left: left * MM },
    width: A4.w - (left + right) * MM,
    room: A4.h - (top + bottom) * MM - FURNITURE_PT,
    columns: house?.columns ?? DEFAULT_COLUMNS.map((id) => ({ id })),
    photosAcross: house?.photosAcross ?? theme.photosAcross,
    logo: consultancy.logo,
    accreditationMark: accredited ? template.accreditationMark : undefined,
    firstPage: house?.firstPage,
    nextPages: house?.nextPages,
    // Line breaks could make a footer taller than the room left for it.
    footer: (template.footer ?? '').trim().replace(/\s*\n\s*/g, ' · '),
    formCode: joined(
      [house?.formCode && `Form ${house.formCode}`, house?.formIssue && `issue ${house.formIssue}`],
      ', ',
    ),
  };
}
