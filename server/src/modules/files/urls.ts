import { timingSafeEqual } from 'node:crypto';
import { idSchema } from '@sonbit/contract/common';
import { type FileDetails, getFilePath, type SignedUrl } from '@sonbit/contract/files';
import { addMinutes } from 'date-fns/addMinutes';
import * as z from 'zod';
import type { AppContext } from '../../context';
import type { Settings } from '../../settings';
import { computeSignature } from '../../signature';
import type { FileRow } from './tables';

const SIGNED_URL_LIFETIME_MINUTES = 15;

const signedQuerySchema = z.object({
  session: idSchema,
  expires: z.string().regex(/^\d{1,15}$/),
  signature: z.string().regex(/^[\w-]{43}$/),
});

export function getFileUrl(settings: Settings, fileId: string): string {
  return settings.PUBLIC_URL + getFilePath(fileId);
}

export function toFileDetails(
  settings: Settings,
  { id, name, mime, sizeBytes }: Pick<FileRow, 'id' | 'name' | 'mime' | 'sizeBytes'>,
): FileDetails {
  return { id, url: getFileUrl(settings, id), name, mime, sizeBytes };
}

/** The URL names the session, never its token, and stops working when that session ends. */
export function createSignedUrl(
  { settings, clock }: AppContext,
  fileId: string,
  sessionId: string,
): SignedUrl {
  const expiresAt = addMinutes(clock.now(), SIGNED_URL_LIFETIME_MINUTES);
  const expires = String(expiresAt.getTime());
  const signature = computeSignature(settings, ['file-url', fileId, sessionId, expires]);
  const query = new URLSearchParams({ session: sessionId, expires, signature });
  return { url: `${getFileUrl(settings, fileId)}?${query}`, expiresAt: expiresAt.toISOString() };
}

/** Returns the session id of a signed URL's `query`, or `undefined` if it is invalid or expired. */
export function verifySignedQuery(
  { settings, clock }: AppContext,
  fileId: string,
  query: unknown,
): string | undefined {
  const { data } = signedQuerySchema.safeParse(query);
  if (!data || Number(data.expires) <= clock.now().getTime()) return undefined;
  const expectedSignature = computeSignature(settings, ['file-url', fileId, data.session, data.expires]);
  return timingSafeEqual(Buffer.from(data.signature), Buffer.from(expectedSignature))
    ? data.session
    : undefined;
}
