import * as z from 'zod';
import { idParamsSchema, idSchema } from './common';
import { defineEndpoint } from './endpoint';
import { fileDetailsSchema } from './files';

const courseManifestSchema = z.object({
  id: idSchema,
  title: z.string(),
  cover: fileDetailsSchema.nullable(),
  /** In course order, without the lessons that are locked for the account. */
  lessons: z.array(
    z.object({
      id: idSchema,
      /** Opaque. It changes with the lesson's title, cards, file or subtitles. */
      version: z.string(),
      /** The size of the lesson's card or subtitle text. */
      textBytes: z.int(),
      files: z.array(fileDetailsSchema),
    }),
  ),
});
export type CourseManifest = z.infer<typeof courseManifestSchema>;

export const courseDownloadApi = {
  getManifest: defineEndpoint({
    method: 'GET',
    path: '/courses/:id/manifest',
    summary: 'List the versions, files and sizes that a device needs to hold a course offline',
    access: 'learning',
    params: idParamsSchema,
    response: courseManifestSchema,
  }),
};
