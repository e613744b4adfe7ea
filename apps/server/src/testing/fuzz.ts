import fc from 'fast-check';

const AWKWARD_TEXT = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '__proto__',
  'constructor',
  'toString',
  '../..',
  '%',
  "' or 1=1 --",
  '<script>',
  '=1+1',
  '-1',
  '0',
  '1e999',
  '99999999999999999999',
  'NaN',
  'x'.repeat(5000),
  '\r\nSet-Cookie: a=b',
  'ﬁ😀İ',
  '0000-01-01',
  '9999-12-31',
  '0000-01-01T00:00:00.000Z',
  '9999-12-31T23:59:59.999-23:59',
  '2027-02-30T00:00:00.000Z',
];

export const awkwardText = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...AWKWARD_TEXT) },
  fc.string({ unit: 'binary' }),
);

export const awkwardValue = fc.oneof(
  { weight: 4, arbitrary: awkwardText },
  {
    weight: 2,
    arbitrary: fc.constantFrom<unknown>(undefined, null, true, 0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, [], {}, [null]),
  },
  fc.jsonValue({ maxDepth: 2 }),
);

/** Values that fit a JSON Schema, so that they get past validation. `known` are the ids and tokens that really exist. */
export function fitting(schema, known: string[]): fc.Arbitrary<unknown> {
  if ('const' in schema) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map((option) => fitting(option, known)));
  if (schema.type === 'boolean') return fc.boolean();
  if (schema.type === 'null') return fc.constant(null);
  if (schema.type === 'number' || schema.type === 'integer') return fc.constantFrom(0, 1, 1, 1, 2 ** 53 - 1);
  if (schema.type === 'array') return fc.array(fitting(schema.items ?? {}, known), { maxLength: 3 });
  if (schema.type === 'object') {
    const properties = Object.entries(schema.properties ?? {}).map(([name, part]) => [name, fitting(part, known)]);
    return fc.oneof(
      fc.record(Object.fromEntries(properties), { requiredKeys: schema.required ?? [] }),
      // With few of the optional parts, a call is more often valid.
      fc
        .subarray(properties, { maxLength: Math.min(2, properties.length) })
        .chain((some) =>
          fc.record(Object.fromEntries([...properties.filter(([name]) => schema.required?.includes(name)), ...some])),
        ),
    );
  }
  if (schema.type !== 'string') return awkwardValue;
  const matching = [...known, ...AWKWARD_TEXT].filter((text) => new RegExp(schema.pattern ?? '').test(text));
  return fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...(matching.length > 0 ? matching : known)) },
    fc.constantFrom(...known),
    awkwardText,
  );
}

function pathsIn(value: unknown, path: string[] = []): string[][] {
  const parts = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return [path, ...parts.flatMap(([key, part]) => pathsIn(part, [...path, key]))];
}

/** A copy in which the `place`th part, at any depth, is replaced. */
export function spoilt(value: unknown, place: number, replacement: unknown) {
  const paths = pathsIn({ value }).slice(1);
  const path = paths[place % paths.length];
  const copy = structuredClone({ value });
  Object.defineProperty(
    path.slice(0, -1).reduce((part, key) => part[key], copy),
    path.at(-1),
    { value: replacement, enumerable: true },
  );
  return copy.value;
}
