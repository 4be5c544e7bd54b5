import type { ServerModule } from '../server-module';
import { removeNoteMark } from './marks';
import { registerReviewRoutes } from './routes';

export const reviewModule: ServerModule = {
  registerRoutes: registerReviewRoutes,
  afterNoteDelete: removeNoteMark,
};
