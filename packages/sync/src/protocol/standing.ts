/** Under review: another certificate stands for the same test, or its results do not follow from its counts. */
export const STANDING_NAMES = { genuine: 'In force', replaced: 'Replaced', underReview: 'Under review' } as const;
export type Standing = keyof typeof STANDING_NAMES;
