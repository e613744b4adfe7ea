export * from './daily-fields';
export * from './stopping-rule';
export * from './tally';
