import { careerHomeApi } from '@sonbit/contract/career-home';
import { addRoute } from '../../http/route';
import type { ServerModule } from '../server-module';
import { getCareerHome } from './home';

export const careerHomeModule: ServerModule = {
  registerRoutes(app, context) {
    addRoute(app, careerHomeApi.getHome, ({ account }) => getCareerHome(context, account));
  },
};
