import type { ServerModule } from '../server-module';
import { canReadExamPicture } from './question-access';
import { registerExamRoutes } from './routes';

export const examsModule: ServerModule = {
  registerRoutes: registerExamRoutes,
  canReadFile: canReadExamPicture,
  // A name such as "psoriasis.jpg" can be the answer.
  hidesFileNames: true,
};
