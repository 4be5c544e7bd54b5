import type { ServerModule } from '../server-module';

export const jobsModule: ServerModule = {};
