import { addDays, dayOf, formatAnswer, formatDay, formatTime } from '@airtest/domain';
import { sampleAppointment, sampleEquipment, Scenario, scriptedActor } from '@airtest/domain/samples';
import { openReplica, Sessions } from '@airtest/sync';
import { memoryFolder, memorySecrets, sha256, sqliteDriver } from '@airtest/sync/testing';
import { fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { signOut } from './data/session';
import { fill, launch, press } from './testing/app';
import { device, deviceFetch, outside, SERVER_URL, setOnline } from './testing/device';

// On a device the pages are drawn by pdf.js in a web view.
jest.mock('./features/certificate/pdf-pages', () => () => null);

async function bookReassuranceTest() {
  const admin = await outside.server.addConsultancy();
  const analyst = (await outside.server.addUser(admin)).user;
  const sessions = new Sessions({ fetch: deviceFetch, secrets: memorySecrets(), newId: randomUUID, cookie: false });
  const api = await sessions.signIn(SERVER_URL, admin.user.email, outside.password);
  const driver = sqliteDriver(new outside.Database(':memory:'));
  const office = await openReplica(api, { driver, folder: memoryFolder(), sha256, now: () => new Date() });
  const actor = scriptedActor({ userId: analyst.id, at: new Date().toISOString(), newId: randomUUID });
  const { id, ...appointment } = sampleAppointment(actor, { testType: 'reassurance' });
  await office.store.write([
    ...sampleEquipment(actor).map(({ id, ...data }) => ({ type: 'equipment' as const, id, data })),
    { type: 'appointment', id, data: appointment },
  ]);
  expect(await office.sync.syncNow()).toBe(true);
  return { office, analyst, appointmentId: id };
}

async function type(values: Record<string, string>) {
  for (const [label, text] of Object.entries(values)) await fill(label, text);
}

async function choose(field: string, option: string) {
  await press(field, 'combobox');
  await press(option, 'radio');
}

async function save(name: string) {
  await press(name);
  await waitFor(() => expect(screen.queryByRole('button', { name })).toBeNull());
}

async function answerQuestions() {
  const { content, results } = new Scenario('reassurance').answerRest();
  for (const question of content.questionSet.questions) {
    const value = content.answers[question.id];
    if (!value || !results.asked.includes(question.id)) continue;
    if (question.kind === 'yesNo' || question.kind === 'choice') {
      const group = within(await screen.findByLabelText(question.text));
      await userEvent.press(group.getByRole('radio', { name: formatAnswer(question, value) }));
    } else await fill(question.text, question.kind === 'time' ? formatTime(value) : value);
  }
}

async function sign() {
  const pad = await screen.findByLabelText('Signature pad');
  fireEvent(pad, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 600, height: 240 } } });
  const at = (x: number, y: number) => {
    const touch = { identifier: 0, pageX: x, pageY: y, locationX: x, locationY: y };
    return { nativeEvent: { ...touch, touches: [touch], changedTouches: [touch] } };
  };
  fireEvent(pad, 'responderStart', at(80, 170));
  for (const [x, y] of [
    [180, 50],
    [240, 170],
    [330, 80],
    [480, 150],
  ])
    fireEvent(pad, 'responderMove', at(x, y));
  fireEvent(pad, 'responderRelease', at(480, 150));
  await save('Save signature');
}

afterAll(signOut);

test('a test is recorded with no network, handed over as a PDF, and reaches the office', async () => {
  const { office, analyst, appointmentId } = await bookReassuranceTest();
  launch();
  await type({ 'Server address': 'Airtest.example.com/', 'E-mail': analyst.email, Password: outside.password });
  await press('Sign in');
  await screen.findByText('Sample Primary School');
  expect(JSON.parse(device.keychain.get('airtest.session')!.password).refreshToken).toBeTruthy();

  setOnline(false);
  await press(/Sample Primary School/);
  await press('Start test');
  await type({ Temperature: '18', Pressure: '1,013', 'Slide storage': 'Slide box 4' });
  await choose('Microscope', 'M-1');
  await choose('Graticule', 'G-1');
  await screen.findByRole('tab', { name: 'Site setup, done' });
  await press('Next: Questions');
  await answerQuestions();
  await screen.findByRole('tab', { name: 'Questions, done' });

  await press('Next: Pumps & slides');
  await press('Add pump');
  await choose('Pump', 'P-01');
  await type({ Location: 'Centre of the hall', 'Start flow': '8', 'Start time': '09:00' });
  await type({ 'Start date': formatDay(addDays(dayOf(new Date()), -1)), 'End flow': '8', 'End time': '10:00' });
  await save('Save pump');
  await press('Add slide');
  await type({ Fibres: '7½', Fields: '200' });
  await screen.findAllByText(/0\.004/);
  await save('Save slide');
  await screen.findByRole('button', { name: /^Sync status: \d+ pending/ });

  await press(/^Results/, 'tab');
  await screen.findAllByText(/<0\.010/);
  await press(/^Signatures/, 'tab');
  await press('Sign as analyst');
  await sign();
  await press('Next: Report');
  await press('Generate PDF');
  await press('Finalise as pass');
  await press('Finalise and issue');
  await press('Share');
  await press('Print');
  await waitFor(() => expect([device.shared.length, device.printed.length]).toEqual([1, 1]));

  setOnline(true);
  await screen.findByRole('button', { name: /^Sync status: Synced/ });
  await office.sync.syncNow();
  const { status, tests } = (await office.store.job(appointmentId))!;
  const [report] = (await office.store.test(tests[0]!.id))!.reports;
  expect([status, report!.outcome]).toEqual(['completed', 'pass']);
  expect(report!.snapshot.content.slides).toMatchObject([{ fibres: '7.5', fields: 200 }]);
  expect(device.shared[0]!.uri).toContain(report!.number);
  const copies = [await office.files.read(report!.pdf), device.shared[0]!.bytes, device.printed[0]!];
  expect(new Set(await Promise.all(copies.map(sha256))).size).toBe(1);
  expect(String.fromCharCode(...copies[0]!.subarray(0, 5))).toBe('%PDF-');
});
