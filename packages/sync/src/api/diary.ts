import { type } from 'arktype';

/** `createdAt` is left out when the person has no feed. */
export const CalendarFeed = type({ 'createdAt?': 'string' });
export type CalendarFeed = typeof CalendarFeed.infer;

/** `path` follows the server's address. */
export const CalendarFeedLink = type({ path: 'string' });
export type CalendarFeedLink = typeof CalendarFeedLink.infer;

export const EarlierSite = type({ siteName: 'string', siteAddress: 'string', client: 'string' });
