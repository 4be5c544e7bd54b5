import type { ServerModule } from '../server-module';

export const filesModule: ServerModule = {};
