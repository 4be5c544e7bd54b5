import type { ServerModule } from '../server-module';
import { assignmentsSection } from './import-assignments';
import { recordPendingCompletions } from './import-course-lessons';
import { coursesSection } from './import-courses';
import { registerLearningRoutes } from './routes';

export const learningModule: ServerModule = {
  registerRoutes: registerLearningRoutes,
  importSections: [coursesSection, assignmentsSection],
  afterImport: recordPendingCompletions,
};
