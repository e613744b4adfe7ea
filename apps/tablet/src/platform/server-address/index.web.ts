import type { OwnServer } from './types';

export const ownServer: OwnServer = location.origin;
