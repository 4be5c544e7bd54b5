import { canUseFeature, isContentLocked } from '@sonbit/contract/access';
import type { Account } from '@sonbit/contract/auth';
import { and, eq, not, type SQL, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { commonErrors, requireFound } from '../../http/common-errors';
import { type CatalogTable, cards, courses, materials } from './tables';

/** Public content, or that of the account's organization. */
export function isInAudience(table: CatalogTable, account: Account): SQL {
  return sql`(${table.orgId} is null or ${table.orgId} = ${account.orgId})`;
}

function isVisibleTo(table: CatalogTable, account: Account): SQL | undefined {
  return and(not(table.archived), isInAudience(table, account));
}

export function assertUnlocked(account: Account, material: { requiresVerified: boolean }): void {
  if (isContentLocked(account, material)) throw commonErrors.create('verification_required');
}

export async function getReadableMaterial(
  db: Executor,
  account: Account,
  materialId: string,
): Promise<typeof materials.$inferSelect> {
  const [row] = await db
    .select()
    .from(materials)
    .where(and(eq(materials.id, materialId), isVisibleTo(materials, account)));
  const material = requireFound(row);
  assertUnlocked(account, material);
  return material;
}

export async function canReadLearningFile(
  { db }: AppContext,
  account: Account,
  fileId: string,
): Promise<boolean> {
  if (!canUseFeature(account, 'learning')) return false;
  const { requiresVerified } = materials;
  const owners = await unionAll(
    db
      .select({ requiresVerified })
      .from(materials)
      .where(and(eq(materials.fileId, fileId), isVisibleTo(materials, account))),
    db
      .select({ requiresVerified })
      .from(cards)
      .innerJoin(materials, eq(materials.id, cards.materialId))
      .where(and(eq(cards.imageFileId, fileId), isVisibleTo(materials, account))),
    db
      .select({ requiresVerified: sql<boolean>`false` })
      .from(courses)
      .where(and(eq(courses.coverFileId, fileId), isVisibleTo(courses, account))),
  );
  return owners.some((owner) => !isContentLocked(account, owner));
}
