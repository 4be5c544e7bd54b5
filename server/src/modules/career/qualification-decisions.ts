import type { VerifyStatus } from '@sonbit/contract/career-entries';
import { and, eq } from 'drizzle-orm';
import { buildCursorCondition, buildPage } from '../../http/pagination';
import { createAlerts } from '../alerts/alerts';
import { getRowOwnerId } from '../auth/accounts';
import { accounts } from '../auth/tables';
import type { DecisionKind } from '../decision-kind';
import { files } from '../files/tables';
import { getFileUrl } from '../files/urls';
import { careerErrors } from './errors';
import { qualifications, supersededRequests } from './tables';

interface VerificationRequest {
  qualificationId: string;
  accountId: string;
  name: string;
  status: VerifyStatus;
}

const summaryColumns = {
  id: qualifications.requestId,
  member: accounts.displayName,
  email: accounts.email,
  name: qualifications.name,
  issuer: qualifications.issuer,
  issuedOn: qualifications.issuedOn,
  verifyStatus: qualifications.verifyStatus,
};

/** `getOwnerId` has accepted `requestId`, so one that matches no qualification is superseded. */
function requireCurrentVersion<Row>(row: Row | undefined, requestId: string): Row {
  if (row === undefined) throw careerErrors.create('request_superseded', { id: requestId });
  return row;
}

export const qualificationDecisions: DecisionKind<VerificationRequest, 'verified' | 'rejected'> = {
  name: 'qualification',
  transitions: { verified: ['pending'], rejected: ['pending'] },

  async getOwnerId(db, id) {
    const [row] = await db.select().from(qualifications).where(eq(qualifications.requestId, id));
    return row?.accountId ?? getRowOwnerId(db, supersededRequests, id);
  },

  async listPending({ db }, scope, { cursor, limit }) {
    const { requestId, editedAt } = qualifications;
    const afterCursor = buildCursorCondition(cursor, { columns: [editedAt, requestId], direction: 'asc' });
    const rows = await db
      .select({ summary: summaryColumns, editedAt })
      .from(qualifications)
      .innerJoin(accounts, eq(accounts.id, qualifications.accountId))
      .where(and(eq(qualifications.verifyStatus, 'pending'), scope, afterCursor))
      .orderBy(editedAt, requestId)
      .limit(limit + 1);
    return buildPage(rows, {
      limit,
      getSortKey: (row) => [row.editedAt, row.summary.id],
      toItem: (row) => row.summary,
    });
  },

  async getDetails({ db, settings }, id) {
    const [row] = await db
      .select({
        ...summaryColumns,
        decisionReason: qualifications.decisionReason,
        proof: { id: files.id, name: files.name, mime: files.mime },
      })
      .from(qualifications)
      .innerJoin(accounts, eq(accounts.id, qualifications.accountId))
      .leftJoin(files, eq(files.id, qualifications.proofFileId))
      .where(eq(qualifications.requestId, id));
    const { proof, ...details } = requireCurrentVersion(row, id);
    return { ...details, proof: proof && { ...proof, url: getFileUrl(settings, proof.id) } };
  },

  async lockRequest(tx, id) {
    const [row] = await tx
      .select()
      .from(qualifications)
      .where(eq(qualifications.requestId, id))
      .for('update');
    const { id: qualificationId, accountId, name, verifyStatus } = requireCurrentVersion(row, id);
    return { qualificationId, accountId, name, status: verifyStatus };
  },

  async applyDecision(tx, { qualificationId, accountId, name }, { status, reason, now }) {
    await tx
      .update(qualifications)
      .set({ verifyStatus: status, decisionReason: reason })
      .where(eq(qualifications.id, qualificationId));
    await createAlerts(tx, now, [
      {
        accountId,
        kind: `qualification_${status}`,
        body: name,
        targetRoute: `/qualifications/${qualificationId}`,
      },
    ]);
  },
};
