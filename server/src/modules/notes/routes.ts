import { notesApi } from '@sonbit/contract/notes';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../../context';
import { addRoute } from '../../http/route';
import type { ServerModule } from '../server-module';
import { listNoteChanges, listNotes } from './note-reads';
import { writeNote } from './note-writes';

export function registerNoteRoutes(
  app: FastifyInstance,
  context: AppContext,
  modules: readonly ServerModule[],
): void {
  const { db, clock } = context;
  addRoute(app, notesApi.listNotes, ({ account, query }) => listNotes(db, account.id, query));
  addRoute(app, notesApi.listChanges, ({ account, query }) =>
    listNoteChanges(db, account.id, query.afterRevision),
  );
  addRoute(app, notesApi.saveNote, ({ account, params, body }) =>
    writeNote(context, modules, account, { ...body, id: params.id, deleted: false }),
  );
  addRoute(app, notesApi.deleteNote, ({ account, params, query }) => {
    const updatedAt = query.updatedAt ?? clock.now().toISOString();
    return writeNote(context, modules, account, {
      id: params.id,
      text: '',
      answer: null,
      deleted: true,
      updatedAt,
    });
  });
}
