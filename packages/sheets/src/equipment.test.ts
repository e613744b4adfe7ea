import { planImport } from '@airtest/domain';
import { expect, test } from 'vitest';
import { describeProblem, equipmentSheet, readEquipment, writeCsv, writeWorkbook } from '.';
import { fixture, utf8, workbook } from './testing/files';

const HEAD = 'ref,kind,value,calibratedUntil';
const GRATICULE = { ref: '007', kind: 'graticule', value: '100', calibratedUntil: '2027-04-03' };
const actor = { userId: 'admin', now: () => new Date('2027-01-06T09:00Z'), newId: () => crypto.randomUUID() };

async function items(bytes) {
  const { rows, problems } = await readEquipment(bytes, '2027-01-06');
  expect(problems).toEqual([]);
  return rows.map(({ value }) => value);
}

test('the clean form is read', async () => {
  expect(await items(fixture('equipment.csv'))).toEqual([
    { ref: 'P-01', kind: 'pump', calibratedUntil: '2027-09-30' },
    { ref: 'P-02', kind: 'pump', calibratedUntil: '2026-11-15' },
    { ref: 'M-1', kind: 'microscope', calibratedUntil: '2027-06-01' },
    { ...GRATICULE, value: '100.5' },
  ]);
});

test('F16: a row as Excel saves it, in Windows-1252 and then UTF-8, makes one item', async () => {
  const text = 'Ref,Kind,Value,Calibrated until\r\n007,graticule,100 µm,03/04/2027\r\n';
  const first = planImport([], await items(Buffer.from(text, 'latin1')), actor);
  const register = first.writes.map(({ id, data }) => ({ id, ...data }));
  expect(register).toEqual([{ id: expect.any(String), ...GRATICULE }]);
  const second = planImport(register, await items(utf8(`\uFEFF${text}`)), actor);
  expect(second).toMatchObject({ writes: [], counts: { unchanged: 1 } });
});

test.each(['3/4/27', '03.04.2027', '3 April 2027', '03-Apr-27', '2027/04/03', '46480', '03/04/2027 00:00', '20270403'])(
  '%s is 3 April 2027',
  async (date) => expect(await items(utf8(HEAD, `007,Graticule.,100.0,${date}`))).toEqual([GRATICULE]),
);

test.each([
  [46480, {}],
  [45018, { WBProps: { date1904: true } }],
])("a workbook's date %i and zero-padded reference are read as shown", async (days, props) => {
  const row = [{ t: 'n', v: 7, z: '000' }, 'graticule', 100, { t: 'n', v: days, z: 'm/d/yy' }];
  expect(await items(workbook({ Register: [HEAD.split(','), row] }, 'xlsx', props))).toEqual([GRATICULE]);
});

test('a sheet named for a kind needs no column for it', async () => {
  const sheet = (ref) => [
    ['Asset no.', 'Calibration due'],
    [ref, '1 Jun 2027'],
  ];
  const found = await items(workbook({ Pumps: sheet('1'), 'Stage micrometers': sheet('1') }));
  expect(found.map(({ kind }) => kind)).toEqual(['pump', 'stageMicrometer']);
});

test('bad rows are named in order, and an exact repeat is not one', async () => {
  const rows = ['P-1,pump,,1/6/2027', 'p-1,Pumps,n/a,2027-06-01', 'P-1,pump,,2/6/2027', 'X,kettle,,1/6/2027'];
  const more = ['G,graticule,110,1/6/2027', 'P-2,pump,,6/30/2027', ',pump,,1/6/2027', 'Né,pump,,1/6/2027'];
  const { problems } = await readEquipment(Buffer.from([HEAD, ...rows, ...more].join('\n'), 'latin1'), '2027-01-06');
  expect(problems.map(describeProblem)).toEqual([
    expect.stringContaining('Line 4, column "ref": Line 2 has other details for P-1'),
    expect.stringContaining('Line 5, column "kind": "kettle" is not a kind of equipment'),
    expect.stringContaining('Line 6, column "value": Graticule diameter must be from 98 to 102 µm'),
    expect.stringContaining('Line 7, column "calibratedUntil": "6/30/2027" is not a date'),
    expect.stringContaining('Line 8, column "ref": A reference is needed'),
    expect.stringMatching(/Line 9, column "ref": .* Save the file as an Excel workbook or as CSV UTF-8/),
  ]);
});

test('progress is told as the rows are read', async () => {
  const seen = [];
  const rows = Array.from({ length: 1200 }, (_, index) => `P${index},pump,,2027-06-01`);
  await readEquipment(utf8(HEAD, ...rows), '2027-01-06', (done, total) => void seen.push(`${done}/${total}`));
  expect(seen).toEqual(['0/1200', '500/1200', '1000/1200']);
});

test('an exported register imports as it was', async () => {
  const register = [
    { ...GRATICULE, calibratedOn: '2026-04-03', certificate: '0042', description: 'Łódź, "type G22"' },
    { ref: '=1+1', kind: 'testSlide', calibratedUntil: '2030-01-01' },
  ];
  expect(await items(writeCsv(equipmentSheet(register)))).toEqual(register);
  expect(await items(await writeWorkbook([equipmentSheet(register)]))).toEqual(register);
});
