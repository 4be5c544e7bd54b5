import { canUseFeature, isContentLocked } from '@sonbit/contract/access';
import type { Account } from '@sonbit/contract/auth';
import { and, eq, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { commonErrors, requireFound } from '../../http/common-errors';
import { cards, courses, materials } from './tables';

type CatalogColumns = Record<'orgId' | 'archived', SQLWrapper>;

/** An account, or its columns or placeholders in a statement. */
interface Viewer {
  orgId: Account['orgId'] | SQLWrapper;
}

/** Public content, or that of the viewer's organization. */
export function isInAudience(item: CatalogColumns, viewer: Viewer): SQL {
  return sql`(${item.orgId} is null or ${item.orgId} = ${viewer.orgId})`;
}

export function isVisibleTo(item: CatalogColumns, viewer: Viewer): SQL {
  return sql`(not ${item.archived} and ${isInAudience(item, viewer)})`;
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

export async function canReadCatalogFile(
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
