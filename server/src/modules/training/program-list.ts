import { SERVICE_TIME_ZONE } from '@sonbit/contract/dates';
import type { Page, PageQuery } from '@sonbit/contract/pagination';
import type { ProgramFilter, ProgramSession, ProgramSummary } from '@sonbit/contract/training';
import { and, eq, gt, lt, lte, not, type SQL, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { formatIsoTimestamp } from '../../database/timestamps';
import { buildCursorCondition, buildPage } from '../../http/pagination';
import { getFileUrl } from '../files/urls';
import { isSessionListed } from './sessions';
import { programSessions, programs } from './tables';

const SESSIONS_PER_SUMMARY = 3;

const { startsAt, endsAt } = programSessions;

/** Joins a program to its sessions that have not ended and that overlap the filter's dates. */
function buildSessionCondition({ from, to }: ProgramFilter, now: Date): SQL | undefined {
  return and(
    eq(programSessions.programId, programs.id),
    isSessionListed,
    gt(endsAt, now),
    from ? sql`${endsAt} at time zone ${SERVICE_TIME_ZONE} > ${from}::date` : undefined,
    to ? sql`${startsAt} at time zone ${SERVICE_TIME_ZONE} < ${to}::date + 1` : undefined,
  );
}

function buildProgramCondition({ kind, fieldTag }: ProgramFilter): SQL | undefined {
  return and(
    not(programs.archived),
    kind && eq(programs.kind, kind),
    fieldTag && eq(programs.fieldTag, fieldTag),
  );
}

/** Built as JSON in PostgreSQL, because a page of 1,000 programs would otherwise map 3,000 rows. */
function selectNextSessions(sessionCondition: SQL | undefined, now: Date): SQL<ProgramSession[]> {
  return sql`to_json(array(
    select json_build_object(
      'id', ${programSessions.id},
      'start', ${formatIsoTimestamp(startsAt)},
      'end', ${formatIsoTimestamp(endsAt)},
      'capacity', ${programSessions.capacity},
      'booked', ${programSessions.booked},
      'venueName', ${programSessions.venueName}
    )
    from ${programSessions}
    where ${sessionCondition}
    order by ${lte(startsAt, now)}, ${startsAt}, ${programSessions.id}
    limit ${SESSIONS_PER_SUMMARY}
  ))`;
}

export async function listPrograms(
  { db, clock, settings }: AppContext,
  { cursor, limit, ...filter }: PageQuery & ProgramFilter,
): Promise<Page<ProgramSummary>> {
  const now = clock.now();
  const sessionCondition = buildSessionCondition(filter, now);
  const sessions = selectNextSessions(sessionCondition, now);
  // A session in progress decides the order only when the program has no upcoming one.
  const upcomingStart = sql`min(${startsAt}) filter (where ${gt(startsAt, now)})`;
  const nextStart = sql`coalesce(${upcomingStart}, min(${startsAt}))`.mapWith(startsAt);
  const isOpen = and(gt(startsAt, now), lt(programSessions.booked, programSessions.capacity));
  const openStart = sql`(min(${startsAt}) filter (where ${isOpen}))`;
  const nextOpenStart = sql<string | null>`${formatIsoTimestamp(openStart)}`;
  const { id, kind, title, fieldTag, coverFileId, costKrw, venueName, lat, lng } = programs;
  const rows = await db
    .select({
      id,
      kind,
      title,
      fieldTag,
      coverFileId,
      costKrw,
      venueName,
      lat,
      lng,
      sessions,
      nextStart,
      nextOpenStart,
    })
    .from(programs)
    .innerJoin(programSessions, sessionCondition)
    .where(buildProgramCondition(filter))
    .groupBy(id)
    .having(buildCursorCondition(cursor, { columns: [nextStart, id], direction: 'asc' }))
    .orderBy(nextStart, id)
    .limit(limit + 1);
  return buildPage(rows, {
    limit,
    getSortKey: (row) => [row.nextStart, row.id],
    toItem: (row) => ({ ...row, coverUrl: row.coverFileId && getFileUrl(settings, row.coverFileId) }),
  });
}
