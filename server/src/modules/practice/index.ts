import type { ServerModule } from '../server-module';
import { canReadPracticePicture } from './access';
import { registerPracticeRoutes } from './routes';

export const practiceModule: ServerModule = {
  registerRoutes: registerPracticeRoutes,
  canReadFile: canReadPracticePicture,
};
