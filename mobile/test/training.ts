import { randomUUID } from 'node:crypto';
import type { Booking, ProgramNotice, SessionTime } from '@sonbit/contract/training';

/** From 10:00 to 17:00 in Seoul. */
export function buildSessionTime(date: string): SessionTime {
  return { start: `${date}T01:00:00.000Z`, end: `${date}T08:00:00.000Z` };
}

export function buildNotice(values: Partial<ProgramNotice> = {}): ProgramNotice {
  return {
    id: randomUUID(),
    programId: randomUUID(),
    title: 'Where we meet',
    body: 'Room 402',
    attachmentUrls: [],
    attachments: [],
    publishedAt: '2026-01-05T00:00:00.000Z',
    updatedAt: null,
    revision: 1,
    read: false,
    locked: false,
    ...values,
  };
}

/** An upcoming confirmed booking. */
export function buildBooking(values: Partial<Booking> = {}): Booking {
  return {
    id: randomUUID(),
    programId: randomUUID(),
    sessionId: randomUUID(),
    accountId: randomUUID(),
    answers: [],
    status: 'confirmed',
    calledOff: false,
    decisionReason: null,
    createdAt: '2026-01-05T00:00:00.000Z',
    program: {
      title: 'Workshop',
      fieldTag: 'nursing',
      costKrw: 0,
      venueName: 'Gangnam Hall',
      venueAddress: '',
      contact: 'Front desk: 02-000-0000',
    },
    session: buildSessionTime('2099-02-05'),
    previousTime: null,
    previousVenue: null,
    unreadNoticeCount: 0,
    notices: [],
    replacementId: null,
    ...values,
  };
}
