import { getAnswerOutbox } from '@/features/exams/answer-outbox';
import { getProgressOutbox } from '@/features/learning/progress-outbox';
import { getStudyTimeOutbox } from '@/features/learning/study-time-outbox';
import { getNoteStore } from '@/features/notes/queries';
import { getNoticeReadOutbox } from '@/features/training/notices/notice-read-outbox';
import type { Session } from '@/lib/session/session';

/** Sends everything that was recorded offline. Makes no request when nothing is pending, and never rejects. */
export async function sendPendingWrites(session: Session): Promise<void> {
  const outboxes = [
    getAnswerOutbox(session),
    getNoteStore(session),
    getNoticeReadOutbox(session),
    getProgressOutbox(session),
    getStudyTimeOutbox(session),
  ];
  await Promise.all(outboxes.map((outbox) => outbox.flush()));
}
