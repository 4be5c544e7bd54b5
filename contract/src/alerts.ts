import * as z from 'zod';
import { idParamsSchema, idSchema, noContentSchema } from './common';
import { dateSchema, timestampSchema } from './dates';
import { defineEndpoint } from './endpoint';
import { createPageSchema, pageQuerySchema } from './pagination';

export const alertCategorySchema = z.enum(['learning', 'training', 'application', 'work']);
export type AlertCategory = z.infer<typeof alertCategorySchema>;

/** The dates that an alert is about, which the app formats for its reader. */
const alertDatesSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('leave'), start: dateSchema, end: dateSchema }),
  z.object({ type: z.literal('due'), date: dateSchema }),
  z.object({ type: z.literal('session'), start: timestampSchema, end: timestampSchema }),
]);
export type AlertDates = z.infer<typeof alertDatesSchema>;

const alertSchema = z.object({
  id: idSchema,
  accountId: idSchema,
  category: alertCategorySchema,
  /** The cause, such as `booking_confirmed`. New kinds can appear. */
  kind: z.string(),
  title: z.string(),
  body: z.string(),
  /** An installed app reads a type that it does not know as null. */
  dates: alertDatesSchema.nullable().catch(null),
  targetRoute: z.string(),
  read: z.boolean(),
  createdAt: timestampSchema,
});
export type Alert = z.infer<typeof alertSchema>;

export const alertsApi = {
  listAlerts: defineEndpoint({
    method: 'GET',
    path: '/alerts',
    summary: 'List alerts, newest first, in the request language',
    access: 'alerts',
    query: pageQuerySchema,
    response: createPageSchema(alertSchema),
  }),
  getUnreadCount: defineEndpoint({
    method: 'GET',
    path: '/alerts/unread-count',
    summary: 'Count unread alerts',
    access: 'alerts',
    response: z.object({ unreadCount: z.int() }),
  }),
  markRead: defineEndpoint({
    method: 'POST',
    path: '/alerts/:id/read',
    summary: 'Mark one alert read',
    access: 'alerts',
    params: idParamsSchema,
    response: alertSchema,
  }),
  markAllRead: defineEndpoint({
    method: 'POST',
    path: '/alerts/read-all',
    summary: 'Mark every alert read',
    access: 'alerts',
    response: noContentSchema,
  }),
};
