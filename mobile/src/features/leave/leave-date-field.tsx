import type { IsoDate } from '@sonbit/contract/dates';
import { getHolidayNamesByDate, isInWorkWeek } from '@sonbit/contract/leave-rules';
import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { DateField, type DateFieldProps } from '@/components/date-field';
import { useLeaveCalendar } from './queries';

/** A date field whose calendar marks the holidays and the person's days off. */
export function LeaveDateField<Values extends FieldValues, Output>(
  props: DateFieldProps<Values, Output>,
): ReactNode {
  const [visibleMonth, setVisibleMonth] = useState<IsoDate>();
  const { data: calendar } = useLeaveCalendar(visibleMonth);
  const holidayNamesByDate = calendar && getHolidayNamesByDate(calendar);
  const marks = {
    getHolidayName: (date: IsoDate) => holidayNamesByDate?.get(date),
    isDayOff: (date: IsoDate) => calendar !== undefined && !isInWorkWeek(date, calendar),
  };
  return <DateField {...props} marks={marks} onMonthChange={setVisibleMonth} />;
}
