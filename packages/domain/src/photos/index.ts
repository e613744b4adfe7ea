export * from './actions';
export * from './presets';
export * from './taken';
