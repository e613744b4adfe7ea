export * from './counts';
export * from './equipment';
export { LIMITS } from './grid';
export { describeProblem, describeWhere } from './row';
export { checkFileSize, SHEET_TYPES, type Table } from './table';
export * from './write';
export * from './media-types';
