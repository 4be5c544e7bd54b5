import type { Answer } from '@sonbit/contract/questions';
import { useStore } from 'zustand';
import { defineSessionService } from '@/lib/session/session';
import { useSession } from '@/lib/session/session-provider';
import { createPersistentMap } from '@/lib/storage/persistent-map';

/** One entry per question. Null keeps the server's answer, which another device may have chosen. */
export type AnswerChanges = (Answer | null)[];

/** By attempt id: the choices that the server refused because the attempt had ended. */
export const getLateAnswers = defineSessionService(({ storage }) =>
  createPersistentMap<AnswerChanges>(storage.state, 'late-answers/'),
);

export function useLateAnswers(attemptId: string): AnswerChanges | undefined {
  return useStore(getLateAnswers(useSession()).store, (entries) => entries[attemptId]);
}
