import { eq } from 'drizzle-orm';
import { requireFound } from '../../http/common-errors';
import { createAlerts } from '../alerts/alerts';
import { accounts } from '../auth/tables';
import { type DecisionKind, StatusTransitionError } from '../decision-kind';
import { getMediaPath } from '../files/media-directory';
import { files } from '../files/tables';
import { getOwnerId, runCareerTransaction } from './career-transaction';
import { qualifications } from './tables';

const summaryColumns = {
  id: qualifications.id,
  member: accounts.displayName,
  email: accounts.email,
  name: qualifications.name,
  issuer: qualifications.issuer,
  issuedOn: qualifications.issuedOn,
  verifyStatus: qualifications.verifyStatus,
};

export const qualificationDecisions: DecisionKind<'verified' | 'rejected'> = {
  name: 'qualification',
  statuses: ['verified', 'rejected'],

  listPending: ({ db }) =>
    db
      .select(summaryColumns)
      .from(qualifications)
      .innerJoin(accounts, eq(accounts.id, qualifications.accountId))
      .where(eq(qualifications.verifyStatus, 'pending'))
      .orderBy(qualifications.editedAt),

  async getDetails({ db, settings }, id) {
    const [row] = await db
      .select({ ...summaryColumns, decisionReason: qualifications.decisionReason, file: files })
      .from(qualifications)
      .innerJoin(accounts, eq(accounts.id, qualifications.accountId))
      .leftJoin(files, eq(files.id, qualifications.proofFileId))
      .where(eq(qualifications.id, id));
    const { file, ...details } = requireFound(row);
    const proof = file && { name: file.name, mime: file.mime, path: getMediaPath(settings, file.id) };
    return { ...details, proof };
  },

  async applyDecision(context, { id, status, reason = null }) {
    const accountId = await getOwnerId(context.db, qualifications, id);
    await runCareerTransaction(context, accountId, async ({ tx, now }) => {
      const hasId = eq(qualifications.id, id);
      const [row] = await tx.select().from(qualifications).where(hasId);
      const { name, verifyStatus } = requireFound(row);
      if (verifyStatus !== 'pending') throw new StatusTransitionError(verifyStatus, status);
      await tx.update(qualifications).set({ verifyStatus: status, decisionReason: reason }).where(hasId);
      await createAlerts(tx, now, [
        { accountId, kind: `qualification_${status}`, body: name, targetRoute: `/qualifications/${id}` },
      ]);
    });
  },
};
