import { alertReadKind } from '@/features/alerts/alert-read-outbox';
import { answersKind } from '@/features/exams/answer-outbox';
import { progressKind } from '@/features/learning/progress-outbox';
import { noteEditKind } from '@/features/notes/note-store';
import { practiceAnswerKind } from '@/features/practice/answer-outbox';
import { studyTimeKind } from '@/features/study/study-time-outbox';
import { noticeReadKind } from '@/features/training/notices/notice-read-outbox';
import type { OutboxKind } from '@/lib/outbox/outbox-kind';

/** Every kind of write that can wait for a connection. */
export const OUTBOX_KINDS: readonly OutboxKind[] = [
  alertReadKind,
  answersKind,
  noteEditKind,
  noticeReadKind,
  practiceAnswerKind,
  progressKind,
  studyTimeKind,
];
