import type { Account } from '@sonbit/contract/auth';
import type { SharedProfile } from '@sonbit/contract/career';
import { and, eq, not } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { requireFound } from '../../http/common-errors';
import { toActor } from '../auth/actor';
import { findProfileRow, type ProfileRow, toProfile } from '../career/profiles';
import { getResumeEntries } from '../career/resumes';
import { profiles, qualifications } from '../career/tables';
import { jobs } from '../jobs/tables';

async function isEmployer(db: Executor, accountId: string): Promise<boolean> {
  const [ownedJob] = await db
    .select({ id: jobs.id })
    .from(jobs)
    .where(and(eq(jobs.ownerId, accountId), not(jobs.archived)))
    .limit(1);
  return ownedJob !== undefined;
}

async function findVisibleProfile(
  db: Executor,
  viewerId: string,
  accountId: string,
): Promise<ProfileRow | undefined> {
  const profile = await findProfileRow(db, accountId);
  if (viewerId === accountId || profile?.visibility === 'public') return profile;
  if (profile?.visibility === 'employers' && (await isEmployer(db, viewerId))) return profile;
  return undefined;
}

/** A hidden profile is reported like a missing one. */
export async function getSharedProfile(
  { db, settings }: AppContext,
  viewerId: string,
  accountId: string,
): Promise<SharedProfile> {
  const profile = requireFound(await findVisibleProfile(db, viewerId, accountId));
  return { ...toProfile(settings, profile), ...(await getResumeEntries(db, accountId)) };
}

/** A photo is as visible as its profile. A proof is visible to its owner and, until it is decided, to its verifiers. */
export async function canReadCareerFile(
  { db }: AppContext,
  viewer: Account,
  fileId: string,
): Promise<boolean> {
  const [photoOwner] = await db
    .select({ accountId: profiles.accountId })
    .from(profiles)
    .where(eq(profiles.photoFileId, fileId));
  if (photoOwner) return (await findVisibleProfile(db, viewer.id, photoOwner.accountId)) !== undefined;
  const canVerify = viewer.canAdminister && toActor(viewer).role === 'publisher';
  const isVisible = canVerify
    ? eq(qualifications.verifyStatus, 'pending')
    : eq(qualifications.accountId, viewer.id);
  return (await db.$count(qualifications, and(eq(qualifications.proofFileId, fileId), isVisible))) > 0;
}
