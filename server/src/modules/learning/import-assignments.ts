import { dateSchema } from '@sonbit/contract/dates';
import * as z from 'zod';
import { keySchema, staffReferenceShape } from '../../import/field-schemas';
import { resolveStaff } from '../../import/references';
import type { ImportSection } from '../../import/section';
import { upsertRecords } from '../../import/upsert';
import { createAlerts, type NewAlert } from '../alerts/alerts';
import { createKeyResolver } from '../catalog/import-catalog';
import { assignments, courses, materials } from '../catalog/tables';

const rowSchema = z
  .strictObject({
    key: keySchema,
    ...staffReferenceShape,
    course: keySchema.optional(),
    material: keySchema.optional(),
    dueDate: dateSchema.nullish(),
    archived: z.boolean().optional(),
  })
  .refine(({ course, material }) => Boolean(course) !== Boolean(material), 'Give either course or material');

export const assignmentsSection: ImportSection<z.infer<typeof rowSchema>> = {
  name: 'assignments',
  roles: ['organization'],
  rowSchema,
  async importRows(run, rows) {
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
    const records = (await resolveStaff(run, rows)).flatMap((row) => {
      const { orgId, accountId } = row;
      const { key, dueDate, archived } = row.value;
      const field = row.value.course ? 'course' : 'material';
      const targetKey = row.value[field] ?? '';
      const target = resolvers[field](targetKey, orgId);
      if (!target) {
        const message = `No ${field} "${targetKey}" is visible to "${row.value.organization}"`;
        run.reportMissingReference(row, [field], message, { sectionName: `${field}s`, name: targetKey });
        return [];
      }
      const targetIds = {
        courseId: field === 'course' ? target.id : null,
        materialId: field === 'material' ? target.id : null,
      };
      const alert: NewAlert = {
        accountId,
        kind: `${field}_assigned`,
        body: target.title,
        targetRoute: `/${field}s/${target.id}`,
      };
      return [{ source: row, values: { key, orgId, accountId, ...targetIds, dueDate, archived }, alert }];
    });
    const results = await upsertRecords(run, assignments, {
      label: 'assignments',
      keyColumns: ['key', 'orgId'],
      records,
    });

    const newlyAssigned = results.filter(({ values, previous }) => {
      const wasAssigned =
        previous?.archived === false &&
        previous.accountId === values.accountId &&
        previous.courseId === values.courseId &&
        previous.materialId === values.materialId;
      const isArchived = values.archived ?? previous?.archived;
      return !wasAssigned && !isArchived;
    });
    await createAlerts(
      run.tx,
      run.now,
      newlyAssigned.map(({ alert }) => alert),
    );
  },
};
