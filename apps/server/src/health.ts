import { type } from 'arktype';
import { hasConsultancy } from './accounts/accounts';
import { defineRoute } from './http/route';

export const healthRoute = defineRoute({
  method: 'GET',
  path: '/health',
  access: 'public',
  summary: 'Answers 200 when the server can reach its database',
  reply: type({ status: "'ok'" }),
  async handle({ deps }) {
    await hasConsultancy(deps.database.db);
    return { status: 'ok' as const };
  },
});
