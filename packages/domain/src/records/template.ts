import type { FileRef } from './types';

export interface Template {
  name: string;
  kind: 'whiteLabel';
}

export const DEFAULT_TEMPLATE: Template = { name: 'Standard', kind: 'whiteLabel' };

/** The files that a template draws with. */
export function templateFiles(_template: Template): FileRef[] {
  return [];
}
