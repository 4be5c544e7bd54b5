import { accountDeletionModule } from './account-deletion';
import { alertsModule } from './alerts';
import { authModule } from './auth';
import { careerModule } from './career';
import { careerHomeModule } from './career-home';
import { catalogModule } from './catalog';
import { documentsModule } from './documents';
import { examsModule } from './exams';
import { filesModule } from './files';
import { healthModule } from './health';
import { jobsModule } from './jobs';
import { learningModule } from './learning';
import { leaveModule } from './leave';
import { notesModule } from './notes';
import { organizationsModule } from './organizations';
import { practiceModule } from './practice';
import { profileVisibilityModule } from './profile-visibility';
import { recordsModule } from './records';
import { reviewModule } from './review';
import type { ServerModule } from './server-module';
import { staffCardModule } from './staff-card';
import { trainingModule } from './training';

/** Import sections run in this order, so a module comes after the ones that it references. */
export const MODULES: readonly ServerModule[] = [
  healthModule,
  authModule,
  organizationsModule,
  filesModule,
  alertsModule,
  catalogModule,
  learningModule,
  examsModule,
  practiceModule,
  notesModule,
  reviewModule,
  trainingModule,
  careerModule,
  jobsModule,
  careerHomeModule,
  profileVisibilityModule,
  leaveModule,
  documentsModule,
  staffCardModule,
  recordsModule,
  accountDeletionModule,
];
