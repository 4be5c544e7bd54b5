import type { ServerModule } from '../server-module';

export const recordsModule: ServerModule = {};
