import type { VerifyStatus } from '@sonbit/contract/career-entries';
import { and, eq } from 'drizzle-orm';
import { equalsAny } from '../../database/queries';
import { buildCursorCondition, buildPage } from '../../http/pagination';
import { createAlerts, type NewAlert } from '../alerts/alerts';
import { listRowOwners } from '../auth/accounts';
import { accounts } from '../auth/tables';
import type { DecisionKind } from '../decision-kind';
import { files } from '../files/tables';
import { getFileUrl } from '../files/urls';
import { careerErrors } from './errors';
import { qualifications, supersededRequests } from './tables';

interface VerificationRequest {
  id: string;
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

/** `listOwners` has found `requestId`, so one that matches no qualification is superseded. */
function requireCurrentVersion<Row>(row: Row | undefined, requestId: string): Row {
  if (row === undefined) throw careerErrors.create('request_superseded', { id: requestId });
  return row;
}

export const qualificationDecisions: DecisionKind<VerificationRequest, 'verified' | 'rejected'> = {
  name: 'qualification',
  transitions: { verified: ['pending'], rejected: ['pending'] },

  async listOwners(db, ids) {
    const { requestId, accountId } = qualifications;
    return [
      ...(await listRowOwners(db, { id: requestId, accountId }, ids)),
      ...(await listRowOwners(db, supersededRequests, ids)),
    ];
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

  async lockRequests(tx, ids) {
    const { id, requestId, accountId, name, verifyStatus } = qualifications;
    const requests = await tx
      .select({ id: requestId, qualificationId: id, accountId, name, status: verifyStatus })
      .from(qualifications)
      .where(equalsAny(requestId, ids))
      .for('update');
    const requestsById = new Map(requests.map((request) => [request.id, request]));
    for (const requestedId of ids) requireCurrentVersion(requestsById.get(requestedId), requestedId);
    return requests;
  },

  async applyDecision(tx, requests, { status, reason, now }) {
    const ids = requests.map(({ id }) => id);
    await tx
      .update(qualifications)
      .set({ verifyStatus: status, decisionReason: reason })
      .where(equalsAny(qualifications.requestId, ids));
    const newAlerts = requests.map(
      ({ qualificationId, accountId, name }): NewAlert => ({
        accountId,
        kind: `qualification_${status}`,
        body: name,
        targetRoute: `/qualifications/${qualificationId}`,
      }),
    );
    await createAlerts(tx, now, newAlerts);
  },
};
