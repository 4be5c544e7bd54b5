import { dateSchema } from '@sonbit/contract/dates';
import { UPLOAD_MIME_TYPES } from '@sonbit/contract/files';
import { CONDUCT_KINDS, MAX_RATING, MISSION_STATUSES, ratingSchema } from '@sonbit/contract/records';
import { createTextSchema, titleSchema } from '@sonbit/contract/text';
import { eq } from 'drizzle-orm';
import * as z from 'zod';
import { instantSchema } from '../../import/field-schemas';
import { filePathSchema, importFile } from '../files/import-file';
import { createRecordSection, recordRowSchema } from './record-section';
import { conductRecords, feedback, missions, reports } from './tables';

const MAX_TEXT_LENGTH = 2000;

export const conductRecordsSection = createRecordSection({
  name: 'conductRecords',
  label: 'conduct records',
  table: conductRecords,
  rowSchema: recordRowSchema.extend({
    kind: z.enum(CONDUCT_KINDS),
    note: createTextSchema({ min: 1, max: MAX_TEXT_LENGTH }),
    date: dateSchema,
  }),
  buildColumns: async (_run, { value: { kind, note, date } }) => ({ values: { kind, note, date } }),
  alertKind: 'conduct_recorded',
  segment: 'records',
  getAlertText: ({ note }) => note,
});

export const missionsSection = createRecordSection({
  name: 'missions',
  table: missions,
  rowSchema: recordRowSchema.extend({
    title: titleSchema,
    due: dateSchema,
    status: z.enum(MISSION_STATUSES).optional(),
  }),
  buildColumns: async (_run, { value: { title, due, status } }) => ({
    // `open` is the default and is never written, so that an import cannot reopen a done mission.
    values: { title, due, status: status === 'done' ? status : undefined },
  }),
  alertKind: 'mission_assigned',
  segment: 'missions',
  alertCondition: eq(missions.status, 'open'),
  getAlertText: ({ title }) => title,
});

export const feedbackSection = createRecordSection({
  name: 'feedback',
  table: feedback,
  rowSchema: recordRowSchema.extend({
    rating: ratingSchema,
    comment: createTextSchema({ max: MAX_TEXT_LENGTH }).optional(),
    date: dateSchema,
  }),
  buildColumns: async (_run, { value: { rating, comment, date } }) => ({ values: { rating, comment, date } }),
  alertKind: 'feedback_received',
  segment: 'feedback',
  getAlertText: ({ rating, comment }) => comment || `${rating}/${MAX_RATING}`,
});

export const reportsSection = createRecordSection({
  name: 'reports',
  table: reports,
  rowSchema: recordRowSchema.extend({
    title: titleSchema,
    file: filePathSchema,
    publishedAt: instantSchema.optional(),
  }),
  async buildColumns(run, row) {
    const { title, file: path, publishedAt } = row.value;
    if (publishedAt && publishedAt > run.now) {
      run.reportError(
        row,
        ['publishedAt'],
        'Must not be in the future, because importing a report publishes it',
      );
    }
    const file = await importFile(run, {
      source: row,
      fieldPath: ['file'],
      path,
      allowedTypes: UPLOAD_MIME_TYPES,
    });
    if (!file) return undefined;
    return {
      values: { title, fileId: file.id, publishedAt },
      initialValues: { publishedAt: publishedAt ?? run.now },
    };
  },
  alertKind: 'report_published',
  segment: 'reports',
  getAlertText: ({ title }) => title,
});
