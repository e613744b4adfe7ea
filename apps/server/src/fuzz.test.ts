/** `FUZZ_SEED` and `FUZZ_RUNS` choose other input, and more of it. */
import type { Scenario } from '@airtest/domain/samples';
import { UUID_PATTERN } from '@airtest/domain/schemas';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ERRORS } from './errors';
import { exportConsultancy } from './records/export';
import { ROUTES } from './routes';
import { openOffice, pullAll, startTestServer, type TestDevice, type TestServer, versionsOf } from './testing';
import { awkwardText, awkwardValue, fitting, spoilt } from './testing/fuzz';

const seed = Number(process.env.FUZZ_SEED ?? 1);
const numRuns = Number(process.env.FUZZ_RUNS ?? 40);
const PARAMETER = /:\w+(\{[^}]*\})?/g;
const place = fc.noBias(fc.nat());

let server: TestServer,
  admin: TestDevice,
  analyst: TestDevice,
  office,
  finished: Scenario,
  known: string[],
  calls = 0;

beforeAll(async () => {
  server = await startTestServer({ proxies: 1 });
  admin = await server.addConsultancy();
  analyst = await server.addUser(admin);
  office = await openOffice(admin, analyst);
  finished = await office.complete('leak');
  const { reportId, number, pdf } = await office.issue(finished);
  const bystander = await server.addUser(admin);
  const { body: link } = await admin.post('/api/people', {
    name: 'Sample Joiner',
    email: 'joiner@example.com',
    role: 'analyst',
  });
  known = [
    ...[
      finished.content.id,
      finished.appointment.id,
      office.equipment[0].id,
      reportId,
      number,
      `${admin.user.consultancyId}/${pdf}`,
    ],
    ...[bystander.user.id, bystander.user.email, bystander.refreshToken, link.path.split('#')[1], 'new@example.com'],
    ...[
      (await admin.get('/sync/pull')).body.head,
      '2027-01-06',
      `2027-01-06T09:00:00.000Z_${reportId}`,
      '0'.repeat(64),
    ],
  ];
});
afterAll(() => server.close());

/** Each call comes from a new address, so that the limit on rate does not answer in the route's place. */
async function expectNoFault(caller: Pick<TestDevice, 'call'>, method: string, path: string, body?: unknown) {
  const reply = await caller.call(method, path, body, { 'x-forwarded-for': `caller-${calls++}` });
  expect(reply.status, `${method} ${path}`).toBeLessThan(500);
  if (reply.status >= 400 && reply.body) expect(Object.keys(ERRORS)).toContain(reply.body.code);
  return reply;
}

function inputFor(schema) {
  if (!schema) return fc.constant(undefined);
  const fits = fitting(schema.in.toJsonSchema({ fallback: (context) => context.base }), known);
  return fc.oneof(
    fits,
    fc.tuple(fits, place, awkwardValue).map((parts) => spoilt(...parts)),
  );
}

test.each(ROUTES.map((route) => [`${route.method} ${route.path}`, route] as const))(
  '%s never gives a 5xx',
  async (_, route) => {
    const inPath = fc.oneof(
      { weight: 2, arbitrary: fc.constantFrom(...known.filter((text) => UUID_PATTERN.test(text))) },
      fc.constantFrom(...known),
      awkwardText.map((text) => encodeURIComponent(text.toWellFormed())),
      fc.constantFrom('%', '%ff', '%c0%80', '..%2f'),
    );
    const bytes = fc.uint8Array();
    const body = route.consumes
      ? bytes
      : route.body
        ? fc.oneof({ weight: 9, arbitrary: inputFor(route.body).map((value) => JSON.stringify(value)) }, bytes)
        : fc.constant(undefined);
    const callers = fc.noBias(fc.constantFrom(admin, admin, admin, analyst, server.anyone));
    const property = fc.asyncProperty(
      callers,
      inPath,
      inputFor(route.query),
      body,
      async (caller, part, query, sent) => {
        const search = new URLSearchParams(
          Object.entries(query ?? {}).map(([name, value]) => [
            name,
            typeof value === 'string' ? value : JSON.stringify(value),
          ]),
        );
        await expectNoFault(caller, route.method, `${route.path.replace(PARAMETER, () => part)}?${search}`, sent);
      },
    );
    await fc.assert(property, { seed, numRuns, endOnFailure: true });
    expect((await admin.get('/api/people')).status, 'the fuzzing must not have signed its own user out').toBe(200);
  },
  600_000,
);

test('real work with parts spoilt never gives a 5xx, when it is pushed or when it is read back', async () => {
  const spoilers = fc.array(fc.tuple(fc.noBias(fc.nat(3)), place, awkwardValue), { minLength: 150, maxLength: 150 });
  const testTypes = fc.constantFrom('fourStage', 'personal', 'leak');
  const property = fc.asyncProperty(testTypes, spoilers, async (testType, spoil) => {
    const scenario: Scenario = await office.complete(testType);
    await scenario.finalise();
    const { id, ...data } = scenario.appointment;
    const [report, ...rest] = scenario.writes.toReversed();
    // A report is large and is written once, so many spoilt ones are tried until one is taken.
    const writes = [{ type: 'appointment', id, data }, ...rest.reverse(), ...Array(20).fill(report)];
    const changes = versionsOf(admin, writes).map((version, index) => {
      const [chance, where, value] = spoil[index % spoil.length];
      return version.type === 'report' || (chance === 0 && version.type !== 'test')
        ? spoilt(version, where, value)
        : version;
    });
    expect((await expectNoFault(admin, 'POST', '/sync/push', { protocol: 1, seen: null, changes })).status).toBe(200);
    for (const part of ['', '/history', '/pack'])
      await expectNoFault(admin, 'GET', `/api/tests/${scenario.content.id}${part}`);
  });
  await fc.assert(property, { seed, numRuns: Math.ceil(numRuns / 4), endOnFailure: true });

  for (const { method, path } of ROUTES.filter((route) => route.method === 'GET' && !route.path.includes(':')))
    await expectNoFault(admin, method, path);
  await pullAll(analyst);
  await exportConsultancy(server.deps, admin.user.consultancyId, `${server.storage.dir}/export`);
}, 600_000);
