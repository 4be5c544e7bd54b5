import * as z from 'zod';
import { displayNameSchema } from './auth';
import { preferredConditionsSchema } from './career-conditions';
import { qualificationSchema, skillSchema, workPositionSchema } from './career-entries';
import { certificateSchema } from './certificates';
import { idSchema } from './common';
import { timestampSchema } from './dates';
import { defineEndpoint } from './endpoint';
import { uploadUrlSchema } from './files';
import { createTextSchema } from './text';

export const VISIBILITY_LEVELS = ['private', 'employers', 'public'] as const;
export type Visibility = (typeof VISIBILITY_LEVELS)[number];

export const profileFieldsSchema = z.object({
  displayName: displayNameSchema,
  photoUrl: uploadUrlSchema.nullable(),
  headline: createTextSchema({ max: 120 }),
  visibility: z.enum(VISIBILITY_LEVELS),
});
export type ProfileFields = z.infer<typeof profileFieldsSchema>;

export const profileSchema = profileFieldsSchema.extend({ accountId: idSchema });
export type Profile = z.infer<typeof profileSchema>;

/** All that another account can read: no proof, e-mail address or preferred conditions. */
const sharedProfileSchema = profileSchema.omit({ visibility: true }).extend({
  workHistory: z.array(workPositionSchema.omit({ accountId: true })),
  skills: z.array(skillSchema.omit({ accountId: true })),
  qualifications: z.array(qualificationSchema.pick({ id: true, name: true, verifyStatus: true })),
});
export type SharedProfile = z.infer<typeof sharedProfileSchema>;

export const resumeFieldsSchema = preferredConditionsSchema.extend({
  summary: createTextSchema({ max: 2000 }),
});
export type ResumeFields = z.infer<typeof resumeFieldsSchema>;

/** All that an application sends. It refers to no file, so a stored copy never changes. */
export const resumeSchema = sharedProfileSchema.omit({ photoUrl: true }).extend({
  ...resumeFieldsSchema.shape,
  email: z.string().nullable(),
  qualifications: z.array(
    qualificationSchema.pick({ id: true, name: true, issuer: true, issuedOn: true, verifyStatus: true }),
  ),
  /** Issued through Sonbit, and chosen by the member. */
  certificates: z.array(certificateSchema.omit({ onResume: true, score: true })).default([]),
  /** Null until the résumé is first saved. */
  savedAt: timestampSchema.nullable(),
});
export type Resume = z.infer<typeof resumeSchema>;

export const careerApi = {
  getProfile: defineEndpoint({
    method: 'GET',
    path: '/profile',
    summary: 'Read the member’s own profile',
    access: 'career',
    response: profileSchema,
  }),
  updateProfile: defineEndpoint({
    method: 'PATCH',
    path: '/profile',
    summary: 'Change fields of the profile. The name is the account’s name.',
    access: 'career',
    body: profileFieldsSchema.partial(),
    response: profileSchema,
  }),
  getSharedProfile: defineEndpoint({
    method: 'GET',
    path: '/profiles/:accountId',
    summary: 'Read a member’s profile as others see it, if its visibility allows that',
    access: 'account',
    params: z.object({ accountId: idSchema }),
    response: sharedProfileSchema,
  }),
  getResume: defineEndpoint({
    method: 'GET',
    path: '/resume',
    summary: 'Read the résumé, built from the current profile data',
    access: 'career',
    response: resumeSchema,
  }),
  replaceResume: defineEndpoint({
    method: 'PUT',
    path: '/resume',
    summary: 'Save the summary and the preferred conditions. Omitted fields are cleared.',
    access: 'career',
    body: resumeFieldsSchema.partial(),
    response: resumeSchema,
  }),
  updateResume: defineEndpoint({
    method: 'PATCH',
    path: '/resume',
    summary: 'Save the summary or the preferred conditions. Omitted fields are kept.',
    access: 'career',
    body: resumeFieldsSchema.partial(),
    response: resumeSchema,
  }),
};
