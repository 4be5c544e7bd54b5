import type { VerifyStatus } from '@sonbit/contract/career-entries';
import { and, eq } from 'drizzle-orm';
import { requireFound } from '../../http/common-errors';
import { buildCursorCondition, buildPage } from '../../http/pagination';
import { createAlerts } from '../alerts/alerts';
import { getRowOwnerId } from '../auth/accounts';
import { accounts } from '../auth/tables';
import type { DecisionKind } from '../decision-kind';
import { files } from '../files/tables';
import { qualifications } from './tables';

interface VerificationRequest {
  id: string;
  accountId: string;
  name: string;
  status: VerifyStatus;
}

const summaryColumns = {
  id: qualifications.id,
  member: accounts.displayName,
  email: accounts.email,
  name: qualifications.name,
  issuer: qualifications.issuer,
  issuedOn: qualifications.issuedOn,
  verifyStatus: qualifications.verifyStatus,
};

export const qualificationDecisions: DecisionKind<VerificationRequest, 'verified' | 'rejected'> = {
  name: 'qualification',
  transitions: { verified: ['pending'], rejected: ['pending'] },
  getOwnerId: (db, id) => getRowOwnerId(db, qualifications, id),

  async listPending({ db }, scope, { cursor, limit }) {
    const { id, editedAt } = qualifications;
    const afterCursor = buildCursorCondition(cursor, { columns: [editedAt, id], direction: 'asc' });
    const rows = await db
      .select({ summary: summaryColumns, editedAt })
      .from(qualifications)
      .innerJoin(accounts, eq(accounts.id, qualifications.accountId))
      .where(and(eq(qualifications.verifyStatus, 'pending'), scope, afterCursor))
      .orderBy(editedAt, id)
      .limit(limit + 1);
    return buildPage(rows, {
      limit,
      getSortKey: (row) => [row.editedAt, row.summary.id],
      toItem: (row) => row.summary,
    });
  },

  async getDetails({ db }, id) {
    const [row] = await db
      .select({
        ...summaryColumns,
        decisionReason: qualifications.decisionReason,
        proof: { id: files.id, name: files.name, mime: files.mime },
      })
      .from(qualifications)
      .innerJoin(accounts, eq(accounts.id, qualifications.accountId))
      .leftJoin(files, eq(files.id, qualifications.proofFileId))
      .where(eq(qualifications.id, id));
    return requireFound(row);
  },

  async lockRequest(tx, id) {
    const [row] = await tx.select().from(qualifications).where(eq(qualifications.id, id)).for('update');
    const { accountId, name, verifyStatus } = requireFound(row);
    return { id, accountId, name, status: verifyStatus };
  },

  async applyDecision(tx, { id, accountId, name }, { status, reason, now }) {
    await tx
      .update(qualifications)
      .set({ verifyStatus: status, decisionReason: reason })
      .where(eq(qualifications.id, id));
    await createAlerts(tx, now, [
      { accountId, kind: `qualification_${status}`, body: name, targetRoute: `/qualifications/${id}` },
    ]);
  },
};
