import { documentsApi } from '@sonbit/contract/documents';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../../context';
import { addRoute } from '../../http/route';
import { createDocument, deleteDocument, listDocuments } from './documents';

export function registerDocumentRoutes(app: FastifyInstance, context: AppContext): void {
  addRoute(app, documentsApi.listDocuments, ({ account, query }) =>
    listDocuments(context, account.id, query),
  );
  addRoute(app, documentsApi.createDocument, ({ account, body }) =>
    createDocument(context, account.id, body),
  );
  addRoute(app, documentsApi.deleteDocument, ({ account, params }) =>
    deleteDocument(context, account.id, params.id),
  );
}
