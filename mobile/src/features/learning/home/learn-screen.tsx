import { type LearnHome, learningApi } from '@sonbit/contract/learning';
import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import BookOpen from 'lucide-react-native/icons/book-open';
import Clock from 'lucide-react-native/icons/clock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Repeat from 'lucide-react-native/icons/repeat';
import Search from 'lucide-react-native/icons/search';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { TabHeader } from '@/components/header';
import { NumberCard, NumberCardRow } from '@/components/number-card';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { OpenAttemptBanner } from '@/features/exams/open-attempt-banner';
import { NoteConflictBanner } from '@/features/notes/conflict-banner';
import { useApiQuery } from '@/lib/api/use-api-query';
import { getCurrentTime, getServiceToday } from '@/lib/clock';
import { useAccount } from '@/lib/session/session-provider';
import { CourseCard } from '../course-card';
import { useDocumentPrefetch } from '../use-lesson-prefetch';
import { ContinueStrip } from './continue-strip';
import { HomeMaterials } from './home-materials';

function getDayPeriod(): 'morning' | 'afternoon' | 'evening' {
  const hour = getCurrentTime().getHours();
  if (hour < 5 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

// Memoized, because the screen renders again whenever it regains the focus.
const LearnContent = memo(function LearnContent({ home }: { home: LearnHome }): ReactNode {
  const { t } = useTranslation();
  const { summary, courses, materials } = home;
  useDocumentPrefetch([...home.continue, ...materials]);
  return (
    <>
      {home.openAttempts.map((attempt) => (
        <OpenAttemptBanner key={attempt.id} attempt={attempt} />
      ))}
      <NoteConflictBanner />
      <NumberCardRow>
        <NumberCard
          icon={Repeat}
          tone="violet"
          value={summary.reviewDueCount}
          label={t('learning.toReview')}
          onPress={() => router.navigate('/review')}
        />
        <NumberCard
          icon={Clock}
          tone="primary"
          value={summary.minutesThisWeek}
          label={t('learning.minutesThisWeek')}
          onPress={() => router.navigate('/progress')}
        />
        <NumberCard
          icon={Award}
          tone="success"
          value={summary.examsPassed}
          label={t('learning.examsPassed')}
          onPress={() => router.navigate('/progress')}
        />
      </NumberCardRow>
      {home.continue.length > 0 && (
        <Section title={t('learning.continue')}>
          <ContinueStrip materials={home.continue} />
        </Section>
      )}
      {courses.length > 0 && (
        <Section
          title={t('learning.courses')}
          action={{ label: t('common.seeAll'), onPress: () => router.navigate('/courses') }}
        >
          {courses.map((course) => (
            <CourseCard key={course.id} course={course} />
          ))}
        </Section>
      )}
      {materials.length > 0 ? (
        <HomeMaterials materials={materials} />
      ) : (
        <EmptyState
          icon={BookOpen}
          title={t('learning.empty')}
          action={{ label: t('notes.add'), onPress: () => router.navigate('/notes') }}
        />
      )}
    </>
  );
});

export function LearnScreen(): ReactNode {
  const { t } = useTranslation();
  const { displayName } = useAccount();
  const homeQuery = useApiQuery(learningApi.getHome, {});
  const header = (
    <TabHeader
      overline={t(`learning.greetings.${getDayPeriod()}`)}
      title={t('learning.greetingName', { name: displayName })}
      trailing={
        <>
          <IconButton icon={Search} label={t('common.search')} onPress={() => router.navigate('/search')} />
          <IconButton icon={NotebookPen} label={t('notes.title')} onPress={() => router.navigate('/notes')} />
        </>
      }
    />
  );
  return (
    <Screen header={header} onRefresh={homeQuery.refetch}>
      <QueryState query={homeQuery} skeleton={['numberCards', 'heading', 'card', 'card', 'heading', 'rows']}>
        {(home) => (
          // An assignment can become overdue at midnight with no change to `home`.
          <LearnContent key={getServiceToday()} home={home} />
        )}
      </QueryState>
    </Screen>
  );
}
