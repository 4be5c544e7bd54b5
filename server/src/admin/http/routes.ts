import { adminApi, type StaffReference } from '@sonbit/contract/admin';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../../context';
import { requireFound } from '../../http/common-errors';
import { addRoute } from '../../http/route';
import { buildStaffSubject } from '../../modules/auth/accounts';
import { toActor } from '../../modules/auth/actor';
import type { DecisionKind } from '../../modules/decision-kind';
import { disableAccount, enableAccount, resetToTemporaryPassword } from '../services/accounts';
import { DECISION_KINDS, decideRequests, getRequest, listRequests } from '../services/decisions';
import { addImportRoute } from './import-route';
import { addReportRoute } from './report-route';

function getDecisionKind(kindName: string): DecisionKind {
  return requireFound(DECISION_KINDS.find(({ name }) => name === kindName));
}

function addDecisionRoutes(app: FastifyInstance, context: AppContext): void {
  addRoute(app, adminApi.listRequests, ({ account, params, query: { program, ...page } }) =>
    listRequests(context, toActor(account), {
      ...page,
      kind: getDecisionKind(params.kind),
      programKey: program,
    }),
  );
  addRoute(app, adminApi.getRequest, ({ account, params }) =>
    getRequest(context, toActor(account), { kind: getDecisionKind(params.kind), id: params.id }),
  );
  addRoute(app, adminApi.decideRequests, async ({ account, params, body }) => {
    await decideRequests(context, toActor(account), { ...body, kind: getDecisionKind(params.kind) });
    return { ids: [...new Set(body.ids)], status: body.status };
  });
}

function toAccountReference({ organization, staffId }: StaffReference): { authSubject: string } {
  return { authSubject: buildStaffSubject(organization, staffId) };
}

function addStaffRoutes(app: FastifyInstance, context: AppContext): void {
  addRoute(app, adminApi.resetStaffPassword, async ({ account, body }) => ({
    password: await resetToTemporaryPassword(context, toActor(account), toAccountReference(body)),
  }));
  addRoute(app, adminApi.disableStaff, ({ account, body }) =>
    disableAccount(context, toActor(account), toAccountReference(body)),
  );
  addRoute(app, adminApi.enableStaff, ({ account, body }) =>
    enableAccount(context, toActor(account), toAccountReference(body)),
  );
}

export async function registerAdminRoutes(app: FastifyInstance, context: AppContext): Promise<void> {
  await addImportRoute(app, context);
  addReportRoute(app, context);
  addDecisionRoutes(app, context);
  addStaffRoutes(app, context);
}
