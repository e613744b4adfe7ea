/** Site wi-fi can answer 200 with anything, so every reply is checked. Loaded on first use, for arktype is large. */
import { Instant, SyncRecord, User, Uuid } from '@airtest/domain/schemas';
import { type } from 'arktype';

const Access = type({ accessToken: 'string > 0', expiresInS: 'number > 0' });
const Dated = type({ head: 'string > 0', serverTime: Instant });

export const REPLIES = {
  error: type({ code: 'string', message: 'string', 'field?': 'string' }),
  refresh: Access.merge({ user: { id: Uuid } }),
  signIn: Access.merge({
    'refreshToken?': 'string',
    user: User.omit('active').merge({ id: Uuid, consultancyId: Uuid }),
  }),
  push: Dated.merge({
    conflicts: SyncRecord.merge({ data: { lost: SyncRecord } }).array(),
    current: SyncRecord.array(),
    rejected: type({ type: 'string', id: 'string', stamp: 'string', code: 'string', message: 'string' }).array(),
  }),
  pull: Dated.merge({ records: SyncRecord.array(), cursor: 'string', more: 'boolean' }),
  job: type({ records: SyncRecord.array() }),
  media: type({ sha256: 'string' }),
};
