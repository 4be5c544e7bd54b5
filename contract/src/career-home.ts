import * as z from 'zod';
import { profileSchema } from './career';
import { preferredConditionsSchema } from './career-conditions';
import { VERIFY_STATUSES } from './career-entries';
import { defineEndpoint } from './endpoint';
import { jobSummarySchema } from './jobs';

const careerHomeSchema = z.object({
  profile: profileSchema,
  /** Null until the résumé is first saved. */
  preferredConditions: preferredConditionsSchema.nullable(),
  positionCount: z.int(),
  skillCount: z.int(),
  /** A status with no qualification is absent. */
  qualificationCounts: z.partialRecord(z.enum(VERIFY_STATUSES), z.int()),
  applicationCount: z.int(),
  openJobCount: z.int(),
  /** The first open jobs that match the preferred conditions and have no application yet. */
  matchingJobs: z.array(jobSummarySchema),
});
export type CareerHome = z.infer<typeof careerHomeSchema>;

export const careerHomeApi = {
  getHome: defineEndpoint({
    method: 'GET',
    path: '/career',
    summary: 'Read all of Career home',
    access: 'career',
    response: careerHomeSchema,
  }),
};
