/** Site wi-fi can answer 200 with anything, so every reply is checked. Loaded on first use, for arktype is large. */
import { type } from 'arktype';
import { Refreshed, SignedIn } from '../api/accounts';
import { JobRecords, PullReply, PushReply } from '../api/sync';

export const REPLIES = {
  error: type({ code: 'string', message: 'string', 'field?': 'string' }),
  refresh: Refreshed,
  signIn: SignedIn,
  push: PushReply,
  pull: PullReply,
  job: JobRecords,
  media: type({ sha256: 'string' }),
};
