import type { GradedAttempt } from '@sonbit/contract/exams';
import { reviewApi } from '@sonbit/contract/review';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { router } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, TextButton } from '@/components/button';
import { DetailHeader } from '@/components/header';
import { Column } from '@/components/layout';
import { ProgressRing } from '@/components/progress';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { REVIEW_READS } from '@/features/study/review-marks';
import { useApiMutation } from '@/lib/api/use-api-mutation';
import { joinCaption } from '@/lib/format';
import { navigateBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';
import { listQuestionResults, QuestionResultCard } from './question-result';

const QUESTIONS_PER_BATCH = 30;

function ResultAction({ attempt, wrongCount }: { attempt: GradedAttempt; wrongCount: number }): ReactNode {
  const { t } = useTranslation();
  const addToReview = useApiMutation(reviewApi.addWrongAnswers, {
    invalidates: REVIEW_READS,
    onSuccess: () => showToast(t('review.marked')),
  });
  if (wrongCount === 0)
    return <Button label={t('common.done')} onPress={() => navigateBack(`/courses/${attempt.courseId}`)} />;
  if (addToReview.isSuccess)
    return <Button icon={Repeat} label={t('exams.reviewNow')} onPress={() => router.replace('/review')} />;
  return (
    <Button
      icon={Repeat}
      label={t('exams.addToReview')}
      isBusy={addToReview.isPending}
      onPress={() => addToReview.mutate({ params: { id: attempt.id }, query: {} })}
    />
  );
}

export function ExamResult({ attempt }: { attempt: GradedAttempt }): ReactNode {
  const { t } = useTranslation();
  const { score, passed } = attempt;
  const questions = listQuestionResults(attempt);
  const durationMinutes = differenceInMinutes(attempt.submittedAt, attempt.startedAt, {
    roundingMethod: 'round',
  });
  const wrongQuestions = questions.filter(({ isCorrect }) => !isCorrect);
  const [isShowingAll, setIsShowingAll] = useState(wrongQuestions.length === 0);
  const [visibleCount, setVisibleCount] = useState(QUESTIONS_PER_BATCH);
  const listedQuestions = isShowingAll ? questions : wrongQuestions;
  const tone = passed ? 'success' : 'danger';
  const summary = joinCaption(
    t('exams.correctCount', { correct: questions.length - wrongQuestions.length, count: questions.length }),
    t('exams.passAt', { score: attempt.passScore }),
    t('common.minutes', { count: Math.max(durationMinutes, 1) }),
  );
  const toggleAction = {
    label: t(isShowingAll ? 'exams.wrongOnly' : 'exams.allQuestions'),
    onPress: () => setIsShowingAll(!isShowingAll),
  };

  return (
    <Screen
      header={<DetailHeader title={attempt.title} parentHref={`/courses/${attempt.courseId}`} isModal />}
      footer={<ResultAction attempt={attempt} wrongCount={wrongQuestions.length} />}
    >
      <Column align="center">
        <ProgressRing fraction={score / 100} tone={tone}>
          <Text variant="display" allowFontScaling={false}>
            {score}
          </Text>
        </ProgressRing>
        <Column align="center" gap="xs">
          <Text role="heading" variant="title" color={tone}>
            {t(passed ? 'exams.passed' : 'exams.failed')}
          </Text>
          <Text variant="caption" isCentered>
            {summary}
          </Text>
          {!passed && (
            <TextButton
              icon={RotateCcw}
              label={t('exams.retake')}
              onPress={() => router.dismissTo(`/courses/${attempt.courseId}/exam`)}
            />
          )}
        </Column>
      </Column>
      <Section
        title={
          isShowingAll ? t('exams.allQuestions') : t('exams.wrongCount', { count: wrongQuestions.length })
        }
        action={wrongQuestions.length > 0 ? toggleAction : undefined}
      >
        {listedQuestions.slice(0, visibleCount).map((question) => (
          <QuestionResultCard key={question.id} result={question} />
        ))}
        {listedQuestions.length > visibleCount && (
          <TextButton
            label={t('common.showMore')}
            onPress={() => setVisibleCount(visibleCount + QUESTIONS_PER_BATCH)}
          />
        )}
      </Section>
    </Screen>
  );
}
