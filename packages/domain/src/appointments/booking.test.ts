import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays, formatTime, instantAt } from '../time';
import {
  attemptBooked,
  blankAppointment,
  clashesWith,
  copyAppointment,
  deleteAppointment,
  formatDuration,
  moveAppointment,
  saveAppointment,
  setCancelled,
  suggestClients,
  suggestSites,
  typedAppointment,
} from '.';

let ids = 0;
const actor = { userId: 'admin', now: () => new Date('2027-03-24T08:00:00Z'), newId: () => `id-${++ids}` };
const typed = {
  ...blankAppointment('2027-03-26', 'analyst'),
  siteName: ' Boiler house ',
  siteAddress: '1 Sample Road\r\nLeeds',
  client: 'A&B <North> Ltd',
  testType: 'background' as const,
};
const book = (change = {}) => {
  const { id, data } = saveAppointment({ ...typed, ...change }, actor);
  return { id, ...data };
};

describe('booking', () => {
  test('a next attempt keeps its link through an edit, and gives it to one test and to no copy', () => {
    const previousAttempt = { testId: 'test', reportId: 'report', number: '270324-AAAA-AAAA' };
    const visit = book({ previousAttempt });
    expect(saveAppointment(typedAppointment(visit), actor, visit).data.previousAttempt).toEqual(previousAttempt);
    expect(attemptBooked(visit, 'background', [{ testType: 'leak' }])).toEqual(previousAttempt);
    expect(attemptBooked(visit, 'background', [{ testType: 'background' }])).toBeUndefined();
    expect(attemptBooked(visit, 'leak', [])).toBeUndefined();
    expect(copyAppointment(visit, '2027-03-27', actor).data).not.toHaveProperty('previousAttempt');
  });

  test('stores tidy text and leaves out what was left empty', () => {
    expect(saveAppointment(typed, actor).data).toStrictEqual({
      siteName: 'Boiler house',
      siteAddress: '1 Sample Road\nLeeds',
      client: 'A&B <North> Ltd',
      testType: 'background',
      startsAt: '2027-03-26T09:00:00.000Z',
      analystId: 'analyst',
    });
  });

  test.each([
    ['siteName', '  '],
    ['siteAddress', ''],
    ['client', ''],
    ['testType', undefined],
    ['analystId', undefined],
    ['date', ''],
    ['date', '31/02/2027'],
    ['date', '26/03/2072'],
    ['time', '25:00'],
    ['notes', 'x'.repeat(5001)],
  ])('refuses a bad %s beside its field', (field, value) => {
    expect(() => book({ [field]: value })).toThrow(expect.objectContaining({ name: 'Refusal', field }));
  });

  test('an edit can clear a field, and keeps what the form does not show', () => {
    const before = { ...book({ notes: 'Key at gate' }), cancelled: true, fromANewerApp: 1 };
    const { id, data } = saveAppointment({ ...typedAppointment(before), notes: '' }, actor, before);
    expect(id).toBe(before.id);
    expect(data).toMatchObject({ cancelled: true, fromANewerApp: 1 });
    expect(data).not.toHaveProperty('notes');
  });

  test('opening and saving changes nothing, at any minute of the year', () => {
    const minutes = fc.oneof(fc.integer({ min: 0, max: 525_600 }), fc.integer({ min: 436_260, max: 436_500 }));
    fc.assert(
      fc.property(minutes, (minute) => {
        const { id, ...data } = { ...book(), startsAt: new Date(Date.UTC(2027, 0, 1, 0, minute)).toISOString() };
        expect(saveAppointment(typedAppointment(data), actor, { id, ...data }).data).toStrictEqual(data);
      }),
      { seed: 1 },
    );
  });
});

describe('changing the diary', () => {
  test('a move changes only when and who', () => {
    const { id, ...before } = book({ jobNumber: 'J1' });
    const moved = moveAppointment({ id, ...before }, { date: '29/3/27', time: '1430', analystId: 'other' }, actor);
    expect(moved).toStrictEqual({
      type: 'appointment',
      id,
      data: { ...before, startsAt: '2027-03-29T13:30:00.000Z', analystId: 'other' },
    });
  });

  test('copies keep the time on the clock when the clocks change, and are not cancelled', () => {
    const original = { ...book(), cancelled: true };
    const copies = ['2027-03-27', '2027-03-29'].map((day) => copyAppointment(original, day, actor));
    expect(copies.map(({ data }) => [data.startsAt, formatTime(data.startsAt), data.cancelled])).toEqual([
      ['2027-03-27T09:00:00.000Z', '09:00', undefined],
      ['2027-03-29T08:00:00.000Z', '09:00', undefined],
    ]);
    expect(copies[0].id).not.toBe(copies[1].id);
  });

  test('cancelling can be taken back', () => {
    const { id, ...data } = book();
    const cancelled = setCancelled({ id, ...data }, true).data;
    expect(cancelled.cancelled).toBe(true);
    expect(setCancelled({ id, ...cancelled }, false).data).toStrictEqual(data);
  });

  test('deleting is soft, and blocked by a finalised test', () => {
    expect(deleteAppointment(book(), false)).toMatchObject({ deleted: true, data: { siteName: 'Boiler house' } });
    expect(() => deleteAppointment(book(), true)).toThrow('has a finalised test');
  });
});

describe('clashes', () => {
  const morning = book({ durationMin: 180 });

  test.each([
    [{ time: '11:59' }, 1],
    [{ time: '12:00' }, 0],
    [{ time: '08:00' }, 0],
    [{ time: '08:01' }, 1],
    [{ analystId: 'other' }, 0],
  ])('%o', (change, count) => {
    expect(clashesWith(book(change), [morning])).toHaveLength(count);
  });

  test('a visit does not clash with itself or with one that is cancelled', () => {
    expect(clashesWith(morning, [morning, { ...book(), cancelled: true }])).toEqual([]);
  });

  test('a night shift clashes with the next morning', () => {
    const night = { ...book({ durationMin: 720 }), startsAt: instantAt(addDays('2027-03-26', -1), '22:00') };
    expect(clashesWith(morning, [night])).toEqual([night]);
  });
});

test('earlier sites and clients are suggested once each, whatever the case or accents', () => {
  const earlier = [
    book({ siteName: 'Café block', siteContact: 'New contact' }),
    book({ siteName: 'cafe block', siteContact: 'Old contact' }),
    book({ siteName: 'Depot', client: 'Northern Sample Ltd' }),
  ];
  expect(suggestSites(earlier, 'leeds CAFE').map((site) => site.siteContact)).toEqual(['New contact']);
  expect(suggestSites(earlier, ' ')).toEqual([]);
  expect(suggestClients(earlier, 'north')).toEqual(['A&B <North> Ltd', 'Northern Sample Ltd']);
  expect(suggestClients(earlier, 'Northern Sample Ltd')).toEqual([]);
});

test('durations read as words', () => {
  expect([30, 60, 90, 480].map(formatDuration)).toEqual(['30 minutes', '1 hour', '1 hour 30 minutes', '8 hours']);
});
