import { contentFiles } from '@airtest/domain';
import { Scenario } from '@airtest/domain/samples';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { Image } from 'react-native';
import { sessionState, signOut } from '../../data/session';
import { fill, launch, press } from '../../testing/app';
import { cacheFolder } from '../../testing/cache';
import { device, outside, SERVER_URL, setOnline } from '../../testing/device';

jest.mock('../certificate/pdf-pages', () => () => null);

afterAll(signOut);

/** There is no layout here, so every view that asks is told that it is this size. */
function layOut() {
  const nativeEvent = { layout: { x: 0, y: 0, width: 600, height: 400 } };
  for (const view of screen.UNSAFE_root.findAll(({ type, props }) => typeof type === 'string' && props.onLayout))
    view.props.onLayout({ nativeEvent, persist() {} });
}

/** One finger, through these points of a view whose corner is at 100, 200 on the page. */
async function touch(label: string, ...points: [number, number][]) {
  const [first, ...rest] = points.map(([x, y]) => {
    const finger = { identifier: 0, locationX: x, locationY: y, pageX: 100 + x, pageY: 200 + y };
    return { nativeEvent: { ...finger, touches: [finger], changedTouches: [finger] } };
  });
  const view = await screen.findByLabelText(label);
  fireEvent(view, 'layout', { nativeEvent: { layout: { width: 600, height: 400 } } });
  fireEvent(view, 'responderStart', first);
  for (const event of rest) fireEvent(view, 'responderMove', event);
  fireEvent(view, 'responderRelease');
}

test('F1: photos, a plan and a signature show, print and upload after the app’s folder moves', async () => {
  const admin = await outside.server.addConsultancy();
  launch();
  await fill('Server address', SERVER_URL);
  await fill('E-mail', admin.user.email);
  await fill('Password', outside.password);
  await press('Sign in');
  await screen.findByText(/No appointments/);
  const { store, sync, actor } = sessionState().workspace;
  const [[consultancy], questionSets] = [await store.list('consultancy'), await store.list('questionSet')];
  const office = { consultancy, questionSets, templates: [], equipment: [], users: [] };
  const job = new Scenario('cleanliness', { office, actor: { ...actor, wait() {} } }).answerRest();
  const { id, ...data } = job.appointment;
  setOnline(false);
  await store.write([{ type: 'appointment', id, data }, ...job.writes]);
  router.push(`/test/${job.content.id}?step=photos`);

  await screen.findByRole('tab', { name: /^Photos/ });
  layOut();
  await press('Take photos');
  for (const saved of ['1 photo saved', '2 photos saved']) {
    await screen.findByRole('button', { name: 'Take photo', busy: false });
    await press('Take photo');
    await screen.findByText(saved);
  }
  await press('Done');
  await press('Add from library');
  await press('Choose photos');
  await screen.findByText('3 photos taken');

  await press(/^Diagram/, 'tab');
  await press('Transit route');
  await touch('Diagram canvas', [50, 50], [200, 60], [220, 250]);
  await press('Save diagram');
  layOut();
  await screen.findByText('Diagram saved.');

  await press(/^Signatures/, 'tab');
  await press('Sign as analyst');
  await touch('Signature pad', [40, 150], [120, 40], [300, 160]);
  await press('Save signature');
  await screen.findByText('Signed');

  // Nothing is left in the cache to be leaned on. The database stays open across the move, as it would reopen.
  expect(fs.readdirSync(cacheFolder())).toEqual([]);
  const moved = path.join(outside.folder, 'after-update');
  fs.mkdirSync(moved);
  fs.renameSync(path.join(device.home, 'Documents'), path.join(moved, 'Documents'));
  device.home = moved;

  await press(/^Photos/, 'tab');
  layOut();
  await screen.findByText('1 Jul 2026, 09:15 BST');
  const shown = () => screen.UNSAFE_getAllByType(Image).map(({ props }) => fileURLToPath(props.source.uri));
  await waitFor(() => expect(shown().map((file) => fs.existsSync(file))).toEqual([true, true, true]));

  await press(/^Report/, 'tab');
  await press('Generate PDF');
  await press('Finalise as pass');
  await press('Finalise and issue');
  await press('Print');
  await waitFor(() => expect(device.printed).toHaveLength(1));
  expect(new TextDecoder().decode(device.printed[0]).match(/\/DCTDecode/g)).toHaveLength(3);

  setOnline(true);
  const { content } = await store.test(job.content.id);
  expect(content.signatures.analyst.ink).toEqual([[40, 150, 120, 40, 300, 160]]);
  await sync.syncNow();
  await waitFor(async () => {
    const replies = contentFiles(content).map((file) => admin.get(`/media/${admin.user.consultancyId}/${file}`));
    expect((await Promise.all(replies)).map(({ status }) => status)).toEqual([200, 200, 200, 200]);
  });
});
