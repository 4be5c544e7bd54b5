import * as z from 'zod';
import { idParamsSchema, idSchema } from './common';
import { countDaysBetween, dateSchema, timestampSchema, WEEKDAYS, weekdaySchema, YEAR_RANGE } from './dates';
import { defineEndpoint } from './endpoint';
import { LEAVE_PERIOD_MESSAGES } from './leave-messages';
import { createPageSchema, pageQuerySchema } from './pagination';
import { createTextSchema } from './text';
import { withMessage } from './validation';

/** A period of this length touches at most two calendar years. */
const MAX_PERIOD_DAYS = 366;

export const LEAVE_TYPES = ['annual', 'sick', 'other'] as const;
export type LeaveType = (typeof LEAVE_TYPES)[number];

export const LEAVE_STATUSES = ['pending', 'approved', 'rejected', 'cancelled'] as const;
export type LeaveStatus = (typeof LEAVE_STATUSES)[number];

export const HALF_DAY_PARTS = ['morning', 'afternoon'] as const;

export const workWeekSchema = z.array(weekdaySchema).min(1).max(WEEKDAYS.length);

export const yearSchema = z.coerce.number<number>().int().min(YEAR_RANGE.minimum).max(YEAR_RANGE.maximum);

export const leavePeriodSchema = z
  .object({ start: dateSchema, end: dateSchema, halfDay: z.boolean().default(false) })
  .refine(({ start, end }) => start <= end, {
    path: ['end'],
    ...withMessage(LEAVE_PERIOD_MESSAGES.endBeforeStart),
  })
  .refine(({ start, end, halfDay }) => !halfDay || start === end, {
    path: ['end'],
    ...withMessage(LEAVE_PERIOD_MESSAGES.halfDayRange),
  })
  .refine(({ start, end }) => countDaysBetween(start, end) < MAX_PERIOD_DAYS, {
    path: ['end'],
    ...withMessage(LEAVE_PERIOD_MESSAGES.tooLong, { maximum: MAX_PERIOD_DAYS }),
  });

export const newLeaveRequestSchema = leavePeriodSchema
  .safeExtend({
    id: idSchema.optional(),
    type: z.enum(LEAVE_TYPES),
    reason: createTextSchema({ max: 500 }).default(''),
    halfDayPart: z.enum(HALF_DAY_PARTS).optional(),
    /** Only for rostered staff: the dates of the period on which they were due to work. */
    workingDates: z.array(dateSchema).max(MAX_PERIOD_DAYS).optional(),
  })
  .refine(({ halfDay, halfDayPart }) => halfDay || !halfDayPart, {
    path: ['halfDayPart'],
    ...withMessage(LEAVE_PERIOD_MESSAGES.partWithoutHalfDay),
  })
  .refine(({ start, end, workingDates = [] }) => workingDates.every((date) => start <= date && date <= end), {
    path: ['workingDates'],
    ...withMessage(LEAVE_PERIOD_MESSAGES.workingDateOutsidePeriod),
  });
export type NewLeaveRequest = z.infer<typeof newLeaveRequestSchema>;

const leaveRequestSchema = z.object({
  id: idSchema,
  accountId: idSchema,
  type: z.enum(LEAVE_TYPES),
  start: dateSchema,
  end: dateSchema,
  halfDay: z.boolean(),
  halfDayPart: z.enum(HALF_DAY_PARTS).nullable(),
  /** The dates that a rostered person marked. Null when the work week was counted. */
  workingDates: z.array(dateSchema).nullable(),
  /** Working days, as counted when the request was made. */
  days: z.number(),
  daysByYear: z.record(z.string(), z.number()),
  reason: z.string(),
  status: z.enum(LEAVE_STATUSES),
  decisionReason: z.string().nullable(),
  createdAt: timestampSchema,
});
export type LeaveRequest = z.infer<typeof leaveRequestSchema>;

const leaveBalanceSchema = z.object({
  accountId: idSchema,
  year: z.int(),
  grantedDays: z.number(),
  usedDays: z.number(),
  pendingDays: z.number(),
  /** Granted less used less pending. */
  remainingDays: z.number(),
});
export type LeaveBalance = z.infer<typeof leaveBalanceSchema>;

const leaveCalendarSchema = z.object({
  /** The person's own, or else the organization's. */
  workWeek: workWeekSchema,
  /** Whether a request may carry `workingDates`. */
  rostered: z.boolean(),
  /** Public holidays and the organization's closed days. */
  holidays: z.array(z.object({ date: dateSchema, name: z.string() })),
  /** The covered years whose public holidays are known. */
  loadedYears: z.array(z.int()),
});
export type LeaveCalendar = z.infer<typeof leaveCalendarSchema>;

export const leaveApi = {
  listBalances: defineEndpoint({
    method: 'GET',
    path: '/leave-balances',
    summary: 'List annual leave balances, latest year first',
    access: 'leave',
    query: pageQuerySchema,
    response: createPageSchema(leaveBalanceSchema),
  }),
  getCalendar: defineEndpoint({
    method: 'GET',
    path: '/leave-calendar',
    summary: 'Read the work week, and the holidays of startYear and the year after',
    access: 'leave',
    query: z.object({ startYear: yearSchema }),
    response: leaveCalendarSchema,
  }),
  listRequests: defineEndpoint({
    method: 'GET',
    path: '/leave-requests',
    summary: 'List leave requests, latest start first. With year, only those that touch that year.',
    access: 'leave',
    query: pageQuerySchema.extend({ year: yearSchema.optional() }),
    response: createPageSchema(leaveRequestSchema),
  }),
  getRequest: defineEndpoint({
    method: 'GET',
    path: '/leave-requests/:id',
    summary: 'Read one leave request',
    access: 'leave',
    params: idParamsSchema,
    response: leaveRequestSchema,
  }),
  createRequest: defineEndpoint({
    method: 'POST',
    path: '/leave-requests',
    summary: 'Request leave. The server counts its working days.',
    access: 'leave',
    body: newLeaveRequestSchema,
    response: leaveRequestSchema,
    status: 201,
  }),
  cancelRequest: defineEndpoint({
    method: 'POST',
    path: '/leave-requests/:id/cancel',
    summary: 'Cancel a pending leave request. Cancelling again changes nothing.',
    access: 'leave',
    params: idParamsSchema,
    response: leaveRequestSchema,
  }),
};
