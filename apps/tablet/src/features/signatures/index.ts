export * from './ink-view';
export * from './signature-pad';
export * from './signing-sheet';
