import type { OwnServer } from './types';

export const ownServer: OwnServer = undefined;
