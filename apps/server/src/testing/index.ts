export * from './client';
export * from './server';
export * from './storage';
export * from './command';
export * from './records';
