import { canUseFeature, type Feature } from '@sonbit/contract/access';
import { and, eq, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { ServerModule } from '../server-module';

interface OwnerFileRule {
  feature: Feature;
  table: PgTable & { accountId: PgColumn };
  fileColumn: PgColumn;
  /** Narrows the rows that grant access. */
  condition?: SQL;
}

/** A `canReadFile` for files that only the owner of their row reads, and only while `feature` is on. */
export function createOwnerFileCheck({
  feature,
  table,
  fileColumn,
  condition,
}: OwnerFileRule): ServerModule['canReadFile'] {
  return async ({ db }, account, fileId) => {
    if (!canUseFeature(account, feature)) return false;
    const rowCount = await db.$count(
      table,
      and(eq(table.accountId, account.id), eq(fileColumn, fileId), condition),
    );
    return rowCount > 0;
  };
}
