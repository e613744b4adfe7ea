import { defined, requiredText } from '../actions/typed-text';
import { inRange, rangeMessage } from '../method/quantities';
import { keysOf, type TestType } from '../records/kinds';
import {
  COLOUR_PATTERN,
  DEFAULT_COLUMNS,
  DEFAULT_TEMPLATE,
  MARGIN_RANGES,
  SECTION_IDS,
  type FormTemplate,
  type HouseTemplate,
  type Template,
} from '../records/template';
import type { Consultancy, FileRef, WithId } from '../records/types';
import { Refusal, type Write } from '../records/writes';

export const newHouseStyle = (): HouseTemplate => ({
  ...DEFAULT_TEMPLATE,
  kind: 'house',
  name: 'House style',
  typeface: 'sourceSans',
  marginsMm: { firstTop: 15, top: 13, bottom: 11, left: 17, right: 17 },
  sections: SECTION_IDS.map((id) => ({ id })),
  columns: DEFAULT_COLUMNS.map((id) => ({ id })),
  photosAcross: 2,
});

export const newForm = (
  name: string,
  testType: TestType,
  paper: Pick<FormTemplate, 'file' | 'pages'>,
): FormTemplate => ({
  kind: 'form',
  name,
  colour: DEFAULT_TEMPLATE.colour,
  testType,
  typeface: 'arimo',
  placements: [],
  rows: { count: 5, pitchPt: 18 },
  ...paper,
});

/** The template as it would be saved. One that could not be drawn is refused, naming the field. */
export function checkedTemplate(template: Template): Template {
  const name = requiredText(template.name, 'name', 'Give the template a name.');
  const colour = template.colour
    .trim()
    .replace(/^#?/, '#')
    .replace(/^#(\w)(\w)(\w)$/, '#$1$1$2$2$3$3')
    .toLowerCase();
  if (!COLOUR_PATTERN.test(colour)) throw new Refusal('Type a colour code, such as #14467D.', 'colour');
  if (template.kind === 'house') {
    const bad = keysOf(MARGIN_RANGES).find((side) => !inRange(MARGIN_RANGES[side], String(template.marginsMm[side])));
    if (bad) throw new Refusal(`Margins: ${rangeMessage(MARGIN_RANGES[bad])}`, 'marginsMm');
  }
  return defined({ ...template, name, colour });
}

export const saveTemplate = (id: string, template: Template): Write[] => [
  { type: 'template', id, data: checkedTemplate(template) },
];

/** Its test types fall back to the default. Certificates that were issued with it hold their own copy. */
export const removeTemplate = ({ id, ...data }: WithId<Template>): Write[] => [
  { type: 'template', id, data, deleted: true },
];

/** Makes a template the default, or the one for a test type. With no `templateId`, the choice is cleared. */
export function chooseTemplate(
  { id, ...consultancy }: WithId<Consultancy>,
  templateId: string | undefined,
  testType?: TestType,
): Write[] {
  const byType = Object.entries({ ...consultancy.templateByType, ...(testType && { [testType]: templateId }) });
  const templateByType = Object.fromEntries(byType.filter(([, chosen]) => chosen));
  return [
    { type: 'consultancy', id, data: defined({ ...consultancy, templateByType, ...(!testType && { templateId }) }) },
  ];
}

export const setLogo = ({ id, ...consultancy }: WithId<Consultancy>, logo: FileRef | undefined): Write[] => [
  { type: 'consultancy', id, data: defined({ ...consultancy, logo }) },
];
