/** How a certificate looks. A template can move and rename what a certificate carries, but has no way to remove it. */
import type { Quantity } from '../method/quantities';
import { keysOf, type TestType } from './kinds';
import type { FileRef } from './types';

export const TEMPLATE_KIND_NAMES = { whiteLabel: 'White label', house: 'House style', form: 'Your own form' } as const;

export const LAYOUT_NAMES = { modern: 'Modern', classic: 'Classic', boxed: 'Boxed' } as const;
export type Layout = keyof typeof LAYOUT_NAMES;
export const LAYOUTS = keysOf(LAYOUT_NAMES);

export const TYPEFACE_NAMES = {
  sourceSans: 'Source Sans',
  sourceSerif: 'Source Serif',
  arimo: 'Arimo (like Arial)',
  carlito: 'Carlito (like Calibri)',
} as const;
export type Typeface = keyof typeof TYPEFACE_NAMES;
export const TYPEFACES = keysOf(TYPEFACE_NAMES);

export const CERTIFICATE_TITLES: Record<TestType, string> = {
  fourStage: 'Four-stage clearance certificate',
  dcu: 'Decontamination unit clearance certificate',
  background: 'Background air test certificate',
  leak: 'Leak test certificate',
  reassurance: 'Reassurance air test certificate',
  personal: 'Personal monitoring certificate',
  cleanliness: 'Certificate of cleanliness',
};

/** The sections that follow the title and the verdict, in their usual order. */
export const SECTION_NAMES = {
  job: 'Client and site',
  amendment: 'Amendment',
  answers: 'Site record',
  results: 'Results',
  equipment: 'Conditions and equipment',
  deviations: 'Deviations',
  plan: 'Site plan',
  photos: 'Photographs',
  method: 'Method and limitations',
  signatures: 'Signatures',
} as const;
export type SectionId = keyof typeof SECTION_NAMES;
export const SECTION_IDS = keysOf(SECTION_NAMES);

/** What is printed of each sample. Those that the results table leaves out go in a second table beneath it. */
export const COLUMN_NAMES = {
  sample: 'Sample',
  location: 'Location',
  pump: 'Pump',
  start: 'Start',
  end: 'End',
  minutes: 'Minutes',
  flowStart: 'Start flow (l/min)',
  flowEnd: 'End flow (l/min)',
  volume: 'Volume (l)',
  fibres: 'Fibres',
  fields: 'Fields',
  calculated: 'Calculated (f/ml)',
  limit: 'Limit (f/ml)',
  reported: 'Reported (f/ml)',
  verdict: 'Verdict',
  counted: 'Counted',
} as const;
export type ColumnId = keyof typeof COLUMN_NAMES;
export const COLUMN_IDS = keysOf(COLUMN_NAMES);

export const PT_PER_MM = 72 / 25.4;

export const COLOUR_PATTERN = /^#[0-9a-f]{6}$/i;

export const TEMPLATE_LIMITS = {
  uploadBytes: 5_000_000,
  formPages: 8,
  placements: 500,
  formRows: 60,
  columns: 12,
  nameLength: 60,
  titleLength: 80,
  footerLength: 240,
  wordingLength: 3000,
} as const;

const mm = (name: string, max: string): Quantity => ({ name, unit: 'mm', min: '5', max });

/** Even the widest margins leave room for a table and a photograph. */
export const MARGIN_RANGES: Record<keyof Margins, Quantity> = {
  firstTop: mm('Top of the first page', '100'),
  top: mm('Top of following pages', '80'),
  bottom: mm('Bottom', '60'),
  left: mm('Left', '40'),
  right: mm('Right', '40'),
};

export const USUAL_TEXT_PT = 9;
export const TEXT_SIZE_RANGE: Quantity = { name: 'Text size', unit: 'pt', min: '6', max: '24' };

export interface Titled<Id> {
  id: Id;
  title?: string;
}

/** One page of an uploaded PDF, or a picture, drawn behind the certificate. */
export interface Stationery {
  file: FileRef;
  /** From 0. */
  page: number;
}

export interface Margins {
  firstTop: number;
  top: number;
  bottom: number;
  left: number;
  right: number;
}

interface Branded {
  name: string;
  /** `#rrggbb`. */
  colour: string;
  footer?: string;
  /** The accreditation body's symbol, printed only on the test types that are accredited. */
  accreditationMark?: FileRef;
}

export interface WhiteLabelTemplate extends Branded {
  kind: 'whiteLabel';
  layout: Layout;
}

export interface HouseTemplate extends Branded {
  kind: 'house';
  layout: Layout;
  typeface: Typeface;
  firstPage?: Stationery;
  nextPages?: Stationery;
  marginsMm: Margins;
  /** Sections that are not listed follow those that are. */
  sections: Titled<SectionId>[];
  columns: Titled<ColumnId>[];
  photosAcross: 1 | 2 | 3;
  titles?: Partial<Record<TestType, string>>;
  /** Standard wording, under the verdict and before the signatures. */
  opening?: string;
  closing?: string;
  formCode?: string;
  formIssue?: string;
}

/** A box on a form, in points from the top left of its page as it is seen. */
export interface Placement {
  /** `field`, such as `client` or `answer:<question id>`; `column:<id>`; `signature:<signer>`; `plan`; or `code`. */
  item: string;
  /** From 0. */
  page: number;
  x: number;
  y: number;
  w: number;
  h: number;
  /** Makes it a tick box, ticked when the item has this value. */
  tickWhen?: string;
  sizePt?: number;
  align?: 'left' | 'centre' | 'right';
}

export interface FormTemplate extends Branded {
  kind: 'form';
  file: FileRef;
  /** The size of each page as it is seen, in points. */
  pages: { w: number; h: number }[];
  /** Whose questions the designer offers. */
  testType: TestType;
  typeface: Typeface;
  placements: Placement[];
  /** The `column:` boxes are the first sample's row, and repeat down the page. */
  rows: { count: number; pitchPt: number };
}

export type Template = WhiteLabelTemplate | HouseTemplate | FormTemplate;

export const DEFAULT_TEMPLATE: WhiteLabelTemplate = {
  name: 'Standard',
  kind: 'whiteLabel',
  layout: 'modern',
  colour: '#14467d',
};

export const DEFAULT_COLUMNS: readonly ColumnId[] = [
  'sample',
  'location',
  'volume',
  'fibres',
  'fields',
  'calculated',
  'limit',
  'reported',
  'verdict',
];

/** The files that a template draws with. */
export function templateFiles(template: Template): FileRef[] {
  const paper =
    template.kind === 'house' ? [template.firstPage, template.nextPages] : template.kind === 'form' ? [template] : [];
  return [template.accreditationMark, ...paper.map((sheet) => sheet?.file)].filter((file) => file !== undefined);
}
