import { SERVICE_TIME_ZONE } from '@sonbit/contract/dates';

// Swedish dates and times have the form YYYY-MM-DD HH:mm.
const serviceTimeFormat = new Intl.DateTimeFormat('sv-SE', {
  timeZone: SERVICE_TIME_ZONE,
  dateStyle: 'short',
  timeStyle: 'short',
});

export function formatServiceTime(instant: Date | string): string {
  return serviceTimeFormat.format(new Date(instant));
}
