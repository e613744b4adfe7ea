/** Shorthand for writing question sets. */
import type { Stage } from '../records/kinds';
import type { PhotoPreset, Question } from '../records/types';

type More = Partial<Question>;

export const yesNo = (id: string, text: string, more?: More): Question => ({
  id,
  text,
  kind: 'yesNo',
  required: true,
  ...more,
});

/** A condition that must be met: "no" fails. */
export const must = (id: string, text: string, more?: More): Question => yesNo(id, text, { failsOn: ['no'], ...more });

export const words = (id: string, text: string, more?: More): Question => ({
  id,
  text,
  kind: 'text',
  required: true,
  ...more,
});

export const optional = (id: string, text: string, more?: More): Question =>
  words(id, text, { required: false, ...more });

export const amount = (id: string, text: string, unit: string, more?: More): Question =>
  words(id, text, { kind: 'number', unit, ...more });

export const date = (id: string, text: string): Question => words(id, text, { kind: 'date' });

export const choice = (id: string, text: string, options: string[], more?: More): Question =>
  words(id, text, { kind: 'choice', options, ...more });

export const ifAnswer = (questionId: string, ...is: string[]): More => ({ when: { questionId, is } });

export const MAY_NOT_APPLY: More = { allowNotApplicable: true };

export const section = (title: string, questions: Question[], more?: More): Question[] =>
  questions.map((question) => ({ ...question, section: title, ...more }));

export const photos = (expected: boolean, descriptions: Record<string, string>, stage?: Stage): PhotoPreset[] =>
  Object.entries(descriptions).map(([id, description]) => ({ id, description, expected, ...(stage && { stage }) }));
