import type { ServerModule } from '../server-module';

export const alertsModule: ServerModule = {};
