export * from './booking';
export * from './schedule';
export * from './suggestions';
