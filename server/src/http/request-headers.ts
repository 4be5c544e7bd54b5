import { getDateInTimeZone, type IsoDate, isValidTimeZone, SERVICE_TIME_ZONE } from '@sonbit/contract/dates';
import { type Locale, resolveLocale } from '@sonbit/contract/locale';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import type { Clock } from '../context';
import { commonErrors } from './common-errors';

export function getLocale(request: FastifyRequest): Locale {
  return resolveLocale(new Negotiator(request).languages());
}

/** The current date in the time zone that the client sent. */
export function getLearnerToday(request: FastifyRequest, clock: Clock): IsoDate {
  const timeZone = String(request.headers['time-zone'] || SERVICE_TIME_ZONE);
  if (!isValidTimeZone(timeZone)) throw commonErrors.create('invalid_time_zone');
  return getDateInTimeZone(clock.now(), timeZone);
}

export function getBearerToken(request: FastifyRequest): string | undefined {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
}
