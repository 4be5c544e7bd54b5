import type { Program, ProgramSession } from '@sonbit/contract/training';
import { hasSessionStarted } from '@sonbit/contract/training-rules';
import type { TFunction } from 'i18next';
import { getCurrentTime } from '@/lib/clock';
import type { Tone } from '@/theme/palettes';

const LOW_SEAT_COUNT = 5;

export function describeAvailability(session: ProgramSession, t: TFunction): { label: string; tone: Tone } {
  if (hasSessionStarted(session, getCurrentTime())) return { label: t('training.inProgress'), tone: 'muted' };
  const count = session.capacity - session.booked;
  if (count === 0) return { label: t('training.full'), tone: 'danger' };
  return { label: t('training.seatsLeft', { count }), tone: count <= LOW_SEAT_COUNT ? 'warning' : 'success' };
}

/** A full session qualifies: its seat count may be outdated, so the server decides. */
export function canApplyForSession(session: Program['sessions'][number]): boolean {
  return !session.booking && !hasSessionStarted(session, getCurrentTime());
}
