import { isDeepStrictEqual } from 'node:util';
import {
  isValidPeriod,
  type PositionFields,
  type Qualification,
  type QualificationFields,
  qualificationsApi,
  type Skill,
  type SkillFields,
  skillsApi,
  type WorkPosition,
  workHistoryApi,
} from '@sonbit/contract/career-entries';
import { dateSchema, timestampSchema } from '@sonbit/contract/dates';
import { getFileDetailsById } from '../files/file-reads';
import type { EntryKind } from './entry-routes';
import { careerErrors } from './errors';
import { qualifications, skills, workPositions } from './tables';

export const positionKind: EntryKind<typeof workPositions, WorkPosition, PositionFields> = {
  api: workHistoryApi,
  table: workPositions,
  sort: {
    column: workPositions.startDate,
    direction: 'desc',
    valueSchema: dateSchema,
    getKey: (row) => [row.startDate, row.id],
  },
  async buildValues(_transaction, changes, previous) {
    // The request schema cannot check an update that carries only one of the two dates.
    if (previous && !isValidPeriod({ ...previous, ...changes }))
      throw careerErrors.create('end_before_start');
    return changes;
  },
  toEntries: async (rows) => rows,
};

export const skillKind: EntryKind<typeof skills, Skill, SkillFields> = {
  api: skillsApi,
  table: skills,
  sort: {
    column: skills.createdAt,
    direction: 'asc',
    valueSchema: timestampSchema,
    getKey: (row) => [row.createdAt, row.id],
  },
  buildValues: async ({ now }, changes, previous) => ({ ...changes, createdAt: previous?.createdAt ?? now }),
  toEntries: async (rows) => rows,
};

export const qualificationKind: EntryKind<typeof qualifications, Qualification, QualificationFields> = {
  api: qualificationsApi,
  table: qualifications,
  sort: {
    column: qualifications.issuedOn,
    direction: 'desc',
    valueSchema: dateSchema,
    getKey: (row) => [row.issuedOn, row.id],
  },
  async buildValues({ now, replaceFile }, { proofUrl, ...changes }, previous) {
    const proofFileId = await replaceFile(previous?.proofFileId ?? null, proofUrl);
    const values = { ...changes, proofFileId };
    // A decision holds only for the values that the operator saw.
    const isUnchanged = isDeepStrictEqual(previous, { ...previous, ...values });
    if (isUnchanged) return {};
    const verifyStatus = proofFileId ? 'pending' : 'unverified';
    return { ...values, verifyStatus, decisionReason: null, editedAt: now };
  },
  async toEntries(rows, context) {
    const fileIds = rows.flatMap((row) => row.proofFileId ?? []);
    const filesById = await getFileDetailsById(context, fileIds);
    return rows.map((row) => {
      const proof = row.proofFileId ? (filesById.get(row.proofFileId) ?? null) : null;
      return { ...row, proof, proofUrl: proof?.url ?? null };
    });
  },
  beforeDelete: ({ replaceFile }, row) => replaceFile(row.proofFileId, null),
};
