import type { RadioKeys } from './types';

/** iOS and Android move the focus with the arrow keys by themselves. */
export const radioKeys: RadioKeys = { group: {}, radio: () => ({}) };
