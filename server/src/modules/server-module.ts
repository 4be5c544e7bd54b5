import type { Account } from '@sonbit/contract/auth';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../context';
import type { Executor } from '../database/connection';
import type { ImportSection } from '../import/section';

/** A kind of request that waits for an administrator: the KIND of `admin list`, `show` and `decide`. */
export interface DecisionKind<Status extends string = string> {
  name: string;
  /** The statuses that `admin decide` accepts. */
  statuses: readonly Status[];
  listPending(context: AppContext): Promise<Record<string, string | number | null>[]>;
  getDetails(context: AppContext, id: string): Promise<object>;
  applyDecision(
    context: AppContext,
    decision: { id: string; status: Status; reason?: string },
  ): Promise<void>;
}

/** What one feature contributes to the API and to the administration command. */
export interface ServerModule {
  registerRoutes?(
    app: FastifyInstance,
    context: AppContext,
    modules: readonly ServerModule[],
  ): void | Promise<void>;
  importSections?: ImportSection[];
  decisionKinds?: DecisionKind[];
  /** Whether `fileId` belongs to one of this module's rows that `account` may see. */
  canReadFile?(context: AppContext, account: Account, fileId: string): Promise<boolean>;
  /** Undoes what `ON DELETE CASCADE` cannot, in the transaction that deletes the account. */
  beforeAccountDelete?(tx: Executor, accountId: string): Promise<void>;
}
