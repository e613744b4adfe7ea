import { type } from 'arktype';
import { hasConsultancy } from './accounts/accounts';
import { defineRoute } from './http/route';

export const healthRoute = defineRoute({
  method: 'GET',
  path: '/health',
  access: 'public',
  // A load balancer that was refused would take a busy server for a dead one.
  unthrottled: true,
  summary: 'Answers 200 when the server can reach its database',
  reply: type({ status: "'ok'" }),
  async handle({ deps }) {
    await hasConsultancy(deps.database.db);
    return { status: 'ok' as const };
  },
});
