import { authRoutes } from './auth/routes';
import { healthRoute } from './health';
import type { Route } from './http/route';

/** The whole API. */
export const ROUTES: Route[] = [healthRoute, ...authRoutes];
