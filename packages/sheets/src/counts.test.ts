import { utils } from '@e965/xlsx';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { describeProblem, readCounts, resultOf } from '.';
import { fixture, utf8, workbook } from './testing/files';

const CLEAN = fixture('counts.csv').toString();
const [HEAD, ...LINES] = CLEAN.trim().split('\n');
const TIMED = 'sample,flowStart,flowEnd,start,end,fibres,fields,filterDiamMm,graticuleDiamUm';
const GRID = [HEAD, ...LINES].map((line) => line.split(',').map((cell) => (isNaN(+cell) ? cell : +cell)));

async function results(bytes, method = 'hsg248') {
  const { rows, problems } = await readCounts(bytes);
  expect(problems).toEqual([]);
  return rows.map(({ value }) => resultOf(value, method));
}
const problemsIn = async (bytes) => (await readCounts(bytes)).problems.map(describeProblem);

test.each(['hsg248', 'fixedLimit'])('the worked cases come out right under %s', async (method) => {
  const expected = JSON.parse(fixture('counts.expected.json').toString())[method];
  const found = await results(fixture('counts.csv'), method);
  expect(found.map(({ reason, ...result }) => ({ ...result, volumeL: Number(result.volumeL) }))).toEqual(expected);
});

describe('the same counts, saved another way', () => {
  const semicolons = CLEAN.replaceAll(',', ';');
  const words =
    'Sample ID,Start flow (l/min),End flow (l/min),Duration (mins),Fibre count,Fields counted,Filter diameter (mm),Graticule diameter (µm)';
  test.each([
    ['semicolons and decimal commas', utf8(semicolons.replaceAll('.', ','))],
    ['a title with commas over semicolons', utf8('Counts, March, site 4, block B', '', semicolons)],
    ["Excel's Unicode text", Buffer.from(`\uFEFF${CLEAN.replaceAll(',', '\t').replaceAll('\n', '\r\n')}`, 'utf16le')],
    ['headings in words, in Windows-1252', Buffer.from([words, ...LINES].join('\r\n'), 'latin1')],
    ['a row of units', utf8(HEAD, ',l/min,l/min,min,-,-,mm,µm', ...LINES)],
    [
      'empty rows, repeated headings and a total',
      utf8(HEAD, ',,,', ...LINES.slice(0, 3), HEAD, ...LINES.slice(3), 'Total,1'),
    ],
    ['quotation marks after spaces', utf8(...GRID.map((row) => row.map((cell) => `"${cell}"`).join(', ')))],
    ['scientific format', utf8(CLEAN.replaceAll(',12.1,', ',1.21E+01,'))],
    ['an Excel workbook', workbook({ Notes: [['Read me']], Counts: [['March'], [], ...GRID] })],
    ['an old Excel workbook', workbook({ Counts: GRID }, 'xls')],
    ['an OpenDocument sheet', workbook({ Counts: GRID }, 'ods')],
    ['two sheets', workbook({ One: GRID.slice(0, 5), Two: [GRID[0], ...GRID.slice(5)] })],
  ])('%s', async (_, bytes) => expect(await results(bytes)).toEqual(await results(utf8(CLEAN))));

  test('any order of columns, separator and line end', async () => {
    const expected = await results(utf8(CLEAN));
    const order = fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6, 7], { minLength: 8 });
    const property = fc.asyncProperty(
      order,
      fc.constantFrom(',', ';', '\t', '|', ', '),
      fc.constantFrom('\n', '\r\n', '\r'),
      async (columns, separator, end) => {
        const text = GRID.map((row) => columns.map((at) => row[at]).join(separator)).join(end);
        expect(await results(utf8(text))).toEqual(expected);
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 30 });
  });
});

test('F8: numbers are read as they were meant, or refused', async () => {
  const { rows, problems } = await readCounts(
    utf8(
      HEAD,
      'a,"1,5","1,5",320,"7,5",200,22,100',
      'b,8,8,60,7½,200,22,100',
      'c,1.2.3,8,60,1,200,22,100',
      'd,8,8,60,,,22,100',
    ),
  );
  expect(rows[0].value).toMatchObject({ flowStartLpm: '1.5', count: { fibres: '7.5' } });
  expect(rows[1].value.count.fibres).toBe('7.5');
  expect(problems).toEqual([
    { line: 4, column: 'flowStart', message: expect.stringContaining('"1.2.3" is not a number') },
  ]);
  expect(resultOf(rows[2].value, 'fixedLimit')).toEqual({
    sample: 'd',
    volumeL: '480',
    calculated: null,
    limit: null,
    reported: 'awaiting count',
    verdict: 'inconclusive',
  });
});

test('F9: a run across the clock change or midnight lasts 60 minutes', async () => {
  const runs = [
    ['2027-03-28T00:30:00Z', '2027-03-28T02:30:00+01:00'],
    ['28/03/2027 00:30', '28/03/2027 02:30'],
    ['2027-01-06T23:30', '2027-01-07T00:30'],
    ['23:30', '00:30'],
    ['2027-10-31 01:15 BST', '2027-10-31 01:15 GMT'],
  ];
  const found = await results(utf8(TIMED, ...runs.map((run) => `s,8,8,${run},0,200,22,100`)));
  expect(found.map(({ volumeL }) => volumeL)).toEqual(runs.map(() => '480'));

  const at = (hours) => ({ t: 'n', v: 46474 + hours / 24, z: 'dd/mm/yyyy hh:mm' });
  const book = workbook({ Counts: [TIMED.split(','), ['s', 8, 8, at(0.5), at(2.5), 0, 200, 22, 100]] });
  expect(await results(book)).toMatchObject([{ volumeL: '480' }]);
});

test('every bad row is named by its line and column', async () => {
  const rows = [
    '"two\nlines",8,8,60,1,200,22,100',
    '',
    'b,17,8,60,1,200,22,100',
    'c,8,8,60,1,,22,100',
    'd,1,5,1,5,60,1,200,22,100',
  ];
  expect(await problemsIn(utf8('Counts', HEAD, ...rows))).toEqual([
    'Line 6, column "flowStart": Flow must be from 0.1 to 16 l/min.',
    'Line 7, column "fields": A number is needed. Fields must be a whole number from 1 to 500.',
    'Line 8: There are more values than headings. Put quotation marks round a value that has a comma.',
  ]);
});

test('times that are backwards, ambiguous or at odds with the minutes are refused', async () => {
  const row = (start, end, minutes) => `s,8,8,${start},${end},0,200,22,100,${minutes}`;
  const rows = [
    row('10:00', '09:00', ''),
    row('2027-10-31 01:15', '2027-10-31 03:00', ''),
    row('09:00', '10:00', 90),
    row(0.25, 0.75, ''),
  ];
  expect(await problemsIn(utf8(`${TIMED},minutes`, ...rows))).toEqual([
    expect.stringContaining('column "end": The end must be after the start'),
    expect.stringContaining('column "start": 01:15 happens twice'),
    expect.stringContaining('column "minutes": This says 90, but the start and end are 60'),
    expect.stringContaining('column "start": "0.25" is not a date and time'),
  ]);
});

describe('a workbook', () => {
  const row = (fibres, flow = 8) => ['s', flow, flow, 60, fibres, 200, 22, 100];

  test('never passes off an error or an unworked formula as an empty count', async () => {
    const parts = unzipSync(workbook({ A: [GRID[0], row({ t: 'e', v: 0x07 }), row(77)], B: [['x']] }));
    const path = 'xl/worksheets/sheet1.xml';
    parts[path] = strToU8(strFromU8(parts[path]).replace('<v>77</v>', '<f>SUM(J1:J9)</f><v/>'));
    expect(await problemsIn(zipSync(parts))).toEqual([
      expect.stringContaining('Sheet "A", line 2, column "fibres": "#DIV/0!" is not a number'),
      expect.stringContaining('line 3, column "fibres": "=SUM(J1:J9)" is not a number'),
    ]);
  });

  test('gives the number in a cell, not its rounded display or its binary noise', async () => {
    const book = workbook({ A: [GRID[0], row({ t: 'n', v: 7.5, z: '0' }, 0.1 + 0.2)] });
    expect((await readCounts(book)).rows[0].value).toMatchObject({ flowStartLpm: '0.3', count: { fibres: '7.5' } });
  });

  test('applies a merged cell to each of its rows', async () => {
    const sheet = utils.aoa_to_sheet([GRID[0], row(1), row(2).slice(0, 7)]);
    sheet['!merges'] = [utils.decode_range('H2:H3')];
    expect(await results(workbook({ sheet }))).toHaveLength(2);
  });

  test('says which sheets were left out', async () => {
    const { notes } = await readCounts(workbook({ Counts: GRID, April: GRID.map((cells) => cells.slice(1)) }));
    expect(notes).toEqual(['Sheet "April" was left out. The headings on line 1 have no column for sample.']);
  });
});

test.each([
  ['is empty', utf8(''), 'The file is empty'],
  ['has only headings', utf8(HEAD), 'no rows below'],
  ['has no headings', utf8(...LINES), 'No row of headings'],
  ['gives hours for minutes', utf8(CLEAN.replace('minutes', 'Duration (hours)')), 'no column for minutes'],
  ['repeats a heading', utf8(`${HEAD},fibres`, ...LINES), 'headed "fibres"'],
  ['leaves a quotation mark open', utf8(HEAD, LINES[0], `"${LINES[1]}`, LINES[2]), 'Line 3: a quotation mark'],
  ['is cut short', workbook({ Counts: GRID }).slice(0, 900), 'damaged'],
  ['is too large', new Uint8Array(11 * 2 ** 20), 'over 10 MB'],
  ['has too many rows', utf8(HEAD, 'x\n'.repeat(50_001)), 'over 50,000 rows'],
])('a file that %s is refused with the cause', async (_, bytes, cause) => {
  await expect(readCounts(bytes)).rejects.toThrow(cause);
});

test('a workbook that would unpack to over the limit is refused unopened', async () => {
  const zip = zipSync({ 'xl/workbook.xml': new Uint8Array(101 * 2 ** 20) }, { level: 1 });
  await expect(readCounts(zip)).rejects.toThrow('over 100 MB');
});
