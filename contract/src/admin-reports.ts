import * as z from 'zod';
import { loginNameSchema } from './auth';
import { idSchema } from './common';
import { dateSchema, timestampSchema } from './dates';
import { HALF_DAY_PARTS, LEAVE_STATUSES, LEAVE_TYPES } from './leave';
import { MISSION_STATUSES } from './records';
import { createTextSchema } from './text';
import { BOOKING_STATUSES } from './training';

export const REPORT_KINDS = ['completions', 'questions', 'bookings', 'leave', 'missions', 'audit'] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];

export const REPORT_FILE_FORMATS = ['csv', 'xlsx'] as const;
export type ReportFileFormat = (typeof REPORT_FILE_FORMATS)[number];

const filterTextSchema = createTextSchema({ min: 1, max: 100 }).normalize('NFC');

export const reportFiltersSchema = z
  .object({
    organization: loginNameSchema.describe('An organization’s code'),
    group: filterTextSchema.describe('A group of staff, in any letter case'),
    course: filterTextSchema.describe('A course’s key'),
    program: filterTextSchema.describe('A program’s key'),
  })
  .partial();
export type ReportFilters = z.infer<typeof reportFiltersSchema>;

const staffShape = {
  organization: z.string(),
  staffId: z.string().nullable(),
  displayName: z.string(),
  group: z.string().nullable(),
  /** True for someone who has left, or whose sign-in was stopped. */
  disabled: z.boolean(),
};

/** A file's columns are these fields, in this order. */
export const REPORT_ROW_SCHEMAS = {
  completions: z.object({
    ...staffShape,
    assignment: z.string(),
    title: z.string(),
    dueDate: dateSchema.nullable(),
    status: z.enum(['not-started', 'in-progress', 'completed']),
    overdue: z.boolean(),
    completedAt: timestampSchema.nullable(),
    minutes: z.int(),
    /** The same study time as `minutes`, before rounding. */
    seconds: z.int(),
    attemptCount: z.int(),
    score: z.int().nullable(),
    certificateNumber: z.string().nullable(),
  }),
  questions: z.object({
    course: z.string(),
    /** `public` or an organization's code. */
    audience: z.string(),
    purpose: z.enum(['exam', 'practice']),
    /** The one-based position in the course's exam or practice. */
    number: z.int(),
    topic: z.string().nullable(),
    text: z.string(),
    /** The letters of the correct options. Null when the key is withheld. */
    answer: z.string().nullable(),
    askedCount: z.int(),
    correctCount: z.int(),
    correctPercent: z.int().nullable(),
    unansweredCount: z.int(),
    /** `chosenCount` is null when it would reveal a hidden key. */
    options: z.array(z.object({ text: z.string(), chosenCount: z.int().nullable() })),
  }),
  bookings: z.object({
    program: z.string(),
    title: z.string(),
    sessionKey: z.string(),
    startsAt: timestampSchema,
    displayName: z.string(),
    email: z.string().nullable(),
    status: z.enum(BOOKING_STATUSES),
    attended: z.boolean(),
    calledOff: z.boolean(),
    appliedAt: timestampSchema,
    answers: z.array(z.object({ question: z.string(), answer: z.string() })),
    certificateNumber: z.string().nullable(),
    id: idSchema,
  }),
  leave: z.object({
    ...staffShape,
    type: z.enum(LEAVE_TYPES),
    start: dateSchema,
    end: dateSchema,
    days: z.number(),
    halfDayPart: z.enum(HALF_DAY_PARTS).nullable(),
    status: z.enum(LEAVE_STATUSES),
    reason: z.string(),
    decisionReason: z.string().nullable(),
    requestedAt: timestampSchema,
    id: idSchema,
  }),
  missions: z.object({
    ...staffShape,
    mission: z.string(),
    title: z.string(),
    due: dateSchema,
    status: z.enum(MISSION_STATUSES),
    overdue: z.boolean(),
  }),
  audit: z.object({
    createdAt: timestampSchema,
    /** An operator's login name, or `command line`. */
    actor: z.string(),
    action: z.string(),
    organization: z.string().nullable(),
    /** The login name of the account that the action concerned, unless it has been deleted. */
    account: z.string().nullable(),
    details: z.record(z.string(), z.unknown()),
  }),
} satisfies Record<ReportKind, z.ZodObject>;

export type ReportRow<Kind extends ReportKind = ReportKind> = z.infer<(typeof REPORT_ROW_SCHEMAS)[Kind]>;
