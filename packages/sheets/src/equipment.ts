/** An equipment register as a sheet, in and out. */
import {
  checkEquipment,
  EQUIPMENT_KIND_NAMES,
  EQUIPMENT_KINDS,
  equipmentKey,
  Refusal,
  type Day,
  type Equipment,
  type EquipmentKind,
} from '@airtest/domain';
import { sheetDay } from './dates';
import { spelling, type Column } from './headings';
import { describePlace, type Row } from './row';
import { readTable, type OnProgress, type Table, type TableFormat } from './table';
import type { ExportSheet } from './write';

const DATE_UNITS = ['dd/mm/yyyy', 'yyyy-mm-dd', 'date'];

const COLUMNS = {
  ref: {
    headings: ['reference', 'ref no', 'equipment ref', 'equipment id', 'asset no', 'asset number', 'asset id', 'id'],
  },
  kind: { headings: ['equipment type', 'type', 'category', 'equipment', 'item'] },
  value: { headings: ['graticule diameter', 'diameter', 'WB diameter'], units: ['µm', 'microns'] },
  calibratedUntil: {
    headings: [
      ...['calibration due', 'calibrated to', 'cal due', 'next calibration', 'next calibration due'],
      ...['calibration expiry', 'valid until', 'expiry', 'expires', 'due'],
    ],
    units: DATE_UNITS,
  },
  calibratedOn: { headings: ['last calibrated', 'last calibration', 'date calibrated'], units: DATE_UNITS },
  certificate: { headings: ['calibration certificate', 'cert'], units: ['no', 'number', 'ref'] },
  description: { headings: ['make and model', 'make/model', 'model'] },
} satisfies Record<string, Column>;
type Key = keyof typeof COLUMNS;

const OTHER_NAMES: Partial<Record<EquipmentKind, string[]>> = {
  pump: ['air pump', 'sampling pump', 'air sampling pump', 'personal pump', 'static pump'],
  microscope: ['phase contrast microscope', 'PCM'],
  graticule: ['Walton-Beckett graticule', 'WB graticule'],
  flowmeter: ['rotameter'],
  timer: ['stopwatch'],
  testSlide: ['HSE test slide', 'NPL test slide', 'HSE/NPL test slide'],
};

const KIND_BY_SPELLING = new Map(
  EQUIPMENT_KINDS.flatMap((kind) =>
    [kind, ...(OTHER_NAMES[kind] ?? [])].flatMap((name) => [
      [spelling(name), kind] as const,
      [`${spelling(name)}s`, kind] as const,
    ]),
  ),
);

const KIND_LIST = Object.values(EQUIPMENT_KIND_NAMES).join(', ').toLowerCase();
const NOTHING = /^(|-|–|—|n\/?a|none)$/i;

const sheetKind = (sheet = ''): EquipmentKind | undefined => KIND_BY_SPELLING.get(spelling(sheet));

/** A workbook may keep each kind on a sheet of that name, with no column for it. */
function kindOf(row: Row<Key>): EquipmentKind {
  const text = row.text('kind');
  const kind = KIND_BY_SPELLING.get(spelling(text)) ?? (text ? undefined : sheetKind(row.sheetName));
  if (kind) return kind;
  throw new Refusal(
    `${text ? `"${text}" is not a kind of equipment` : 'The kind is needed'}. Use ${KIND_LIST}.`,
    'kind',
  );
}

function registerFormat(today: Day): TableFormat<Key, Equipment> {
  // Reading a date is most of the cost of a row, and a register has few different ones.
  const days = new Map<string, Day>();
  function readDay(text: string, field: string): Day {
    if (!days.has(text)) days.set(text, sheetDay(text, field));
    return days.get(text) as Day;
  }
  return {
    columns: COLUMNS,
    label: 'ref',
    missing: (has, sheet) =>
      (['ref', 'kind', 'calibratedUntil'] as const).filter((key) => !has(key) && !(key === 'kind' && sheetKind(sheet))),
    read(row) {
      const optional = (key: Key): string => row.value(key).replace(NOTHING, '');
      const typed = {
        ref: row.text('ref'),
        kind: kindOf(row),
        description: row.text('description'),
        value: optional('value'),
        calibratedUntil: row.value('calibratedUntil'),
        calibratedOn: optional('calibratedOn'),
        certificate: row.text('certificate'),
      };
      return checkEquipment(typed, today, readDay);
    },
  };
}

/** Each item once. A row repeated exactly is passed over; one that contradicts an earlier row is a problem. */
export async function readEquipment(bytes: Uint8Array, today: Day, onProgress?: OnProgress): Promise<Table<Equipment>> {
  const { rows, problems, notes } = await readTable(bytes, registerFormat(today), onProgress);
  const firsts = new Map<string, (typeof rows)[number]>();
  for (const row of rows) {
    const first = firsts.get(equipmentKey(row.value));
    if (!first) firsts.set(equipmentKey(row.value), row);
    else if (JSON.stringify({ ...row.value, ref: first.value.ref }) !== JSON.stringify(first.value))
      problems.push({
        ...row.place,
        column: 'ref',
        message: `${describePlace(first.place)} has other details for ${row.value.ref}. Keep one row for each item.`,
      });
  }
  problems.sort((a, b) => (a.sheet ?? '').localeCompare(b.sheet ?? '') || a.line - b.line);
  return { rows: [...firsts.values()], problems, notes };
}

/** The register in the form that `readEquipment` takes back. */
export function equipmentSheet(register: Equipment[]): ExportSheet {
  return {
    name: 'Equipment',
    headings: ['Ref', 'Kind', 'Value (µm)', 'Calibrated until', 'Calibrated on', 'Certificate', 'Description'],
    rows: register.map((item) => [
      item.ref,
      EQUIPMENT_KIND_NAMES[item.kind],
      item.value && { decimal: item.value },
      item.calibratedUntil,
      item.calibratedOn,
      item.certificate,
      item.description,
    ]),
  };
}
