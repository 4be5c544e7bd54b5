import type { Account } from '@sonbit/contract/auth';
import { type Resume, type ResumeFields, resumeSchema } from '@sonbit/contract/career';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { requireFound } from '../../http/common-errors';
import { listResumeCertificates } from '../certificates/certificates';
import { runCareerTransaction } from './career-transaction';
import { positionKind, qualificationKind, skillKind } from './entry-kinds';
import { selectEntryRows } from './entry-routes';
import { findProfileRow } from './profiles';
import { resumes } from './tables';

export const EMPTY_RESUME_FIELDS: ResumeFields = {
  summary: '',
  prefRegion: null,
  prefEmployment: null,
  prefMinSalaryKrw: null,
  prefShift: 'any',
};

/** The entries as others see them. Only the member learns that a proof was rejected. */
export async function getResumeEntries(
  db: Executor,
  accountId: string,
): Promise<Pick<Resume, 'workHistory' | 'skills' | 'qualifications'>> {
  const qualifications = await selectEntryRows(db, qualificationKind, accountId);
  return {
    workHistory: await selectEntryRows(db, positionKind, accountId),
    skills: await selectEntryRows(db, skillKind, accountId),
    qualifications: qualifications.map((row) =>
      row.verifyStatus === 'rejected' ? { ...row, verifyStatus: 'unverified' } : row,
    ),
  };
}

export async function getResume(db: Executor, account: Account): Promise<Resume> {
  const [row] = await db.select().from(resumes).where(eq(resumes.accountId, account.id));
  // Parsing drops the other columns, such as proof ids, which an application must not store.
  return resumeSchema.parse({
    ...requireFound(await findProfileRow(db, account.id)),
    ...(await getResumeEntries(db, account.id)),
    ...(row ?? EMPTY_RESUME_FIELDS),
    certificates: await listResumeCertificates(db, account.id),
    email: account.email,
    savedAt: row?.savedAt.toISOString() ?? null,
  } satisfies Resume);
}

export function saveResume(
  context: AppContext,
  account: Account,
  changes: Partial<ResumeFields>,
): Promise<Resume> {
  return runCareerTransaction(context, account.id, async ({ tx, now }) => {
    const values = { ...changes, savedAt: now };
    await tx
      .insert(resumes)
      .values({ ...EMPTY_RESUME_FIELDS, ...values, accountId: account.id })
      .onConflictDoUpdate({ target: resumes.accountId, set: values });
    return getResume(tx, account);
  });
}
