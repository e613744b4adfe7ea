import type { Kysely } from 'kysely';
import type { Engine } from '../database';
import * as accounts from './accounts';
import * as calendarFeeds from './calendar-feeds';
import * as records from './records';
import * as sync from './sync';
import * as views from './views';

/** Run in order of name. A released migration is never edited: add another. */
export const MIGRATIONS: Record<string, (db: Kysely<unknown>, engine: Engine) => Promise<void>> = {
  '001-accounts': accounts.up,
  '002-sync': sync.up,
  '003-calendar-feeds': calendarFeeds.up,
  '004-records': records.up,
  '005-views': views.up,
};
