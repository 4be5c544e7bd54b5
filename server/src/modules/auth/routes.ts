import { authApi } from '@sonbit/contract/auth';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../../context';
import { getLocale } from '../../http/request-headers';
import { addRoute } from '../../http/route';
import { updateAccount } from './accounts';
import { revokeSession } from './sessions';
import { signInMember, signInStaff } from './sign-in';
import { resendVerificationCode, signUpMember, verifyEmail } from './sign-up';

export function registerAuthRoutes(app: FastifyInstance, context: AppContext): void {
  addRoute(app, authApi.signUp, ({ body, request }) =>
    signUpMember(context, { ...body, locale: getLocale(request) }),
  );
  addRoute(app, authApi.signInMember, ({ body }) => signInMember(context, body));
  addRoute(app, authApi.signInStaff, ({ body }) => signInStaff(context, body));
  addRoute(app, authApi.signOut, ({ sessionId }) => revokeSession(context.db, sessionId));
  addRoute(app, authApi.verifyEmail, ({ account, body }) => verifyEmail(context, account, body.code));
  addRoute(app, authApi.resendVerificationCode, ({ account }) => resendVerificationCode(context, account));
  addRoute(app, authApi.getAccount, async ({ account }) => account);
  addRoute(app, authApi.updateAccount, ({ account, body }) => updateAccount(context.db, account, body));
}
