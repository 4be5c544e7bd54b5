import type { ServerModule } from '../server-module';

export const notesModule: ServerModule = {};
