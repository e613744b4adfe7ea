import { type } from 'arktype';
import { defineRoute } from './http/route';

export const healthRoute = defineRoute({
  method: 'GET',
  path: '/health',
  access: 'public',
  summary: 'Answers 200 when the server can reach its database',
  reply: type({ status: "'ok'" }),
  async handle({ deps }) {
    await deps.database.db.selectFrom('consultancies').select('id').limit(1).execute();
    return { status: 'ok' as const };
  },
});
