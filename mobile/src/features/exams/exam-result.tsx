import type { GradedAttempt } from '@sonbit/contract/exams';
import { UNANSWERED } from '@sonbit/contract/questions';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { router } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '@/components/button';
import { DetailHeader } from '@/components/header';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { CertificateButton } from '@/features/certificates/certificate-links';
import { type QuestionResult, QuestionResultCard } from '@/features/questions/question-result';
import { ScoreSummary } from '@/features/questions/score-summary';
import { joinCaption } from '@/lib/format';
import { type AnswerChanges, useLateAnswers } from './late-answers';
import { ResultAction } from './result-action';
import { ResultNotices } from './result-notices';

const QUESTIONS_PER_BATCH = 30;

function listResults(
  { questions, answers }: GradedAttempt,
  lateAnswers: AnswerChanges = [],
): QuestionResult[] {
  return questions.map((question, index) => {
    const answer = answers[index] ?? UNANSWERED;
    // A refused choice equals the saved one if only the response to an earlier request was lost.
    const isAnswerLate = JSON.stringify(lateAnswers[index] ?? answer) !== JSON.stringify(answer);
    const { correct: isCorrect, keyCorrected: isKeyCorrected } = question;
    return { number: index + 1, question, answer, isCorrect, isKeyCorrected, isAnswerLate };
  });
}

function ResultList({ results }: { results: QuestionResult[] }): ReactNode {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(QUESTIONS_PER_BATCH);
  return (
    <>
      {results.slice(0, visibleCount).map((result) => (
        <QuestionResultCard key={result.number} result={result} />
      ))}
      {results.length > visibleCount && (
        <TextButton
          label={t('common.showMore')}
          onPress={() => setVisibleCount(visibleCount + QUESTIONS_PER_BATCH)}
        />
      )}
    </>
  );
}

function AttemptScore({ attempt }: { attempt: GradedAttempt }): ReactNode {
  const { t } = useTranslation();
  const { score, passed, questions } = attempt;
  const durationMinutes = differenceInMinutes(attempt.submittedAt, attempt.startedAt, {
    roundingMethod: 'round',
  });
  const caption = joinCaption(
    t('exams.correctCount', {
      correct: questions.filter(({ correct }) => correct).length,
      count: questions.length,
    }),
    t('exams.passAt', { score: attempt.passScore }),
    t('common.minutes', { count: Math.max(durationMinutes, 1) }),
  );
  const retakeButton = (
    <TextButton
      icon={RotateCcw}
      label={t('exams.retake')}
      onPress={() => router.dismissTo(`/courses/${attempt.courseId}/exam`)}
    />
  );
  return (
    <ScoreSummary
      score={score}
      tone={passed ? 'success' : 'danger'}
      title={t(passed ? 'exams.passed' : 'exams.failed')}
      caption={caption}
      action={!passed && retakeButton}
    />
  );
}

export function ExamResult({ attempt }: { attempt: GradedAttempt }): ReactNode {
  const { t } = useTranslation();
  const results = listResults(attempt, useLateAnswers(attempt.id));
  const wrongResults = results.filter(({ isCorrect }) => !isCorrect);
  // These are not among the wrong answers, but the learner may have learned their earlier key.
  const correctedResults = results.filter(({ isCorrect, isKeyCorrected }) => isCorrect && isKeyCorrected);
  const [isAllSelected, setIsAllSelected] = useState(false);
  const isShowingAll = isAllSelected || wrongResults.length === 0;
  const toggleAction = {
    label: t(isShowingAll ? 'exams.wrongOnly' : 'exams.allQuestions'),
    onPress: () => setIsAllSelected(!isShowingAll),
  };

  return (
    <Screen
      header={<DetailHeader title={attempt.title} parentHref={`/courses/${attempt.courseId}`} isModal />}
      footer={<ResultAction attempt={attempt} wrongResults={wrongResults} />}
    >
      <AttemptScore attempt={attempt} />
      {attempt.certificateId && <CertificateButton id={attempt.certificateId} variant="secondary" />}
      <ResultNotices attempt={attempt} results={results} />
      {correctedResults.length > 0 && !isShowingAll && (
        <Section title={t('exams.correctedQuestions')}>
          <ResultList results={correctedResults} />
        </Section>
      )}
      <Section
        title={isShowingAll ? t('exams.allQuestions') : t('exams.wrongCount', { count: wrongResults.length })}
        action={wrongResults.length > 0 ? toggleAction : undefined}
      >
        <ResultList results={isShowingAll ? results : wrongResults} />
      </Section>
    </Screen>
  );
}
