import { staffCardApi } from '@sonbit/contract/staff-card';
import { addRoute } from '../../http/route';
import type { ServerModule } from '../server-module';
import { canReadCardPhoto, getStaffCard } from './cards';

export const staffCardModule: ServerModule = {
  registerRoutes(app, context) {
    addRoute(app, staffCardApi.getCard, ({ account }) => getStaffCard(context, account.id));
  },
  canReadFile: canReadCardPhoto,
};
