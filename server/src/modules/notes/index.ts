import type { ServerModule } from '../server-module';
import { registerNoteRoutes } from './routes';

export const notesModule: ServerModule = { registerRoutes: registerNoteRoutes };
