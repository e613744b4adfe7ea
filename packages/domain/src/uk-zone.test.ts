import { IANAZone } from 'luxon';
import { expect, test } from 'vitest';
import { addDays, DAY_MS, mondayOf, startOfDay } from './time';
import { UK_ZONE } from './uk-zone';

const london = IANAZone.create('Europe/London');

test('the clocks change when the time zone database says, on every day from 1996 to 2060', () => {
  const wrong: string[] = [];
  for (let change = Date.UTC(1996, 0, 1, 1); change < Date.UTC(2061, 0); change += DAY_MS)
    for (const ms of [change - 1, change])
      if (UK_ZONE.offset(ms) !== london.offset(ms)) wrong.push(new Date(ms).toISOString());
  expect(wrong).toEqual([]);
});

test.each([
  ['2027-03-28', '2027-03-28T00:00:00.000Z', '2027-03-29', '2027-03-22'],
  ['2027-03-29', '2027-03-28T23:00:00.000Z', '2027-03-30', '2027-03-29'],
  ['2027-10-31', '2027-10-30T23:00:00.000Z', '2027-11-01', '2027-10-25'],
  ['2027-11-01', '2027-11-01T00:00:00.000Z', '2027-11-02', '2027-11-01'],
])('%s starts at %s, is followed by %s, and is in the week of %s', (day, start, next, monday) => {
  expect([startOfDay(day), addDays(day, 1), mondayOf(day)]).toEqual([start, next, monday]);
});
