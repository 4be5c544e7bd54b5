import { documentsApi } from '@sonbit/contract/documents';
import { addRoute } from '../../http/route';
import { createOwnerFileCheck } from '../files/owner-access';
import type { ServerModule } from '../server-module';
import { createDocument, deleteDocument, listDocuments } from './documents';
import { staffDocuments } from './tables';

export const documentsModule: ServerModule = {
  registerRoutes(app, context) {
    addRoute(app, documentsApi.listDocuments, ({ account, query }) =>
      listDocuments(context, account.id, query),
    );
    addRoute(app, documentsApi.createDocument, ({ account, body }) =>
      createDocument(context, account.id, body),
    );
    addRoute(app, documentsApi.deleteDocument, ({ account, params }) =>
      deleteDocument(context, account.id, params.id),
    );
  },
  canReadFile: createOwnerFileCheck({
    feature: 'documents',
    table: staffDocuments,
    fileColumn: staffDocuments.fileId,
  }),
};
