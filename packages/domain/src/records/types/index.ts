/** The `data` of every record. `schemas/` checks values against these shapes, in files of the same names. */
export type * from './office';
export type * from './record';
export type * from './site';
export type * from './values';
