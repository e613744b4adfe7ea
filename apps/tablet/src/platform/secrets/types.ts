import type { SessionsOptions } from '@airtest/sync';

/** Where the session is kept, and whether its refresh token is a cookie instead. */
export type SessionKeeping = Pick<SessionsOptions, 'secrets' | 'cookie'>;
