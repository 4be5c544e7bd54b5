import { not } from 'drizzle-orm';
import { createOwnerFileCheck } from '../files/owner-access';
import type { ServerModule } from '../server-module';
import { conductRecordsSection, feedbackSection, missionsSection, reportsSection } from './import-records';
import { registerRecordRoutes } from './routes';
import { reports } from './tables';

export const recordsModule: ServerModule = {
  registerRoutes: registerRecordRoutes,
  importSections: [conductRecordsSection, missionsSection, feedbackSection, reportsSection],
  canReadFile: createOwnerFileCheck({
    feature: 'reports',
    table: reports,
    fileColumn: reports.fileId,
    condition: not(reports.archived),
  }),
};
