import * as z from 'zod';
import { idParamsSchema, idSchema } from './common';
import { timestampSchema } from './dates';
import { defineEndpoint } from './endpoint';
import { createPageSchema, pageQuerySchema } from './pagination';

export const CERTIFICATE_KINDS = ['course', 'session'] as const;
export const MAX_RESUME_CERTIFICATE_COUNT = 50;

export const certificateSchema = z.object({
  id: idSchema,
  kind: z.enum(CERTIFICATE_KINDS),
  number: z.string(),
  holderName: z.string(),
  title: z.string(),
  issuer: z.string(),
  /** When the course was completed, or the session started. */
  earnedAt: timestampSchema,
  issuedAt: timestampSchema,
  /** The time studied, or the session's length. Null if no study time was recorded for the course. */
  durationSec: z.int().nullable(),
  /** Null without an exam. */
  score: z.int().nullable(),
  onResume: z.boolean(),
});
export type Certificate = z.infer<typeof certificateSchema>;

/** The field by which a course, an attempt or a booking refers to the certificate that it gave. */
export const certificateIdSchema = idSchema.nullable().default(null);

export const certificatesApi = {
  listCertificates: defineEndpoint({
    method: 'GET',
    path: '/certificates',
    summary: 'List the account’s own certificates, the most recently earned first',
    access: 'learning',
    query: pageQuerySchema,
    response: createPageSchema(certificateSchema),
  }),
  getCertificate: defineEndpoint({
    method: 'GET',
    path: '/certificates/:id',
    summary: 'Read a certificate. A withdrawn one is not found.',
    access: 'learning',
    params: idParamsSchema,
    response: certificateSchema,
  }),
  updateCertificate: defineEndpoint({
    method: 'PATCH',
    path: '/certificates/:id',
    summary: `Put a certificate on the résumé, which holds at most ${MAX_RESUME_CERTIFICATE_COUNT}, or take it off`,
    access: 'career',
    params: idParamsSchema,
    body: certificateSchema.pick({ onResume: true }),
    response: certificateSchema,
  }),
};
