import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { buildApp } from '@sonbit/server/app';
import { toEndpoint } from './owners';
import { ACCOUNTS_ROUTES } from './table/accounts';
import { ADMIN_ROUTES } from './table/admin';
import { ALERTS_ROUTES } from './table/alerts';
import { CAREER_ROUTES } from './table/career';
import { CERTIFICATES_ROUTES } from './table/certificates';
import { EXAMS_ROUTES } from './table/exams';
import { FILES_ROUTES } from './table/files';
import { LEARNING_ROUTES } from './table/learning';
import { NOTES_ROUTES } from './table/notes';
import { REVIEW_ROUTES } from './table/review';
import { TRAINING_ROUTES } from './table/training';
import { WORK_ROUTES } from './table/work';

/**
 * Every route, with who may call it and a valid request.
 * - `row` names the owners' row in the path. It must be 404 for anyone else, unless `isShared`.
 * - `body` is the request body, or a function of the owners' rows.
 */
export const ROUTE_TABLE = {
  ...ACCOUNTS_ROUTES,
  ...FILES_ROUTES,
  ...ALERTS_ROUTES,
  ...LEARNING_ROUTES,
  ...EXAMS_ROUTES,
  ...NOTES_ROUTES,
  ...REVIEW_ROUTES,
  ...TRAINING_ROUTES,
  ...CERTIFICATES_ROUTES,
  ...CAREER_ROUTES,
  ...WORK_ROUTES,
  // Last, because their valid requests sign the staff owner out.
  ...ADMIN_ROUTES,
};

/** Returns the arguments for `client.send` that make the route's valid request. */
export function buildRequest(route, rows, variant = ROUTE_TABLE[route].variants?.[0]) {
  const { row, kind, query, body } = variant ?? ROUTE_TABLE[route];
  const id = rows[row]?.id;
  return [
    toEndpoint(route),
    { params: { id, accountId: id, kind }, query, body: typeof body === 'function' ? body(rows) : body },
  ];
}

/** Builds another app, and records each route as Fastify registers it. HEAD routes mirror GET routes. */
export async function listRegisteredRoutes(context) {
  const routes = [];
  const observeApp = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => void routes.push(`${method} ${url}`));
  subscribe('fastify.initialization', observeApp);
  const app = await buildApp(context);
  unsubscribe('fastify.initialization', observeApp);
  await app.ready();
  await app.close();
  return routes.filter((route) => !route.startsWith('HEAD'));
}
