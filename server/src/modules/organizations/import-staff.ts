import { displayNameSchema } from '@sonbit/contract/auth';
import { workWeekSchema } from '@sonbit/contract/leave';
import * as z from 'zod';
import { groupNameSchema, staffReferenceShape } from '../../import/field-schemas';
import { resolveOrganizations } from '../../import/references';
import type { ImportSection } from '../../import/section';
import { buildStaffSubject } from '../auth/accounts';
import { applyOpenAssignments } from '../catalog/import-assignees';
import { cardFieldsSchema, importStaffCards } from '../staff-card/import-cards';
import { importAccounts } from './import-accounts';

const rowSchema = z.strictObject({
  ...staffReferenceShape,
  displayName: displayNameSchema,
  group: groupNameSchema.nullish(),
  ...cardFieldsSchema.shape,
  workWeek: workWeekSchema.nullish(),
  rostered: z.boolean().nullish(),
  archived: z.boolean().optional(),
});

export const staffSection: ImportSection<z.infer<typeof rowSchema>> = {
  name: 'staff',
  roles: ['organization'],
  rowSchema,
  async importRows(run, rows) {
    const organizationRows = await resolveOrganizations(run, rows, 'organization');
    const records = organizationRows.map((row) => {
      const { organization, staffId, displayName, workWeek, rostered, archived } = row.value;
      const authSubject = buildStaffSubject(organization, staffId);
      return {
        source: row,
        values: {
          type: 'staff' as const,
          authSubject,
          orgId: row.orgId,
          staffId,
          displayName,
          workWeek,
          rostered,
          groupName: row.value.group,
          disabled: archived,
        },
      };
    });
    await importStaffCards(run, await importAccounts(run, 'staff', records));
    await applyOpenAssignments(
      run,
      organizationRows.map(({ orgId }) => orgId),
    );
  },
};
