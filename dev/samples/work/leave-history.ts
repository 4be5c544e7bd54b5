import { addDaysToDate, type IsoDate } from '@sonbit/contract/dates';
import { type LeaveCalendar, type LeaveStatus, type LeaveType, leaveApi } from '@sonbit/contract/leave';
import { countWorkingDays, getYearOfDate, HALF_DAY, type LeavePeriod } from '@sonbit/contract/leave-rules';
import type { SampleContext } from '../sample-context';

interface SampleRequest {
  /** The leave starts on the first working day from this day offset. */
  dayOffset: number;
  days: number;
  type: LeaveType;
  reason: string;
  status: LeaveStatus;
  decisionReason?: string;
}

// The offsets are far enough apart that the longest run of holidays cannot make two requests overlap.
const SAMPLE_REQUESTS: SampleRequest[] = [
  { dayOffset: -85, days: 1, type: 'other', reason: 'Wound care seminar', status: 'cancelled' },
  { dayOffset: -70, days: 3, type: 'annual', reason: 'Trip to Jeju', status: 'approved' },
  { dayOffset: -49, days: 1, type: 'sick', reason: 'Dental surgery', status: 'approved' },
  {
    dayOffset: -28,
    days: 2,
    type: 'annual',
    reason: 'Moving house',
    status: 'rejected',
    decisionReason: 'Two nurses are already away on these days. The week after is free.',
  },
  { dayOffset: -3, days: HALF_DAY, type: 'annual', reason: 'Bank appointment', status: 'approved' },
  { dayOffset: 28, days: 2, type: 'annual', reason: 'Visiting family', status: 'pending' },
];
const LAST_LEAVE_DAY_OFFSET = 45;

function findPeriod(calendar: LeaveCalendar, earliestDate: IsoDate, days: number): LeavePeriod {
  function findDateReaching(dayCount: number): IsoDate {
    let end = earliestDate;
    while (countWorkingDays({ start: earliestDate, end, halfDay: false }, calendar).days < dayCount) {
      end = addDaysToDate(end, 1);
    }
    return end;
  }
  return { start: findDateReaching(1), end: findDateReaching(days), halfDay: days === HALF_DAY };
}

export async function loadLeaveHistory(samples: SampleContext): Promise<void> {
  for (const { dayOffset, days, type, reason, status, decisionReason } of SAMPLE_REQUESTS) {
    samples.setDay(Math.min(dayOffset, 0) - 2);
    const staff = await samples.signIn('staff');
    const earliestDate = samples.getDate(dayOffset);
    const calendar = await staff.call(leaveApi.getCalendar, {
      query: { startYear: getYearOfDate(earliestDate) },
    });
    const body = { type, reason: samples.translate(reason), ...findPeriod(calendar, earliestDate, days) };
    const { id } = await staff.call(leaveApi.createRequest, { body });

    if (status === 'cancelled') await staff.call(leaveApi.cancelRequest, { params: { id } });
    if (status === 'approved' || status === 'rejected') {
      await samples.runCommand([
        'decide',
        'leave',
        id,
        status,
        ...(decisionReason ? ['--reason', samples.translate(decisionReason)] : []),
      ]);
    }
  }
}

/** Imports a few fixed-date public holidays if the sample leave reaches a year that has none loaded. */
export async function ensureHolidaysLoaded(samples: SampleContext): Promise<void> {
  const staff = await samples.signIn('staff');
  const lastYear = getYearOfDate(samples.getDate(LAST_LEAVE_DAY_OFFSET));
  const { loadedYears } = await staff.call(leaveApi.getCalendar, { query: { startYear: lastYear } });
  if (!loadedYears.includes(lastYear))
    await samples.importFile(new URL('fallback-holidays.yaml', import.meta.url));
}
