import { featureFlagsSchema } from '@sonbit/contract/access';
import { loginNameSchema } from '@sonbit/contract/auth';
import { workWeekSchema } from '@sonbit/contract/leave';
import { titleSchema } from '@sonbit/contract/text';
import * as z from 'zod';
import { equalsAny } from '../../database/queries';
import { PUBLIC_AUDIENCE } from '../../import/field-schemas';
import { resolveOrganizations } from '../../import/references';
import type { ImportSection } from '../../import/section';
import { upsertRecords } from '../../import/upsert';
import { organizations } from '../auth/tables';

const rowSchema = z.strictObject({
  code: loginNameSchema
    .regex(/^[^\s/@]+$/, 'Must not contain a space, "/" or "@"')
    .refine((code) => code !== PUBLIC_AUDIENCE, `"${PUBLIC_AUDIENCE}" is reserved`),
  name: titleSchema,
  featureFlags: featureFlagsSchema.optional(),
  workWeek: workWeekSchema.optional(),
  rostered: z.boolean().optional(),
});

export const organizationsSection: ImportSection<z.infer<typeof rowSchema>> = {
  name: 'organizations',
  roles: ['organization'],
  rowSchema,
  async importRows(run, allRows) {
    // An operator may change its own organization, and add none.
    const rows = run.actor.role === 'system' ? allRows : await resolveOrganizations(run, allRows, 'code');
    const codes = rows.map((row) => row.value.code);
    const storedRows = await run.tx.select().from(organizations).where(equalsAny(organizations.code, codes));
    const storedFlagsByCode = new Map(storedRows.map(({ code, featureFlags }) => [code, featureFlags]));
    const records = rows.map((row) => {
      // A flag that the file omits keeps its stored value.
      const featureFlags = { ...storedFlagsByCode.get(row.value.code), ...row.value.featureFlags };
      return { source: row, values: { ...row.value, featureFlags } };
    });
    const results = await upsertRecords(run, organizations, {
      label: 'organizations',
      keyColumns: ['code'],
      records,
      storedRows,
    });
    for (const { id } of results) run.reportOrganization(id);
  },
};
