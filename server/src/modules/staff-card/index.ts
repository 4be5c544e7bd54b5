import type { ServerModule } from '../server-module';

export const staffCardModule: ServerModule = {};
