// The API of an organization's or a publisher's console. The app does not import this file.
import * as z from 'zod';
import { REPORT_FILE_FORMATS, REPORT_KINDS, REPORT_ROW_SCHEMAS, reportFiltersSchema } from './admin-reports';
import { loginNameSchema } from './auth';
import { errorResponseSchema, idSchema, noContentSchema } from './common';
import { defineEndpoint } from './endpoint';
import { createPageSchema, pageQuerySchema } from './pagination';
import { createTextSchema } from './text';

export const IMPORT_LIMITS = { megabytes: 500, fileCount: 1000, messageCount: 1000 };
const MAX_IDS_PER_DECISION = 500;

export const decisionReasonSchema = createTextSchema({ min: 1, max: 500 });

export const importFormSchema = z.object({
  import: z.file().describe('The YAML file'),
  files: z.array(z.file()).optional().describe('The files that it names'),
});

const importResultSchema = z.object({
  dryRun: z.boolean(),
  counts: z.record(z.string(), z.object({ added: z.int(), changed: z.int(), unchanged: z.int() })),
  /** Consequences for people, by label. */
  effects: z.record(z.string(), z.int()),
  warnings: z.array(z.string()),
  /** The temporary password of each new account, by login name. No later request returns them. */
  passwords: z.record(z.string(), z.string()),
});
export type ImportResult = z.infer<typeof importResultSchema>;

/** `errors` and `warnings` come with the code `invalid_import`. */
export const importRefusalSchema = errorResponseSchema.extend({
  errors: z.array(z.string()).optional(),
  warnings: z.array(z.string()).optional(),
});
export type ImportRefusal = z.infer<typeof importRefusalSchema>;

const requestKindParamsSchema = z.object({
  kind: z.enum(['booking', 'application', 'qualification', 'leave']),
});

/** The other fields depend on the kind, and are those of the command's `list` and `show`. */
const requestSchema = z.looseObject({ id: idSchema });

const staffReferenceSchema = z.object({ organization: loginNameSchema, staffId: loginNameSchema });
export type StaffReference = z.infer<typeof staffReferenceSchema>;

export const adminApi = {
  runImport: defineEndpoint({
    method: 'POST',
    path: '/admin/imports',
    summary: `Import a YAML file with up to ${IMPORT_LIMITS.fileCount} files that it names, ${IMPORT_LIMITS.megabytes} MB in all`,
    access: 'administration',
    // Strict, because a misspelled `dryRun` would otherwise write.
    query: z.strictObject({ dryRun: z.stringbool().default(false) }),
    response: importResultSchema,
  }),
  getReport: defineEndpoint({
    method: 'GET',
    path: '/admin/reports/:kind',
    summary: 'Read a page of a report, or download all of it as CSV or XLSX',
    access: 'administration',
    params: z.object({ kind: z.enum(REPORT_KINDS) }),
    query: pageQuerySchema.extend({
      ...reportFiltersSchema.shape,
      format: z.enum(['json', ...REPORT_FILE_FORMATS]).default('json'),
    }),
    response: createPageSchema(z.union(Object.values(REPORT_ROW_SCHEMAS))),
  }),
  listRequests: defineEndpoint({
    method: 'GET',
    path: '/admin/requests/:kind',
    summary: 'List what waits for a decision, or every booking of a program',
    access: 'administration',
    params: requestKindParamsSchema,
    query: pageQuerySchema.extend({ program: reportFiltersSchema.shape.program }),
    response: createPageSchema(requestSchema),
  }),
  getRequest: defineEndpoint({
    method: 'GET',
    path: '/admin/requests/:kind/:id',
    summary: 'Read what a decision needs: the answers, résumé, proof or dates',
    access: 'administration',
    params: requestKindParamsSchema.extend({ id: idSchema }),
    response: requestSchema,
  }),
  decideRequests: defineEndpoint({
    method: 'POST',
    path: '/admin/requests/:kind/decisions',
    summary: 'Change the status of all of the requests or of none, and alert their owners',
    access: 'administration',
    params: requestKindParamsSchema,
    body: z.object({
      ids: z.array(idSchema).min(1).max(MAX_IDS_PER_DECISION),
      status: z.string(),
      reason: decisionReasonSchema.nullish(),
    }),
    response: z.object({ ids: z.array(idSchema), status: z.string() }),
  }),
  resetStaffPassword: defineEndpoint({
    method: 'POST',
    path: '/admin/staff/reset-password',
    summary: 'Sign a staff account out, and give it a temporary password',
    access: 'administration',
    body: staffReferenceSchema,
    response: z.object({ password: z.string() }),
  }),
  disableStaff: defineEndpoint({
    method: 'POST',
    path: '/admin/staff/disable',
    summary: 'Sign a staff account out, and refuse its sign-ins',
    access: 'administration',
    body: staffReferenceSchema,
    response: noContentSchema,
  }),
  enableStaff: defineEndpoint({
    method: 'POST',
    path: '/admin/staff/enable',
    summary: 'Let a disabled staff account sign in again',
    access: 'administration',
    body: staffReferenceSchema,
    response: noContentSchema,
  }),
};
