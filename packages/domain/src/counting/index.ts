export * from './daily-fields';
export * from './kept-count';
export * from './stopping-rule';
export * from './tally';
