import type { ServerModule } from '../server-module';

export const trainingModule: ServerModule = {};
