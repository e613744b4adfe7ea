export * from './actions';
export * from './placing';
