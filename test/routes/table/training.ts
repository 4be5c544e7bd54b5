import { MEMBERS } from './callers';

export const TRAINING_ROUTES = {
  'GET /programs': MEMBERS,
  'GET /programs/:id': { ...MEMBERS, row: 'program', isShared: true },
  'GET /bookings': MEMBERS,
  'GET /bookings/overview': MEMBERS,
  'GET /bookings/:id': { ...MEMBERS, row: 'booking' },
  'POST /bookings': {
    ...MEMBERS,
    body: ({ program }) => ({ programId: program.id, sessionId: program.sessions[1].id }),
  },
  'POST /notices/:id/read': { ...MEMBERS, row: 'notice' },
  'POST /bookings/:id/cancel': { ...MEMBERS, row: 'booking' },
};
