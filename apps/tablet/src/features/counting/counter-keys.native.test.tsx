import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { WaveFile } from 'wavefile';
import { playCue } from '../../platform/cues';
import { device } from '../../testing/device';
import { CounterKeys } from './counter-keys';

test('a hardware keyboard or pedal presses the keys, through an unseen input', () => {
  const pressed: string[] = [];
  render(<CounterKeys listening onKey={(key) => pressed.push(key)} />);
  const input = screen.UNSAFE_getByType(TextInput);
  for (const text of ['f', 'fh ', 'fh', 'fhq', 'fhqR']) fireEvent.changeText(input, text);
  fireEvent(input, 'submitEditing');
  fireEvent.press(screen.getByRole('button', { name: 'Fibre' }));
  expect(pressed).toEqual(['fibre', 'half', 'nextField', 'undo', 'rejectField', 'nextField', 'fibre']);
});

test('each cue plays a sound of its own', async () => {
  const cues = ['fibre', 'half', 'nextField', 'rejectField', 'undo', 'stop', 'refused'] as const;
  cues.forEach(playCue);
  await waitFor(() => expect(device.played).toHaveLength(cues.length));
  const sounds = device.played.map((bytes) => new WaveFile(bytes).getSamples());
  expect(new Set(sounds.map(({ length }) => length)).size).toBe(cues.length);
  for (const samples of sounds) expect(Math.max(...samples)).toBeGreaterThan(10_000);
});
