import { getAnswerOutbox } from '@/features/exams/answer-outbox';
import { getProgressOutbox } from '@/features/learning/progress-outbox';
import { getStudyTimeOutbox } from '@/features/learning/use-study-timer';
import { getNoteStore } from '@/features/notes/queries';
import type { Session } from '@/lib/session/session';

/** Sends everything that was recorded offline. Makes no request when nothing is pending, and never rejects. */
export async function sendPendingWrites(session: Session): Promise<void> {
  const noteStore = getNoteStore(session);
  // The note store flushes only after a running pull, which is not worth waiting for with an empty queue.
  const hasQueuedNotes = Object.keys(noteStore.queue.getState()).length > 0;
  const outboxes = [
    getAnswerOutbox(session),
    ...(hasQueuedNotes ? [noteStore] : []),
    getProgressOutbox(session),
    getStudyTimeOutbox(session),
  ];
  await Promise.all(outboxes.map((outbox) => outbox.flush()));
}
