import { createHmac } from 'node:crypto';
import type { Settings } from './settings';

/** An HMAC under `SECRET_KEY`. The first part names the purpose, so that a value is valid for only one. */
export function computeSignature(
  settings: Settings,
  parts: [purpose: string, ...(string | number)[]],
): string {
  return createHmac('sha256', settings.SECRET_KEY).update(JSON.stringify(parts)).digest('base64url');
}
