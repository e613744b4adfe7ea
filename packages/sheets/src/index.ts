export * from './counts';
export * from './equipment';
export { LIMITS } from './grid';
export { describeProblem, type Problem } from './row';
export { checkFileSize, type Table } from './table';
export * from './write';
