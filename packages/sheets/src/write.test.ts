import { read } from '@e965/xlsx';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { writeCsv, writeWorkbook } from '.';

const AWKWARD = [
  '=1+1',
  '<0.010',
  'debris <LOQ near riser & duct',
  'A&B <North> Ltd',
  '007',
  '1/2',
  '_x0041_',
  'Łż µm',
];

async function cellsOf(cells) {
  const bytes = await writeWorkbook([{ name: 'Results', headings: ['Value'], rows: cells.map((cell) => [cell]) }]);
  return read(bytes, { dense: true }).Sheets.Results['!data'].slice(1).flat();
}

test('F6: text in a workbook stays that text', async () => {
  const generated = fc.sample(fc.string({ unit: 'grapheme', minLength: 1 }), { seed: 1, numRuns: 200 });
  const texts = [...AWKWARD, 'two\nlines', ...generated];
  expect((await cellsOf(texts)).map(({ t, v, f }) => ({ t, v, f }))).toEqual(texts.map((v) => ({ t: 's', v })));
});

test('a decimal in a workbook is a number that shows all its digits', async () => {
  expect(await cellsOf([{ decimal: '0.010' }, { decimal: '-5' }, 200])).toMatchObject([
    { t: 'n', v: 0.01, w: '0.010' },
    { t: 'n', v: -5, w: '-5' },
    { t: 'n', v: 200 },
  ]);
});

test('F6: text in a CSV file cannot run as a formula, and numbers stay numbers', () => {
  const rows = [['=1+1', '+44 1632', ' @x\ny', '<0.010', 'a,"b"', -5, { decimal: '-0.50' }, null]];
  expect(Buffer.from(writeCsv({ headings: ['µm'], rows })).toString()).toBe(
    `\uFEFFµm\r\n'=1+1,'+44 1632,"' @x\ny",<0.010,"a,""b""",-5,-0.50,\r\n`,
  );
});
