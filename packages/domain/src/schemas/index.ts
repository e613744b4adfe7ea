export * from './office';
export * from './record';
export * from './report';
export * from './site';
export * from './template';
export * from './values';
