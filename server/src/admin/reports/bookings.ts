import type { ReportRow } from '@sonbit/contract/admin-reports';
import { idSchema } from '@sonbit/contract/common';
import { timestampSchema } from '@sonbit/contract/dates';
import { and, eq, isNotNull } from 'drizzle-orm';
import { accounts } from '../../modules/auth/tables';
import { certificates } from '../../modules/certificates/tables';
import { bookings, programSessions, programs } from '../../modules/training/tables';
import { formatServiceTime } from '../service-time';
import { buildKeysetPage, defineKeyset, sortTextSchema } from './keyset';
import type { ReportDefinition } from './report-definition';

const keyset = defineKeyset(
  [programs.key, sortTextSchema],
  [programSessions.startsAt, timestampSchema],
  [bookings.createdAt, timestampSchema],
  [bookings.id, idSchema],
);

export const bookingsReport: ReportDefinition<ReportRow<'bookings'>> = {
  filterNames: ['program'],

  async listRows({ db }, { accountCondition, programCondition }, { cursor, limit }) {
    const rows = await db
      .select({
        sortKey: keyset.sortKey,
        program: programs.key,
        title: programs.title,
        sessionKey: programSessions.key,
        startsAt: programSessions.startsAt,
        displayName: accounts.displayName,
        email: accounts.email,
        status: bookings.status,
        attended: eq(bookings.status, 'attended').mapWith(Boolean),
        calledOff: isNotNull(bookings.statusBeforeCallOff).mapWith(Boolean),
        appliedAt: bookings.createdAt,
        answers: bookings.answers,
        certificateNumber: certificates.number,
        id: bookings.id,
      })
      .from(bookings)
      .innerJoin(programs, eq(programs.id, bookings.programId))
      .innerJoin(programSessions, eq(programSessions.id, bookings.sessionId))
      .innerJoin(accounts, eq(accounts.id, bookings.accountId))
      .leftJoin(certificates, eq(certificates.bookingId, bookings.id))
      .where(and(accountCondition, programCondition, keyset.buildCondition(cursor)))
      .orderBy(...keyset.orderBy)
      .limit(limit + 1);
    return buildKeysetPage(rows, limit, (row) => ({
      ...row,
      startsAt: row.startsAt.toISOString(),
      appliedAt: row.appliedAt.toISOString(),
      answers: row.answers.map(({ question, answer }) => ({ question, answer })),
    }));
  },

  toCells: (row) => ({
    ...row,
    startsAt: formatServiceTime(row.startsAt),
    appliedAt: formatServiceTime(row.appliedAt),
    answers: row.answers.map(({ question, answer }) => `${question}: ${answer}`).join('\n'),
  }),
};
