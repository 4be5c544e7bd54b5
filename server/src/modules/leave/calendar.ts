import * as holidayPresets from '@hyunbinseo/holidays-kr/all';
import type { LeaveCalendar } from '@sonbit/contract/leave';
import { getYearOfDate } from '@sonbit/contract/leave-rules';
import type { Locale, LocalizedText } from '@sonbit/contract/locale';
import { and, between, eq, isNull, not, or } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { getOnlyRow } from '../../database/queries';
import { accounts, organizations } from '../auth/tables';
import { translateHolidayName } from './holiday-names';
import { holidays } from './tables';

const BUILT_IN_HOLIDAYS = Object.values(holidayPresets).flatMap((namesByDate) =>
  Object.entries(namesByDate).map(([date, [name]]) => ({ date, name })),
);

const DEFAULT_HOLIDAY_NAME: LocalizedText = {
  en: 'Holiday',
  ko: '휴일',
  ja: '休日',
  'zh-Hans': '假日',
  'zh-Hant': '假日',
};

/** Covers `startYear` and the next year, which is every date of a request that starts in `startYear`. */
export async function getLeaveCalendar(
  db: Executor,
  accountId: string,
  startYear: number,
  locale: Locale,
): Promise<LeaveCalendar> {
  const years = [startYear, startYear + 1];
  const { organization, ownWorkWeek, ownRostered } = getOnlyRow(
    await db
      .select({ organization: organizations, ownWorkWeek: accounts.workWeek, ownRostered: accounts.rostered })
      .from(accounts)
      .innerJoin(organizations, eq(organizations.id, accounts.orgId))
      .where(eq(accounts.id, accountId)),
  );
  const holidayRows = await db
    .select({ orgId: holidays.orgId, date: holidays.date, name: holidays.name })
    .from(holidays)
    .where(
      and(
        or(isNull(holidays.orgId), eq(holidays.orgId, organization.id)),
        between(holidays.date, `${startYear}-01-01`, `${startYear + 1}-12-31`),
        not(holidays.archived),
      ),
    );

  const importedHolidays = holidayRows.map((row) => ({
    ...row,
    name: row.name ?? DEFAULT_HOLIDAY_NAME[locale],
  }));
  const closedDays = importedHolidays.filter(({ orgId }) => orgId !== null);
  const publicHolidays = [
    ...BUILT_IN_HOLIDAYS.filter(({ date }) => years.includes(getYearOfDate(date))),
    ...importedHolidays.filter(({ orgId }) => orgId === null),
  ].map(({ date, name }) => ({ date, name: translateHolidayName(name, locale) }));

  return {
    workWeek: ownWorkWeek ?? organization.workWeek,
    rostered: ownRostered ?? organization.rostered,
    holidays: [...closedDays, ...publicHolidays],
    loadedYears: years.filter((year) => publicHolidays.some(({ date }) => getYearOfDate(date) === year)),
  };
}
