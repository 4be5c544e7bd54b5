import type { ServerModule } from '../server-module';
import { registerFileRoutes } from './routes';

export const filesModule: ServerModule = { registerRoutes: registerFileRoutes };
