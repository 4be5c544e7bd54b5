import { createOwnerFileCheck } from '../files/owner-access';
import type { ServerModule } from '../server-module';
import { registerDocumentRoutes } from './routes';
import { staffDocuments } from './tables';

export const documentsModule: ServerModule = {
  registerRoutes: registerDocumentRoutes,
  canReadFile: createOwnerFileCheck({
    feature: 'documents',
    table: staffDocuments,
    fileColumn: staffDocuments.fileId,
  }),
};
