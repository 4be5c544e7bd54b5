import * as z from 'zod';
import { idSchema } from './common';
import { dateSchema, getServiceDate } from './dates';
import { defineEndpoint } from './endpoint';

const staffCardSchema = z.object({
  accountId: idSchema,
  displayName: z.string(),
  organizationCode: z.string(),
  organizationName: z.string(),
  staffNumber: z.string().nullable(),
  role: z.string().nullable(),
  photoUrl: z.string().nullable(),
  /** The last valid day in Seoul. Null means that the card does not expire. */
  validUntil: dateSchema.nullable(),
});
export type StaffCard = z.infer<typeof staffCardSchema>;

export function isCardExpired({ validUntil }: Pick<StaffCard, 'validUntil'>, now: Date): boolean {
  return validUntil !== null && validUntil < getServiceDate(now);
}

/** An organization code cannot contain "/", so a reader splits the value at the first one. */
export function buildQrValue(organizationCode: string, staffNumber: string): string {
  return `${organizationCode}/${staffNumber}`;
}

export const staffCardApi = {
  getCard: defineEndpoint({
    method: 'GET',
    path: '/staff-card',
    summary: 'Read the staff ID card',
    access: 'idCard',
    response: staffCardSchema,
  }),
};
