import * as z from 'zod';
import { createTextSchema } from './text';
import {
  answerTextSchema,
  type BookingStatus,
  MAX_ANSWER_LENGTH,
  type ProgramQuestion,
  type SessionTime,
} from './training';

export const SEAT_HOLDING_STATUSES: BookingStatus[] = ['applied', 'confirmed', 'attended'];

/** A booking with one of these statuses follows its session's changes, and can be cancelled. */
export const OPEN_STATUSES: BookingStatus[] = ['applied', 'confirmed'];

const EARTH_RADIUS_KM = 6371;

const requiredAnswerTextSchema = createTextSchema({ min: 1, max: MAX_ANSWER_LENGTH });

export interface Coordinates {
  lat: number;
  lng: number;
}

export function holdsSeat(status: BookingStatus): boolean {
  return SEAT_HOLDING_STATUSES.includes(status);
}

export function canReadNotices({
  status,
  calledOff,
}: {
  status: BookingStatus;
  calledOff: boolean;
}): boolean {
  return holdsSeat(status) || calledOff;
}

export function hasSessionStarted({ start }: SessionTime, now: Date): boolean {
  return new Date(start) <= now;
}

export function hasSessionEnded({ end }: SessionTime, now: Date): boolean {
  return new Date(end) <= now;
}

export function canCancelBooking(
  booking: { status: BookingStatus; session: SessionTime },
  now: Date,
): boolean {
  return OPEN_STATUSES.includes(booking.status) && !hasSessionStarted(booking.session, now);
}

/** An empty string is an unanswered question. */
export function createAnswerSchema({
  options,
  required,
}: ProgramQuestion): z.ZodType<string, string | undefined> {
  if (options) return z.enum(required ? options : [...options, '']).prefault('');
  return (required ? requiredAnswerTextSchema : answerTextSchema).prefault('');
}

/** The great-circle distance, by the haversine formula. */
export function computeDistanceKm(from: Coordinates, to: Coordinates): number {
  const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;
  const computeHaversine = (degrees: number): number => Math.sin(toRadians(degrees) / 2) ** 2;
  const haversine =
    computeHaversine(to.lat - from.lat) +
    Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * computeHaversine(to.lng - from.lng);
  // Rounding can put the value of antipodal points just above 1.
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}
