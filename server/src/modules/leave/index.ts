import type { ServerModule } from '../server-module';
import { leaveDecisions } from './decisions';
import { leaveBalancesSection } from './import-balances';
import { holidaysSection } from './import-holidays';
import { registerLeaveRoutes } from './routes';

export const leaveModule: ServerModule = {
  registerRoutes: registerLeaveRoutes,
  importSections: [holidaysSection, leaveBalancesSection],
  decisionKinds: [leaveDecisions],
};
