import type { ServerModule } from '../server-module';
import { bookingDecisions } from './decisions';
import { programsSection } from './import-programs';
import { canReadAttachment } from './notices';
import { registerTrainingRoutes } from './routes';
import { releaseAccountSeats } from './seats';

export const trainingModule: ServerModule = {
  registerRoutes: registerTrainingRoutes,
  importSections: [programsSection],
  decisionKinds: [bookingDecisions],
  canReadFile: canReadAttachment,
  beforeAccountDelete: releaseAccountSeats,
};
