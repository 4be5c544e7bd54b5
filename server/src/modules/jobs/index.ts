import type { ServerModule } from '../server-module';
import { applicationDecisions } from './application-decisions';
import { jobsSection } from './import-jobs';
import { registerJobRoutes } from './routes';

export const jobsModule: ServerModule = {
  registerRoutes: registerJobRoutes,
  importSections: [jobsSection],
  decisionKinds: [applicationDecisions],
};
