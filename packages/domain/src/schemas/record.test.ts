import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { completeTest } from '../samples';
import { DATA_SCHEMAS, Instant, validateRecord } from '.';

const { writes } = completeTest('fourStage');
const plain = <T>(value: T): T => JSON.parse(JSON.stringify(value));

test('a field that this version does not know is let through', () => {
  for (const write of plain(writes))
    expect(validateRecord({ ...write, data: { ...write.data, later: 1 } })).toBeUndefined();
});

test('a value out of range is named with its range', () => {
  const pump = plain(writes.find(({ type }) => type === 'pump')!);
  const problem = (change: object) => validateRecord({ ...pump, data: { ...pump.data, ...change } });
  expect(problem({ flowStartLpm: '16.1' })).toContain('Flow must be from 0.1 to 16 l/min.');
  expect(problem({ flowStartLpm: 8 })).toContain('flowStartLpm');
  expect(problem({ endAt: '2020-01-01T00:00:00Z' })).toBe('The end time must be after the start time.');
});

test('an instant needs an offset and a day that exists', () => {
  expect(['2027-01-06T09:30Z', '2028-02-29T09:30:00.123+01:00'].filter(Instant.allows)).toHaveLength(2);
  expect(
    ['2027-01-06T09:30:00', '2027-02-29T09:30Z', '2027-01-06T24:00Z', '2027-01-06'].filter(Instant.allows),
  ).toEqual([]);
});

test('any data at all gets an answer, never an exception', () => {
  const record = fc.record({
    type: fc.constantFrom(...Object.keys(DATA_SCHEMAS), '__proto__'),
    id: fc.string(),
    data: fc.object(),
  });
  fc.assert(
    fc.property(record, (junk) => typeof validateRecord(junk) === 'string'),
    { seed: 1, numRuns: 500 },
  );
});

test('it works where code cannot be made from text, as under the content security policy and in Hermes', () => {
  const script = `
    const { validateRecord } = await import('@airtest/domain/schemas');
    console.log(JSON.stringify(${JSON.stringify([writes[0], { ...writes[0], data: {} }])}.map(validateRecord)));`;
  const flags = ['--disallow-code-generation-from-strings', '--import=tsx', '--input-type=module'];
  const output = execFileSync(process.execPath, flags, { input: script, encoding: 'utf8' });
  expect(JSON.parse(output)).toEqual([null, expect.any(String)]);
});
