/** What the counter tells an analyst whose eyes are at the microscope. */
export type Cue = 'fibre' | 'half' | 'nextField' | 'rejectField' | 'undo' | 'stop' | 'refused';

/** Sounds the cue, and vibrates where the device can. It returns at once. */
export type PlayCue = (cue: Cue) => void;
