import { examsApi } from '@sonbit/contract/exams';
import { type CourseExam, learningApi } from '@sonbit/contract/learning';
import { router, useLocalSearchParams } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '@/components/button';
import { DoubleTapGuard } from '@/components/double-tap-guard';
import { SubmitFooter } from '@/components/form-screen';
import { DetailHeader } from '@/components/header';
import { ListCard, ListRow } from '@/components/list-card';
import { getVisibleData, NotFoundState, QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { useApiList, useApiQuery } from '@/lib/api/use-api-query';
import { joinCaption, useFormatter } from '@/lib/format';
import { ScorePill } from './score-pill';
import { useStartAttempt } from './use-start-attempt';

function PastAttempts({ examId }: { examId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDay, formatTime } = useFormatter();
  const attemptsQuery = useApiList(examsApi.listAttempts, { params: { id: examId }, query: {} });
  return (
    <Section title={t('exams.pastAttempts')}>
      <QueryState query={attemptsQuery} skeleton={['card']}>
        {(attempts) => (
          <ListCard>
            {attempts.map((attempt) => (
              <ListRow
                key={attempt.id}
                title={joinCaption(formatRelativeDay(attempt.startedAt), formatTime(attempt.startedAt))}
                pill={<ScorePill result={attempt} />}
                onPress={() => router.navigate(`/attempts/${attempt.id}`)}
              />
            ))}
            {attempts.length === 0 && <ListRow title={t('exams.noAttempts')} titleVariant="body" />}
            {attemptsQuery.hasNextPage && (
              <TextButton
                label={t('common.showMore')}
                isBusy={attemptsQuery.isFetchingNextPage}
                onPress={attemptsQuery.fetchNextPage}
              />
            )}
          </ListCard>
        )}
      </QueryState>
    </Section>
  );
}

function ExamRules({ exam }: { exam: CourseExam }): ReactNode {
  const { t } = useTranslation();
  const { timeLimitMin } = exam;
  return (
    <>
      <Text role="heading" variant="title">
        {exam.title}
      </Text>
      <ListCard>
        <ListRow
          icon={ListChecks}
          title={t('exams.questionCount', { count: exam.questionCount })}
          caption={t('exams.rules.saving')}
        />
        <ListRow
          icon={Timer}
          tone="warning"
          title={
            timeLimitMin ? t('exams.rules.timeLimit', { count: timeLimitMin }) : t('exams.rules.noTimeLimit')
          }
          caption={t(timeLimitMin ? 'exams.rules.clock' : 'exams.rules.noClock')}
        />
        <ListRow
          icon={Award}
          tone="success"
          title={t('exams.rules.passScore', { score: exam.passScore })}
          caption={t('exams.rules.retakes')}
        />
      </ListCard>
      <PastAttempts examId={exam.id} />
    </>
  );
}

export function ExamStartScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const courseQuery = useApiQuery(learningApi.getCourse, { params: { id } });
  const exam = getVisibleData(courseQuery)?.exam;
  const startAttempt = useStartAttempt();

  function startExam(examId: string): void {
    // A callback of `mutate` is skipped after unmount, so a late response cannot replace another screen.
    startAttempt.mutate(examId, { onSuccess: (attempt) => router.replace(`/attempts/${attempt.id}`) });
  }

  return (
    <Screen
      header={<DetailHeader title={t('exams.exam')} parentHref={`/courses/${id}`} />}
      footer={
        exam && (
          <DoubleTapGuard>
            <SubmitFooter
              label={t(exam.openAttemptId ? 'exams.resume' : 'exams.start')}
              mutation={startAttempt}
              onPress={() => startExam(exam.id)}
            />
          </DoubleTapGuard>
        )
      }
    >
      <QueryState query={courseQuery} skeleton={['heading', 'rows']}>
        {() => (exam ? <ExamRules exam={exam} /> : <NotFoundState />)}
      </QueryState>
    </Screen>
  );
}
