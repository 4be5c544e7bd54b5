import type { FeatureFlags } from '@sonbit/contract/access';
import { type Account, type AccountChanges, applyNotificationChanges } from '@sonbit/contract/auth';
import type { Locale } from '@sonbit/contract/locale';
import { and, eq, isNotNull, not, type SQL, sql } from 'drizzle-orm';
import type { Database, Executor } from '../../database/connection';
import type { OwnedTable } from '../../database/idempotency';
import { equalsAny } from '../../database/queries';
import { buildJsonObject } from '../../database/subqueries';
import { commonErrors, requireFound } from '../../http/common-errors';
import { accounts, organizations } from './tables';

export const DEFAULT_ACCOUNT_LOCALE = 'ko';

/** Select this from `accounts` left-joined to `organizations`. */
export const ACCOUNT_JSON: SQL<Account> = buildJsonObject({
  id: accounts.id,
  authSubject: accounts.authSubject,
  type: accounts.type,
  displayName: accounts.displayName,
  email: accounts.email,
  staffId: accounts.staffId,
  orgId: accounts.orgId,
  organizationName: organizations.name,
  featureFlags: sql<FeatureFlags>`coalesce(${organizations.featureFlags}, '{}')`,
  locale: sql<Locale>`coalesce(${accounts.locale}, ${DEFAULT_ACCOUNT_LOCALE})`,
  hasChosenLocale: isNotNull(accounts.locale).mapWith(Boolean),
  verified: accounts.verified,
  mustChangePassword: accounts.mustChangePassword,
  canAdminister: accounts.canAdminister,
  mutedCategories: accounts.mutedCategories,
  createdAt: accounts.createdAt,
});

export function buildStaffSubject(organizationCode: string, staffId: string): string {
  return `${organizationCode}/${staffId}`;
}

export function isActiveAccount(authSubject: string): SQL | undefined {
  return and(eq(accounts.authSubject, authSubject), not(accounts.disabled));
}

export async function getAccount(db: Executor, accountId: string): Promise<Account> {
  const [row] = await db
    .select({ account: ACCOUNT_JSON })
    .from(accounts)
    .leftJoin(organizations, eq(organizations.id, accounts.orgId))
    .where(eq(accounts.id, accountId));
  return requireFound(row).account;
}

export interface RowOwner {
  /** The id of the owned row. */
  id: string;
  accountId: string;
  orgId: string | null;
}

/** Returns the owner of each of `ids` that the column `id` holds. */
export function listRowOwners(
  db: Executor,
  { id, accountId }: Pick<OwnedTable, 'id' | 'accountId'>,
  ids: string[],
): Promise<RowOwner[]> {
  return db
    .select({ id: sql`${id}`.mapWith(String), accountId: accounts.id, orgId: accounts.orgId })
    .from(id.table)
    .innerJoin(accounts, eq(accounts.id, accountId))
    .where(equalsAny(id, ids));
}

/**
 * Serializes transactions per account. Locking in id order keeps two transactions from deadlocking, and
 * `NO KEY UPDATE` does not block inserts that reference the rows.
 */
export async function lockAccounts(tx: Executor, accountIds: string[]): Promise<void> {
  await tx
    .select({ id: accounts.id })
    .from(accounts)
    .where(equalsAny(accounts.id, accountIds))
    .orderBy(accounts.id)
    .for('no key update');
}

export function lockAccount(tx: Executor, accountId: string): Promise<void> {
  return lockAccounts(tx, [accountId]);
}

export async function markVerified(tx: Executor, accountId: string): Promise<void> {
  await tx.update(accounts).set({ verified: true }).where(eq(accounts.id, accountId));
}

export async function updateAccount(
  db: Database,
  account: Account,
  { notifications = {}, ...values }: AccountChanges,
): Promise<Account> {
  // A staff name appears on the ID card, so only the organization's import sets it.
  if (values.displayName && account.type !== 'member') throw commonErrors.create('account_type');
  return db.transaction(async (tx) => {
    await lockAccount(tx, account.id);
    const current = await getAccount(tx, account.id);
    const mutedCategories = applyNotificationChanges(
      values.mutedCategories ?? current.mutedCategories,
      notifications,
    );
    await tx
      .update(accounts)
      .set({ ...values, mutedCategories })
      .where(eq(accounts.id, account.id));
    return getAccount(tx, account.id);
  });
}
