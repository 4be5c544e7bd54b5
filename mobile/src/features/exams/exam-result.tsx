import type { GradedAttempt, GradedQuestion } from '@sonbit/contract/exams';
import { reviewApi } from '@sonbit/contract/review';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import Repeat from 'lucide-react-native/icons/repeat';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, TextButton } from '@/components/button';
import { Card } from '@/components/card';
import { DetailHeader } from '@/components/header';
import { LabeledIcon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { ProgressRing } from '@/components/progress';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { REVIEW_READS } from '@/features/review/queries';
import { useApiMutation } from '@/lib/api/use-api-mutation';
import { joinCaption } from '@/lib/format';
import { navigateBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';

const QUESTIONS_PER_BATCH = 30;
const ANSWER_STYLES = {
  correct: { icon: Check, color: 'success' },
  wrong: { icon: X, color: 'danger' },
  blank: { icon: Minus, color: 'muted' },
} as const;

type AnsweredQuestion = GradedQuestion & {
  number: number;
  chosenOption: string | undefined;
  isCorrect: boolean;
};

function AnswerLine({
  kind,
  text,
}: {
  kind: keyof typeof ANSWER_STYLES;
  text: string | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const { icon, color } = ANSWER_STYLES[kind];
  return (
    <Row gap="sm">
      <LabeledIcon
        icon={icon}
        color={color}
        size={17}
        label={t(kind === 'correct' ? 'exams.correctAnswer' : 'exams.yourAnswer')}
      />
      <Text variant="strong" color={color}>
        {text}
      </Text>
    </Row>
  );
}

function QuestionResult({ question }: { question: AnsweredQuestion }): ReactNode {
  const { t } = useTranslation();
  const { number, text, options, answerIndex, explanation, chosenOption, isCorrect } = question;
  return (
    <Card>
      <Text variant="strong">{`${number}. ${text}`}</Text>
      {!isCorrect && (
        <AnswerLine kind={chosenOption ? 'wrong' : 'blank'} text={chosenOption ?? t('exams.notAnswered')} />
      )}
      <AnswerLine kind="correct" text={options[answerIndex]} />
      {explanation ? <Text variant="caption">{explanation}</Text> : null}
    </Card>
  );
}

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
      onPress={() => addToReview.mutate({ params: { id: attempt.id } })}
    />
  );
}

export function ExamResult({ attempt }: { attempt: GradedAttempt }): ReactNode {
  const { t } = useTranslation();
  const { score, passed, answers } = attempt;
  const questions = attempt.questions.map(
    (question, index): AnsweredQuestion => ({
      ...question,
      number: index + 1,
      chosenOption: question.options.find((_, optionIndex) => optionIndex === answers[index]),
      isCorrect: answers[index] === question.answerIndex,
    }),
  );
  const wrongQuestions = questions.filter(({ isCorrect }) => !isCorrect);
  const [showsAll, setShowsAll] = useState(wrongQuestions.length === 0);
  const [visibleCount, setVisibleCount] = useState(QUESTIONS_PER_BATCH);
  const listedQuestions = showsAll ? questions : wrongQuestions;
  const tone = passed ? 'success' : 'danger';
  const summary = joinCaption(
    t('exams.correctCount', { correct: questions.length - wrongQuestions.length, count: questions.length }),
    t('exams.passAt', { score: attempt.passScore }),
    t('common.minutes', {
      count: Math.max(
        1,
        differenceInMinutes(attempt.submittedAt, attempt.startedAt, { roundingMethod: 'round' }),
      ),
    }),
  );
  const toggleAction = {
    label: t(showsAll ? 'exams.wrongOnly' : 'exams.allQuestions'),
    onPress: () => setShowsAll(!showsAll),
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
        </Column>
      </Column>
      <Section
        title={showsAll ? t('exams.allQuestions') : t('exams.wrongCount', { count: wrongQuestions.length })}
        action={wrongQuestions.length > 0 ? toggleAction : undefined}
      >
        {listedQuestions.slice(0, visibleCount).map((question) => (
          <QuestionResult key={question.id} question={question} />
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
