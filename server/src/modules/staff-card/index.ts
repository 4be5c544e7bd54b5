import { staffCardApi } from '@sonbit/contract/staff-card';
import { addRoute } from '../../http/route';
import { createOwnerFileCheck } from '../files/owner-access';
import type { ServerModule } from '../server-module';
import { getStaffCard } from './cards';
import { staffCards } from './tables';

export const staffCardModule: ServerModule = {
  registerRoutes(app, context) {
    addRoute(app, staffCardApi.getCard, ({ account }) => getStaffCard(context, account.id));
  },
  canReadFile: createOwnerFileCheck({
    feature: 'idCard',
    table: staffCards,
    fileColumn: staffCards.photoFileId,
  }),
};
