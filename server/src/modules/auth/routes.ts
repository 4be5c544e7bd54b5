import rateLimit from '@fastify/rate-limit';
import { authApi } from '@sonbit/contract/auth';
import type { Locale } from '@sonbit/contract/locale';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { AppContext } from '../../context';
import { getLocale } from '../../http/request-headers';
import { addRoute } from '../../http/route';
import { updateAccount } from './accounts';
import { confirmEmailChange, requestEmailChange } from './email-change';
import { authErrors } from './errors';
import { changePassword, requestPasswordReset, resetPassword } from './password-changes';
import { revokeSession } from './sessions';
import { signInMember, signInStaff } from './sign-in';
import { resendVerificationCode, signUpMember, verifyEmail } from './sign-up';

// Per address and process. It only bounds hashing load, and is high because a clinic shares one address.
const MAX_PUBLIC_REQUESTS_PER_MINUTE = 1200;

function findRequestLocale(request: FastifyRequest): Locale | undefined {
  return request.headers['accept-language'] ? getLocale(request) : undefined;
}

async function registerPublicRoutes(app: FastifyInstance, context: AppContext): Promise<void> {
  await app.register(rateLimit, {
    max: MAX_PUBLIC_REQUESTS_PER_MINUTE,
    timeWindow: '1 minute',
    errorResponseBuilder: () =>
      authErrors.create('too_many_requests', { maximum: MAX_PUBLIC_REQUESTS_PER_MINUTE }),
  });
  addRoute(app, authApi.signUp, ({ body, request }) =>
    signUpMember(context, { ...body, locale: getLocale(request) }),
  );
  addRoute(app, authApi.signInMember, ({ body }) => signInMember(context, body));
  addRoute(app, authApi.signInStaff, ({ body }) => signInStaff(context, body));
  addRoute(app, authApi.requestPasswordReset, ({ body, request }) =>
    requestPasswordReset(context, body.email, findRequestLocale(request)),
  );
  addRoute(app, authApi.resetPassword, ({ body }) => resetPassword(context, body));
}

export function registerAuthRoutes(app: FastifyInstance, context: AppContext): void {
  app.register((scope) => registerPublicRoutes(scope, context));
  addRoute(app, authApi.signOut, ({ sessionId }) => revokeSession(context.db, sessionId));
  addRoute(app, authApi.verifyEmail, ({ account, body }) => verifyEmail(context, account, body.code));
  addRoute(app, authApi.resendVerificationCode, ({ account, request }) =>
    resendVerificationCode(context, account, findRequestLocale(request)),
  );
  addRoute(app, authApi.requestEmailChange, ({ account, body, request }) =>
    requestEmailChange(context, account, { ...body, locale: findRequestLocale(request) ?? account.locale }),
  );
  addRoute(app, authApi.confirmEmailChange, ({ account, body }) =>
    confirmEmailChange(context, account, body),
  );
  addRoute(app, authApi.getAccount, async ({ account }) => account);
  addRoute(app, authApi.updateAccount, ({ account, body }) => updateAccount(context.db, account, body));
  addRoute(app, authApi.changePassword, ({ account, body, sessionId }) =>
    changePassword(context, account, { ...body, sessionId }),
  );
}
