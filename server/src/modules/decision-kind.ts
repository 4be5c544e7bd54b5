import type { AppContext } from '../context';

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

/** Thrown by `applyDecision` when `currentStatus` cannot change to `nextStatus`. */
export class StatusTransitionError extends Error {
  constructor(currentStatus: string, nextStatus: string) {
    super(`The status cannot change from ${currentStatus} to ${nextStatus}`);
  }
}
