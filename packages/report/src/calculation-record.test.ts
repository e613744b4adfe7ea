import { FIGURES_TO_CONFIRM } from '@airtest/domain';
import { runCalculationCheck } from '@airtest/domain/calculation-check';
import { expect, test } from 'vitest';
import { renderCalculationRecord } from './calculation-record';
import { readFont } from './node';
import { readPdf } from './testing/read-pdf';

async function printed(check) {
  const consultancy = { name: 'A&B <North> Ltd', method: 'hsg248' };
  const record = {
    id: crypto.randomUUID(),
    check,
    consultancy,
    runAt: '2027-07-01T08:30:00Z',
    runBy: 'Sample Admin',
    version: '1.2.3',
  };
  return readPdf(await renderCalculationRecord(record, readFont));
}

test('the record is dated on every page, and lists each figure to confirm', async () => {
  const { pages, text } = await printed(runCalculationCheck());
  for (const page of pages) expect(page.text).toContain('1 Jul 2027, 09:30 BST');
  for (const words of ['A&B <North> Ltd', 'airtest 1.2.3', ...FIGURES_TO_CONFIRM.map(({ topic }) => topic)])
    expect(text).toContain(words);
});

test('a case that does not agree heads the record, and prints both results', async () => {
  const cases = [{ name: 'Case', inputs: 'Counts', expected: '0.040', found: '0.403', agrees: false }];
  const { text } = await printed({ groups: [{ title: 'Cases', cases }], total: 1, disagreements: 1 });
  expect(text).toContain('1 of 1 cases do not agree');
  expect(text).toMatch(/0\.040\s+0\.403\s+No/);
});
