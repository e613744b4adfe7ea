import {
  CERTIFICATE_TITLES,
  COLUMN_NAMES,
  MARGIN_RANGES,
  SECTION_NAMES,
  TEMPLATE_LIMITS,
  TEST_TYPE_NAMES,
  TEST_TYPES,
  TYPEFACE_NAMES,
  type HouseTemplate,
  type Margins,
} from '@airtest/domain';
import type { ReactElement } from 'react';
import { useWorkspace } from '../../data';
import { Columns, Group, optionsOf, Segmented, Select, TextField } from '../../ui';
import { LayoutField } from './brand-fields';
import { MeasureField } from './measure-field';
import { OrderedList } from './ordered-list';
import { UploadField } from './upload-field';
import { UPLOAD_LIMIT, uploadLetterhead } from './uploads';

const ACROSS = ([1, 2, 3] as const).map((value) => ({ value, label: String(value) }));

/** The least margins on new stationery, in millimetres. They clear the artwork of most letterheads. */
const ON_LETTERHEAD = { firstTop: 45, top: 25, bottom: 22 };

const MARGIN_ROWS: (keyof Margins)[][] = [
  ['firstTop', 'top'],
  ['left', 'right', 'bottom'],
];

interface HouseFieldsProps {
  house: HouseTemplate;
  onChange(change: Partial<HouseTemplate>): void;
}

function Letterhead({ house: { firstPage, nextPages, marginsMm }, onChange }: HouseFieldsProps): ReactElement {
  const { files } = useWorkspace();
  const cleared = (sides: (keyof typeof ON_LETTERHEAD)[]): Margins =>
    sides.reduce((margins, side) => ({ ...margins, [side]: Math.max(margins[side], ON_LETTERHEAD[side]) }), marginsMm);

  async function uploadFirst(): Promise<void> {
    const [first, second = nextPages] = (await uploadLetterhead(files)) ?? [];
    const margins = firstPage ? marginsMm : cleared(second ? ['firstTop', 'top', 'bottom'] : ['firstTop', 'bottom']);
    if (first) onChange({ firstPage: first, nextPages: second, marginsMm: margins });
  }
  async function uploadNext(): Promise<void> {
    const next = (await uploadLetterhead(files))?.at(-1);
    if (next) onChange({ nextPages: next, marginsMm: nextPages ? marginsMm : cleared(['top', 'bottom']) });
  }
  const setMargin = (side: keyof Margins, mm: number): void => onChange({ marginsMm: { ...marginsMm, [side]: mm } });

  return (
    <>
      <Group
        title="Letterhead"
        note="A certificate on a PDF letterhead is not labelled PDF/A. One on a picture is."
        padded
      >
        <UploadField
          label="First page"
          hint={`An A4 page as PDF, PNG or JPEG, up to ${UPLOAD_LIMIT}. A PDF's second page is used for the pages that follow.`}
          held={firstPage !== undefined}
          onUpload={uploadFirst}
          onRemove={() => onChange({ firstPage: undefined })}
        />
        <UploadField
          label="Following pages"
          hint="Without one, they are plain."
          held={nextPages !== undefined}
          onUpload={uploadNext}
          onRemove={() => onChange({ nextPages: undefined })}
        />
      </Group>
      <Group title="Margins" padded>
        {MARGIN_ROWS.map((sides) => (
          <Columns key={sides[0]} min={sides.length > 2 ? 90 : 170} gap={12}>
            {sides.map((side) => (
              <MeasureField
                key={side}
                quantity={MARGIN_RANGES[side]}
                value={marginsMm[side]}
                onChange={(mm) => setMargin(side, mm)}
                onInvalid={() => setMargin(side, NaN)}
              />
            ))}
          </Columns>
        ))}
      </Group>
    </>
  );
}

export function HouseFields({ house, onChange }: HouseFieldsProps): ReactElement {
  const { columns, titles } = house;
  const unused = optionsOf(COLUMN_NAMES).filter(({ value }) => !columns.some(({ id }) => id === value));
  const text = (key: 'opening' | 'closing' | 'formCode' | 'formIssue', label: string, long = false): ReactElement => (
    <TextField
      label={label}
      multiline={long}
      maxLength={long ? TEMPLATE_LIMITS.wordingLength : TEMPLATE_LIMITS.titleLength}
      value={house[key] ?? ''}
      onChangeText={(value) => onChange({ [key]: value })}
    />
  );
  return (
    <>
      <Letterhead house={house} onChange={onChange} />
      <Group title="Style" padded>
        <LayoutField value={house.layout} onChange={(layout) => onChange({ layout })} />
        <Select
          label="Typeface"
          options={optionsOf(TYPEFACE_NAMES)}
          value={house.typeface}
          onChange={(typeface) => onChange({ typeface })}
        />
        <Segmented
          label="Photos across the page"
          options={ACROSS}
          value={house.photosAcross}
          onChange={(photosAcross) => onChange({ photosAcross })}
        />
      </Group>
      <Group title="Sections" note="The verdict always comes first. A section with nothing in it is left out." padded>
        <OrderedList
          names={SECTION_NAMES}
          noun="section"
          items={house.sections}
          onChange={(sections) => onChange({ sections })}
        />
      </Group>
      <Group
        title="Results table"
        note="The columns that you leave out are printed in a second table beneath it."
        padded
      >
        <OrderedList
          names={COLUMN_NAMES}
          noun="column"
          items={columns}
          removable={(id) => id !== 'sample'}
          onChange={(changed) => onChange({ columns: changed })}
        />
        <Select
          label="Add a column"
          hint={`Up to ${TEMPLATE_LIMITS.columns} fit across a page.`}
          disabled={columns.length >= TEMPLATE_LIMITS.columns}
          options={unused}
          value={undefined}
          onChange={(id) => onChange({ columns: [...columns, { id }] })}
        />
      </Group>
      <Group
        title="Standard wording"
        note="It prints on failed tests too, so it must not say that anything passed."
        padded
      >
        {text('opening', 'Under the verdict', true)}
        {text('closing', 'Above the signatures', true)}
        <Columns min={150}>
          {text('formCode', 'Form code')}
          {text('formIssue', 'Issue number')}
        </Columns>
      </Group>
      <Group title="Titles" padded>
        {TEST_TYPES.map((type) => (
          <TextField
            key={type}
            label={TEST_TYPE_NAMES[type]}
            placeholder={CERTIFICATE_TITLES[type]}
            maxLength={TEMPLATE_LIMITS.titleLength}
            value={titles?.[type] ?? CERTIFICATE_TITLES[type]}
            onChangeText={(title) => onChange({ titles: { ...titles, [type]: title } })}
          />
        ))}
      </Group>
    </>
  );
}
