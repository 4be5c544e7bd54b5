import type { ServerModule } from '../server-module';
import { qualificationDecisions } from './qualification-decisions';
import { registerCareerRoutes } from './routes';

export const careerModule: ServerModule = {
  registerRoutes: registerCareerRoutes,
  decisionKinds: [qualificationDecisions],
};
