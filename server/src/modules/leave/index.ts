import type { ServerModule } from '../server-module';

export const leaveModule: ServerModule = {};
