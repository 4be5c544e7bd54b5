import type { Page, PageQuery } from '@sonbit/contract/pagination';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { commonErrors, requireFound } from '../../http/common-errors';
import { MODULES } from '../../modules';
import { writeAuditEntries } from '../../modules/audit/audit';
import { lockAccounts, type RowOwner } from '../../modules/auth/accounts';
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

interface DecisionInput {
  kind: DecisionKind;
  ids: string[];
  status: string;
  /** Shown to the person. */
  reason?: string | null;
}

/** A request outside the actor's scope is reported like a missing one. */
async function getRequestOwners(
  db: Executor,
  actor: Actor,
  kind: DecisionKind,
  ids: string[],
): Promise<RowOwner[]> {
  const ownersById = new Map((await kind.listOwners(db, ids)).map((owner) => [owner.id, owner]));
  return [...new Set(ids)].map((id) => {
    const owner = requireFound(ownersById.get(id));
    if (!isInScope(actor, owner.orgId)) throw commonErrors.create('not_found');
    return owner;
  });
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
  { kind, id }: RequestReference,
): Promise<RequestFields> {
  await getRequestOwners(context.db, actor, kind, [id]);
  return kind.getDetails(context, id);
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
    const owners = await getRequestOwners(tx, actor, kind, ids);
    await lockAccounts(
      tx,
      owners.map(({ accountId }) => accountId),
    );
    const requests = await kind.lockRequests(tx, ids);
    const statusesById = new Map(requests.map((request) => [request.id, request.status]));

    const now = clock.now();
    const auditEntries = owners.map(({ id, ...owner }) => {
      // The owner can have deleted the account before it was locked.
      const currentStatus = requireFound(statusesById.get(id));
      if (!kind.transitions[status]?.includes(currentStatus))
        throw adminErrors.create('invalid_transition', { id, currentStatus, nextStatus: status });
      const details = { kind: kind.name, id, previousStatus: currentStatus, status };
      return { action: 'decide' as const, ...owner, details, createdAt: now };
    });
    await kind.applyDecision(tx, requests, { status, reason: reason ?? null, now });
    await writeAuditEntries(tx, actor, auditEntries);
  });
}
