import type { ServerModule } from '../server-module';
import { assignmentsSection } from './import-assignments';
import { coursesSection } from './import-courses';
import { registerLearningRoutes } from './routes';

export const learningModule: ServerModule = {
  registerRoutes: registerLearningRoutes,
  importSections: [coursesSection, assignmentsSection],
};
