import type { Account } from '@sonbit/contract/auth';
import type { Profile, ProfileFields } from '@sonbit/contract/career';
import { and, eq, not } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { defineBatchedLookup } from '../../database/batched-lookup';
import type { Executor } from '../../database/connection';
import { requireFound } from '../../http/common-errors';
import type { Settings } from '../../settings';
import { accounts } from '../auth/tables';
import { getFileUrl } from '../files/urls';
import { runCareerTransaction } from './career-transaction';
import { profiles } from './tables';

const INITIAL_PROFILE = { photoFileId: null, headline: '', visibility: 'private' } as const;

export type ProfileRow = typeof profiles.$inferSelect & { displayName: string };

/** Only an enabled member has a profile. */
export async function findProfileRow(db: Executor, accountId: string): Promise<ProfileRow | undefined> {
  const [row] = await db
    .select({ id: accounts.id, displayName: accounts.displayName, profile: profiles })
    .from(accounts)
    .leftJoin(profiles, eq(profiles.accountId, accounts.id))
    .where(and(eq(accounts.id, accountId), eq(accounts.type, 'member'), not(accounts.disabled)));
  return row && buildProfileRow(row, row.profile);
}

export function buildProfileRow(
  { id, displayName }: Pick<Account, 'id' | 'displayName'>,
  storedProfile?: typeof profiles.$inferSelect | null,
): ProfileRow {
  return { ...(storedProfile ?? INITIAL_PROFILE), accountId: id, displayName };
}

export function toProfile(settings: Settings, { photoFileId, ...fields }: ProfileRow): Profile {
  return { ...fields, photoUrl: photoFileId && getFileUrl(settings, photoFileId) };
}

// Batched, because this read misses its throughput target with a query for each request.
const findStoredProfile = defineBatchedLookup(profiles.accountId, (db, matchesKeys) =>
  db
    .select({ key: profiles.accountId, profile: profiles })
    .from(profiles)
    .where(matchesKeys)
    .prepare('profile'),
);

export async function getOwnProfile({ db, settings }: AppContext, account: Account): Promise<Profile> {
  const row = await findStoredProfile(db, account.id);
  return toProfile(settings, buildProfileRow(account, row?.profile));
}

export function updateProfile(
  context: AppContext,
  accountId: string,
  { photoUrl, ...changes }: Partial<ProfileFields>,
): Promise<Profile> {
  return runCareerTransaction(context, accountId, async ({ tx, replaceFile }) => {
    const previous = requireFound(await findProfileRow(tx, accountId));
    const photoFileId = await replaceFile(previous.photoFileId, photoUrl, { requiresImage: true });
    const { displayName, ...values } = { ...previous, ...changes, photoFileId };
    await tx.update(accounts).set({ displayName }).where(eq(accounts.id, accountId));
    await tx.insert(profiles).values(values).onConflictDoUpdate({ target: profiles.accountId, set: values });
    return toProfile(context.settings, { ...values, displayName });
  });
}
