import { dateSchema } from '@sonbit/contract/dates';
import { createTextSchema } from '@sonbit/contract/text';
import * as z from 'zod';
import { audienceSchema, keySchema } from '../../import/field-schemas';
import { resolveAudiences } from '../../import/references';
import type { ImportSection } from '../../import/section';
import { upsertRecords } from '../../import/upsert';
import { holidays } from './tables';

const rowSchema = z.strictObject({
  key: keySchema.optional(),
  audience: audienceSchema,
  date: dateSchema,
  name: createTextSchema({ min: 1, max: 80 }).optional(),
  archived: z.boolean().optional(),
});

export const holidaysSection: ImportSection<z.infer<typeof rowSchema>> = {
  name: 'holidays',
  roles: ['organization'],
  rowSchema,
  async importRows(run, rows) {
    const records = (await resolveAudiences(run, rows)).map((row) => {
      const { key, date, name, archived } = row.value;
      return { source: row, values: { key: key ?? date, orgId: row.orgId, date, name, archived } };
    });
    await upsertRecords(run, holidays, { label: 'holidays', keyColumns: ['key', 'orgId'], records });
  },
};
