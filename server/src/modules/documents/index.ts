import type { ServerModule } from '../server-module';

export const documentsModule: ServerModule = {};
