import type { OpenAttempt } from '@sonbit/contract/exams';
import { UNANSWERED } from '@sonbit/contract/questions';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner } from '@/components/banner';
import { Button, ButtonRow, TextButton } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { DoubleTapGuard } from '@/components/double-tap-guard';
import { DetailHeader } from '@/components/header';
import { IconCaption } from '@/components/icon-caption';
import { Column, Row } from '@/components/layout';
import { useChangeAnnouncement } from '@/components/live-text';
import { Screen } from '@/components/screen';
import { useImageUri } from '@/features/files/queries';
import { isAnswerComplete } from '@/features/questions/option-states';
import { QuestionView } from '@/features/questions/question-view';
import { useStudyTimer } from '@/features/study/use-study-timer';
import { useIsOnline } from '@/lib/connectivity';
import { useAttemptAnswers } from './answer-outbox';
import { Countdown } from './countdown';
import { AnswerProgress, QuestionOverviewSheet } from './question-overview';
import { useAutoSubmit, useSubmitAttempt } from './use-submit-attempt';

function SaveStatus({ isSaved }: { isSaved: boolean }): ReactNode {
  const { t } = useTranslation();
  const text = t(isSaved ? 'exams.answerSaved' : 'exams.answerUnsaved');
  useChangeAnnouncement(text);
  return isSaved ? (
    <IconCaption icon={CloudCheck} text={text} />
  ) : (
    <IconCaption icon={CloudUpload} color="warning" text={text} />
  );
}

export function ExamRunner({ attempt }: { attempt: OpenAttempt }): ReactNode {
  const { t } = useTranslation();
  const { questions, deadline } = attempt;
  const isOnline = useIsOnline();
  const { answers, isAnswerSaved, chooseAnswer } = useAttemptAnswers(attempt);
  const submission = useSubmitAttempt(attempt.id);
  const questionStates = questions.map((question, index) => ({
    index,
    isAnswered: isAnswerComplete(question, answers[index]),
  }));
  const unansweredStates = questionStates.filter(({ isAnswered }) => !isAnswered);
  const firstUnansweredIndex = unansweredStates[0]?.index ?? 0;
  const [index, setIndex] = useState(firstUnansweredIndex);
  const [openSheet, setOpenSheet] = useState<'overview' | 'unanswered'>();
  const [isTimeUp, setIsTimeUp] = useState(false);
  const question = questions[index];
  const unansweredCount = unansweredStates.length;
  const canAnswer = isOnline && !isTimeUp && !submission.isPending;
  const closeSheet = (): void => setOpenSheet(undefined);

  useStudyTimer({ courseId: attempt.courseId });
  useAutoSubmit(submission, isTimeUp);
  // Downloads the next picture ahead.
  useImageUri(questions[index + 1]?.imageUrl);

  function showQuestion(questionIndex: number): void {
    closeSheet();
    setIndex(questionIndex);
  }

  function submitWithoutConfirmation(): void {
    closeSheet();
    submission.mutate('user');
  }

  const submitButton = (
    <Button
      label={t('exams.submit')}
      isBusy={submission.isPending}
      isDisabled={!isOnline}
      onPress={
        unansweredCount > 0 && !isTimeUp ? () => setOpenSheet('unanswered') : submitWithoutConfirmation
      }
    />
  );
  const header = (
    <DetailHeader
      title={t('exams.questionNumber', { number: index + 1, count: questions.length })}
      parentHref={`/courses/${attempt.courseId}`}
      trailing={deadline && <Countdown deadline={deadline} onTimeUpChange={setIsTimeUp} />}
      isModal
    />
  );
  const footer = (
    <>
      <ErrorBanner error={submission.error} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('exams.previousQuestion')}
          isDisabled={index === 0}
          onPress={() => setIndex(index - 1)}
        />
        {index === questions.length - 1 || isTimeUp ? (
          <DoubleTapGuard>{submitButton}</DoubleTapGuard>
        ) : (
          <Button label={t('exams.nextQuestion')} onPress={() => setIndex(index + 1)} />
        )}
      </ButtonRow>
    </>
  );

  return (
    <Screen
      header={header}
      footer={footer}
      scrollResetKey={index}
      offlineMessage={t(deadline && !isTimeUp ? 'exams.offlineTimed' : 'exams.offline')}
    >
      {isTimeUp && <Banner icon={TimerOff} tone="warning" message={t('exams.timeUp')} />}
      <AnswerProgress questions={questionStates} />
      {question && (
        <QuestionView
          question={question}
          answer={answers[index]}
          onAnswerChange={canAnswer ? (answer) => chooseAnswer(index, answer) : undefined}
        />
      )}
      <Row>
        <Column isFlexible>
          {answers[index] !== UNANSWERED && <SaveStatus isSaved={isAnswerSaved(index)} />}
        </Column>
        <TextButton label={t('exams.allQuestions')} onPress={() => setOpenSheet('overview')} />
      </Row>
      {openSheet === 'overview' && (
        <QuestionOverviewSheet
          questions={questionStates}
          currentIndex={index}
          onSelect={showQuestion}
          onClose={closeSheet}
        >
          {submitButton}
        </QuestionOverviewSheet>
      )}
      {openSheet === 'unanswered' && (
        <ConfirmSheet
          tone="primary"
          isIrreversible
          title={t('exams.unanswered.title', { count: unansweredCount })}
          message={t('exams.unanswered.message')}
          confirmLabel={t('exams.unanswered.confirm')}
          cancelLabel={t('exams.unanswered.cancel')}
          onConfirm={submitWithoutConfirmation}
          onClose={() => showQuestion(firstUnansweredIndex)}
        />
      )}
    </Screen>
  );
}
