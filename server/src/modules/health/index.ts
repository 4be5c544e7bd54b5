import type { ServerModule } from '../server-module';
import { registerHealthRoutes } from './routes';

export const healthModule: ServerModule = { registerRoutes: registerHealthRoutes };
