export * from './files';
export * from './paper';
export * from './read-pdf';
export * from './snapshots';
export * from './geometry';
