import type { IsoDate } from '@sonbit/contract/dates';
import type { LeaveCalendar } from '@sonbit/contract/leave';
import { countWorkingDays, type LeavePeriod, listDates } from '@sonbit/contract/leave-rules';
import { useState } from 'react';

interface Roster {
  /** Undefined for a person who is not rostered, and until `period` and `calendar` are known. */
  workingDates: IsoDate[] | undefined;
  toggleDate(date: IsoDate): void;
}

/** The dates of `period` that a rostered person was due to work: the usual ones, with those that they toggled. */
export function useRoster(period: LeavePeriod | undefined, calendar: LeaveCalendar | undefined): Roster {
  // Kept by date, so that the marks outlast a change of the period.
  const [marksByDate, setMarksByDate] = useState<Record<IsoDate, boolean>>({});

  function listWorkingDates(): IsoDate[] | undefined {
    if (!period || !calendar?.rostered) return undefined;
    const usualDates = countWorkingDays(period, calendar).countedDates;
    return listDates(period.start, period.end).filter(
      (date) => marksByDate[date] ?? usualDates.includes(date),
    );
  }

  const workingDates = listWorkingDates();
  return {
    workingDates,
    toggleDate: (date) => setMarksByDate({ ...marksByDate, [date]: !workingDates?.includes(date) }),
  };
}
