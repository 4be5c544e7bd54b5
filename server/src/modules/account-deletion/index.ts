import { authApi } from '@sonbit/contract/auth';
import { addRoute } from '../../http/route';
import type { ServerModule } from '../server-module';
import { deleteAccount } from './delete-account';

export const accountDeletionModule: ServerModule = {
  registerRoutes(app, context, modules) {
    addRoute(app, authApi.deleteAccount, ({ account, body }) =>
      deleteAccount(context, modules, account, body.password),
    );
  },
};
