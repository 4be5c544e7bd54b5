import type { ServerModule } from '../server-module';
import { canReadLearningFile } from './access';
import { assignmentsSection } from './import-assignments';
import { coursesSection } from './import-courses';
import { materialsSection } from './import-materials';
import { registerLearningRoutes } from './routes';

export const learningModule: ServerModule = {
  registerRoutes: registerLearningRoutes,
  importSections: [materialsSection, coursesSection, assignmentsSection],
  canReadFile: canReadLearningFile,
};
