export * from './describe';
export * from './working';
