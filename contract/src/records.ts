import * as z from 'zod';
import { idParamsSchema, idSchema } from './common';
import { dateSchema, timestampSchema } from './dates';
import { defineEndpoint } from './endpoint';
import { fileDetailsSchema } from './files';
import { createPageSchema, pageQuerySchema } from './pagination';

/** The segments of the Records tab, each named after the feature that it needs. */
export const RECORD_SEGMENTS = ['records', 'missions', 'feedback', 'reports', 'learning'] as const;
export type RecordSegment = (typeof RECORD_SEGMENTS)[number];

export const CONDUCT_KINDS = ['praise', 'violation'] as const;
export const MISSION_STATUSES = ['open', 'done'] as const;
export const MAX_RATING = 5;
export const ratingSchema = z.int().min(1).max(MAX_RATING);

const recordSchema = z.object({ id: idSchema, accountId: idSchema });

const conductRecordSchema = recordSchema.extend({
  kind: z.enum(CONDUCT_KINDS),
  note: z.string(),
  date: dateSchema,
});
export type ConductRecord = z.infer<typeof conductRecordSchema>;

const missionSchema = recordSchema.extend({
  title: z.string(),
  due: dateSchema,
  status: z.enum(MISSION_STATUSES),
});
export type Mission = z.infer<typeof missionSchema>;

const feedbackSchema = recordSchema.extend({ rating: ratingSchema, comment: z.string(), date: dateSchema });

const reportSchema = recordSchema.extend({
  title: z.string(),
  url: z.string(),
  publishedAt: timestampSchema,
  /** What a viewer needs to open `url`. */
  file: fileDetailsSchema,
});
export type Report = z.infer<typeof reportSchema>;

export const recordsApi = {
  listConductRecords: defineEndpoint({
    method: 'GET',
    path: '/conduct-records',
    summary: 'List praise and violations, newest first',
    access: 'records',
    query: pageQuerySchema,
    response: createPageSchema(conductRecordSchema),
  }),
  listMissions: defineEndpoint({
    method: 'GET',
    path: '/missions',
    summary: 'List open missions, earliest due first, then done ones, latest due first',
    access: 'missions',
    query: pageQuerySchema,
    response: createPageSchema(missionSchema),
  }),
  markMissionDone: defineEndpoint({
    method: 'POST',
    path: '/missions/:id/done',
    summary: 'Mark a mission done. This is final, and a repeat changes nothing.',
    access: 'missions',
    params: idParamsSchema,
    response: missionSchema,
  }),
  listFeedback: defineEndpoint({
    method: 'GET',
    path: '/feedback',
    summary: 'List customer feedback, newest first',
    access: 'feedback',
    query: pageQuerySchema,
    response: createPageSchema(feedbackSchema),
  }),
  listReports: defineEndpoint({
    method: 'GET',
    path: '/reports',
    summary: 'List published reports, newest first',
    access: 'reports',
    query: pageQuerySchema,
    response: createPageSchema(reportSchema),
  }),
};
