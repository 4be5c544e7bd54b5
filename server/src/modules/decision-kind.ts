import type { Page, PageQuery } from '@sonbit/contract/pagination';
import type { SQL } from 'drizzle-orm';
import type { AppContext } from '../context';
import type { Executor } from '../database/connection';
import type { RowOwner } from './auth/accounts';

/** For each status that a decision can give, the statuses that it can follow. */
type StatusTransitions<Status extends string, Decision extends Status> = Record<Decision, readonly Status[]>;

/** What an administrator sees of a request. The other fields depend on its kind. */
export type RequestFields = { id: string };

interface LockedRequest {
  id: string;
  status: string;
}

/** A kind of request that waits for an administrator. `admin/services/decisions.ts` adds scope and audit. */
export interface DecisionKind<
  Request extends LockedRequest = LockedRequest,
  Decision extends Request['status'] = Request['status'],
> {
  name: string;
  transitions: StatusTransitions<Request['status'], Decision>;
  /** Returns the account that made each request, and nothing for an unknown id. */
  listOwners(db: Executor, ids: string[]): Promise<RowOwner[]>;
  /** `scope` is a condition on `accounts`, which the query must join. */
  listPending(context: AppContext, scope: SQL | undefined, page: PageQuery): Promise<Page<RequestFields>>;
  /** Lists one program's requests of every status, for a kind whose requests belong to programs. */
  listByProgram?(
    context: AppContext,
    scope: SQL | undefined,
    query: PageQuery & { programKey: string },
  ): Promise<Page<RequestFields>>;
  getDetails(context: AppContext, id: string): Promise<RequestFields>;
  /** Locks the requests, and in a fixed order any rows that they share. Their owners are already locked. */
  lockRequests(tx: Executor, ids: string[]): Promise<Request[]>;
  /** Stores a decision that `transitions` allows for each of `requests`, and alerts their owners. */
  applyDecision(
    tx: Executor,
    requests: Request[],
    decision: { status: Decision; reason: string | null; now: Date },
  ): Promise<void>;
}
