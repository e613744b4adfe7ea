export * from './complete';
export * from './drawings';
export * from './office';
export * from './scenario';
