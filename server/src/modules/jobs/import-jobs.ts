import { emailSchema } from '@sonbit/contract/auth';
import {
  employmentSchema,
  regionSchema,
  salarySchema,
  shiftSchema,
} from '@sonbit/contract/career-conditions';
import { fieldTagSchema } from '@sonbit/contract/common';
import { dateSchema } from '@sonbit/contract/dates';
import { createTextSchema, titleSchema } from '@sonbit/contract/text';
import { and, eq } from 'drizzle-orm';
import * as z from 'zod';
import { updateStatistics } from '../../database/planner';
import { equalsAny } from '../../database/queries';
import { keySchema, PUBLIC_AUDIENCE, staffReferenceShape } from '../../import/field-schemas';
import type { ImportSection } from '../../import/section';
import { upsertRecords } from '../../import/upsert';
import { buildStaffSubject } from '../auth/accounts';
import { accounts } from '../auth/tables';
import { buildJobSearchText } from './search';
import { jobs } from './tables';

/** Parses to the operator's `authSubject`. */
const ownerSchema = z
  .union(
    [z.strictObject(staffReferenceShape), z.strictObject({ email: emailSchema })],
    'Give either email, or organization and staffId',
  )
  .transform((owner) =>
    'email' in owner ? owner.email : buildStaffSubject(owner.organization, owner.staffId),
  );

const rowSchema = z.strictObject({
  key: keySchema,
  audience: z.literal(PUBLIC_AUDIENCE).optional(),
  title: titleSchema,
  employerName: titleSchema,
  region: regionSchema,
  employment: employmentSchema,
  closesOn: dateSchema,
  salaryKrw: salarySchema.nullish(),
  shift: shiftSchema.nullish(),
  fieldTag: fieldTagSchema.nullish(),
  description: createTextSchema({ max: 10_000 }).optional(),
  owner: ownerSchema.nullish(),
  archived: z.boolean().optional(),
});

export const jobsSection: ImportSection<z.infer<typeof rowSchema>> = {
  name: 'jobs',
  roles: ['publisher'],
  rowSchema,
  async importRows(run, rows) {
    const ownerSubjects = rows.flatMap((row) => row.value.owner ?? []);
    const operators = await run.tx
      .select({ id: accounts.id, authSubject: accounts.authSubject })
      .from(accounts)
      .where(and(equalsAny(accounts.authSubject, ownerSubjects), eq(accounts.type, 'operator')));
    const operatorIds = new Map(operators.map(({ authSubject, id }) => [authSubject, id]));

    const records = rows.flatMap((row) => {
      const { audience, owner, ...fields } = row.value;
      if (owner && !operatorIds.has(owner)) {
        const emailOrStaffId = owner.slice(owner.indexOf('/') + 1);
        run.reportMissingReference(row, ['owner'], `Unknown operator "${owner}"`, {
          sectionName: 'operators',
          name: emailOrStaffId,
        });
        return [];
      }
      const ownerId = owner && operatorIds.get(owner);
      return [{ source: row, values: { ...fields, ownerId, searchText: buildJobSearchText(fields) } }];
    });
    await upsertRecords(run, jobs, { label: 'jobs', keyColumns: ['key'], records });
    await updateStatistics(run.tx, jobs, ['archived', 'region', 'employment', 'shift', 'salaryKrw']);
  },
};
