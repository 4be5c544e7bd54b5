import { careerApi } from '@sonbit/contract/career';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../../context';
import { addRoute } from '../../http/route';
import { positionKind, qualificationKind, skillKind } from './entry-kinds';
import { addEntryRoutes } from './entry-routes';
import { getOwnProfile, updateProfile } from './profiles';
import { EMPTY_RESUME_FIELDS, getResume, saveResume } from './resumes';

export function registerCareerRoutes(app: FastifyInstance, context: AppContext): void {
  addRoute(app, careerApi.getProfile, ({ account }) => getOwnProfile(context, account));
  addRoute(app, careerApi.updateProfile, ({ account, body }) => updateProfile(context, account.id, body));
  addRoute(app, careerApi.getResume, ({ account }) => getResume(context.db, account));
  addRoute(app, careerApi.replaceResume, ({ account, body }) =>
    saveResume(context, account, { ...EMPTY_RESUME_FIELDS, ...body }),
  );
  addRoute(app, careerApi.updateResume, ({ account, body }) => saveResume(context, account, body));
  addEntryRoutes(app, context, positionKind);
  addEntryRoutes(app, context, skillKind);
  addEntryRoutes(app, context, qualificationKind);
}
