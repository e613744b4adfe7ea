import { expect, test } from 'vitest';
import { resumedPresses, unfinishedPresses } from './kept-count';

const countedAt = '2027-01-06T10:00:00.000Z';
const slide = {
  kind: 'sample',
  label: 'S1',
  fibres: '1',
  fields: 2,
  tally: { fields: [1, 0], rejected: 0 },
  countedAt,
};

test('fields added to a finished count are unfinished until they are on the slide', () => {
  const kept = { presses: 'fnnffn', after: countedAt };
  expect([resumedPresses(slide, kept), unfinishedPresses(slide, kept)]).toEqual(['fnnffn', 'fnnffn']);
});

test.each([
  ['nothing is kept', slide, undefined],
  ['the presses are the slide’s own', slide, { presses: 'fnn', after: countedAt }],
  ['it was cleared', slide, { presses: '', after: countedAt }],
  ['a count was saved since', slide, { presses: 'ff' }],
  ['the slide turned out dirty', { kind: 'dirty', label: 'S1' }, { presses: 'ff' }],
])('no count is unfinished when %s', (_when, slide, kept) => {
  expect(unfinishedPresses(slide, kept)).toBeUndefined();
});
