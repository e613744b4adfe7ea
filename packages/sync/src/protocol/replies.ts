/** Site wi-fi can answer 200 with anything, so every reply is checked. Loaded on first use, for arktype is large. */
import { User, Uuid } from '@airtest/domain/schemas';
import { type } from 'arktype';
import { JobRecords, PullReply, PushReply } from '../api/sync';

const Access = type({ accessToken: 'string > 0', expiresInS: 'number > 0' });

export const REPLIES = {
  error: type({ code: 'string', message: 'string', 'field?': 'string' }),
  refresh: Access.merge({ user: { id: Uuid } }),
  signIn: Access.merge({
    'refreshToken?': 'string',
    user: User.omit('active').merge({ id: Uuid, consultancyId: Uuid }),
  }),
  push: PushReply,
  pull: PullReply,
  job: JobRecords,
  media: type({ sha256: 'string' }),
};
