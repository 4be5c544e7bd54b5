import { type Answer, gradeQuestion, type SolvedQuestion, UNANSWERED } from '@sonbit/contract/questions';
import { randomUUID } from 'expo-crypto';
import type { Href } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Button } from '@/components/button';
import { DetailHeader } from '@/components/header';
import { Pill } from '@/components/pill';
import { ProgressBar } from '@/components/progress';
import { Screen } from '@/components/screen';
import { useImageUri } from '@/features/files/queries';
import { isAnswerComplete } from '@/features/questions/option-states';
import type { QuestionResult } from '@/features/questions/question-result';
import { QuestionView } from '@/features/questions/question-view';
import { useIsOnline } from '@/lib/connectivity';
import { queueWrite } from '@/lib/outbox/outbox';
import { useSession } from '@/lib/session/session-provider';
import { showErrorToast } from '@/lib/toast';
import { practiceAnswerKind } from './answer-outbox';
import { ExplanationCard } from './explanation-card';

export interface PracticeResult extends QuestionResult {
  question: SolvedQuestion;
}

interface RoundRunnerProps {
  questions: SolvedQuestion[];
  parentHref: Href;
  onFinish(results: PracticeResult[]): void;
}

export function RoundRunner({ questions, parentHref, onFinish }: RoundRunnerProps): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const isOnline = useIsOnline();
  const [earlierResults, setEarlierResults] = useState<PracticeResult[]>([]);
  const [answer, setAnswer] = useState<Answer>(UNANSWERED);
  const [question, nextQuestion] = questions.slice(earlierResults.length);
  // Downloads the next picture ahead.
  useImageUri(nextQuestion?.imageUrl);
  if (!question) return null;

  const number = earlierResults.length + 1;
  const isMarked = isAnswerComplete(question, answer);

  const changeAnswer = (newAnswer: Answer): void => {
    setAnswer(newAnswer);
    if (!isAnswerComplete(question, newAnswer)) return;
    const mark = gradeQuestion(question, newAnswer) ? 'correct' : 'wrong';
    AccessibilityInfo.announceForAccessibility(t(`questions.marks.${mark}`));
    const payload = [{ id: randomUUID(), answer: newAnswer }];
    queueWrite(session, practiceAnswerKind, question.id, payload).catch(showErrorToast);
  };

  const advanceRound = (): void => {
    const results = [
      ...earlierResults,
      { number, question, answer, isCorrect: gradeQuestion(question, answer) },
    ];
    setAnswer(UNANSWERED);
    if (nextQuestion) setEarlierResults(results);
    else onFinish(results);
  };

  return (
    <Screen
      header={
        <DetailHeader
          title={t('exams.questionNumber', { number, count: questions.length })}
          parentHref={parentHref}
          trailing={question.topic && <Pill tone="violet" label={question.topic} />}
          isModal
        />
      }
      footer={
        <Button
          label={t(nextQuestion ? 'exams.nextQuestion' : 'practice.showResult')}
          isDisabled={!isMarked}
          onPress={advanceRound}
        />
      }
      offlineMessage={t('practice.offline')}
      scrollResetKey={number}
    >
      <ProgressBar tone="violet" label={t('practice.title')} fraction={number / questions.length} />
      <QuestionView
        question={question}
        answer={answer}
        revealedKey={isMarked ? question.answerIndexes : undefined}
        onAnswerChange={isOnline ? changeAnswer : undefined}
      />
      {isMarked && <ExplanationCard question={question} />}
    </Screen>
  );
}
