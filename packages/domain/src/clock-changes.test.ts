import { afterEach, expect, test, vi } from 'vitest';
import { Scenario } from './samples';
import { endAfter, formatInstant, instantAt, minutesBetween, repeatedTime, typedTime } from './time';

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

test.each([
  ['2027-03-28', '00:30', '02:30'],
  ['2027-01-06', '23:30', '00:30'],
  ['2027-10-31', '01:45 BST', '01:45 GMT'],
])('F9: on %s, %s to %s is 60 minutes and 480 l', (day, start, end) => {
  const test = new Scenario('reassurance').setUp();
  const startAt = instantAt(day, start);
  test.sample({}, { startAt, endAt: endAfter(startAt, end) });
  expect(test.results.slides[0]).toMatchObject({ minutes: 60, volumeL: '480' });
});

test('F9: a July signature reads the same in December and in another time zone', () => {
  vi.useFakeTimers({ now: new Date('2027-12-01') });
  vi.stubEnv('TZ', 'America/Los_Angeles');
  expect(new Date().getTimezoneOffset()).toBe(480);
  expect(formatInstant('2027-07-14T13:05:00.000Z')).toBe('14 Jul 2027, 14:05 BST');
});

test('the hour that is skipped is refused, and the hour that repeats needs its zone', () => {
  expect(() => instantAt('2027-03-28', '01:30')).toThrow('clocks go forward');
  expect(() => instantAt('2027-10-31', '01:30')).toThrow('happens twice');
  expect(instantAt('2027-10-31', '0130 bst')).toBe('2027-10-31T00:30:00.000Z');
  expect(instantAt('2027-10-31', typedTime('2027-10-31T01:30:00.000Z'))).toBe('2027-10-31T01:30:00.000Z');
});

test('an end mistyped as earlier than the start is not taken for a run of nearly a day', () => {
  const startAt = instantAt('2027-01-06', '10:00');
  expect(() => new Scenario('leak').pump({ startAt, endAt: endAfter(startAt, '09:50') })).toThrow(
    'must be after the start',
  );
});

test.each([
  ['2027-10-30', '01:30 GMT', 180],
  ['2027-10-30', '01:30 BST', 120],
  ['2027-10-31', '01:30', 120],
  ['2027-03-27', '02:30 BST', 120],
  ['2027-03-28', '01:30', 120],
])("a night's run from 23:30 on %s to %s is read on the day that it ends", (day, end, minutes) => {
  const startAt = instantAt(day, '23:30');
  expect(minutesBetween(startAt, endAfter(startAt, end))).toBe(minutes);
});

test('only a time in the hour that repeats is offered a choice of zone', () => {
  expect(repeatedTime('2027-10-31', '130')).toEqual({ clock: '01:30' });
  expect(repeatedTime('2027-10-31', '01:30 gmt')).toEqual({ clock: '01:30', zone: 'GMT' });
  for (const time of ['00:59', '02:00', '', 'noon']) expect(repeatedTime('2027-10-31', time)).toBeUndefined();
  expect(repeatedTime('2027-10-30', '01:30')).toBeUndefined();
});
