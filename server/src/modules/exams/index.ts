import type { ServerModule } from '../server-module';
import { registerExamRoutes } from './routes';

export const examsModule: ServerModule = { registerRoutes: registerExamRoutes };
