import type { ServerModule } from '../server-module';
import { qualificationDecisions } from './qualification-decisions';
import { registerCareerRoutes } from './routes';
import { canReadCareerFile } from './visibility';

export const careerModule: ServerModule = {
  registerRoutes: registerCareerRoutes,
  decisionKinds: [qualificationDecisions],
  canReadFile: canReadCareerFile,
};
