import type { FeatureFlags } from '@sonbit/contract/access';
import type { Account } from '@sonbit/contract/auth';
import { and, eq, not, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import type { OwnedTable } from '../../database/idempotency';
import { commonErrors, requireFound } from '../../http/common-errors';
import { accounts, organizations } from './tables';

/** Select these from `accounts` left-joined to `organizations`, and convert with `toAccount`. */
export const accountColumns = {
  id: accounts.id,
  authSubject: accounts.authSubject,
  type: accounts.type,
  displayName: accounts.displayName,
  email: accounts.email,
  staffId: accounts.staffId,
  orgId: accounts.orgId,
  organizationName: organizations.name,
  featureFlags: organizations.featureFlags,
  locale: accounts.locale,
  verified: accounts.verified,
  mustChangePassword: accounts.mustChangePassword,
  mutedCategories: accounts.mutedCategories,
  createdAt: accounts.createdAt,
};

type AccountRow = Omit<Account, 'featureFlags' | 'createdAt'> & {
  featureFlags: FeatureFlags | null;
  createdAt: Date;
};

export function toAccount(row: AccountRow): Account {
  return { ...row, featureFlags: row.featureFlags ?? {}, createdAt: row.createdAt.toISOString() };
}

export function buildStaffSubject(organizationCode: string, staffId: string): string {
  return `${organizationCode}/${staffId}`;
}

export function isActiveAccount(authSubject: string): SQL | undefined {
  return and(eq(accounts.authSubject, authSubject), not(accounts.disabled));
}

export async function getAccount(db: Executor, accountId: string): Promise<Account> {
  const [row] = await db
    .select(accountColumns)
    .from(accounts)
    .leftJoin(organizations, eq(organizations.id, accounts.orgId))
    .where(eq(accounts.id, accountId));
  return toAccount(requireFound(row));
}

export async function getRowOwnerId(db: Executor, table: OwnedTable, id: string): Promise<string> {
  const [row] = await db.select({ accountId: table.accountId }).from(table).where(eq(table.id, id));
  return String(requireFound(row).accountId);
}

/** Serializes transactions per account. `NO KEY UPDATE` does not block inserts that reference the row. */
export async function lockAccount(tx: Executor, accountId: string): Promise<void> {
  await tx.select({ id: accounts.id }).from(accounts).where(eq(accounts.id, accountId)).for('no key update');
}

export async function updateAccount(
  db: Executor,
  account: Account,
  changes: Partial<Pick<Account, 'locale' | 'displayName' | 'mutedCategories'>>,
): Promise<Account> {
  // A staff name appears on the ID card, so only the organization's import sets it.
  if (changes.displayName && account.type !== 'member') throw commonErrors.create('account_type');
  if (Object.keys(changes).length === 0) return account;
  await db.update(accounts).set(changes).where(eq(accounts.id, account.id));
  return getAccount(db, account.id);
}
