import { displayNameSchema, emailSchema, loginNameSchema } from '@sonbit/contract/auth';
import * as z from 'zod';
import { keySchema } from '../../import/field-schemas';
import { resolveOrganizations } from '../../import/references';
import type { ImportRow, ImportSection } from '../../import/section';
import { buildStaffSubject } from '../auth/accounts';
import { importAccounts } from './import-accounts';

const rowSchema = z
  .strictObject({
    /** Accepted as in other sections, but not stored: the login name identifies an account. */
    key: keySchema.optional(),
    organization: loginNameSchema.optional(),
    staffId: loginNameSchema.optional(),
    email: emailSchema.optional(),
    displayName: displayNameSchema,
    canAdminister: z.boolean().optional(),
    archived: z.boolean().optional(),
  })
  .refine(
    ({ email, organization, staffId }) => (email ? !organization && !staffId : organization && staffId),
    'Give either email, or organization and staffId',
  );
type Operator = z.infer<typeof rowSchema>;

function isPublisher(row: ImportRow<Operator>): row is ImportRow<Operator & { email: string }> {
  return row.value.email !== undefined;
}

function isAdministrator(
  row: ImportRow<Operator>,
): row is ImportRow<Operator & { organization: string; staffId: string }> {
  return row.value.organization !== undefined;
}

export const operatorsSection: ImportSection<Operator> = {
  name: 'operators',
  // Otherwise an operator could give anyone its own rights.
  roles: [],
  rowSchema,
  async importRows(run, rows) {
    const publishers = rows
      .filter(isPublisher)
      .map((row) => ({ row, login: { authSubject: row.value.email, email: row.value.email } }));
    const administratorRows = await resolveOrganizations(run, rows.filter(isAdministrator), 'organization');
    const administrators = administratorRows.map((row) => {
      const { organization, staffId } = row.value;
      return {
        row,
        login: { authSubject: buildStaffSubject(organization, staffId), orgId: row.orgId, staffId },
      };
    });
    const records = [...publishers, ...administrators].map(({ row, login }) => ({
      source: row,
      values: {
        ...login,
        type: 'operator' as const,
        displayName: row.value.displayName,
        canAdminister: row.value.canAdminister,
        disabled: row.value.archived,
      },
    }));
    await importAccounts(run, 'operators', records);
  },
};
