import type { SessionTime } from '@sonbit/contract/training';
import { sql } from 'drizzle-orm';
import { programSessions, programs, type SessionRow } from './tables';

export const isSessionListed = sql`not (${programSessions.archived} or ${programSessions.calledOff})`;

/** Where a session takes place. The program's address is never shown under another venue's name. */
export const sessionVenueColumns = {
  venueName: sql<string>`coalesce(${programSessions.venueName}, ${programs.venueName})`,
  venueAddress: sql<string>`coalesce(
    ${programSessions.venueAddress},
    case when ${programSessions.venueName} <> ${programs.venueName} then '' else ${programs.venueAddress} end
  )`,
};

export function toSessionTime({ startsAt, endsAt }: Pick<SessionRow, 'startsAt' | 'endsAt'>): SessionTime {
  return { start: startsAt.toISOString(), end: endsAt.toISOString() };
}
