import { expect, test } from 'vitest';
import { addDays, mondayOf, startOfDay } from './time';

test.each([
  ['2027-03-28', '2027-03-28T00:00:00.000Z', '2027-03-29', '2027-03-22'],
  ['2027-03-29', '2027-03-28T23:00:00.000Z', '2027-03-30', '2027-03-29'],
  ['2027-10-31', '2027-10-30T23:00:00.000Z', '2027-11-01', '2027-10-25'],
  ['2027-11-01', '2027-11-01T00:00:00.000Z', '2027-11-02', '2027-11-01'],
])('%s starts at %s, is followed by %s, and is in the week of %s', (day, start, next, monday) => {
  expect([startOfDay(day), addDays(day, 1), mondayOf(day)]).toEqual([start, next, monday]);
});
