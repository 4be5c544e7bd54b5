import type { ServerModule } from '../server-module';

export const learningModule: ServerModule = {};
