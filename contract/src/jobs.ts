import * as z from 'zod';
import { resumeSchema } from './career';
import {
  employmentSchema,
  type PreferredConditions,
  regionSchema,
  salarySchema,
  shiftSchema,
} from './career-conditions';
import { fieldTagSchema, idParamsSchema, idSchema } from './common';
import { dateSchema, type IsoDate, timestampSchema } from './dates';
import { defineEndpoint } from './endpoint';
import { createPageSchema, pageQuerySchema } from './pagination';
import { searchQuerySchema } from './text';

export const APPLICATION_STATUSES = [
  'submitted',
  'viewed',
  'interview',
  'offered',
  'declined',
  'withdrawn',
] as const;
const applicationStatusSchema = z.enum(APPLICATION_STATUSES);
export type ApplicationStatus = z.infer<typeof applicationStatusSchema>;

export const jobSummarySchema = z.object({
  id: idSchema,
  title: z.string(),
  employerName: z.string(),
  region: regionSchema,
  employment: employmentSchema,
  shift: shiftSchema.nullable(),
  /** Null means negotiable. */
  salaryKrw: salarySchema.nullable(),
  closesOn: dateSchema,
  /** Taken down by its publisher. Only its applicants can still read it. */
  archived: z.boolean(),
  /** The signed-in member's application for this job. */
  application: z.object({ id: idSchema, status: applicationStatusSchema }).nullable(),
});
export type JobSummary = z.infer<typeof jobSummarySchema>;

const jobSchema = jobSummarySchema.extend({ description: z.string(), fieldTag: fieldTagSchema.nullable() });
export type Job = z.infer<typeof jobSchema>;

/** A job that states no salary or no shift passes that filter. */
export const jobFiltersSchema = z
  .object({
    region: regionSchema,
    employment: employmentSchema,
    minSalaryKrw: z.coerce.number<number>().pipe(salarySchema),
    shift: shiftSchema,
  })
  .partial();
export type JobFilters = z.infer<typeof jobFiltersSchema>;

const jobQuerySchema = pageQuerySchema.extend({ ...jobFiltersSchema.shape, q: searchQuerySchema.optional() });
export type JobQuery = z.infer<typeof jobQuerySchema>;

const applicationSummarySchema = z.object({
  id: idSchema,
  jobId: idSchema,
  accountId: idSchema,
  status: applicationStatusSchema,
  createdAt: timestampSchema,
  job: jobSummarySchema.pick({ title: true, employerName: true, region: true, archived: true }),
});
export type ApplicationSummary = z.infer<typeof applicationSummarySchema>;

const applicationSchema = applicationSummarySchema.extend({
  decisionReason: z.string().nullable(),
  /** The résumé as it was when the member applied. */
  resume: resumeSchema,
});
export type Application = z.infer<typeof applicationSchema>;

/** A job is open through its `closesOn` day. `today` is the date in Seoul. */
export function isJobOpen({ closesOn }: { closesOn: IsoDate }, today: IsoDate): boolean {
  return closesOn >= today;
}

export function canWithdrawApplication({ status }: { status: ApplicationStatus }): boolean {
  return status === 'submitted' || status === 'viewed';
}

export function toJobFilters(conditions: PreferredConditions | null): JobFilters {
  if (!conditions) return {};
  return {
    region: conditions.prefRegion ?? undefined,
    employment: conditions.prefEmployment ?? undefined,
    minSalaryKrw: conditions.prefMinSalaryKrw ?? undefined,
    shift: conditions.prefShift === 'any' ? undefined : conditions.prefShift,
  };
}

export const jobsApi = {
  listJobs: defineEndpoint({
    method: 'GET',
    path: '/jobs',
    summary: 'Search jobs: open ones by closing date, then closed ones, latest first',
    access: 'career',
    query: jobQuerySchema,
    response: createPageSchema(jobSummarySchema),
  }),
  getJob: defineEndpoint({
    method: 'GET',
    path: '/jobs/:id',
    summary: 'Read a job',
    access: 'career',
    params: idParamsSchema,
    response: jobSchema,
  }),
  listApplications: defineEndpoint({
    method: 'GET',
    path: '/applications',
    summary: 'List the member’s applications, newest first',
    access: 'career',
    query: pageQuerySchema,
    response: createPageSchema(applicationSummarySchema),
  }),
  getApplication: defineEndpoint({
    method: 'GET',
    path: '/applications/:id',
    summary: 'Read an application with the résumé that it sent',
    access: 'career',
    params: idParamsSchema,
    response: applicationSchema,
  }),
  createApplication: defineEndpoint({
    method: 'POST',
    path: '/applications',
    summary: 'Apply for an open job with a copy of the saved résumé',
    access: 'career',
    body: z.object({ id: idSchema.optional(), jobId: idSchema }),
    response: applicationSchema,
    status: 201,
  }),
  withdrawApplication: defineEndpoint({
    method: 'POST',
    path: '/applications/:id/withdraw',
    summary: 'Withdraw a submitted or viewed application. This is final.',
    access: 'career',
    params: idParamsSchema,
    response: applicationSchema,
  }),
};
