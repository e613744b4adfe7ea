import { expect, test } from 'vitest';
import { Scenario } from '../samples';
import { replacementChoices, saveSlideEntry, slideEntry } from './slide-entry';

function dirtied() {
  const test = new Scenario('reassurance').setUp();
  const dirtyId = test.sample({ kind: 'dirty' });
  const save = (entry: object) =>
    test.apply(
      saveSlideEntry(test.content, { kind: 'sample', label: 'S2', fibres: '2', fields: '200', ...entry }, test.actor),
    );
  return { test, dirtyId, save };
}

test('a sample taken after a dirty one must say whether it replaces it, while it still can', () => {
  const { test, dirtyId, save } = dirtied();
  const pumpId = test.pump();
  expect(() => save({ pumpId })).toThrow(expect.objectContaining({ field: 'replaces' }));
  expect(save({ pumpId, replaces: dirtyId }).results.slides[0].replacedBy).toBe('S2');
});

test('one taken alongside it is not asked, and once counted is offered no choice', () => {
  const { test, save } = dirtied();
  save({ pumpId: test.pump({ startAt: test.content.pumps[0].startAt }) });
  expect(replacementChoices(test.content, slideEntry(test.content.slides[1]))).toEqual([]);
});

test('a void sample needs its reason', () => {
  const { test, save } = dirtied();
  expect(() => save({ pumpId: test.pump(), replaces: '', voided: true })).toThrow('Say why the sample is void');
});
