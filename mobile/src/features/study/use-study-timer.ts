import type { StudyReport } from '@sonbit/contract/learning';
import { randomUUID } from 'expo-crypto';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { getLocalToday } from '@/lib/clock';
import { useIsAppActive } from '@/lib/connectivity';
import { logFailure } from '@/lib/log';
import { getOutbox, type Outbox } from '@/lib/outbox/outbox';
import { useSession } from '@/lib/session/session-provider';
import { studyTimeKind } from './study-time-outbox';

// The most study time that is lost when the app is killed.
const CHECKPOINT_INTERVAL_MS = 10_000;

type StudyContent = Pick<StudyReport, 'materialId' | 'courseId'>;

/** Records elapsed time as one growing report per calendar day. Returns a function that stops it. */
function startTimer(outbox: Outbox, content: StudyContent): () => void {
  const createReport = (): { id: string; date: string; startMs: number } => ({
    id: randomUUID(),
    date: getLocalToday(),
    startMs: performance.now(),
  });
  let report = createReport();

  async function saveCheckpoint(): Promise<void> {
    const { id, date, startMs } = report;
    const seconds = Math.round((performance.now() - startMs) / 1000);
    if (date !== getLocalToday()) report = createReport();
    if (seconds > 0)
      await outbox
        .enqueue(studyTimeKind, id, { ...content, date, seconds })
        .catch(logFailure('Study time write'));
  }

  const timer = setInterval(saveCheckpoint, CHECKPOINT_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    void saveCheckpoint().then(outbox.flush);
  };
}

/** Counts study time, on the given content, while the calling screen is focused and the app is in the foreground. */
export function useStudyTimer({ materialId, courseId }: StudyContent = {}): void {
  const outbox = getOutbox(useSession());
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isRunning = isFocused && isAppActive;
  useEffect(
    () => (isRunning ? startTimer(outbox, { materialId, courseId }) : undefined),
    [isRunning, outbox, materialId, courseId],
  );
}
