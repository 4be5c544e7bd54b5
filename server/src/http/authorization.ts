import { findAccessDenial } from '@sonbit/contract/access';
import type { Account } from '@sonbit/contract/auth';
import type { EndpointAccess } from '@sonbit/contract/endpoint';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../context';
import { findSessionByToken, type Session } from '../modules/auth/sessions';
import { commonErrors } from './common-errors';
import { getBearerToken } from './request-headers';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: EndpointAccess;
  }
  interface FastifyRequest {
    session: Session | null;
  }
}

function findAdministrationDenial({
  type,
  canAdminister,
}: Account): 'account_type' | 'not_administrator' | null {
  if (type !== 'operator') return 'account_type';
  return canAdminister ? null : 'not_administrator';
}

export function assertAccess(account: Account, access: Exclude<EndpointAccess, 'public'>): void {
  if (access === 'session') return;
  if (account.mustChangePassword) throw commonErrors.create('password_change_required');
  if (access === 'account') return;
  const denial =
    access === 'administration' ? findAdministrationDenial(account) : findAccessDenial(account, access);
  if (denial) throw commonErrors.create(denial);
}

/** Every route requires sign-in unless its `access` is `public`. Runs before the body is read. */
export function registerAuthorization(app: FastifyInstance, context: AppContext): void {
  app.decorateRequest('session', null);
  app.addHook('onRequest', async (request) => {
    const { access = 'account' } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;
    const token = getBearerToken(request);
    const session = token && (await findSessionByToken(context, token));
    if (!session) throw commonErrors.create('unauthenticated');
    assertAccess(session.account, access);
    request.session = session;
  });
}
