import type { ServerModule } from '../server-module';

export const reviewModule: ServerModule = {};
