import type { StaffCard } from '@sonbit/contract/staff-card';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { requireFound } from '../../http/common-errors';
import { accounts, organizations } from '../auth/tables';
import { getFileUrl } from '../files/urls';
import { staffCards } from './tables';

/** Staff whose import has no card field get a card with only their name and organization. */
export async function getStaffCard({ db, settings }: AppContext, accountId: string): Promise<StaffCard> {
  const [row] = await db
    .select({
      displayName: accounts.displayName,
      organizationCode: organizations.code,
      organizationName: organizations.name,
      staffNumber: staffCards.staffNumber,
      role: staffCards.role,
      photoFileId: staffCards.photoFileId,
      validUntil: staffCards.validUntil,
    })
    .from(accounts)
    .innerJoin(organizations, eq(organizations.id, accounts.orgId))
    .leftJoin(staffCards, eq(staffCards.accountId, accounts.id))
    .where(eq(accounts.id, accountId));
  const { photoFileId, ...card } = requireFound(row);
  return { ...card, accountId, photoUrl: photoFileId && getFileUrl(settings, photoFileId) };
}
