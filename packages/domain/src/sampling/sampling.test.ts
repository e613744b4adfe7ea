import { describe, expect, test } from 'vitest';
import { poolSlides } from '../actions/slides';
import { Scenario, sampleOffice, scriptedActor } from '../samples';
import { addMinutes } from '../time';
import { entryTimes, previewPump, previewSlide, pumpEntry, runProgress, savePumpEntry, stoppingEntry } from '.';

const NOW = new Date('2027-01-06T09:00:40Z');
const entry = (typed: object) => ({ ...pumpEntry({}), location: 'Hall', flowStartLpm: '8', ...typed });

function running(test: Scenario, typed: object = {}) {
  const equipmentId = test.office.equipment[test.content.pumps.length]!.id;
  const before = test.content.pumps.map(({ id }) => id);
  test.apply(savePumpEntry(test.content, entry({ equipmentId, ...typed }), test.office.equipment, test.actor));
  return test.content.pumps.find(({ id }) => !before.includes(id))!;
}
const after = (test: Scenario, id: string, minutes: number) => {
  const pump = test.content.pumps.find((each) => each.id === id)!;
  return runProgress(test.content, pump, new Date(addMinutes(pump.startAt, minutes)));
};

describe('the times of a pump run', () => {
  test('an empty start is this minute, and an empty end is still running', () => {
    expect(entryTimes(entry({}), NOW)).toEqual({ startAt: '2027-01-06T09:00:00.000Z' });
  });

  test.each([
    ['28/03/2027', '00:30', '02:30'],
    ['6 Jan 2027', '23:30', '00:30'],
  ])('F9: 8 l/min on %s from %s to %s is 60 minutes and 480 l', (startDay, startAt, endAt) => {
    const { content } = new Scenario('reassurance');
    const { run, volumeL } = previewPump(content, entry({ startDay, startAt, endAt, flowEndLpm: '8' }), NOW);
    expect([run?.minutes, volumeL]).toEqual([60, '480']);
  });

  test('an end with no start, and an end flow with no end, are refused beside the missing time', () => {
    expect(() => entryTimes(entry({ endAt: '10:00' }), NOW)).toThrow(expect.objectContaining({ field: 'startAt' }));
    expect(() => entryTimes(entry({ flowEndLpm: '8' }), NOW)).toThrow(expect.objectContaining({ field: 'endAt' }));
  });

  test.each([
    ['2027-01-06T09:00:00.000Z', '2027-01-08T11:15:00.000Z'],
    ['2027-10-31T00:30:00.000Z', '2027-10-31T01:30:00.000Z'],
    ['2027-07-01T22:30:00.000Z', '2027-07-01T23:30:00.000Z'],
  ])('a run from %s to %s reads back from its form unchanged', (startAt, endAt) => {
    expect(entryTimes(pumpEntry({ startAt, endAt }), NOW)).toEqual({ startAt, endAt });
  });

  test('stopping the next day keeps the whole run', () => {
    const pump = running(new Scenario('leak'));
    const { endAt } = entryTimes(stoppingEntry(pump, new Date('2027-01-07T10:00:20Z')), NOW);
    expect(endAt).toBe('2027-01-07T10:00:00.000Z');
  });
});

describe('a running pump', () => {
  test('shows its litres so far, when it has enough, and what stopping early costs', () => {
    const test = new Scenario('leak');
    const { id } = running(test);
    expect(after(test, id, 30)).toMatchObject({
      litres: '240',
      need: { litres: '480', at: '2027-01-06T10:00:00.000Z', minutesLeft: 30 },
      cost: expect.stringMatching(/240 l short of 480 l.*<0\.020 f\/ml, so it cannot pass.*10:00, 30 min later/),
    });
    expect(after(test, id, 60).cost).toBeUndefined();
  });

  test('never has enough a minute too soon', () => {
    const test = new Scenario('leak');
    const { id } = running(test, { flowStartLpm: '7' });
    expect([after(test, id, 68).need?.minutesLeft, after(test, id, 69).need?.minutesLeft]).toEqual([1, 0]);
  });

  test('costs nothing under the fixed limit', () => {
    const office = sampleOffice(scriptedActor(), { method: 'fixedLimit' });
    const test = new Scenario('leak', { office });
    expect(after(test, running(test).id, 30).cost).toMatch(/does not change the verdict/);
  });

  test('is not told to stop at once because the wearer already has the air', () => {
    const test = new Scenario('personal').setUp();
    const wearerId = test.wearer();
    test.sample({}, { wearerId, minutes: 130, flowLpm: '2' });
    expect(after(test, running(test, { wearerId }).id, 1)).toEqual({ minutes: 1, litres: '8' });
  });

  test('needs only its share of a pool', () => {
    const test = new Scenario('reassurance');
    const pumps = [running(test), running(test)];
    const slides = pumps.map(({ id }) => test.slide({ pumpId: id, fibres: '' }));
    test.apply(poolSlides(test.content, slides));
    expect(after(test, pumps[0]!.id, 10).need).toMatchObject({ litres: '240', minutesLeft: 20 });
  });

  test.each([
    ['fourHour', '2', '240'],
    ['tenMinute', '4', '40'],
    ['tenMinute', '1', '16'],
    ['activity', '2', undefined],
  ])('worn for %s at %s l/min needs %s l', (purpose, flowStartLpm, litres) => {
    const test = new Scenario('personal');
    const { id } = running(test, { flowStartLpm, wearerId: test.wearer({ purpose }) });
    expect(after(test, id, 1).need?.litres).toBe(litres);
  });

  test("counts the wearer's earlier samples towards 240 l", () => {
    const test = new Scenario('personal');
    const wearerId = test.wearer();
    test.sample({}, { wearerId, flowLpm: '2', minutes: 90 });
    expect(after(test, running(test, { wearerId, flowStartLpm: '2' }).id, 0).need?.litres).toBe('60');
  });
});

describe('the live figures', () => {
  const test3 = new Scenario('reassurance').setUp();
  const { id: pumpId } = running(test3, { startAt: '08:00', endAt: '09:00', flowStartLpm: '2', flowEndLpm: '2' });
  const preview = (fibres: string) =>
    previewSlide(test3.content, { kind: 'sample', label: 'S1', pumpId, fibres, fields: '100' });

  test('follow the count as it is typed', () => {
    expect(preview('10').result?.measurement).toMatchObject({ volumeL: '120', calculated: '0.040', verdict: 'fail' });
  });

  test('keep the volume while the count cannot be read', () => {
    expect(preview('1.2.3')).toMatchObject({ volumeL: '120', result: { state: 'awaiting' } });
  });
});
