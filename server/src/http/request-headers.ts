import { isValidTimeZone, SERVICE_TIME_ZONE } from '@sonbit/contract/dates';
import { type Locale, resolveLocale } from '@sonbit/contract/locale';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import { commonErrors } from './common-errors';

export function getLocale(request: FastifyRequest): Locale {
  return resolveLocale(new Negotiator(request).languages());
}

export function getTimeZone(request: FastifyRequest): string {
  const timeZone = String(request.headers['time-zone'] || SERVICE_TIME_ZONE);
  if (!isValidTimeZone(timeZone)) throw commonErrors.create('invalid_time_zone');
  return timeZone;
}

export function getBearerToken(request: FastifyRequest): string | undefined {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
}
