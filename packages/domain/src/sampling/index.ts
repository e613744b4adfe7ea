export * from './preview';
export * from './progress';
export * from './pump-entry';
export * from './slide-entry';
