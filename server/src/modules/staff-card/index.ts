import { createOwnerFileCheck } from '../files/owner-access';
import type { ServerModule } from '../server-module';
import { registerStaffCardRoutes } from './routes';
import { staffCards } from './tables';

export const staffCardModule: ServerModule = {
  registerRoutes: registerStaffCardRoutes,
  canReadFile: createOwnerFileCheck({
    feature: 'idCard',
    table: staffCards,
    fileColumn: staffCards.photoFileId,
  }),
};
