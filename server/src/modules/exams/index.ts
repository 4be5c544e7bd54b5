import type { ServerModule } from '../server-module';
import { canReadExamPicture } from './question-access';
import { registerExamRoutes } from './routes';

export const examsModule: ServerModule = {
  registerRoutes: registerExamRoutes,
  canReadFile: canReadExamPicture,
};
