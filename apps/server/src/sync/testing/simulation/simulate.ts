/** One seeded run: real tablets and the real server, under every fault that we know of. */
import { DAY_MS } from '@airtest/domain';
import { setImmediate } from 'node:timers/promises';
import type { Review } from '@airtest/sync/api';
import { NETWORKS, type Network, type Tablet } from '../tablet';
import { book, start } from '../work';
import { memoryDatabase, World, type Person } from '../world';
import { edit, JOB_IDS, reopenTwice, watched } from './edits';
import { checkFilesKept, checkPendingShown, checkServer, checkTablet } from './invariants';
import { probe } from './probes';
import { check, Dice, State } from './state';
import { fingerprint, wiretap } from './wiretap';

const STEPS = 70;
const CLOCK_ERRORS_MS = [0, 0, 365 * DAY_MS, -365 * DAY_MS, -600_000];

/** Each request may be lost, answered by something else, delivered twice, cut into small pages or raced by an edit. */
function faultyNetwork(state: State, tablet: Tablet): Network {
  const { dice, world } = state;
  const deliver: Network = async (exchange) => {
    const { path, init } = exchange;
    const roll = dice.below(100);
    const fault = roll < 5 ? 'down' : roll < 13 ? 'losingReplies' : roll < 16 ? 'loginPage' : undefined;
    state.trace.push(`    ${init.method} ${path} ${fault ?? ''}`);
    if (fault) return NETWORKS[fault](exchange);
    if (roll < 18) return Response.json({ ok: true });
    if (roll < 22) await exchange.send();
    const paged = path.replace(/limit=\d+/, (limit) => (dice.percent(30) ? `limit=${1 + dice.below(6)}` : limit));
    const reply = await world.deliver(paged, init);
    if (path.startsWith('/sync/') && dice.percent(12)) {
      tablet.network = NETWORKS.down;
      await edit(state, tablet).catch((error) => (state.violation ??= error));
      tablet.network = network;
    }
    return reply;
  };
  const network: Network = (exchange) => (state.inFlight = deliver(exchange));
  return network;
}

async function signInAgain(tablet: Tablet, person = tablet.person) {
  tablet.network = NETWORKS.working;
  await tablet.signIn(person);
}

/** Signs in only if it must. */
async function ready(tablet: Tablet, person = tablet.person) {
  tablet.network = NETWORKS.working;
  if (tablet.person !== person || !(await tablet.api.refresh().catch(() => false))) await tablet.signIn(person);
}

async function acceptHeld(office: Tablet) {
  await ready(office);
  const { held } = await office.api.get<Review>('/api/sync/review');
  for (const { sentBy, upToSeq } of held) await office.api.post('/api/sync/held', { sentBy, upToSeq, accept: true });
}

interface Cast {
  /** Always an admin, and never shared. */
  office: Tablet;
  /** Starts as an admin. */
  deputy: Person;
  /** The admin of another consultancy, which uses the same ids. */
  stranger: Tablet;
  shared: Tablet[];
  sharers: Person[];
}

async function step(state: State, { office, deputy, stranger, shared, sharers }: Cast, restores: boolean) {
  const { dice, world } = state;
  const tablet = dice.percent(4) ? stranger : dice.pick([office, ...shared])!;
  const roll = dice.below(100);
  const log = (what: string) =>
    state.trace.push(`tablet ${world.tablets.indexOf(tablet)} (${tablet.person.id}): ${what}`);
  world.pass(dice.pick([1000, 1000, 600_000])!);
  if (tablet.expired && dice.percent(70)) await signInAgain(tablet);
  if (roll < 84 && dice.percent(8)) tablet.crashAfterWrites = dice.below(roll < 50 ? 5 : 16);
  tablet.network = faultyNetwork(state, tablet);

  if (roll < 50) {
    log('edits');
    for (let left = 1 + dice.below(2); left > 0 && !tablet.crashed; left--) await edit(state, tablet);
  } else if (roll < 84) {
    log('syncs');
    await (dice.percent(25) ? tablet.engine.syncRecords() : tablet.sync());
  } else if (roll < 87 && shared.includes(tablet)) {
    log('changes user');
    await tablet.signOut();
    await signInAgain(tablet, dice.pick(sharers));
    await tablet.sync();
  } else if (roll < 88 && shared[0]!.person === deputy) {
    log('two admins reopen');
    await reopenTwice(state, office, shared[0]!);
  } else if (roll < 90) {
    log('probes');
    await probe(state, tablet);
  } else if (roll < 92 && !state.trueClocks) {
    tablet.clockAheadMs = dice.pick(CLOCK_ERRORS_MS)!;
    log(`sets its clock ${tablet.clockAheadMs} ms ahead`);
  } else if (roll < 95) {
    if (roll === 92) await world.changeRole(office.person, deputy, deputy.role === 'admin' ? 'analyst' : 'admin');
    else world.pass(dice.pick([1, 15, 40])! * DAY_MS);
    if (deputy.role === 'analyst') state.demoted.add(deputy);
    // A restore goes back a night or so.
    if (restores && !(roll === 92 && state.undoesRoles)) await world.backUp();
    state.trace.push(`it is ${world.now().toISOString()}, and the deputy is an ${deputy.role}`);
  } else if (roll < 98 && restores) {
    state.trace.push('the server is restored');
    await world.restore();
    const account = world.db.selectFrom('accounts').select('role').where('id', '=', deputy.id);
    deputy.role = (await account.executeTakeFirstOrThrow()).role;
    if (deputy.role === 'analyst') state.demoted.add(deputy);
    Object.assign(state, { restored: true, pushes: [] });
  } else if (state.restored) {
    state.trace.push('the office accepts what is held');
    await acceptHeld(office);
  }
  // The engine sends ahead, so a request can outlive a crash.
  await setImmediate();
  await state.inFlight?.catch(() => undefined);
  if (tablet.crashed) {
    log('crashed');
    await tablet.restart();
  }
  tablet.crashAfterWrites = Infinity;
  checkPendingShown(tablet.disk);
}

/** Everyone who has work on a tablet signs in to it and syncs, until nothing changes. */
async function settle(state: State, { office, stranger }: Cast) {
  const disks = state.world.tablets.flatMap((tablet) =>
    state.people.filter(({ id }) => tablet.disks.has(id)).map((person) => ({ tablet, person })),
  );
  for (let round = 0, before = ''; before !== (before = await fingerprint(state)); round++) {
    check(1, round < 8, 'the records never settle');
    state.trace.push('the faults have stopped');
    for (const { tablet, person } of disks) {
      await ready(tablet, person);
      const { rejectedChanges } = await tablet.status();
      await (rejectedChanges > 0 ? tablet.engine.retryRejected() : tablet.sync());
    }
    for (const admin of [office, stranger]) await acceptHeld(admin);
  }
  return disks;
}

async function run(state: State) {
  const { world, dice } = state;
  const admin = await world.addConsultancy();
  const [deputy, first, second] = [
    await world.addPerson(admin, 'admin'),
    await world.addPerson(admin),
    await world.addPerson(admin),
  ];
  state.people.push(admin, deputy, first, second, await world.addConsultancy());
  const tablets: Tablet[] = [];
  for (const person of state.people) tablets.push(await world.tabletOf(person));
  const office = tablets[0]!;
  const cast = { office, deputy, stranger: tablets[4]!, shared: tablets.slice(1, 4), sharers: [deputy, first, second] };
  await watched(state, office, async () => start(office, await book(office, first, {}, JOB_IDS[0])));
  for (const tablet of tablets.slice(0, 3)) await tablet.sync();
  if (!state.trueClocks) for (const tablet of tablets) tablet.clockAheadMs = dice.pick(CLOCK_ERRORS_MS)!;
  const restores = dice.percent(40);
  if (restores) await world.backUp();

  for (let count = 0; count < STEPS; count++) {
    await step(state, cast, restores);
    if (state.violation) throw state.violation;
    checkFilesKept(state);
  }

  const disks = await settle(state, cast);
  const before = await fingerprint(state);
  for (const { tablet, person } of disks) {
    if (tablet.person !== person) {
      await signInAgain(tablet, person);
      // A sign-in doubts the latest uploads, and a job whose files are in doubt is not pruned until they are checked.
      await tablet.engine.syncFiles();
    }
    await tablet.sync();
    await checkTablet(state, tablet);
    const replay = dice.pick(state.pushes.filter(({ by }) => by === person));
    if (replay) await tablet.api.post('/sync/push', replay.body);
  }
  check(6, before === (await fingerprint(state)), 'replaying a push changed the records');
  await checkTablet(state, await world.tabletOf(dice.pick(state.people)!));
  for (const { person } of [office, cast.stranger]) await checkServer(state, person);
  if (state.violation) throw state.violation;
}

/** Resolves to what the run did, and rejects, naming the seed, if an invariant broke. */
export async function simulate(seed: number) {
  const world = new World(await memoryDatabase(), seed);
  const dice = new Dice(seed);
  // Another throw of the dice would change what the kept seeds do.
  const state = new State(world, dice, dice.percent(40), seed % 5 === 4);
  world.wiretap = (...exchange) => wiretap(state, ...exchange).catch((error) => void (state.violation ??= error));
  try {
    await run(state);
    const records = await world.versions(state.people[0]!);
    return { types: new Set(records.map(({ type }) => type)), trace: state.trace };
  } catch (error) {
    const cause = state.violation ?? (error as Error);
    throw Object.assign(new Error(`seed ${seed}: ${cause.message}`, { cause }), { trace: state.trace });
  } finally {
    await world.close();
  }
}
