import { PHOTO, PUMP, SLIDE, WEARER, type Fields } from '../audit/fields';
import { formatAnswer } from '../questions/answers';
import type { TestContent } from '../records/content';
import { OUTCOME_NAMES, SETUP_FIELDS, SETUP_NAMES } from '../records/kinds';
import type { WithId } from '../records/types';
import { digest } from './hashes';
import type { Snapshot } from './snapshot-types';

/** What a certificate says, as named facts under keys that survive an amendment. */
type Facts = Map<string, { name: string; value: string }>;
type Stated = Omit<Snapshot, 'amendment'>;

function factsOf({ job, content, results, equipment }: Stated): Facts {
  const facts: Facts = new Map();
  const state = (key: string, name: string, value: string | undefined): void => {
    if (value) facts.set(key, { name, value });
  };
  state('outcome', 'Outcome', OUTCOME_NAMES[results.outcome]);
  state('client', 'Client', job.client);
  state('site', 'Site', job.siteName);
  state('address', 'Site address', job.siteAddress);
  state('job', 'Job number', job.jobNumber);
  for (const field of SETUP_FIELDS) {
    const value = content.setup[field];
    state(field, SETUP_NAMES[field], equipment.find(({ id }) => id === value)?.ref ?? value);
  }
  for (const question of content.questionSet.questions) {
    const value = results.asked.includes(question.id) ? content.answers[question.id] : undefined;
    state(`answer/${question.id}`, question.text.replace(/[?:.]$/, ''), value && formatAnswer(question, value));
  }
  content.slides.forEach(({ id, label }, index) =>
    state(`result/${id}`, `Result of ${label}`, results.slides[index]?.reported),
  );
  return facts;
}

const changed = (name: string, from: string | number | undefined, to: string | number | undefined): string[] =>
  (from ?? '') === (to ?? '')
    ? []
    : [
        `${name}: was ${from === undefined || from === '' ? 'blank' : `"${from}"`}, now ${to === undefined || to === '' ? 'blank' : `"${to}"`}.`,
      ];

/** What differs between a certificate and its amendment, each in a sentence. */
export function describeChanges(before: Stated, after: Stated): string[] {
  const [was, now] = [factsOf(before), factsOf(after)];
  const facts = [...new Map([...was, ...now])].flatMap(([key, { name }]) =>
    changed(name, was.get(key)?.value, now.get(key)?.value),
  );

  function listChanges<T>(
    pick: (content: TestContent) => WithId<NoInfer<T>>[],
    fields: Fields<T>,
    nameOf: (item: T) => string,
  ): string[] {
    const [earlier, later] = [pick(before.content), pick(after.content)];
    const removed = earlier
      .filter(({ id }) => !later.some((item) => item.id === id))
      .map((item) => `${nameOf(item)} was removed.`);
    const rest = later.flatMap((item) => {
      const old = earlier.find(({ id }) => id === item.id);
      if (!old) return `${nameOf(item)} was added.`;
      return Object.entries(fields).flatMap(([field, read]) =>
        changed(`${nameOf(old)}, ${field}`, read(old, before.content), read(item, after.content)),
      );
    });
    return [...rest, ...removed];
  }
  const planOf = ({ content }: Stated): string => digest([content.shapes, content.diagram.background ?? {}]);
  return [
    ...facts,
    ...listChanges(
      ({ pumps }) => pumps,
      PUMP,
      (pump) => `Pump ${pump.equipmentRef}`,
    ),
    ...listChanges(
      ({ slides }) => slides,
      SLIDE,
      (slide) => `Slide ${slide.label}`,
    ),
    ...listChanges(
      ({ wearers }) => wearers,
      WEARER,
      (wearer) => `Wearer ${wearer.name}`,
    ),
    ...listChanges(
      ({ photos }) => photos,
      PHOTO,
      (photo) => `Photo "${photo.description}"`,
    ),
    ...(planOf(before) === planOf(after) ? [] : ['The plan was changed.']),
  ];
}
