import * as z from 'zod';
import { idParamsSchema, idSchema, noContentSchema } from './common';
import { dateSchema, type IsoDate } from './dates';
import type { Endpoint } from './endpoint';
import { fileDetailsSchema, uploadUrlSchema } from './files';
import type { LocalizedText } from './locale';
import { createPageSchema, type Page, pageQuerySchema } from './pagination';
import { createTextSchema } from './text';
import { withMessage } from './validation';

/** Per account and kind of entry. It bounds the size of a profile and of a résumé. */
export const MAX_ENTRY_COUNT = 100;

const nameSchema = createTextSchema({ min: 1, max: 100 });
const ownedEntrySchema = z.object({ id: idSchema, accountId: idSchema });
const clientIdShape = { id: idSchema.optional() };

type CareerEndpoint<Schemas> = Pick<Endpoint, 'method' | 'path' | 'summary' | 'status'> & {
  access: 'career';
} & Schemas;
type BodySchema<Body> = z.ZodType<Body, Body>;
type IdParams = typeof idParamsSchema;

/** The endpoints that work history, skills and qualifications each have. */
export interface EntryApi<Entry, Fields> {
  listEntries: CareerEndpoint<{ query: typeof pageQuerySchema; response: z.ZodType<Page<Entry>> }>;
  getEntry: CareerEndpoint<{ params: IdParams; response: z.ZodType<Entry> }>;
  createEntry: CareerEndpoint<{ body: BodySchema<Fields & { id?: string }>; response: z.ZodType<Entry> }>;
  updateEntry: CareerEndpoint<{
    params: IdParams;
    body: BodySchema<Partial<Fields>>;
    response: z.ZodType<Entry>;
  }>;
  deleteEntry: CareerEndpoint<{ params: IdParams; response: typeof noContentSchema }>;
}

interface EntryApiOptions<Entry, Fields> {
  path: string;
  /** The singular noun for the endpoint summaries. */
  noun: string;
  entrySchema: z.ZodType<Entry>;
  createSchema: BodySchema<Fields & { id?: string }>;
  updateSchema: BodySchema<Partial<Fields>>;
}

function defineEntryApi<Entry, Fields>(options: EntryApiOptions<Entry, Fields>): EntryApi<Entry, Fields> {
  const { path, noun, entrySchema, createSchema, updateSchema } = options;
  const collection = { path, access: 'career', response: entrySchema } as const;
  const item = { ...collection, path: `${path}/:id`, params: idParamsSchema };
  return {
    listEntries: {
      ...collection,
      method: 'GET',
      summary: `List the member’s ${noun}s`,
      query: pageQuerySchema,
      response: createPageSchema(entrySchema),
    },
    getEntry: { ...item, method: 'GET', summary: `Read a ${noun}` },
    createEntry: { ...collection, method: 'POST', summary: `Add a ${noun}`, body: createSchema, status: 201 },
    updateEntry: { ...item, method: 'PATCH', summary: `Change fields of a ${noun}`, body: updateSchema },
    deleteEntry: { ...item, method: 'DELETE', summary: `Delete a ${noun}`, response: noContentSchema },
  };
}

export const END_BEFORE_START_MESSAGE: LocalizedText = {
  en: 'The end date cannot be before the start date',
  ko: '퇴사일은 입사일보다 빠를 수 없어요',
  ja: '退職日は入職日以降にしてください',
  'zh-Hans': '离职日期不能早于入职日期',
  'zh-Hant': '離職日期不可早於到職日期',
};

export function isValidPeriod({
  startDate,
  endDate,
}: {
  startDate: IsoDate;
  endDate?: IsoDate | null;
}): boolean {
  return !endDate || endDate >= startDate;
}

const positionFieldsSchema = z.object({
  employer: nameSchema,
  role: nameSchema,
  startDate: dateSchema,
  /** No end date means the current job. */
  endDate: dateSchema.nullish(),
});
export type PositionFields = z.infer<typeof positionFieldsSchema>;

/** One entry of the work history. */
export const workPositionSchema = ownedEntrySchema.extend({
  employer: z.string(),
  role: z.string(),
  startDate: dateSchema,
  endDate: dateSchema.nullable(),
});
export type WorkPosition = z.infer<typeof workPositionSchema>;

export const workHistoryApi = defineEntryApi<WorkPosition, PositionFields>({
  path: '/work-history',
  noun: 'work position',
  entrySchema: workPositionSchema,
  createSchema: positionFieldsSchema
    .extend(clientIdShape)
    .refine(isValidPeriod, { path: ['endDate'], ...withMessage(END_BEFORE_START_MESSAGE) }),
  updateSchema: positionFieldsSchema.partial(),
});

const skillFieldsSchema = z.object({ name: nameSchema });
export type SkillFields = z.infer<typeof skillFieldsSchema>;

export const skillSchema = ownedEntrySchema.extend({ name: z.string() });
export type Skill = z.infer<typeof skillSchema>;

export const skillsApi = defineEntryApi<Skill, SkillFields>({
  path: '/skills',
  noun: 'skill',
  entrySchema: skillSchema,
  createSchema: skillFieldsSchema.extend(clientIdShape),
  updateSchema: skillFieldsSchema.partial(),
});

export const VERIFY_STATUSES = ['unverified', 'pending', 'verified', 'rejected'] as const;
export type VerifyStatus = (typeof VERIFY_STATUSES)[number];

const qualificationFieldsSchema = z.object({
  name: nameSchema,
  issuer: nameSchema,
  issuedOn: dateSchema,
  /** Null removes the proof. */
  proofUrl: uploadUrlSchema.nullish(),
});
export type QualificationFields = z.infer<typeof qualificationFieldsSchema>;

export const qualificationSchema = ownedEntrySchema.extend({
  name: z.string(),
  issuer: z.string(),
  issuedOn: dateSchema,
  proofUrl: z.string().nullable(),
  proof: fileDetailsSchema.nullable(),
  verifyStatus: z.enum(VERIFY_STATUSES),
  decisionReason: z.string().nullable(),
});
export type Qualification = z.infer<typeof qualificationSchema>;

export const qualificationsApi = defineEntryApi<Qualification, QualificationFields>({
  path: '/qualifications',
  noun: 'qualification',
  entrySchema: qualificationSchema,
  createSchema: qualificationFieldsSchema.extend(clientIdShape),
  updateSchema: qualificationFieldsSchema.partial(),
});
