import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import * as editing from '.';
import { defaultQuestionSet } from '../../default-questions';
import { TEST_TYPES } from '../../records/kinds';
import { Refusal } from '../../records/writes';
import { validateRecord } from '../../schemas';
import { ruleQuestionIds } from '../rule-questions';

const { moveQuestion, removeQuestion, saveQuestion, setChanges, publishDraft } = editing;
const actor = { userId: 'admin', now: () => new Date('2027-01-06T09:00Z'), newId: () => crypto.randomUUID() };
const standard = (testType) => defaultQuestionSet(testType, '2027-01-01T00:00:00.000Z');
const ask = (id, more = {}) => ({ id, text: `${id}?`, kind: 'yesNo', required: true, ...more });
const draftOf = (...questions) => ({ testType: 'leak', questions, photoPresets: [] });
const order = ({ questions }) => questions.map(({ id, section = '' }) => section + id).join(' ');

test.each(TEST_TYPES)('the standard %s set obeys the editing rules as it stands', (testType) => {
  const set = standard(testType);
  expect(setChanges(set, editing.checkQuestionDraft(set))).toEqual([]);
});

test('a question that the method reads can be reworded, but not changed or removed', () => {
  const set = standard('fourStage');
  const handover = set.questions.find(({ id }) => id === 'handoverForm');
  const tampered = { ...handover, text: 'Form seen?', kind: 'text', required: false, failsOn: [], stage: 4 };
  expect(saveQuestion(set, tampered).questions).toContainEqual({ ...handover, text: 'Form seen?' });
  expect(() => removeQuestion(set, 'handoverForm')).toThrow('can be reworded but not removed');
});

test.each([
  ['leak', { text: ' ' }, 'text'],
  ['leak', { kind: 'choice', options: ['Only'] }, 'options'],
  ['leak', { kind: 'choice', options: ['Wet', 'wet '] }, 'options'],
  ['leak', { kind: 'choice', options: ['Wet', 'N/A'] }, 'options'],
  ['leak', { kind: 'choice', options: ['Damp', 'Dry'], failsOn: ['Wet'] }, 'failsOn'],
  ['leak', { failsOn: ['yes', 'no'] }, 'failsOn'],
  ['background', { failsOn: ['no'] }, 'failsOn'],
  ['fourStage', {}, 'stage'],
])('in a %s set, %o is refused beside its field', (testType, more, field) => {
  expect(() => saveQuestion(standard(testType), ask('new', more))).toThrow(expect.objectContaining({ field }));
});

describe('a condition', () => {
  const draft = draftOf(ask('a'), ask('b', { when: { questionId: 'a', is: ['no'] } }), ask('c'));

  test('may name only an earlier question', () => {
    expect(editing.conditionSources(draft, draft.questions[1]).map(({ id }) => id)).toEqual(['a']);
    expect(() => saveQuestion(draft, ask('a', { when: { questionId: 'c', is: ['no'] } }))).toThrow('must come after');
    expect(() => moveQuestion(draft, 'b', -1)).toThrow('"b?" depends on "a?"');
  });

  test('keeps its question and its answer from being taken away', () => {
    expect(() => removeQuestion(draft, 'a')).toThrow('"b?" depends on this question');
    expect(() => saveQuestion(draft, ask('a', { kind: 'text' }))).toThrow('is asked after the answer "no"');
  });
});

test('a question is added under its heading, and steps into the next heading before it passes a question', () => {
  const draft = saveQuestion(
    draftOf(ask('a', { section: 'X' }), ask('b', { section: 'Y' })),
    ask('c', { section: 'X' }),
  );
  expect(order(draft)).toBe('Xa Xc Yb');
  expect(order(moveQuestion(draft, 'c', 1))).toBe('Xa Yc Yb');
  expect(order(moveQuestion(moveQuestion(draft, 'c', 1), 'c', 1))).toBe('Xa Yb Yc');
});

test('the changes name what was added, reworded, moved and removed, and nothing else', () => {
  const dependent = ask('b', { when: { questionId: 'a', is: ['no'] } });
  const before = draftOf(ask('a'), dependent, ask('c'), ask('d'), ask('e'));
  const reworded = draftOf(ask('d'), ask('a', { text: 'New?', failsOn: ['no'] }), dependent, ask('c'), ask('f'));
  const after = editing.savePhotoPreset(reworded, { id: 'p', description: 'Door', expected: true });
  expect(setChanges(before, after)).toMatchObject([
    { id: 'd', change: 'moved', details: [{ before: '4', after: '1' }] },
    {
      id: 'a',
      change: 'changed',
      details: [
        { name: 'Wording', before: 'a?', after: 'New?' },
        { name: 'Failing answer', before: 'None', after: 'No' },
      ],
    },
    { id: 'f', change: 'added' },
    { id: 'e', change: 'removed' },
    { id: 'p', change: 'added', part: 'photo' },
  ]);
});

test('publishing makes the next version and ends the draft, unless nothing changed', () => {
  const set = standard('leak');
  expect(() => publishDraft(set, set, actor)).toThrow('Nothing has changed since version 1');
  expect(publishDraft(saveQuestion(set, ask('new')), set, actor)).toMatchObject([
    { type: 'questionSet', data: { version: 2, publishedAt: '2027-01-06T09:00:00.000Z' } },
    { type: 'questionDraft', id: editing.questionDraftId('leak'), deleted: true },
  ]);
});

test('whatever edits are accepted, the set can be published, with its stages in order and its rules whole', () => {
  const step = fc.record({ action: fc.nat(4), at: fc.nat(), other: fc.nat(), stage: fc.constantFrom(1, 2, 3, 4) });
  const property = fc.property(
    fc.constantFrom(...TEST_TYPES),
    fc.array(step, { maxLength: 40, size: 'max' }),
    (type, steps) => {
      let draft = standard(type);
      for (const [index, { action, at, other, stage }] of steps.entries()) {
        const [question, named] = [at, other].map((place) => draft.questions[place % draft.questions.length]);
        const when = { questionId: named.id, is: ['yes'] };
        const edits = [
          () => moveQuestion(draft, question.id, other % 2 ? 1 : -1),
          () => removeQuestion(draft, question.id),
          () => saveQuestion(draft, { ...question, stage, section: named.section }),
          () => saveQuestion(draft, { ...question, when }),
          () => saveQuestion(draft, ask(`new${index}`, { stage, when })),
        ];
        try {
          draft = edits[action]();
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
        }
      }
      const [set] = publishDraft(saveQuestion(draft, ask('last', { stage: 4 })), standard(type), actor);
      const ids = set.data.questions.map(({ id }) => id);
      const stages = set.data.questions.map(({ stage }) => stage);
      expect(validateRecord({ ...set, deleted: false })).toBeUndefined();
      expect(ids).toEqual(expect.arrayContaining(ruleQuestionIds(type)));
      expect(stages).toEqual(stages.toSorted());
      for (const [place, { when }] of set.data.questions.entries())
        if (when) expect(ids.slice(0, place)).toContain(when.questionId);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 60 });
});
