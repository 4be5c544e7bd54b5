import { dateSchema, getServiceDayStart } from '@sonbit/contract/dates';
import * as z from 'zod';
import { groupNameSchema, keySchema, staffReferenceShape } from '../../import/field-schemas';
import { resolveOrganizations, resolveStaff } from '../../import/references';
import type { ImportRow, ImportRun } from '../../import/section';
import { createKeyResolver } from '../catalog/import-catalog';
import { type assignments, courses, materials } from '../catalog/tables';

export const assignmentRowSchema = z
  .strictObject({
    key: keySchema,
    organization: staffReferenceShape.organization,
    staffId: staffReferenceShape.staffId.optional(),
    group: groupNameSchema.optional(),
    everyone: z.boolean().optional(),
    course: keySchema.optional(),
    material: keySchema.optional(),
    dueDate: dateSchema.nullish(),
    countsFrom: dateSchema.nullish(),
    archived: z.boolean().optional(),
  })
  .refine(({ course, material }) => Boolean(course) !== Boolean(material), 'Give either course or material')
  .refine(
    ({ staffId, group, everyone }) => [staffId, group, everyone].filter(Boolean).length === 1,
    'Give one of staffId, group and everyone: true',
  )
  .refine(({ countsFrom, dueDate }) => !countsFrom || !dueDate || countsFrom <= dueDate, {
    path: ['countsFrom'],
    message: 'Must not be after dueDate',
  });
export type AssignmentRow = z.infer<typeof assignmentRowSchema>;

type AddressedRow = ImportRow<AssignmentRow> & { orgId: string; accountId?: string };

export interface AssignmentRecord {
  source: ImportRow<AssignmentRow>;
  values: typeof assignments.$inferInsert;
}

function isForOnePerson(
  row: ImportRow<AssignmentRow>,
): row is ImportRow<AssignmentRow & { staffId: string }> {
  return row.value.staffId !== undefined;
}

/** A row that names unknown staff or content is reported and dropped. */
export async function resolveAssignments(
  run: ImportRun,
  rows: ImportRow<AssignmentRow>[],
): Promise<AssignmentRecord[]> {
  const resolvers = {
    course: await createKeyResolver(
      run,
      courses,
      rows.flatMap((row) => row.value.course ?? []),
    ),
    material: await createKeyResolver(
      run,
      materials,
      rows.flatMap((row) => row.value.material ?? []),
    ),
  };
  const addressedRows: AddressedRow[] = [
    ...(await resolveStaff(run, rows.filter(isForOnePerson))),
    ...(await resolveOrganizations(
      run,
      rows.filter((row) => !isForOnePerson(row)),
      'organization',
    )),
  ];
  return addressedRows.flatMap((row) => {
    const { key, group, dueDate, countsFrom, archived } = row.value;
    const field = row.value.course ? 'course' : 'material';
    const targetKey = row.value[field] ?? '';
    const target = resolvers[field](targetKey, row.orgId);
    if (!target) {
      const message = `No ${field} "${targetKey}" is visible to "${row.value.organization}"`;
      run.reportMissingReference(row, [field], message, { sectionName: `${field}s`, name: targetKey });
      return [];
    }
    const values = {
      key,
      orgId: row.orgId,
      accountId: row.accountId ?? null,
      groupName: group ?? null,
      courseId: field === 'course' ? target.id : null,
      materialId: field === 'material' ? target.id : null,
      dueDate,
      countsFrom: typeof countsFrom === 'string' ? getServiceDayStart(countsFrom) : countsFrom,
      archived,
    };
    return [{ source: row, values }];
  });
}
