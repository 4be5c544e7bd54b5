import * as z from 'zod';
import { certificateIdSchema } from './certificates';
import { fieldTagSchema, idParamsSchema, idSchema, noContentSchema } from './common';
import { dateSchema, timestampSchema } from './dates';
import { defineEndpoint } from './endpoint';
import { fileDetailsSchema } from './files';
import { createPageSchema, DEFAULT_PAGE_SIZE, pageQuerySchema } from './pagination';
import { createTextSchema } from './text';

/** Larger than other pages, so that a client can sort every program by distance. */
export const MAX_PROGRAM_PAGE_SIZE = 1000;

export const PROGRAM_KINDS = ['program', 'tour'] as const;

export const BOOKING_STATUSES = ['applied', 'confirmed', 'rejected', 'cancelled', 'attended'] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];
const bookingStatusSchema = z.enum(BOOKING_STATUSES);

export const MAX_ANSWER_LENGTH = 1000;
export const answerTextSchema = createTextSchema({ max: MAX_ANSWER_LENGTH });

const sessionTimeSchema = z.object({ start: timestampSchema, end: timestampSchema });
export type SessionTime = z.infer<typeof sessionTimeSchema>;

const venueSchema = z.object({ venueName: z.string(), venueAddress: z.string() });
export type Venue = z.infer<typeof venueSchema>;

const programSessionSchema = sessionTimeSchema.extend({
  id: idSchema,
  capacity: z.int(),
  booked: z.int(),
  /** Null when the session is at the program's venue. */
  venueName: z.string().nullable(),
});
export type ProgramSession = z.infer<typeof programSessionSchema>;

const programSummarySchema = z.object({
  id: idSchema,
  kind: z.enum(PROGRAM_KINDS),
  title: z.string(),
  fieldTag: fieldTagSchema,
  coverUrl: z.string().nullable(),
  costKrw: z.int(),
  venueName: z.string(),
  lat: z.number(),
  lng: z.number(),
  /** Up to three sessions that match the filter: upcoming ones in order, then any in progress. */
  sessions: z.array(programSessionSchema),
  /** The start of the first session that matches the filter and has a free seat. */
  nextOpenStart: timestampSchema.nullable(),
});
export type ProgramSummary = z.infer<typeof programSummarySchema>;

const programQuestionSchema = z.object({
  id: idSchema,
  text: z.string(),
  /** The choices, of which one is the answer. Null for a free-text question. */
  options: z.array(z.string()).nullable(),
  required: z.boolean(),
});
export type ProgramQuestion = z.infer<typeof programQuestionSchema>;

const programSchema = programSummarySchema.omit({ nextOpenStart: true }).extend({
  conditions: z.string(),
  /** Markdown. */
  description: z.string(),
  venueAddress: z.string(),
  contact: z.string(),
  questions: z.array(programQuestionSchema),
  /** Every session by start time, each with the account's own booking unless that is cancelled. */
  sessions: z.array(
    programSessionSchema.extend({
      venueAddress: z.string().nullable(),
      booking: z.object({ id: idSchema, status: bookingStatusSchema }).nullable(),
    }),
  ),
});
export type Program = z.infer<typeof programSchema>;

const programFilterSchema = z.object({
  kind: z.enum(PROGRAM_KINDS).optional(),
  fieldTag: fieldTagSchema.optional(),
  /** `from` and `to` are inclusive dates in Seoul. A program matches when any session overlaps them. */
  from: dateSchema.optional(),
  to: dateSchema.optional(),
});
export type ProgramFilter = z.infer<typeof programFilterSchema>;

// The defaults in a notice and a booking let the app read the offline copies that an earlier version stored.
const programNoticeSchema = z.object({
  id: idSchema,
  programId: idSchema,
  title: z.string(),
  /** Markdown. */
  body: z.string(),
  attachmentUrls: z.array(z.string()),
  attachments: z.array(fileDetailsSchema),
  publishedAt: timestampSchema,
  /** The time of the latest correction to the title, body or attachments. */
  updatedAt: timestampSchema.nullable().default(null),
  /** Starts at 1, and rises with each correction. */
  revision: z.int().default(1),
  /** Whether the account has read this revision. */
  read: z.boolean(),
  /** The body and attachments are withheld until the booking is confirmed. */
  locked: z.boolean(),
});
export type ProgramNotice = z.infer<typeof programNoticeSchema>;

const bookingAnswerSchema = z.object({ questionId: idSchema, question: z.string(), answer: z.string() });
export type BookingAnswer = z.infer<typeof bookingAnswerSchema>;

const bookingSummarySchema = z.object({
  id: idSchema,
  programId: idSchema,
  sessionId: idSchema,
  accountId: idSchema,
  /** Each question as it was worded when the member applied. */
  answers: z.array(bookingAnswerSchema),
  status: bookingStatusSchema,
  /** Whether the booking is cancelled because the organizer called its session off. */
  calledOff: z.boolean().default(false),
  /** The reason given with the latest decision. */
  decisionReason: z.string().nullable(),
  createdAt: timestampSchema,
  /** The venue is that of the booked session. A past booking keeps the venue that it had. */
  program: programSchema.pick({
    title: true,
    fieldTag: true,
    costKrw: true,
    venueName: true,
    venueAddress: true,
    contact: true,
  }),
  session: sessionTimeSchema,
  /** The session's time before the organizer last moved it. */
  previousTime: sessionTimeSchema.nullable().default(null),
  /** The venue before the organizer last changed it. */
  previousVenue: venueSchema.nullable().default(null),
  unreadNoticeCount: z.int(),
});
export type BookingSummary = z.infer<typeof bookingSummarySchema>;

const bookingSchema = bookingSummarySchema.extend({
  /** Latest change first. Empty after a rejection, or a cancellation by the member. */
  notices: z.array(programNoticeSchema),
  /** For a booking without a seat, the account's booking of the same program that holds one. */
  replacementId: idSchema.nullable().default(null),
  certificateId: certificateIdSchema,
});
export type Booking = z.infer<typeof bookingSchema>;

/** An upcoming booking holds a seat in a session that has not ended. Every other booking is past. */
export const BOOKING_PERIODS = ['upcoming', 'past'] as const;
export type BookingPeriod = (typeof BOOKING_PERIODS)[number];

export const newBookingSchema = z.object({
  id: idSchema.optional(),
  programId: idSchema,
  sessionId: idSchema,
  /** By question id. The answer to a choice question is the text of one option. */
  answers: z.record(idSchema, answerTextSchema).default({}),
});
export type NewBooking = z.infer<typeof newBookingSchema>;

const bookingOverviewSchema = z.object({
  nextSessionStart: timestampSchema.nullable(),
  unreadNoticeCount: z.int(),
});
export type BookingOverview = z.infer<typeof bookingOverviewSchema>;

export const trainingApi = {
  listPrograms: defineEndpoint({
    method: 'GET',
    path: '/programs',
    summary: 'List the programs and tours that have not ended, by next session',
    access: 'training',
    query: pageQuerySchema.extend({
      ...programFilterSchema.shape,
      limit: z.coerce.number<number>().int().min(1).max(MAX_PROGRAM_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
    }),
    response: createPageSchema(programSummarySchema),
  }),
  getProgram: defineEndpoint({
    method: 'GET',
    path: '/programs/:id',
    summary: 'Read a program with its sessions and questions',
    access: 'training',
    params: idParamsSchema,
    response: programSchema,
  }),
  listBookings: defineEndpoint({
    method: 'GET',
    path: '/bookings',
    summary: 'List bookings by session start: soonest first when upcoming, otherwise latest first',
    access: 'training',
    query: pageQuerySchema.extend({ period: z.enum(BOOKING_PERIODS).optional() }),
    response: createPageSchema(bookingSummarySchema),
  }),
  getOverview: defineEndpoint({
    method: 'GET',
    path: '/bookings/overview',
    summary: 'Read the start of the next booked session, and count unread notices',
    access: 'training',
    response: bookingOverviewSchema,
  }),
  getBooking: defineEndpoint({
    method: 'GET',
    path: '/bookings/:id',
    summary: 'Read a booking with its notices and their attachments',
    access: 'training',
    params: idParamsSchema,
    response: bookingSchema,
  }),
  createBooking: defineEndpoint({
    method: 'POST',
    path: '/bookings',
    summary: 'Apply for a session and take one of its seats',
    access: 'training',
    body: newBookingSchema,
    response: bookingSchema,
    status: 201,
  }),
  cancelBooking: defineEndpoint({
    method: 'POST',
    path: '/bookings/:id/cancel',
    summary: 'Cancel a booking before its session starts. Cancelling again changes nothing.',
    access: 'training',
    params: idParamsSchema,
    response: bookingSchema,
  }),
  markNoticeRead: defineEndpoint({
    method: 'POST',
    path: '/notices/:id/read',
    summary: 'Mark a revision of a notice read, by default the latest',
    access: 'training',
    params: idParamsSchema,
    query: z.object({ revision: z.coerce.number<number>().int().min(1).optional() }),
    response: noContentSchema,
  }),
};
