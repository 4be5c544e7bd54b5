import type { Page, PageQuery } from '@sonbit/contract/pagination';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { commonErrors } from '../../http/common-errors';
import { MODULES } from '../../modules';
import { writeAuditEntry } from '../../modules/audit/audit';
import { getAccount, lockAccount } from '../../modules/auth/accounts';
import { type Actor, buildScopeCondition, isInScope } from '../../modules/auth/actor';
import { accounts } from '../../modules/auth/tables';
import type { DecisionKind, RequestFields } from '../../modules/decision-kind';
import { adminErrors } from './errors';

export const DECISION_KINDS = MODULES.flatMap((module) => module.decisionKinds ?? []);

export interface RequestFilter {
  kind: DecisionKind;
  programKey?: string;
}

interface RequestReference {
  kind: DecisionKind;
  id: string;
}

interface RequestOwner {
  accountId: string;
  orgId: string | null;
}

interface DecisionInput {
  kind: DecisionKind;
  ids: string[];
  status: string;
  /** Shown to the person. */
  reason?: string | null;
}

/** A request outside the actor's scope is reported like a missing one. */
async function getRequestOwner(
  db: Executor,
  actor: Actor,
  { kind, id }: RequestReference,
): Promise<RequestOwner> {
  const { id: accountId, orgId } = await getAccount(db, await kind.getOwnerId(db, id));
  if (!isInScope(actor, orgId)) throw commonErrors.create('not_found');
  return { accountId, orgId };
}

/** Lists what waits for a decision or, with `programKey`, all of that program's requests. */
export async function listRequests(
  context: AppContext,
  actor: Actor,
  { kind, programKey, ...page }: PageQuery & RequestFilter,
): Promise<Page<RequestFields>> {
  const scope = buildScopeCondition(actor, accounts.orgId);
  if (programKey === undefined) return kind.listPending(context, scope, page);
  if (!kind.listByProgram) throw adminErrors.create('program_filter_unsupported', { kind: kind.name });
  return kind.listByProgram(context, scope, { ...page, programKey });
}

export async function getRequest(
  context: AppContext,
  actor: Actor,
  request: RequestReference,
): Promise<RequestFields> {
  await getRequestOwner(context.db, actor, request);
  return request.kind.getDetails(context, request.id);
}

/** Applies one decision to all of `ids`, or to none. */
export async function decideRequests(
  { db, clock }: AppContext,
  actor: Actor,
  { kind, ids, status, reason }: DecisionInput,
): Promise<void> {
  const statuses = Object.keys(kind.transitions);
  if (!statuses.includes(status))
    throw adminErrors.create('invalid_status', { statuses: statuses.join(', ') });

  await db.transaction(async (tx) => {
    const ownersById = new Map<string, RequestOwner>();
    for (const id of ids) ownersById.set(id, await getRequestOwner(tx, actor, { kind, id }));
    // Accounts are locked first and in id order, so that two transactions cannot deadlock over them.
    const accountIds = [...ownersById.values()].map(({ accountId }) => accountId);
    for (const accountId of accountIds.sort()) await lockAccount(tx, accountId);
    await kind.lockSharedRows?.(tx, ids);

    const now = clock.now();
    for (const [id, owner] of ownersById) {
      const request = await kind.lockRequest(tx, id);
      if (!kind.transitions[status]?.includes(request.status))
        throw adminErrors.create('invalid_transition', {
          id,
          currentStatus: request.status,
          nextStatus: status,
        });
      await kind.applyDecision(tx, request, { status, reason: reason ?? null, now });
      const details = { kind: kind.name, id, previousStatus: request.status, status };
      await writeAuditEntry(tx, actor, { action: 'decide', ...owner, details, createdAt: now });
    }
  });
}
