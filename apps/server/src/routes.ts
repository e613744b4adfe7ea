import { deviceRoutes } from './accounts/devices';
import { linkRoutes } from './accounts/link-routes';
import { peopleRoutes } from './accounts/people-routes';
import { authRoutes } from './auth/routes';
import { calendarRoutes } from './diary/calendar-routes';
import { earlierSitesRoute } from './diary/earlier-sites';
import { healthRoute } from './health';
import type { Route } from './http/route';
import { mediaRoutes } from './media/routes';
import { openApiRoute } from './openapi';
import { reviewRoutes } from './sync/review-routes';
import { recordsRoutes } from './records/routes';
import { syncRoutes } from './sync/routes';
import { verifyRoutes } from './verify/routes';

/** The whole API. */
export const ROUTES: Route[] = [
  healthRoute,
  openApiRoute(() => ROUTES),
  ...authRoutes,
  ...mediaRoutes,
  ...linkRoutes,
  ...peopleRoutes,
  ...deviceRoutes,
  ...syncRoutes,
  ...recordsRoutes,
  ...reviewRoutes,
  ...verifyRoutes,
  ...calendarRoutes,
  earlierSitesRoute,
];
