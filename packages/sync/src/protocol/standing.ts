/**
 * Under review: another certificate stands for the same test, its results do not follow from its counts, or a late edit
 * that would fail it waits for an admin.
 */
export const STANDING_NAMES = { genuine: 'In force', replaced: 'Replaced', underReview: 'Under review' } as const;
export type Standing = keyof typeof STANDING_NAMES;
