import { loginNameSchema } from '@sonbit/contract/auth';
import { timestampSchema } from '@sonbit/contract/dates';
import { createTextSchema } from '@sonbit/contract/text';

export const PUBLIC_AUDIENCE = 'public';

export const keySchema = createTextSchema({ min: 1, max: 100 }).normalize('NFC');
/** A branch or a team of an organization. */
export const groupNameSchema = createTextSchema({ min: 1, max: 100 }).normalize('NFC');
/** `public` or an organization code. */
export const audienceSchema = loginNameSchema;
/** The fields by which a row names a staff account. */
export const staffReferenceShape = { organization: loginNameSchema, staffId: loginNameSchema };

export const instantSchema = timestampSchema.transform((timestamp) => new Date(timestamp));
