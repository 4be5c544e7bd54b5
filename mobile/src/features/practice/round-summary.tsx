import { computeScore } from '@sonbit/contract/exams';
import type { SolvedQuestion } from '@sonbit/contract/questions';
import { reviewApi } from '@sonbit/contract/review';
import type { Href } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { DoubleTapGuard } from '@/components/double-tap-guard';
import { DetailHeader } from '@/components/header';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { QuestionResultCard } from '@/features/questions/question-result';
import { ScoreSummary } from '@/features/questions/score-summary';
import { REVIEW_READS } from '@/features/study/review-marks';
import { useApiMutation } from '@/lib/api/use-api-mutation';
import { navigateBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';
import type { PracticeResult } from './round-runner';

interface RoundSummaryProps {
  results: PracticeResult[];
  parentHref: Href;
  onRetry(missedQuestions: SolvedQuestion[]): void;
}

function MissedActions({
  questions,
  onRetry,
}: { questions: SolvedQuestion[] } & Pick<RoundSummaryProps, 'onRetry'>): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending, isSuccess } = useApiMutation(reviewApi.addQuestions, {
    invalidates: REVIEW_READS,
    onSuccess: () => showToast(t('review.marked')),
  });
  return (
    <>
      <Button
        variant="secondary"
        icon={isSuccess ? Check : Repeat}
        label={t(isSuccess ? 'practice.inReview' : 'exams.addToReview')}
        isBusy={isPending}
        isDisabled={isSuccess}
        onPress={() => mutate({ body: { questionIds: questions.map(({ id }) => id) } })}
      />
      <Button
        icon={RotateCcw}
        label={t('practice.retry', { count: questions.length })}
        onPress={() => onRetry(questions)}
      />
    </>
  );
}

export function RoundSummary({ results, parentHref, onRetry }: RoundSummaryProps): ReactNode {
  const { t } = useTranslation();
  const missedResults = results.filter(({ isCorrect }) => !isCorrect);
  const correctCount = results.length - missedResults.length;
  const isPerfect = missedResults.length === 0;
  const footer = (
    <DoubleTapGuard>
      {isPerfect ? (
        <Button label={t('common.done')} onPress={() => navigateBack(parentHref)} />
      ) : (
        <MissedActions questions={missedResults.map(({ question }) => question)} onRetry={onRetry} />
      )}
    </DoubleTapGuard>
  );
  return (
    <Screen
      header={<DetailHeader title={t('practice.title')} parentHref={parentHref} isModal />}
      footer={footer}
    >
      <ScoreSummary
        score={computeScore(correctCount, results.length)}
        tone={isPerfect ? 'success' : 'violet'}
        title={t('practice.roundDone')}
        caption={t('exams.correctCount', { correct: correctCount, count: results.length })}
      />
      <Section
        title={isPerfect ? t('exams.allQuestions') : t('exams.wrongCount', { count: missedResults.length })}
      >
        {(isPerfect ? results : missedResults).map((result) => (
          <QuestionResultCard key={result.number} result={result} />
        ))}
      </Section>
    </Screen>
  );
}
