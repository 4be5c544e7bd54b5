import { getServiceDate, type IsoDate, SERVICE_TIME_ZONE } from '@sonbit/contract/dates';
import type { SessionTime } from '@sonbit/contract/training';
import { getDeviceTimeZone } from './clock';
import { type Formatter, joinCaption } from './format';

/** Dates and times are those of Seoul. Times say KST when the device is in another time zone. */
export interface SessionTimeFormatter {
  /** "Sat, Feb 13", or "Mar 4 – Mar 5". */
  formatSessionDates(session: SessionTime): string;
  /** "10:00–17:00", or "Thu 10:00 – Fri 17:00". */
  formatSessionTimes(session: SessionTime): string;
  /** "Sat, Feb 13 · 10:00–17:00", or "Mar 4 10:00 – Mar 5 17:00". */
  formatSession(session: SessionTime): string;
}

export function createSessionTimeFormatter(formatter: Formatter): SessionTimeFormatter {
  const getDate = (timestamp: string): IsoDate => getServiceDate(new Date(timestamp));
  const isSingleDay = ({ start, end }: SessionTime): boolean => getDate(start) === getDate(end);

  function formatSessionDates(session: SessionTime): string {
    return isSingleDay(session)
      ? formatter.formatDateWithWeekday(getDate(session.start))
      : formatter.formatDateRange(getDate(session.start), getDate(session.end));
  }

  /** `formatDay` prefixes each time of a session that spans several days. */
  function formatTimeRange(session: SessionTime, formatDay: (date: IsoDate) => string): string {
    const times = [session.start, session.end].map((timestamp) => {
      const time = formatter.formatTime(timestamp, SERVICE_TIME_ZONE);
      return isSingleDay(session) ? time : `${formatDay(getDate(timestamp))} ${time}`;
    });
    const range = times.join(isSingleDay(session) ? '–' : ' – ');
    return getDeviceTimeZone() === SERVICE_TIME_ZONE ? range : `${range} KST`;
  }

  function formatSessionTimes(session: SessionTime): string {
    return formatTimeRange(session, (date) => formatter.formatDateWith(date, { weekday: 'short' }));
  }

  function formatSession(session: SessionTime): string {
    const timeRange = formatTimeRange(session, formatter.formatDate);
    return isSingleDay(session) ? joinCaption(formatSessionDates(session), timeRange) : timeRange;
  }

  return { formatSessionDates, formatSessionTimes, formatSession };
}
