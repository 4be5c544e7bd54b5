import type { ServerModule } from '../server-module';
import { registerAlertRoutes } from './routes';

export const alertsModule: ServerModule = { registerRoutes: registerAlertRoutes };
