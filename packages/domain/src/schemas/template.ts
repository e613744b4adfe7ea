import { type, type Type } from 'arktype';
import type { Quantity } from '../method/quantities';
import { TEST_TYPES } from '../records/kinds';
import {
  COLOUR_PATTERN,
  COLUMN_IDS,
  LAYOUTS,
  MARGIN_RANGES,
  SECTION_IDS,
  TEMPLATE_LIMITS,
  TEXT_SIZE_RANGE,
  TYPEFACES,
} from '../records/template';
import { FileRef, Line, Name, oneOf } from './values';

const between = (min: number, max: number): Type<number> => type.number.atLeast(min).atMost(max);
const within = ({ min, max }: Quantity): Type<number> => between(Number(min), Number(max));
const text = (length: number): Type<string> => type.string.atMostLength(length);

const Title = text(TEMPLATE_LIMITS.titleLength);
const Wording = text(TEMPLATE_LIMITS.wordingLength);
const PageIndex = between(0, TEMPLATE_LIMITS.formPages - 1).divisibleBy(1);
const Points = between(0, 5000);
const Length = between(1, 5000);
/** Every analyst's tablet must be able to fetch it. */
const BrandingFile = FileRef.matching(/^branding\//);
const Stationery = type({ file: BrandingFile, page: PageIndex });

const Branded = type({
  name: Name,
  colour: type.string.matching(COLOUR_PATTERN).describe('a colour such as #14467d'),
  'footer?': text(TEMPLATE_LIMITS.footerLength),
  'accreditationMark?': BrandingFile,
});

const WhiteLabel = Branded.and({ kind: "'whiteLabel'", layout: oneOf(LAYOUTS) });

const House = Branded.and({
  kind: "'house'",
  layout: oneOf(LAYOUTS),
  typeface: oneOf(TYPEFACES),
  'firstPage?': Stationery,
  'nextPages?': Stationery,
  marginsMm: {
    firstTop: within(MARGIN_RANGES.firstTop),
    top: within(MARGIN_RANGES.top),
    bottom: within(MARGIN_RANGES.bottom),
    left: within(MARGIN_RANGES.left),
    right: within(MARGIN_RANGES.right),
  },
  sections: type({ id: oneOf(SECTION_IDS), 'title?': Title })
    .array()
    .atMostLength(SECTION_IDS.length),
  columns: type({ id: oneOf(COLUMN_IDS), 'title?': Title })
    .array()
    .atMostLength(TEMPLATE_LIMITS.columns),
  photosAcross: '1 | 2 | 3',
  'titles?': { '[string]': Title },
  'opening?': Wording,
  'closing?': Wording,
  'formCode?': Title,
  'formIssue?': Title,
});

const Placement = type({
  item: Line,
  page: PageIndex,
  x: Points,
  y: Points,
  w: Length,
  h: Length,
  'tickWhen?': Line,
  'sizePt?': within(TEXT_SIZE_RANGE),
  'align?': "'left' | 'centre' | 'right'",
});

const Form = Branded.and({
  kind: "'form'",
  file: BrandingFile,
  pages: type({ w: Length, h: Length }).array().atLeastLength(1).atMostLength(TEMPLATE_LIMITS.formPages),
  testType: oneOf(TEST_TYPES),
  typeface: oneOf(TYPEFACES),
  placements: Placement.array().atMostLength(TEMPLATE_LIMITS.placements),
  rows: { count: between(1, TEMPLATE_LIMITS.formRows).divisibleBy(1), pitchPt: Length },
});

export const Template = WhiteLabel.or(House).or(Form);
