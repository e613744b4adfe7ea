import type { Cue } from './types';

type Note = [hertz: number, ms: number];

/** Each cue differs from the others in rhythm as well as pitch, so that it can be told by ear or by touch. */
const TUNES: Record<Cue, Note[]> = {
  fibre: [[1320, 70]],
  half: [
    [1760, 30],
    [1760, 30],
  ],
  nextField: [[520, 35]],
  rejectField: [[260, 220]],
  undo: [
    [880, 70],
    [590, 110],
  ],
  stop: [
    [780, 130],
    [990, 130],
    [1170, 130],
    [1570, 320],
  ],
  refused: [
    [330, 90],
    [330, 90],
    [330, 90],
  ],
};

export const SAMPLE_RATE_HZ = 22_050;
const GAP_MS = 45;
const FADE_MS = 5;
const LOUDNESS = 0.6;

const samplesIn = (ms: number): number => Math.round((SAMPLE_RATE_HZ * ms) / 1000);

/** Milliseconds on, off, on, and so on. */
export const rhythmOf = (cue: Cue): number[] => TUNES[cue].flatMap(([, ms]) => [ms, GAP_MS]);

/** The cue's sound, from -1 to 1. Each note fades in and out, because a cut sine wave clicks. */
export function soundOf(cue: Cue): Float32Array<ArrayBuffer> {
  const notes = TUNES[cue].flatMap(([hertz, ms]) =>
    Array.from({ length: samplesIn(ms + GAP_MS) }, (_, index) => {
      const fade = Math.max(0, Math.min(1, index / samplesIn(FADE_MS), (samplesIn(ms) - index) / samplesIn(FADE_MS)));
      return LOUDNESS * fade * Math.sin((2 * Math.PI * hertz * index) / SAMPLE_RATE_HZ);
    }),
  );
  return Float32Array.from(notes);
}
