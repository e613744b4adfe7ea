import { formatDayAs } from '@airtest/domain';
import { render, screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { Modal as PresentedModal, Platform, Text } from 'react-native';
import { device, setOnline } from '../testing/device';
import { sha256 } from './crypto';
import { pickDocument } from './documents';
import { openFolder } from './files';
import { Modal } from './modal';
import { onReconnect } from './network';
import { printPdf } from './print';
import { shareFile } from './share';

const BYTES = Uint8Array.of(97, 98, 99);

test('a write to a full device leaves no half file, and the earlier one whole', async () => {
  const folder = openFolder('work');
  await folder.write('test/photo.jpg', BYTES);
  device.storageFull = true;
  await expect(folder.write('test/photo.jpg', new Uint8Array(100))).rejects.toThrow('No space');
  device.storageFull = false;
  expect(readdirSync(path.join(device.home, 'Documents/work/test'))).toEqual(['photo.jpg']);
  expect(await folder.read('test/photo.jpg')).toEqual(BYTES);
});

test('a shared file stays in its folder whatever the site is called, and can be picked again', async () => {
  await shareFile({ name: '../Flat 1/2: Łódź #3.pdf', mimeType: 'application/pdf', bytes: BYTES });
  expect(await pickDocument(['application/pdf'])).toBeUndefined();
  device.picks = device.shared[0]!.uri;
  expect(await pickDocument(['application/pdf'])).toEqual({ name: '..-Flat 1-2- Łódź -3.pdf', bytes: BYTES });
  expect(readdirSync(path.join(device.home, 'Caches/DocumentPicker'))).toEqual([]);
});

test('closing the print dialogue is not a failure', async () => {
  device.cancelPrinting = true;
  await expect(printPdf({ name: 'Certificate.pdf', bytes: BYTES })).resolves.toBeUndefined();
});

test('a hash is in lower-case hexadecimal', async () => {
  expect(await sha256(BYTES)).toBe('ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad');
});

test('days and months have their names', () => {
  expect(formatDayAs('2027-09-06', 'cccc ccc d LLLL')).toBe('Monday Mon 6 September');
});

test('a network that is reported again unchanged is not a reconnection', () => {
  const reconnected = jest.fn();
  const stop = onReconnect(reconnected);
  for (const online of [true, true, false, true, true]) setOnline(online);
  stop();
  expect(reconnected).toHaveBeenCalledTimes(2);
});

test('iOS is never asked to present a modal from another', () => {
  render(
    <Modal label="Pump" onClose={jest.fn()}>
      <Modal transparent label="Leave this screen?" onClose={jest.fn()}>
        <Text>Discard</Text>
      </Modal>
    </Modal>,
  );
  expect(screen.getByText('Discard')).toBeTruthy();
  expect(screen.UNSAFE_getAllByType(PresentedModal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
});
