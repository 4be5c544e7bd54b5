import type { ServerModule } from '../server-module';
import { registerAuthRoutes } from './routes';

export const authModule: ServerModule = { registerRoutes: registerAuthRoutes };
