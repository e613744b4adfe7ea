import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays } from '../time';
import { calibrationOn, calibrationStatusOn } from './calibration';
import { planImport } from './import';
import { inRegisterOrder, recalibrate, saveEquipment, setRetired } from './register';

const on = (day) => ({ userId: 'admin', now: () => new Date(`${day}T09:00Z`), newId: () => crypto.randomUUID() });
const actor = on('2027-01-06');
const held = ({ id, data }) => ({ ...data, id });
const PUMP = { kind: 'pump', ref: 'P-01', calibratedUntil: '2026-12-01' };
const pump = held(saveEquipment([], PUMP, actor));
const refusal = (field, words) => expect.objectContaining({ field, message: expect.stringContaining(words) });

describe('adding an item', () => {
  test.each([
    [{ ref: ' ' }, 'ref', 'A reference is needed'],
    [{ ref: 'p-01 ' }, 'ref', 'Pump P-01 is already in the register'],
    [{ calibratedUntil: '' }, 'calibratedUntil', 'is needed'],
    [{ calibratedUntil: '31/02/2027' }, 'calibratedUntil', 'not a date'],
    [{ calibratedOn: '07/01/2027' }, 'calibratedOn', 'in the future'],
    [{ calibratedOn: '02/12/2026' }, 'calibratedUntil', 'cannot end before'],
    [{ kind: 'graticule', value: '97' }, 'value', 'from 98 to 102 µm'],
  ])('%o is refused beside its field', (change, field, words) => {
    expect(() => saveEquipment([pump], { ...PUMP, ref: 'P-02', ...change }, actor)).toThrow(refusal(field, words));
  });

  test('two admins who add it while apart make one record', () => {
    expect(saveEquipment([], { ...PUMP, ref: 'p-01' }, actor).id).toBe(pump.id);
  });

  test('does not overwrite an item that once had the same reference', () => {
    const renamed = held(saveEquipment([pump], { ...PUMP, ref: 'P-99' }, actor, pump));
    expect(saveEquipment([renamed], PUMP, actor).id).not.toBe(pump.id);
    expect(planImport([renamed], [PUMP], actor).writes[0].id).not.toBe(pump.id);
  });
});

test('an edit keeps the history and the retirement, and can clear a detail', () => {
  const renewed = held(recalibrate(pump, { calibratedUntil: '2028-01-05', certificate: 'C1' }, actor));
  const retired = held(setRetired(renewed, true));
  const { data } = saveEquipment([retired], { ...PUMP, calibratedUntil: '2028-01-04' }, actor, retired);
  expect(data).toEqual({
    ...PUMP,
    calibratedUntil: '2028-01-04',
    recordedOn: '2027-01-06',
    retired: true,
    history: [{ calibratedUntil: '2026-12-01' }],
  });
});

test('a new calibration does not cover the days before it, when the item was out of date', () => {
  const dated = recalibrate(pump, { calibratedOn: '20/12/2026', calibratedUntil: '19/12/2027' }, actor).data;
  expect(calibrationOn(dated, '2026-12-19').calibratedUntil).toBe('2026-12-01');
  expect(calibrationOn(dated, '2026-12-20').calibratedUntil).toBe('2027-12-19');
  const undated = recalibrate(pump, { calibratedUntil: '19/12/2027' }, actor).data;
  expect(calibrationOn(undated, '2027-01-05').calibratedUntil).toBe('2026-12-01');
  expect(calibrationOn(undated, '2027-01-06').calibratedUntil).toBe('2027-12-19');
});

test('an item is due from 30 days before its last day, and expired after it', () => {
  const status = (days) => calibrationStatusOn('2027-01-06')({ ...PUMP, calibratedUntil: addDays('2027-01-06', days) });
  expect([-1, 0, 30, 31].map(status)).toEqual(['expired', 'dueSoon', 'dueSoon', 'inDate']);
});

test('the register is in order of kind, then of the numbers in references', () => {
  const items = [{ kind: 'timer', ref: 'A' }, ...['P-10', 'p-2'].map((ref) => ({ kind: 'pump', ref }))];
  expect(inRegisterOrder(items).map(({ ref }) => ref)).toEqual(['p-2', 'P-10', 'A']);
});

describe('an import', () => {
  const described = { ...pump, description: 'Static', certificate: 'C1' };

  test('takes a later date as a new calibration, and keeps what the file leaves out', () => {
    const { writes, counts } = planImport([described], [{ ...PUMP, calibratedUntil: '2027-12-01' }], actor);
    expect(counts.recalibrated).toBe(1);
    expect(writes[0].data).toEqual({
      ...PUMP,
      description: 'Static',
      calibratedUntil: '2027-12-01',
      recordedOn: '2027-01-06',
      history: [{ calibratedUntil: '2026-12-01', certificate: 'C1' }],
    });
  });

  test('of an old file does not undo a later calibration', () => {
    const plan = planImport([described], [{ ...PUMP, calibratedUntil: '2025-12-01' }], actor);
    expect(plan).toMatchObject({ writes: [], counts: { older: 1 } });
  });

  test('changes nothing the second time, and never makes two of an item', () => {
    const item = fc.record(
      {
        kind: fc.constantFrom('pump', 'timer'),
        ref: fc.constantFrom('a', 'A', 'b', '7', '007'),
        calibratedUntil: fc.constantFrom('2026-06-01', '2027-06-01', '2028-06-01'),
        certificate: fc.constantFrom('C1', 'C2'),
      },
      { requiredKeys: ['kind', 'ref', 'calibratedUntil'] },
    );
    const key = ({ kind, ref }) => kind + ref.toLowerCase();
    const property = fc.property(fc.array(fc.uniqueArray(item, { selector: key })), (files) => {
      const register = new Map();
      for (const file of files) {
        for (const write of planImport([...register.values()], file, actor).writes) register.set(write.id, held(write));
        expect(planImport([...register.values()], file, actor).writes).toEqual([]);
      }
      expect(register.size).toBe(new Set(files.flat().map(key)).size);
    });
    fc.assert(property, { seed: 1 });
  });
});
