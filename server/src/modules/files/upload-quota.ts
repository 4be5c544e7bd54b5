import type { Account } from '@sonbit/contract/auth';
import { subHours } from 'date-fns/subHours';
import { and, eq, gt, not, sql } from 'drizzle-orm';
import pLimit, { type LimitFunction } from 'p-limit';
import type { Executor } from '../../database/connection';
import { getOnlyRow } from '../../database/queries';
import { fileErrors } from './errors';
import { files } from './tables';

// Anyone can sign up as a member, while an import creates the other accounts.
const QUOTA_MEGABYTES: Record<Account['type'], number> = { member: 200, staff: 1000, operator: 1000 };
const MAX_UNATTACHED_UPLOADS_PER_DAY = 200;
const MAX_CONCURRENT_UPLOADS = 5;

const queuesByAccountId = new Map<string, { enqueue: LimitFunction; uploadCount: number }>();

/** Throws unless the account may store one more upload of `sizeBytes`. */
export async function assertWithinQuota(
  db: Executor,
  account: Account,
  { sizeBytes, createdAt }: { sizeBytes: number; createdAt: Date },
): Promise<void> {
  const isRecentlyUnattached = and(not(files.isAttached), gt(files.createdAt, subHours(createdAt, 24)));
  const { storedBytes, unattachedCount } = getOnlyRow(
    await db
      .select({
        storedBytes: sql`coalesce(sum(${files.sizeBytes}), 0)`.mapWith(Number),
        unattachedCount: sql`count(*) filter (where ${isRecentlyUnattached})`.mapWith(Number),
      })
      .from(files)
      .where(eq(files.uploaderId, account.id)),
  );
  if (unattachedCount >= MAX_UNATTACHED_UPLOADS_PER_DAY)
    throw fileErrors.create('too_many_uploads', { maximum: MAX_UNATTACHED_UPLOADS_PER_DAY });
  const megabytes = QUOTA_MEGABYTES[account.type];
  if (storedBytes + sizeBytes > megabytes * 1024 ** 2)
    throw fileErrors.create('upload_quota_exceeded', { megabytes });
}

/** Bounds an account's temporary files, which the quota cannot count. Its further uploads wait unread. */
export async function enqueueUpload<Result>(
  accountId: string,
  receive: () => Promise<Result>,
): Promise<Result> {
  const queue = queuesByAccountId.get(accountId) ?? {
    enqueue: pLimit(MAX_CONCURRENT_UPLOADS),
    uploadCount: 0,
  };
  queuesByAccountId.set(accountId, queue);
  queue.uploadCount += 1;
  try {
    return await queue.enqueue(receive);
  } finally {
    queue.uploadCount -= 1;
    if (queue.uploadCount === 0) queuesByAccountId.delete(accountId);
  }
}
