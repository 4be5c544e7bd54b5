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
import { idSchema } from '@sonbit/contract/common';
import { dateSchema, getServiceDate, timestampSchema } from '@sonbit/contract/dates';
import { buildSearchText } from '@sonbit/contract/search';
import { eq, isNull } from 'drizzle-orm';
import * as z from 'zod';
import { getFileDetailsById } from '../files/file-reads';
import type { EntryKind } from './entry-routes';
import { careerErrors } from './errors';
import { createFirstRequestId, supersedeRequest } from './request-ids';
import { qualifications, skills, workPositions } from './tables';

export const positionKind: EntryKind<typeof workPositions, WorkPosition, PositionFields> = {
  api: workHistoryApi,
  table: workPositions,
  // Current positions come first.
  sort: {
    columns: [isNull(workPositions.endDate), workPositions.startDate, workPositions.id],
    direction: 'desc',
    keySchema: z.tuple([z.boolean(), dateSchema, idSchema]),
    getKey: (row) => [row.endDate === null, row.startDate, row.id],
  },
  async buildValues({ now }, { changes, previous }) {
    if (changes.startDate && changes.startDate > getServiceDate(now))
      throw careerErrors.create('start_in_future');
    // The request schema cannot check an update that carries only one of the two dates.
    if (previous && !isValidPeriod({ ...previous, ...changes }))
      throw careerErrors.create('end_before_start');
    return changes;
  },
  toEntries: async (rows) => rows,
};

/** Ignores letter case, character width and spaces, as a search does. */
function isSameSkill(firstName: string, secondName: string): boolean {
  return buildSearchText(firstName) === buildSearchText(secondName);
}

export const skillKind: EntryKind<typeof skills, Skill, SkillFields> = {
  api: skillsApi,
  table: skills,
  sort: {
    columns: [skills.createdAt, skills.id],
    direction: 'asc',
    keySchema: z.tuple([timestampSchema, idSchema]),
    getKey: (row) => [row.createdAt, row.id],
  },
  async buildValues({ tx, now }, { accountId, changes, previous }) {
    const { name } = changes;
    if (name && !isSameSkill(name, previous?.name ?? '')) {
      const ownSkills = await tx.select().from(skills).where(eq(skills.accountId, accountId));
      if (ownSkills.some((skill) => isSameSkill(skill.name, name)))
        throw careerErrors.create('duplicate_skill');
    }
    return { ...changes, createdAt: previous?.createdAt ?? now };
  },
  toEntries: async (rows) => rows,
};

export const qualificationKind: EntryKind<typeof qualifications, Qualification, QualificationFields> = {
  api: qualificationsApi,
  table: qualifications,
  sort: {
    columns: [qualifications.issuedOn, qualifications.id],
    direction: 'desc',
    keySchema: z.tuple([dateSchema, idSchema]),
    getKey: (row) => [row.issuedOn, row.id],
  },
  async buildValues({ tx, now, replaceFile }, { id, changes: { proofUrl, ...fields }, previous }) {
    const proofFileId = await replaceFile(previous?.proofFileId ?? null, proofUrl);
    const values = { ...fields, proofFileId };
    // A decision holds only for the values that the operator saw.
    const isUnchanged = isDeepStrictEqual(previous, { ...previous, ...values });
    if (isUnchanged) return {};
    const verifyStatus = proofFileId ? 'pending' : 'unverified';
    const requestId = previous ? await supersedeRequest(tx, previous) : await createFirstRequestId(tx, id);
    return { ...values, requestId, verifyStatus, decisionReason: null, editedAt: now };
  },
  async toEntries(rows, context) {
    const fileIds = rows.flatMap((row) => row.proofFileId ?? []);
    const filesById = await getFileDetailsById(context, fileIds);
    return rows.map((row) => {
      const proof = row.proofFileId ? (filesById.get(row.proofFileId) ?? null) : null;
      return { ...row, proof, proofUrl: proof?.url ?? null };
    });
  },
  async beforeDelete({ tx, replaceFile }, row) {
    await supersedeRequest(tx, row);
    await replaceFile(row.proofFileId, null);
  },
};
