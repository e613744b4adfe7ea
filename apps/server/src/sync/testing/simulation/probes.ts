/** Requests that the app never makes, which the server must refuse. */
import { childWrite, type SyncRecord, type Test } from '@airtest/domain';
import { nextStamp, ServerError, stampAt, type PushReply } from '@airtest/sync';
import { NETWORKS, type Tablet } from '../tablet';
import { JOB_IDS } from './edits';
import { check, type State } from './state';

type Forgery = [invariant: number, what: string, change: Partial<SyncRecord> | undefined | false];

async function forgeries(state: State, { person }: Tablet): Promise<Forgery[]> {
  const { world, dice } = state;
  const records = await world.versions(person);
  const ofType = (wanted: string, readable = true) =>
    dice.pick(records.filter((one) => one.type === wanted && state.mayRead(person, state.scopeOf(one)) === readable));
  const colleague = state.people.find((other) => other !== person && other.consultancyId === person.consultancyId);
  const me = records.find(({ type, id }) => type === 'user' && id === person.id)!;
  const test = ofType('test') as SyncRecord<Test> | undefined;
  const foreignTest = ofType('test', false);
  const analyst = person.role === 'analyst';
  const amends = { replaces: [], revision: 2, reason: 'forged' };
  return [
    [7, 'a promotion', { ...me, data: { ...me.data, role: 'admin' } }],
    [7, 'a colleague’s profile', colleague && { type: 'profile', id: colleague.id, data: {} }],
    [
      9,
      'a forged author',
      test && colleague && { ...childWrite(test.id, 'answer', 'q9', { value: 'x' }), author: colleague.id },
    ],
    [7, 'an analyst’s appointment', analyst && ofType('appointment')],
    [7, 'an analyst’s consultancy', analyst && ofType('consultancy')],
    [7, 'an answer on another’s job', foreignTest && childWrite(foreignTest.id, 'answer', 'q9', { value: 'x' })],
    [7, 'an analyst’s reopening', analyst && test && { ...test, id: world.newId(), data: { ...test.data, amends } }],
    [5, 'a change of question set', test && { ...test, data: { ...test.data, questionSetId: world.newId() } }],
    [5, 'an edit to a question set', ofType('questionSet')],
    [4, 'an edit to a report', ofType('report')],
  ];
}

const refused = (call: Promise<unknown>) =>
  call.then(
    () => false,
    (error) => error instanceof ServerError && [403, 404].includes(error.status!),
  );

export async function probe(state: State, tablet: Tablet) {
  const { world, dice } = state;
  const { api, person } = tablet;
  tablet.network = NETWORKS.working;
  if (!(await api.refresh().catch(() => false))) return;

  const attempts = (await forgeries(state, tablet)).filter(([, , change]) => change);
  const stamp = nextStamp(world.now(), stampAt(4e12, ''), api.session.deviceId);
  const envelope = { base: null, editedAt: world.now().toISOString(), deleted: false };
  const changes = attempts.map(([, what, change]) => {
    const author = what === 'a forged author' ? {} : { author: person.id };
    return { ...envelope, ...change, stamp, ...author };
  });
  const { rejected } = await api.post<PushReply>('/sync/push', { protocol: 1, seen: null, changes });
  attempts.forEach(([invariant, what], index) => {
    const { type, id } = changes[index]!;
    const refusal = rejected.find((one) => one.type === type && one.id === id);
    check(invariant, refusal && refusal.code !== 'invalid', `the server did not refuse ${what}`);
  });

  // The wiretap checks whatever these return.
  await refused(api.get(`/sync/jobs/${dice.pick(JOB_IDS)}`));
  for (const key of [...world.media.keys()].filter(() => dice.percent(50))) await refused(api.bytes(`/media/${key}`));
}
