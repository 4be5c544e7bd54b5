import type { Page, PageQuery } from '@sonbit/contract/pagination';
import type { SQL } from 'drizzle-orm';
import type { AppContext } from '../context';
import type { Executor } from '../database/connection';

/** For each status that a decision can give, the statuses that it can follow. */
type StatusTransitions<Status extends string, Decision extends Status> = Record<Decision, readonly Status[]>;

/** What an administrator sees of a request. The other fields depend on its kind. */
export type RequestFields = { id: string };

/** A kind of request that waits for an administrator. `admin/services/decisions.ts` adds scope and audit. */
export interface DecisionKind<
  Request extends { status: string } = { status: string },
  Decision extends Request['status'] = Request['status'],
> {
  name: string;
  transitions: StatusTransitions<Request['status'], Decision>;
  /** Returns the id of the account that made the request, or throws `not_found`. */
  getOwnerId(db: Executor, id: string): Promise<string>;
  /** `scope` is a condition on `accounts`, which the query must join. */
  listPending(context: AppContext, scope: SQL | undefined, page: PageQuery): Promise<Page<RequestFields>>;
  /** Lists one program's requests of every status, for a kind whose requests belong to programs. */
  listByProgram?(
    context: AppContext,
    scope: SQL | undefined,
    query: PageQuery & { programKey: string },
  ): Promise<Page<RequestFields>>;
  getDetails(context: AppContext, id: string): Promise<RequestFields>;
  /** Locks, in a fixed order, the rows that the requests of different accounts can share. The owners are already locked. */
  lockSharedRows?(tx: Executor, ids: string[]): Promise<void>;
  /** The owner's account is already locked. */
  lockRequest(tx: Executor, id: string): Promise<Request>;
  /** Stores a decision that `transitions` allows, and alerts the owner. */
  applyDecision(
    tx: Executor,
    request: Request,
    decision: { status: Decision; reason: string | null; now: Date },
  ): Promise<void>;
}
