import * as z from 'zod';

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** The response of an endpoint that answers 204. */
export const noContentSchema = z.void();

export const errorResponseSchema = z.object({
  /** For people, so it holds no name from the API. */
  reason: z.string(),
  code: z.string(),
  /** With `invalid_request`: the first invalid inputs. */
  fields: z.array(z.object({ path: z.string(), reason: z.string() })).optional(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

export const FIELD_TAGS = [
  'nursing',
  'dermatology',
  'plastic-surgery',
  'dental',
  'skin-care',
  'hair',
  'nails',
  'makeup',
  'clinic-service',
] as const;
export const fieldTagSchema = z.enum(FIELD_TAGS);
export type FieldTag = z.infer<typeof fieldTagSchema>;
