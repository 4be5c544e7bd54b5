import { SERVICE_TIME_ZONE } from '@sonbit/contract/dates';
import type { BookingAnswer } from '@sonbit/contract/training';
import { getMediaPath } from '../../modules/files/media-directory';
import type { Settings } from '../../settings';

// Swedish dates and times have the form YYYY-MM-DD HH:mm.
const serviceTimeFormat = new Intl.DateTimeFormat('sv-SE', {
  timeZone: SERVICE_TIME_ZONE,
  dateStyle: 'short',
  timeStyle: 'short',
});

interface FormattedFields {
  session?: Date;
  appliedAt?: Date;
  proof?: { id: string } | null;
}

function formatServiceTime(instant: Date): string {
  return `${serviceTimeFormat.format(instant)} KST`;
}

/** Prepares a request for a terminal on the server: a booking's times in Seoul, and a proof's path on disk. */
export function formatRequest(settings: Settings, request: FormattedFields): object {
  const { session, appliedAt, proof } = request;
  return {
    ...request,
    ...(session && { session: formatServiceTime(session) }),
    ...(appliedAt && { appliedAt: formatServiceTime(appliedAt) }),
    ...(proof && { proof: { ...proof, path: getMediaPath(settings, proof.id) } }),
  };
}

/** Joins a booking's answers, because `console.table` abbreviates nested values. */
export function formatTableRow(request: { answers?: BookingAnswer[] }): object {
  if (!request.answers) return request;
  return {
    ...request,
    answers: request.answers.map(({ question, answer }) => `${question}: ${answer}`).join('; '),
  };
}
