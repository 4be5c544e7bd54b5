import type { GradedAttempt } from '@sonbit/contract/exams';
import { UNANSWERED } from '@sonbit/contract/questions';
import { reviewApi } from '@sonbit/contract/review';
import { router } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { DoubleTapGuard } from '@/components/double-tap-guard';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import type { QuestionResult } from '@/features/questions/question-result';
import { REVIEW_READS } from '@/features/study/review-marks';
import { useApiMutation } from '@/lib/api/use-api-mutation';
import { navigateBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';

/** With more unanswered questions than this, adding them to review needs a confirmation. */
const MAX_UNCONFIRMED_UNANSWERED = 5;

interface ResultActionProps {
  attempt: GradedAttempt;
  wrongResults: QuestionResult[];
}

function AddToReviewButton({ attempt, wrongResults }: ResultActionProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const unansweredCount = wrongResults.filter(({ answer }) => answer === UNANSWERED).length;
  const answeredCount = wrongResults.length - unansweredCount;
  const addToReview = useApiMutation(reviewApi.addWrongAnswers, {
    invalidates: REVIEW_READS,
    onSuccess: ({ itemCount }) => showToast(t(itemCount > 0 ? 'review.marked' : 'exams.questionsWithdrawn')),
  });

  function addQuestions({ includeUnanswered }: { includeUnanswered: boolean }): void {
    setIsConfirming(false);
    addToReview.mutate({ params: { id: attempt.id }, query: { includeUnanswered } });
  }

  if (addToReview.data?.itemCount)
    return (
      <DoubleTapGuard>
        <Button icon={Repeat} label={t('exams.reviewNow')} onPress={() => router.replace('/review')} />
      </DoubleTapGuard>
    );
  return (
    <>
      <Button
        icon={Repeat}
        label={t('exams.addToReview')}
        isBusy={addToReview.isPending}
        onPress={() =>
          unansweredCount > MAX_UNCONFIRMED_UNANSWERED
            ? setIsConfirming(true)
            : addQuestions({ includeUnanswered: true })
        }
      />
      {isConfirming && (
        <Sheet title={t('exams.addUnanswered.title')} onClose={() => setIsConfirming(false)}>
          <Text color="muted">{t('exams.addUnanswered.message', { count: unansweredCount })}</Text>
          <DoubleTapGuard>
            <Button
              variant="secondary"
              label={t('exams.addUnanswered.all', { count: wrongResults.length })}
              onPress={() => addQuestions({ includeUnanswered: true })}
            />
            {answeredCount > 0 && (
              <Button
                label={t('exams.addUnanswered.answeredOnly', { count: answeredCount })}
                onPress={() => addQuestions({ includeUnanswered: false })}
              />
            )}
          </DoubleTapGuard>
        </Sheet>
      )}
    </>
  );
}

/** It appears where Submit was, so it ignores the second tap of a double tap. */
export function ResultAction({ attempt, wrongResults }: ResultActionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <DoubleTapGuard>
      {wrongResults.length === 0 || attempt.answersHidden ? (
        <Button label={t('common.done')} onPress={() => navigateBack(`/courses/${attempt.courseId}`)} />
      ) : (
        <AddToReviewButton attempt={attempt} wrongResults={wrongResults} />
      )}
    </DoubleTapGuard>
  );
}
