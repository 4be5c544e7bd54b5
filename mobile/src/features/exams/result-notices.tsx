import type { GradedAttempt } from '@sonbit/contract/exams';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import EyeOff from 'lucide-react-native/icons/eye-off';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/banner';
import type { QuestionResult } from '@/features/questions/question-result';
import { CLOCK_TOLERANCE_SECONDS } from './countdown';

function hasTimedOut({ deadline, submittedAt }: GradedAttempt): boolean {
  return deadline !== null && differenceInSeconds(deadline, submittedAt) <= CLOCK_TOLERANCE_SECONDS;
}

/** What a score does not say by itself: that time ran out, or that answers were late, corrected or hidden. */
export function ResultNotices({
  attempt,
  results,
}: {
  attempt: GradedAttempt;
  results: QuestionResult[];
}): ReactNode {
  const { t } = useTranslation();
  const lateCount = results.filter(({ isAnswerLate }) => isAnswerLate).length;
  const correctedCount = results.filter(({ isKeyCorrected }) => isKeyCorrected).length;
  return (
    <>
      {hasTimedOut(attempt) && <Banner icon={TimerOff} tone="muted" message={t('exams.timedOut')} />}
      {lateCount > 0 && (
        <Banner icon={TimerOff} tone="warning" message={t('exams.lateAnswers', { count: lateCount })} />
      )}
      {correctedCount > 0 && (
        <Banner
          icon={PencilLine}
          tone="warning"
          message={t('exams.keysCorrected', { count: correctedCount })}
        />
      )}
      {attempt.answersHidden && <Banner icon={EyeOff} message={t('exams.answersHidden')} />}
    </>
  );
}
