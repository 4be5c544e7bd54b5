import type { ServerModule } from '../server-module';
import { registerReviewRoutes } from './routes';

export const reviewModule: ServerModule = { registerRoutes: registerReviewRoutes };
