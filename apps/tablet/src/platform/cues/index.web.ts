import { rhythmOf, SAMPLE_RATE_HZ, soundOf } from './tones';
import type { Cue, PlayCue } from './types';

let audio: AudioContext | undefined;
const sounds = new Map<Cue, AudioBuffer>();

function bufferOf(context: AudioContext, cue: Cue): AudioBuffer {
  const samples = soundOf(cue);
  const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE_HZ);
  buffer.copyToChannel(samples, 0);
  sounds.set(cue, buffer);
  return buffer;
}

export const playCue: PlayCue = (cue) => {
  // Made at the first press, because a browser allows sound only after one. It is suspended while the tablet sleeps.
  audio ??= new AudioContext();
  if (audio.state !== 'running') void audio.resume();
  const source = new AudioBufferSourceNode(audio, { buffer: sounds.get(cue) ?? bufferOf(audio, cue) });
  source.connect(audio.destination);
  source.start();
  // Safari cannot vibrate.
  if ('vibrate' in navigator) navigator.vibrate(rhythmOf(cue));
};
