import type { IsoDate } from '@sonbit/contract/dates';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';
import type { AppDriver } from './app-driver';

/** Opens the date field named `label`, pages to the month of `date`, and presses its day. English only. */
export async function pickDate(app: AppDriver, label: string, date: IsoDate): Promise<void> {
  await app.pressButton(new RegExp(`^${label}: `));
  const monthTitle = await app
    .getByRole('dialog')
    .getByText(/^[A-Z][a-z]+ \d{4}$/)
    .innerText();
  const target = parseISO(date);
  const monthCount = differenceInCalendarMonths(target, parse(monthTitle, 'MMMM yyyy', target));
  for (let step = 0; step < Math.abs(monthCount); step++) {
    await app.pressButton(monthCount > 0 ? 'Next month' : 'Previous month');
  }
  await app.pressButton(target.toLocaleDateString('en', { dateStyle: 'full' }));
}
