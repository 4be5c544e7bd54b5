import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { type qualifications, supersededRequests } from './tables';

// An operator lists, shows and decides a qualification by its request id, which names one version of it.

/** A client can reuse the id of a deleted qualification, which an operator may already have listed. */
export async function createFirstRequestId(tx: Executor, qualificationId: string): Promise<string> {
  const isSuperseded = (await tx.$count(supersededRequests, eq(supersededRequests.id, qualificationId))) > 0;
  return isSuperseded ? randomUUID() : qualificationId;
}

/** Returns the request id of the next version. A version without a proof was never listed, so its id is kept. */
export async function supersedeRequest(
  tx: Executor,
  { requestId, accountId, proofFileId }: typeof qualifications.$inferSelect,
): Promise<string> {
  if (!proofFileId) return requestId;
  await tx.insert(supersededRequests).values({ id: requestId, accountId });
  return randomUUID();
}
