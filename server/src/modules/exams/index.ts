import type { ServerModule } from '../server-module';

export const examsModule: ServerModule = {};
