import type { ServerModule } from '../server-module';
import { canReadCatalogFile } from './access';
import { materialsSection } from './import-materials';

export const catalogModule: ServerModule = {
  importSections: [materialsSection],
  canReadFile: canReadCatalogFile,
};
