/** Where each phase of the work starts and ends, as a share of the whole. */
const PHASES = { layout: [0, 0.3], pictures: [0.3, 0.6], pages: [0.6, 0.9], saving: [0.9, 1] } as const;

/** About two frames: the longest that the screen is kept waiting. */
const SLICE_MS = 30;

/** Called between steps, with how much of the phase is done. */
export type Pace = (phase: keyof typeof PHASES, done: number) => Promise<void>;

/** Reports progress, and gives the thread back to the screen whenever it has been held for a slice. */
export function pacer(onProgress?: (done: number) => void): Pace {
  let since = Date.now();
  return async (phase, done) => {
    const [from, to] = PHASES[phase];
    const overdue = Date.now() - since >= SLICE_MS;
    if (overdue || done === 1) onProgress?.(from + (to - from) * done);
    if (!overdue) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    since = Date.now();
  };
}
