export * from './changes';
export * from './edits';
export * from './publishing';
