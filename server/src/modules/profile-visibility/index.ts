import { careerApi } from '@sonbit/contract/career';
import { addRoute } from '../../http/route';
import type { ServerModule } from '../server-module';
import { canReadCareerFile, getSharedProfile } from './visibility';

export const profileVisibilityModule: ServerModule = {
  registerRoutes(app, context) {
    addRoute(app, careerApi.getSharedProfile, ({ account, params }) =>
      getSharedProfile(context, account.id, params.accountId),
    );
  },
  canReadFile: canReadCareerFile,
};
