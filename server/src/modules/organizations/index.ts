import type { ServerModule } from '../server-module';
import { operatorsSection } from './import-operators';
import { organizationsSection } from './import-organizations';
import { staffSection } from './import-staff';

export const organizationsModule: ServerModule = {
  importSections: [organizationsSection, staffSection, operatorsSection],
};
