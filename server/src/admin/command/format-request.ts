import type { BookingAnswer } from '@sonbit/contract/training';
import type { RequestFields } from '../../modules/decision-kind';
import { getMediaPath } from '../../modules/files/media-directory';
import type { Settings } from '../../settings';
import { formatServiceTime } from '../service-time';

interface FormattedFields extends RequestFields {
  session?: Date;
  appliedAt?: Date;
  proof?: { id: string } | null;
}

/** Prepares a request for a terminal on the server: a booking's times in Seoul, and a proof's path on disk. */
export function formatRequest(settings: Settings, request: FormattedFields): object {
  const { session, appliedAt, proof } = request;
  return {
    ...request,
    ...(session && { session: `${formatServiceTime(session)} KST` }),
    ...(appliedAt && { appliedAt: `${formatServiceTime(appliedAt)} KST` }),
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
