import type { ServerModule } from '../server-module';
import { bookingDecisions } from './decisions';
import { programsSection } from './import-programs';
import { canReadAttachment } from './notices';
import { canReadCover } from './programs';
import { registerTrainingRoutes } from './routes';
import { releaseAccountSeats } from './seats';

export const trainingModule: ServerModule = {
  registerRoutes: registerTrainingRoutes,
  importSections: [programsSection],
  decisionKinds: [bookingDecisions],
  canReadFile: async ({ db }, account, fileId) =>
    (await canReadCover(db, account, fileId)) || canReadAttachment(db, account.id, fileId),
  beforeAccountDelete: releaseAccountSeats,
};
